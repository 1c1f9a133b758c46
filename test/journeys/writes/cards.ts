import { activePlastic, onlinePurchase, orderPlastic, printedLast4 } from '../../support/cards';
import { inTurn } from '../../support/outcomes';
import { asOnAPhone, confirmation, movesNoMoney, pin, steps, toggle } from './acts';

const onHerCard = { byMember: true, at: '/card' };
const herCard = async ({ maria }) => (await maria.members())[1]?.spending.card;
const cardState = async (scene) => (await herCard(scene))?.state;
const walletPath = ({ nanay }) => `/v1/cards/${nanay.cardId}/wallet`;

const cardCount = async ({ world }, { userId }) =>
  (await world.services.db.selectFrom('cards').select('id').where('userId', '=', userId).execute())
    .length;

const herPlasticState = async ({ world }, { userId }) =>
  (
    await world.services.db
      .selectFrom('cards')
      .select('state')
      .where('userId', '=', userId)
      .where('kind', '=', 'plastic')
      .execute()
  ).map(({ state }) => state);

const onAnOnlinePurchase = {
  given: async ({ maria }) => ({ approval: await onlinePurchase(maria, 5_00) }),
  effect: async ({ maria }) => (await maria.get('/v1/purchase-approvals')).items.length,
  changes: [1, 0],
};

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
  'POST /v1/cards/{id}/page': { ...onHerCard, ...movesNoMoney, act: steps('Show details', pin) },
  'POST /v1/accounts/{accountId}/plastic-cards': {
    byMember: true,
    at: '/plastic/order',
    act: steps('Order it for $5.00', pin),
    effect: ({ maria }) => maria.balance(),
    changes: [500_00, 495_00],
  },
  'POST /v1/cards/{id}/activate': {
    byMember: true,
    at: '/plastic',
    async given({ world, nanay }) {
      const { id } = (await orderPlastic(nanay)).body;
      await world.runDue();
      return { last4: await printedLast4(world, id) };
    },
    act: steps((phone, { last4 }) => phone.type('Last 4 digits', last4), 'Activate the card', pin),
    effect: (scene) => herPlasticState(scene, scene.nanay),
    changes: [['ordered'], ['active']],
  },
  'POST /v1/cards/{id}/lost': {
    at: '/plastic',
    given: async ({ world, maria }) => ({ plasticId: await activePlastic(world, maria) }),
    act: steps('Lost, stolen or broken', 'Lost, stolen or broken'),
    effect: (scene) => herPlasticState(scene, scene.maria),
    changes: [['active'], ['cancelled']],
  },
  'POST /v1/cards/{id}/unblock-pin': {
    at: '/card',
    async given({ world, maria }) {
      await inTurn(3, () => maria.buy(1_00, { mistake: 'wrong_pin' }));
      await world.runDue();
    },
    act: steps('Unblock the PIN', pin),
    effect: async ({ maria }) => (await maria.spending()).card.pinState === 'blocked',
    changes: [true, false],
  },
  'POST /v1/purchase-approvals/{id}/approve': { ...onAnOnlinePurchase, act: steps('Approve', pin) },
  'POST /v1/purchase-approvals/{id}/refuse': { ...onAnOnlinePurchase, act: steps('Refuse') },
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
