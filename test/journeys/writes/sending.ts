import { gcash } from '../../support/callers';
import { spanishBank } from '../../support/recipients';
import { confirmation, movesNoMoney, pin, steps, type } from './acts';

const recipientsOf = async ({ maria }) => (await maria.get('/v1/recipients')).items;
const casesOf = async ({ maria }) => (await maria.get('/v1/cases')).items;
const balance = ({ maria }) => maria.balance();

const withRecipient = async ({ maria, nanay = maria }) => ({
  recipient: await nanay.post('/v1/recipients', gcash),
});

const replaceWith =
  (fields) =>
  ({ maria, nanay = maria, recipient }) =>
    nanay.put(`/v1/recipients/${recipient.id}`, { ...fields, confirmation });

const onItsForm = { given: withRecipient, at: ({ recipient }) => `/recipients/${recipient.id}` };

const changesTheNumber = {
  act: replaceWith({ ...gcash, mobile: '0917 555 9999' }),
  says: 'just changed on another device',
};

const onReview = {
  byMember: true,
  given: withRecipient,
  at: ({ recipient }) => `/send/${recipient.id}/review?currency=PHP&sourceCents=4000`,
  elsewhere: { act: replaceWith(spanishBank), says: 'Enter the amount again' },
};

const onATransfer = {
  given: async ({ maria }) => ({ transfer: await maria.send({ sourceCents: 40_00 }) }),
  at: ({ transfer }) => `/transfers/${transfer.id}`,
  effect: async ({ maria, transfer }) =>
    (await maria.get(`/v1/transfers/${transfer.id}`)).trackingExpiresAt !== null,
};

export const sendingWrites = {
  'POST /v1/accounts/{accountId}/receiving-details': {
    at: '/receive',
    effect: async ({ maria }) =>
      (await maria.get(`/v1/accounts/${maria.accountId}/receiving-details`)).items.length,
    changes: [0, 1],
  },
  'POST /v1/recipients': {
    at: '/recipients/new',
    act: steps(
      (phone) => phone.button(/^Philippines/).click(),
      type('Mobile number', gcash.mobile),
      type('Full name on the account', gcash.name),
      'Save recipient',
    ),
    effect: async (scene) => (await recipientsOf(scene)).length,
    changes: [0, 1],
  },
  'PATCH /v1/recipients/{id}': {
    ...onItsForm,
    act: steps(type('Nickname (optional)', 'Mama'), 'Save recipient'),
    effect: async (scene) => (await recipientsOf(scene))[0].nickname,
    changes: ['Nanay', 'Mama'],
    elsewhere: changesTheNumber,
  },
  'PUT /v1/recipients/{id}': {
    ...onItsForm,
    act: steps(type('Mobile number', '0905 555 0199'), 'Save recipient', pin),
    effect: async (scene) => (await recipientsOf(scene))[0].mobile,
    changes: ['+639175554567', '+639055550199'],
    elsewhere: changesTheNumber,
  },
  'DELETE /v1/recipients/{id}': {
    ...onItsForm,
    act: steps('Delete recipient', 'Delete recipient'),
    effect: async (scene) => (await recipientsOf(scene)).length,
    changes: [1, 0],
  },
  'POST /v1/quotes': { ...onReview, ...movesNoMoney },
  'POST /v1/transfers': {
    ...onReview,
    act: steps('Confirm and send', pin),
    effect: balance,
    changes: [500_00, 458_01],
  },
  'POST /v1/transfers/{id}/cancel': {
    byMember: true,
    given: async ({ nanay }) => ({ transfer: await nanay.send({ sourceCents: 40_00 }) }),
    at: ({ transfer }) => `/transfers/${transfer.id}`,
    act: steps('Cancel transfer'),
    effect: balance,
    changes: [458_01, 500_00],
  },
  'POST /v1/transfers/{id}/tracking-link': {
    ...onATransfer,
    act: steps(/^Share a tracking link/),
    changes: [false, true],
  },
  'DELETE /v1/transfers/{id}/tracking-link': {
    ...onATransfer,
    async given(scene) {
      const { transfer } = await onATransfer.given(scene);
      await scene.maria.post(`/v1/transfers/${transfer.id}/tracking-link`);
      return { transfer };
    },
    act: steps('Switch the link off'),
    changes: [true, false],
  },
  'POST /v1/cases': {
    at: '/help/new',
    act: steps(type('How can we help?', 'Where is my card?'), 'Send to support'),
    effect: async (scene) => (await casesOf(scene)).length,
    changes: [0, 1],
  },
  'POST /v1/cases/{id}/messages': {
    given: async ({ maria }) => ({
      opened: await maria.post('/v1/cases', {
        accountId: maria.accountId,
        kind: 'other',
        message: 'Where is my card?',
      }),
    }),
    at: ({ opened }) => `/help/${opened.id}`,
    act: steps(type('Anything to add?', 'I found it.'), 'Send message'),
    effect: async (scene) => (await casesOf(scene))[0].messages.length,
    changes: [1, 2],
  },
};
