import { partnerCard } from '../../support/partners';
import { typeNewPin } from '../support/steps';
import { asOnAPhone, confirmation, movesNoMoney, pin, steps, toggle } from './acts';

const onHerCard = { byMember: true, at: '/card' };
const herCard = async ({ maria }) => (await maria.members())[1]?.spending.card;
const cardState = async (scene) => (await herCard(scene))?.state;
const walletPath = ({ nanay }) => `/v1/cards/${nanay.cardId}/wallet`;

const cardCount = async ({ world }, { userId }) =>
  (await world.services.db.selectFrom('cards').select('id').where('userId', '=', userId).execute())
    .length;

export const cardWrites = {
  'POST /v1/accounts/{accountId}/cards': {
    async given(scene) {
      await scene.withNanay();
      const { id } = await scene.nanay.post('/v1/accounts', { timeZone: 'Asia/Manila' });
      return { maria: scene.nanay, ownId: id };
    },
    at: ({ ownId }) => `/card?account=${ownId}`,
    act: steps('Order card', pin),
    effect: (scene) => cardCount(scene, scene.nanay),
    changes: [1, 2],
  },
  'POST /v1/cards/{id}/replace': {
    ...onHerCard,
    act: steps('Replace', 'Replace the card', pin),
    effect: (scene) => cardCount(scene, scene.nanay),
    changes: [1, 2],
  },
  'POST /v1/cards/{id}/freeze': {
    ...onHerCard,
    act: toggle('Freeze card'),
    effect: cardState,
    changes: ['active', 'frozen'],
  },
  'POST /v1/cards/{id}/unfreeze': {
    ...onHerCard,
    given: async ({ nanay }) => ({ card: await nanay.post(`/v1/cards/${nanay.cardId}/freeze`) }),
    act: steps(toggle('Freeze card'), pin),
    effect: cardState,
    changes: ['frozen', 'active'],
    elsewhere: {
      act: ({ maria, nanay }) => maria.post(`/v1/cards/${nanay.cardId}/freeze`),
      says: 'only they can unfreeze it',
    },
  },
  'POST /v1/cards/{id}/reveal': { ...onHerCard, ...movesNoMoney, act: steps('Show details', pin) },
  'PUT /v1/cards/{id}/pin': {
    ...onHerCard,
    act: steps('Set PIN', (phone) => typeNewPin(phone, '0473'), pin),
    effect: async ({ world, nanay }) => (await partnerCard(world, nanay.cardId)).pin,
    changes: [null, '0473'],
  },
  'POST /v1/cards/{id}/wallet': {
    ...onHerCard,
    ...movesNoMoney,
    act: asOnAPhone('POST', walletPath, { challenge: { wallet: 'google' }, confirmation }),
  },
  'PUT /v1/cards/{id}/wallet': {
    ...onHerCard,
    act: asOnAPhone('PUT', walletPath),
    effect: async (scene) => (await herCard(scene))?.walletProvisioned,
    changes: [false, true],
  },
};
