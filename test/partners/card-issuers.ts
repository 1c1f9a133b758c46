import { startApi } from '../support/api-test';
import { startApiOnLithic } from './lithic/lithic-test';

const lithicStates = {
  PENDING_FULFILLMENT: 'ordered',
  OPEN: 'active',
  PAUSED: 'frozen',
  CLOSED: 'cancelled',
};

/** Each starts the real server on one issuer, and gives the same controls over that issuer's side. */
export const cardIssuers = {
  async 'the stand-in'() {
    const api = await startApi();
    const { world, anyone } = api;
    return {
      ...api,
      behave: (changes) => world.behave(changes),
      deliver: () => world.deliverEvents(),
      swipe: (who, till) => who.buy(till.amountCents, till),
      force: (who, till) => who.buy(till.amountCents, { ...till, forced: true }),
      change: (purchaseId, act, amountCents?) =>
        anyone.post('/dev/purchases/change', { purchaseId, act, amountCents }),
      decideDispute: (purchaseId, outcome) => anyone.post('/dev/disputes', { purchaseId, outcome }),
      recordOf: (card) =>
        world.outside.store
          .selectFrom('outside.cards')
          .select('state')
          .where('id', '=', card)
          .executeTakeFirst(),
    };
  },

  async Lithic() {
    const { lithic, cardOf, ...api } = await startApiOnLithic();
    return {
      ...api,
      behave: ({ cards = 'work', events = 'deliver' }) =>
        lithic.behave({ api: cards === 'fail' ? 503 : cards, events }),
      deliver: () => lithic.webhooks.deliver(),
      swipe: (who, till) => lithic.swipe({ card: cardOf({ ...who, ...till }), ...till }),
      force: (who, till) => lithic.force({ card: cardOf(who), ...till }),
      change: (purchaseId, act, amountCents?) => lithic[act](purchaseId, amountCents),
      decideDispute: lithic.decideDispute,
      recordOf: (card) => ({
        state: lithicStates[lithic.cards.find(({ token }) => token === card).state],
      }),
    };
  },
};
