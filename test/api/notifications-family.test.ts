import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { dollars, invite, narrowTerms } from '../support/invitations';
import { heard, told } from '../support/notice-channels';
import { watchNotices } from '../support/notices';

const api = await startApi();
const { world, anyone, person, family } = api;

const watch = (who) => watchNotices(api, who);

test("the owner hears of a member's purchase, a member only of their own, and neither by mail", async () => {
  const { maria, nanay } = await family({ visibility: 'everything' });
  const [owners, members] = [await watch(maria), await watch(nanay)];
  await nanay.buy(12_00);
  await maria.buy(7_00);
  const [second, first] = (await maria.activity()).map(({ id }) => `/transactions/${id}`);

  expect(await heard(members)).toEqual(
    told([['purchase_made', '₱676.80 at Corner Market', first]], { byMail: false }),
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
        ['purchase_made', '₱676.80 at Corner Market', path],
        ['purchase_refunded', 'Corner Market refunded ₱225.60', '/activity'],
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
      ['more_granted', 'Maria Santos Reyes added ₱1,410.00 for this month', '/'],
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
