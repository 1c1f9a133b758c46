import type { CardIssuer } from '../../ports/card-issuer';
import { answerThat, runChecks, unsettled } from '../findings';
import type { LithicClient } from './client';

const neededEvents = [
  'card_transaction.updated',
  'funding_event.created',
  'card.shipped',
  'card.pin_updated',
  'dispute.updated',
  'three_ds_authentication.challenge',
];

/** Tests our settings and assumptions with calls that change nothing. Long lists are read for one page. */
export const lithicChecks = ({ call }: LithicClient): Pick<CardIssuer, 'checkIssuer'> => ({
  checkIssuer(appUrl, timeLimit) {
    const options = () => ({ signal: timeLimit() });

    return runChecks({
      async Credentials() {
        await call(({ accounts }) => accounts.list({ page_size: 1 }, options()));
        return answerThat(true, 'Accepted.');
      },

      async Authorizations() {
        const { enrolled, url } = await call(({ responderEndpoints }) =>
          responderEndpoints.checkStatus({ type: 'AUTH_STREAM_ACCESS' }, options()),
        );
        const ours = `${appUrl}/webhooks/authorizations`;
        return answerThat(
          enrolled === true && url === ours,
          `They go to ${url ?? 'no address'}, and we expect them at ${ours}.`,
        );
      },

      async Webhooks() {
        const { data } = await call(({ events }) => events.subscriptions.list({}, options()));
        const ours = `${appUrl}/webhooks/payments`;
        const live = data.filter(({ url, disabled }) => url === ours && !disabled);
        const missing = neededEvents.filter(
          (type) =>
            !live.some(({ event_types }) => event_types?.some((each) => each === type) ?? true),
        );
        return answerThat(
          missing.length === 0,
          `Events that do not reach ${ours}: ${missing.join(', ') || 'none'}.`,
        );
      },

      async Funding() {
        const { data } = await call(({ balances }) => balances.list({}, options()));
        const cents = data.reduce((total, { total_amount }) => total + total_amount, 0);
        return cents > 0
          ? answerThat(true, `The programme holds ${cents} cents in advance.`)
          : unsettled('The programme holds no money in advance.');
      },

      async Cardholders() {
        const { data } = await call(({ accountHolders }) =>
          accountHolders.list({ limit: 100 }, options()),
        );
        const accepted = data.filter(
          (holder) => holder.verification_application?.status === 'ACCEPTED',
        );
        return new Set(accepted.map((holder) => Boolean(holder.exemption_type))).size === 2
          ? answerThat(true, 'Lithic has accepted both a checked cardholder and an exempt one.')
          : unsettled('Lithic has not yet accepted both a checked cardholder and an exempt one.');
      },
    });
  },
});
