import { setTerms } from '../support/invitations';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { link } from '../support/deputies';
import { watchNotices } from '../support/notices';
import { movements, outcome } from '../support/outcomes';
import { bbva } from '../support/recipients';

const api = await startApi();
const { world, family, member } = api;

async function linked(maySend?) {
  const { maria, nanay } = await family();
  const recipient = await maria.post('/v1/recipients', { ...gcash, name: 'Luz C. Santos' });
  await link(maria, nanay, recipient.id, maySend);
  const { ownRecipientId } = await nanay.spending();
  const quote = (sourceCents, recipientId = ownRecipientId) =>
    nanay.try('POST', '/v1/quotes', { accountId: maria.accountId, recipientId, sourceCents });
  return { maria, nanay, recipient, ownRecipientId, quote };
}

test('what was sent to her shows under her name, and her own app tells her when it arrives', async () => {
  const { maria, nanay, recipient } = await linked();
  await nanay.buy(12_00);
  const told = await watchNotices(api, nanay);
  await maria.send({ sourceCents: 100_00 }, recipient);
  await maria.send({ sourceCents: 50_00 }, bbva);
  await world.advance(20);

  const hers = `?userId=${nanay.userId}`;
  expect(await movements(maria, hers)).toEqual([
    ['send', -100_00],
    ['fee', -1_99],
    ['card', -12_00],
  ]);
  expect(await movements(maria, `${hers}&type=send&search=gcash`)).toEqual([['send', -100_00]]);
  expect(await movements(nanay, hers)).toEqual([['card', -12_00]]);
  expect((await told()).pushes).toMatchObject([
    { title: expect.stringMatching(/ sent you ₱5,640\.00$/) },
  ]);
  expect((await maria.get(`/v1/accounts/${maria.accountId}/overview`)).relatives[0]).toMatchObject({
    nickname: 'Nanay',
    cardCents: 12_00,
    transferCents: 100_00,
  });
});

test('she can send to that destination alone, within her limit', async () => {
  const { nanay, quote } = await linked(true);
  const { id: otherId } = await nanay.post('/v1/recipients', bbva);
  expect(outcome(await quote(5_00, otherId))).toBe('not_allowed');
  expect((await quote(198_02)).body.refusal.code).toBe('monthly_limit');
  expect(await nanay.post('/v1/transfers', nanay.order((await quote(198_01)).body))).toMatchObject({
    recipient: { mobile: '+639175554567', nickname: null },
  });
  expect((await nanay.spending()).spentCents).toBe(200_00);
});

const redirect = (who, id) =>
  who.put(`/v1/recipients/${id}`, {
    ...gcash,
    mobile: '0917 555 9999',
    confirmation: { pin: who.pin },
  });

test.each([
  ['the owner changes the destination', ({ maria, recipient }) => redirect(maria, recipient.id)],
  ['she changes her copy of it', ({ nanay, ownRecipientId }) => redirect(nanay, ownRecipientId)],
  [
    'the owner deletes the recipient',
    ({ maria, recipient }) => maria.delete(`/v1/recipients/${recipient.id}`),
  ],
  [
    'the owner unlinks it',
    ({ maria, nanay }) => maria.delete(`/v1/members/${nanay.memberId}/recipient`),
  ],
])('her permission ends when %s, even for a quote that she holds', async (_what, act) => {
  const scene = await linked(true);
  const { nanay, maria } = scene;
  const { body: held } = await scene.quote(5_00);
  await act(scene);
  expect((await nanay.spending()).ownRecipientId).toBeNull();
  expect(outcome(await scene.quote(5_00))).toBe('not_allowed');
  await nanay.try('POST', '/v1/transfers', nanay.order(held));
  expect(await maria.balance()).toBe(500_00);
});

test("when the owner corrects the recipient's name, her moves use it", async () => {
  const { maria, recipient, quote } = await linked(true);
  await maria.patch(`/v1/recipients/${recipient.id}`, { name: 'Luz Cruz Santos' });
  expect((await quote(5_00)).body).toMatchObject({
    recipient: { name: 'Luz Cruz Santos' },
    refusal: null,
  });
});

test('a recipient is one person', async () => {
  const { maria, recipient } = await linked();
  expect(outcome(await link(maria, await member(maria), recipient.id))).toBe('recipient_linked');
});

test("correcting the recipient's name keeps her history, and editing it into someone else adds nothing to it", async () => {
  const { maria, nanay, recipient } = await linked();
  const edit = (fields) =>
    maria.put(`/v1/recipients/${recipient.id}`, {
      ...gcash,
      ...fields,
      confirmation: { pin: maria.pin },
    });
  await maria.send({ sourceCents: 100_00 }, recipient);
  await maria.send({ sourceCents: 12_00 }, await edit({ name: 'Luz Cruz Santos' }));
  await maria.send(
    { sourceCents: 70_00 },
    await edit({ name: 'Pedro Reyes', mobile: '0917 555 9876' }),
  );
  await world.advance(20);

  expect(await movements(maria, `?userId=${nanay.userId}&type=send`)).toEqual([
    ['send', -12_00],
    ['send', -100_00],
  ]);
  const { relatives } = await maria.get(`/v1/accounts/${maria.accountId}/overview`);
  expect(relatives.map(({ transferCents }) => transferCents)).toEqual([112_00, 70_00]);
  expect((await nanay.noticeKinds()).filter((kind) => kind === 'transfer_arrived')).toHaveLength(2);
  expect(
    (await maria.members()).map(({ linkedRecipientId, phone }) => [linkedRecipientId, phone]),
  ).toEqual([
    [null, null],
    [null, null],
  ]);
});

test('she is told of her own moves in pesos, whether they arrive or come back', async () => {
  const { nanay, quote } = await linked(true);
  const told = await watchNotices(api, nanay);
  for (const payouts of ['deliver', 'refuse']) {
    await world.behave({ payouts });
    await nanay.post('/v1/transfers', nanay.order((await quote(10_00)).body));
    await world.advance(20);
  }

  expect((await told()).pushes).toMatchObject([
    { title: '₱564.00 has arrived' },
    { body: expect.stringMatching(/^₱676\.24, fee included, is back/) },
  ]);
});

test('a send to her copy of the destination is not called her own once she has changed it', async () => {
  const { maria, nanay, ownRecipientId, quote } = await linked(true);
  await setTerms(maria, nanay, { canSend: true });
  const send = async () => nanay.post('/v1/transfers', nanay.order((await quote(5_00)).body));
  expect((await send()).isOwnMove).toBe(true);
  await redirect(nanay, ownRecipientId);
  expect((await send()).isOwnMove).toBe(false);
});
