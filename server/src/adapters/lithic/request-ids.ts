import type { Lithic } from 'lithic';
import type { Transaction } from 'lithic/resources/transactions';
import { sizeOf } from './amounts';

// A request has to be recognised among its transaction's events, or its money stays held. Only a
// programme in Lithic's beta is told the event's token. For any other, the amount at the till is
// all that the two share, so two requests of one purchase can have the same id.

const byAmount = (till: { amount: number }) => `for-${sizeOf(till)}`;

export const requestIdOf = ({ event_token, amounts }: Lithic.CardAuthorization) =>
  event_token ?? byAmount(amounts.merchant);

export const requestIdsIn = (events: Transaction.Event[]) =>
  events.flatMap(({ token, type, amounts }) =>
    type.endsWith('AUTHORIZATION') || type === 'BALANCE_INQUIRY'
      ? [token, byAmount(amounts.merchant)]
      : [token],
  );
