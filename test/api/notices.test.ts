import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { dollars, invite, narrowTerms } from '../support/invitations';
import { patiently } from '../support/live-socket';
import { watchNotices } from '../support/notices';
import { makePlan } from '../support/plans';
import { changeEmail, changePin, resetPin } from '../support/security';
import { inbox, newEmail, signIn } from '../support/signing-in';

const api = await startApi();
const { world, url, anyone, person, family } = api;

const watch = (who) => watchNotices(api, who);

/** What the three channels hold after these notices, each given as kind, subject and screen. */
const told = (notices, { byMail = true, receipts = [] as string[] } = {}) => ({
  inApp: notices.map(([kind, , path]) => [kind, path]),
  pushes: Object.fromEntries(notices.map(([, subject, path]) => [subject, [path]])),
  mails: Object.fromEntries([
    ...(byMail ? notices : []).map(([, subject, path]) => [
      subject,
      [`https://app.sample-provider.example${path}`],
    ]),
    ...receipts.map((subject) => [subject, [undefined]]),
  ]),
});

/** Jobs run side by side, so pushes and mails are compared by subject, in any order. */
function bySubject(pairs) {
  const links = {};
  for (const [subject, link] of pairs) (links[subject] ??= []).push(link);
  return links;
}

async function heard(read) {
  const { inApp, pushes, mails } = await read();
  return {
    inApp: inApp.map(({ kind, path }) => [kind, path]),
    pushes: bySubject(pushes.map(({ title, data }) => [title, data.path])),
    mails: bySubject(mails.map(({ subject, text }) => [subject, /https:\S+/.exec(text)?.[0]])),
  };
}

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

test("the owner hears of a member's purchase, a member only of their own, and neither by mail", async () => {
  const { maria, nanay } = await family({ visibility: 'everything' });
  const [owners, members] = [await watch(maria), await watch(nanay)];
  await nanay.buy(12_00);
  await maria.buy(7_00);
  const [second, first] = (await maria.activity()).map(({ id }) => `/transactions/${id}`);

  expect(await heard(members)).toEqual(
    told([['purchase_made', '$12.00 at Corner Market', first]], { byMail: false }),
  );
  expect(await heard(owners)).toEqual(
    told(
      [
        ['member_purchase', '$12.00 at Corner Market', first],
        ['purchase_made', '$7.00 at Corner Market', second],
      ],
      { byMail: false },
    ),
  );
});

test('a purchase cleared without asking is told, as is its refund, and an approved one only once', async () => {
  const { maria, nanay } = await family();
  const approved = await nanay.buy(5_00);
  const [owners, members] = [await watch(maria), await watch(nanay)];
  await anyone.post('/dev/purchases/change', { ...approved, act: 'clear' });
  const { purchaseId } = await nanay.buy(12_00, { forced: true });
  const path = `/transactions/${(await nanay.activity())[0].id}`;
  await anyone.post('/dev/purchases/change', { purchaseId, act: 'refund', amountCents: 4_00 });

  expect(await heard(members)).toEqual(
    told(
      [
        ['purchase_made', '$12.00 at Corner Market', path],
        ['purchase_refunded', 'Corner Market refunded $4.00', '/activity'],
      ],
      { byMail: false },
    ),
  );
  expect(await heard(owners)).toEqual(
    told([['member_purchase', '$12.00 at Corner Market', path]], { byMail: false }),
  );
});

test("a member hears once of the owner's freeze, of its end, and of a new limit but not a new nickname", async () => {
  const { maria, nanay } = await family();
  const members = await watch(nanay);
  for (const who of [maria, maria, nanay]) await who.post(`/v1/cards/${nanay.cardId}/freeze`);
  await maria.confirm(`/v1/cards/${nanay.cardId}/unfreeze`);
  await narrowTerms(maria, nanay, { nickname: 'Inay' });
  await narrowTerms(maria, nanay, { monthlyLimit: dollars(150_00) });

  expect(await heard(members)).toEqual(
    told([
      ['card_frozen', 'Maria Santos Reyes froze your card', '/card'],
      ['card_unfrozen', 'Maria Santos Reyes unfroze your card', '/card'],
      ['limit_changed', 'Maria Santos Reyes changed your monthly limit', '/'],
    ]),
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

test('a decline for the limit is told to the member and to the owner', async () => {
  const { maria, nanay } = await family();
  const [owners, members] = [await watch(maria), await watch(nanay)];
  await nanay.buy(210_00);
  const [{ id }] = await nanay.activity();

  expect(await heard(members)).toEqual(
    told(
      [['purchase_declined', 'Your card was declined at Corner Market', `/transactions/${id}`]],
      { byMail: false },
    ),
  );
  expect(await heard(owners)).toEqual(
    told([['limit_reached', "Nanay's card was declined", '/family']]),
  );
});

test('the owner hears each request for more, and the member each answer', async () => {
  const { maria, nanay } = await family();
  const [owners, members] = [await watch(maria), await watch(nanay)];
  async function ask(cents) {
    await nanay.post(`/v1/accounts/${maria.accountId}/limit-requests`, {
      ...dollars(cents),
      reason: 'Medicine',
    });
    return `/v1/limit-requests/${(await maria.limitRequests())[0].id}`;
  }
  await maria.confirm(`${await ask(30_00)}/grant`, { amountCents: 25_00 });
  await maria.post(`${await ask(40_00)}/decline`);

  expect(await heard(owners)).toEqual(
    told([
      ['more_asked', 'Nanay asks for $30.00 more', '/family'],
      ['more_asked', 'Nanay asks for $40.00 more', '/family'],
    ]),
  );
  expect(await heard(members)).toEqual(
    told([
      ['more_granted', 'Maria Santos Reyes added $25.00 for this month', '/'],
      ['more_declined', "Maria Santos Reyes couldn't add more this time", '/'],
    ]),
  );
});

test.each([
  ['accept', 'invitation_accepted', 'Nanay joined your account'],
  ['decline', 'invitation_declined', 'Nanay declined your invitation'],
])('an invitee gets one mail, and the owner hears them %s', async (answer, kind, subject) => {
  const [maria, nanay] = [await person(), await person()];
  const [owners, invitees] = [await watch(maria), await watch(nanay)];
  const { body } = await invite(maria, { email: nanay.email });

  const { mails, ...others } = await heard(invitees);
  expect(others).toEqual({
    inApp: [['invited', '/invitation']],
    pushes: { 'Maria Santos Reyes invited you': ['/invitation'] },
  });
  expect(mails).toEqual({
    'Maria Santos Reyes invited you to their Family Account': [expect.stringContaining(body.id)],
  });

  await nanay.post(`/v1/invitations/${body.id}/${answer}`, { timeZone: 'Asia/Manila' });
  expect(await heard(owners)).toEqual(told([[kind, subject, '/family']]));
});

test('the owner hears that a member has left', async () => {
  const { maria, nanay } = await family();
  const owners = await watch(maria);
  await nanay.post(`/v1/accounts/${maria.accountId}/leave`);
  expect(await heard(owners)).toEqual(
    told([['member_left', 'Nanay left your account', '/family']]),
  );
});

test('a member hears that they were removed', async () => {
  const { maria, nanay } = await family();
  const members = await watch(nanay);
  await maria.confirm(`/v1/members/${nanay.memberId}/remove`);
  expect(await heard(members)).toEqual(
    told([['member_removed', "You are no longer on Maria Santos Reyes's account", '/']]),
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
  await maria.delete('/v1/me/pin-reset');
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

test('members hear of a closing, and the owner hears once that money has held it up', async () => {
  const maria = await person();
  const nanay = await api.member(maria);
  const [owners, members] = [await watch(maria), await watch(nanay)];
  await maria.confirm('/v1/me/deletion');
  await maria.receive({ rail: 'ach', amountMinor: 5_00 });
  const [{ id }] = await maria.activity();
  await world.advance(60);

  expect(await heard(members)).toEqual(
    told([['account_closing', 'Maria Santos Reyes is closing their account', '/']]),
  );
  expect(await heard(owners)).toEqual(
    told([
      ['deletion_requested', "We're deleting your data", '/settings/deletion'],
      ['money_arrived', 'You received $5.00', `/transactions/${id}`],
      ['withdraw_again', "Your account can't close yet", '/settings/deletion'],
    ]),
  );
});

test.each(["O'Brien & Muñoz <Ltd>", '{{cents}} $t(mail.code.text) $&'])(
  'the mail about a deposit names %s as written',
  async (sender) => {
    const maria = await person();
    await maria.receive({ rail: 'sepa', amountMinor: 100_00, sender });
    const [{ id }] = await maria.activity();
    await expect
      .poll(() => inbox(url, maria.email), patiently)
      .toContainEqual({
        subject: 'You received $108.00',
        text: `$108.00 from ${sender} is now in your balance.\n\nhttps://app.sample-provider.example/transactions/${id}`,
      });
  },
);
