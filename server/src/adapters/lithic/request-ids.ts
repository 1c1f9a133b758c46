import type { Lithic } from 'lithic';
import type { Transaction } from 'lithic/resources/transactions';
import { absoluteAmountOf } from './amounts';

// Each authorization request must be matched with an event in Lithic's later reports, or its money
// stays held. Lithic sends the event's token only to programmes in its beta. Without the token we
// match by the merchant's amount, so two requests of one purchase can get the same id.

const byAmount = (till: { amount: number }) => `for-${absoluteAmountOf(till)}`;

export const requestIdOf = ({ event_token, amounts }: Lithic.CardAuthorization) =>
  event_token ?? byAmount(amounts.merchant);

export const requestIdsIn = (events: Transaction.Event[]) =>
  events.flatMap(({ token, type, amounts }) =>
    type.endsWith('AUTHORIZATION') || type === 'BALANCE_INQUIRY'
      ? [token, byAmount(amounts.merchant)]
      : [token],
  );
