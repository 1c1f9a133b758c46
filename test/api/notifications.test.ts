import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { heard, told } from '../support/notice-channels';
import { watchNotices } from '../support/notices';
import { makePlan } from '../support/plans';
import { changeEmail, changePin, resetPin } from '../support/security';
import { newEmail, signIn } from '../support/signing-in';

const api = await startApi();
const { world, url, anyone, person } = api;

const watch = (who) => watchNotices(api, who);

test('money that arrives, and is then taken back, is told with a link to its deposit', async () => {
  const maria = await person();
  const hers = await watch(maria);
  const { depositId } = await maria.receive({ rail: 'ach', amountMinor: 75_00 });
  const [{ id }] = await maria.activity();
  await anyone.post('/dev/deposits/change', { depositId, state: 'reversed' });

  expect(await heard(hers)).toEqual(
    told([
      ['money_arrived', 'You received $75.00', `/transactions/${id}`],
      ['deposit_reversed', 'A payment of $75.00 was taken back', `/transactions/${id}`],
    ]),
  );
  expect((await hers()).pushes).toContainEqual({
    title: 'You received $75.00',
    body: '$75.00 from Sample Payer is now in your balance.',
    data: { path: `/transactions/${id}`, accountId: maria.accountId },
  });
});

test('a sender hears that a transfer was delivered, and that it came back', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const hers = await watch(maria);
  const { id } = await maria.send({ sourceCents: 10_00 });
  await world.advance(15);
  await anyone.post('/dev/payouts/return', { transferId: id });

  expect(await heard(hers)).toEqual(
    told(
      [
        ['transfer_completed', 'Nanay has your money', `/transfers/${id}`],
        ['transfer_undelivered', "Your transfer to Nanay wasn't delivered", `/transfers/${id}`],
      ],
      { receipts: ['Receipt: ₱564.00 to Nanay'] },
    ),
  );
});

test('a sender hears once of a failure reported twice, and nothing of their own cancelling', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const hers = await watch(maria);
  await world.behave({ payouts: 'refuse', events: 'repeat' });
  await maria.post(`/v1/transfers/${(await maria.send({ sourceCents: 5_00 })).id}/cancel`);
  const { id } = await maria.send({ sourceCents: 10_00 });
  await world.advance(15);

  expect(await heard(hers)).toEqual(
    told(
      [['transfer_undelivered', "Your transfer to Nanay wasn't delivered", `/transfers/${id}`]],
      { receipts: ['Receipt: ₱282.00 to Nanay', 'Receipt: ₱564.00 to Nanay'] },
    ),
  );
});

test('a plan that falls due and an answer from support are told', async () => {
  const maria = await person();
  const hers = await watch(maria);
  const plan = await makePlan(maria, { timeZone: 'Asia/Manila' });
  await world.runDue();
  const { id } = await maria.post('/v1/cases', {
    accountId: plan.accountId,
    kind: 'frozen_account',
  });
  await anyone.post('/dev/cases/answer', { caseId: id, answer: 'It is open.' });

  expect(await heard(hers)).toEqual(
    told([
      ['plan_due', 'Time to send to Nanay, Guadalupe Reyes', `/plans/${plan.id}`],
      ['case_answered', 'Support has answered you', `/help/${id}`],
    ]),
  );
});

test('each result of an identity check is told', async () => {
  const lola = await signIn(url);
  const hers = await watch(lola);
  for (const rejection of ['document_unreadable', undefined]) {
    await lola.post('/v1/identity', { ...sampleIdentity, confirmation: { pin: '482916' } });
    await anyone.post('/dev/identity', { userId: lola.userId, rejection });
  }
  expect(await heard(hers)).toEqual(
    told([
      ['identity_rejected', "We couldn't confirm your identity", '/onboarding/status'],
      ['identity_approved', 'Your account is ready', '/onboarding/status'],
    ]),
  );
});

async function withEverythingOff(who) {
  for (const { topic } of (await who.get('/v1/me/notification-choices')).items)
    for (const channel of ['push', 'email'])
      await who.patch('/v1/me/notification-choices', { topic, channel, on: false });
  return who;
}

test('security notices go by every channel, with every choice turned off', async () => {
  const maria = await withEverythingOff(await person());
  const hers = await watch(maria);
  await resetPin(url, await signIn(url, maria.email));
  await maria.delete('/v1/me/pin-reset', { oldPin: maria.pin });
  await changePin(maria);

  expect(await heard(hers)).toEqual(
    told([
      ['new_sign_in', 'New sign-in to your account', '/settings/security'],
      ['pin_reset', 'Your PIN was reset', '/settings/security'],
      ['pin_reset_undone', 'Your old PIN is back', '/settings/security'],
      ['pin_changed', 'Your PIN was changed', '/settings/security'],
    ]),
  );
});

test('a change of address is told, with every choice turned off', async () => {
  const maria = await withEverythingOff(await person());
  const hers = await watch(maria);
  await changeEmail(url, maria, newEmail());
  expect(await heard(hers)).toEqual(
    told([['email_changed', 'Your email address was changed', '/settings/profile']]),
  );
});
