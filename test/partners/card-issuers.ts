import { startApi } from '../support/api-test';
import { startApiOnLithic } from './lithic/lithic-test';

const lithicStates = { OPEN: 'active', PAUSED: 'frozen', CLOSED: 'cancelled' };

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
      recordOf: (card) =>
        world.outside.store
          .selectFrom('outside.cards')
          .select(['state', 'pin'])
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
      swipe: (who, till) => lithic.swipe({ card: cardOf(who), ...till }),
      force: (who, till) => lithic.force({ card: cardOf(who), ...till }),
      change: (purchaseId, act, amountCents?) => lithic[act](purchaseId, amountCents),
      recordOf: (card) => {
        const { state, pinBlock } = lithic.cards.find(({ token }) => token === card);
        return { state: lithicStates[state], pin: pinBlock?.pin };
      },
    };
  },
};
