import { gcash } from '../../support/callers';
import { cover, declinedBill, link } from '../../support/deputies';
import { movesNoMoney, pick, pin, steps, type } from './acts';

async function withBill(scene) {
  await scene.withNanay();
  return { bill: await declinedBill(scene.maria, scene.nanay, 300_00) };
}
const openCovers = async ({ maria, nanay }) =>
  (await maria.get(`/v1/members/${nanay.memberId}/gifts`)).items.filter(
    (gift) => gift.cover.state === 'open',
  ).length;

async function withRecipient(scene) {
  await scene.withNanay();
  return { recipient: await scene.maria.post('/v1/recipients', gcash) };
}
const onHerLink = {
  at: ({ nanay }) => `/members/${nanay.memberId}/link`,
  effect: async ({ maria }) => (await maria.members())[1].linkedRecipientId !== null,
};

const onTheDeposit = {
  given: async ({ maria }) => ({ deposit: (await maria.activity())[0] }),
  at: ({ deposit }) => `/transactions/${deposit.id}`,
};

const phonesSession = ({ world: { services }, phoneSession }) => [
  'tokenHash',
  '=',
  services.hash('token', phoneSession.token),
];

async function expireSession(_phone, scene) {
  const { db, clock } = scene.world.services;
  await scene.phoneSession.confirm('/v1/sessions/current/pin');
  await db
    .updateTable('sessions')
    .set({ expiresAt: clock.now() })
    .where(...phonesSession(scene))
    .execute();
}

export const lookingAfterWrites = {
  'POST /v1/session-renewals/checks': {
    ...movesNoMoney,
    at: '/health',
    act: steps(expireSession, ({ page }) => page.goto('/')),
  },
  'POST /v1/session-renewals': {
    at: '/health',
    act: steps(expireSession, ({ page }) => page.goto('/'), pin),
    effect: async (scene) =>
      (
        await scene.world.services.db
          .selectFrom('sessions')
          .select('id')
          .where(...phonesSession(scene))
          .execute()
      ).length,
    changes: [1, 0],
  },
  'POST /v1/limit-requests/{id}/cover': {
    given: withBill,
    act: steps('Cover the bill', pin),
    effect: openCovers,
    changes: [0, 1],
  },
  'DELETE /v1/covers/{id}': {
    given: async (scene) => ({ covering: await cover(scene.maria, (await withBill(scene)).bill) }),
    at: ({ nanay }) => `/members/${nanay.memberId}`,
    act: steps('Take it back', 'Take it back'),
    effect: openCovers,
    changes: [1, 0],
  },
  'PUT /v1/members/{id}/recipient': {
    ...onHerLink,
    given: withRecipient,
    act: steps(pick('Which recipient is Nanay?', 'Nanay · GCash · •••• 4567'), 'Save', pin),
    changes: [false, true],
  },
  'DELETE /v1/members/{id}/recipient': {
    ...onHerLink,
    async given(scene) {
      const { recipient } = await withRecipient(scene);
      await link(scene.maria, scene.nanay, recipient.id);
    },
    act: steps(pick('Which recipient is Nanay?', 'None'), 'Save'),
    changes: [true, false],
  },
  'PUT /v1/transactions/{id}/note': {
    ...onTheDeposit,
    act: steps('Add a note', type('Your private note', 'Overtime'), 'Save'),
    effect: async ({ maria }) => (await maria.activity())[0].note,
    changes: [null, 'Overtime'],
  },
  'PUT /v1/transactions/{id}/payer-name': {
    ...onTheDeposit,
    act: steps('Name this payer', type('Your name for this payer', 'Work'), 'Save'),
    effect: async ({ maria }) => (await maria.activity())[0].payerName,
    changes: [null, 'Work'],
  },
};
