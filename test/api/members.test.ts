import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { invite, narrowTerms, setTerms } from '../support/invitations';
import { catchUp, letNewsPass, listenAs } from '../support/live-socket';
import { byId, outcome, tally, verdict } from '../support/outcomes';
import { partnerCard } from '../support/partners';
import { expectMail } from '../support/signing-in';

const { world, url, person, member, family } = await startApi();

const trusted = { canSend: true, visibility: 'everything' };

test('a member can do nothing that only the owner may', async () => {
  const { maria, nanay } = await family(trusted);
  const kuya = await member(maria);
  const invitation = `/v1/invitations/${(await invite(maria)).body.id}`;
  await nanay.buy(210_00);
  const request = `/v1/limit-requests/${(await maria.limitRequests())[0].id}`;
  const transfer = await maria.send({ sourceCents: 10_00 });
  const before = await maria.members();

  const replies = [
    await invite(nanay),
    await nanay.confirm(`${invitation}/resend`),
    await nanay.try('DELETE', invitation),
    await setTerms(nanay, nanay, { monthlyLimit: null }),
    await setTerms(nanay, kuya),
    await narrowTerms(nanay, kuya),
    await nanay.confirm(`/v1/members/${kuya.memberId}/remove`),
    await nanay.confirm(`/v1/members/${before[0].id}/remove`),
    await nanay.try('POST', `/v1/cards/${maria.cardId}/freeze`),
    await nanay.confirm(`/v1/cards/${kuya.cardId}/unfreeze`),
    await nanay.confirm(`${request}/grant`, { amountCents: 10_00 }),
    await nanay.try('POST', `${request}/decline`),
    await nanay.try('POST', `/v1/transfers/${transfer.id}/cancel`),
  ];
  expect(tally(replies)).toEqual({ not_allowed: 13 });
  expect(byId(await maria.members())).toEqual(byId(before));
});

test('the owner can neither leave nor be removed', async () => {
  const maria = await person();
  const [{ id }] = await maria.members();
  expect(outcome(await maria.confirm(`/v1/members/${id}/remove`))).toBe('owner_stays');
  expect(outcome(await maria.try('POST', `/v1/accounts/${maria.accountId}/leave`))).toBe(
    'owner_stays',
  );
});

test("a removed member's token, socket and card stop at once, for that account alone", async () => {
  const atHome = await person({ balanceCents: 20_00 });
  const { maria, nanay } = await family({ ...trusted, email: atHome.email });
  await nanay.buy(40_00);
  const [row] = await nanay.activity();
  await letNewsPass(url, nanay);
  const socket = await listenAs(url, nanay);
  await maria.confirm(`/v1/members/${nanay.memberId}/remove`);

  const account = `/v1/accounts/${maria.accountId}`;
  const replies = await Promise.all([
    ...[account, `${account}/transactions`, `${account}/members`, `/v1/transactions/${row.id}`].map(
      (path) => nanay.try('GET', path),
    ),
    ...[
      `${account}/cards`,
      `/v1/cards/${nanay.cardId}/unblock-pin`,
      `/v1/cards/${nanay.cardId}/replace`,
    ].map((path) => nanay.confirm(path)),
  ]);
  expect(tally(replies)).toEqual({ membership_ended: 7 });
  expect(verdict(await nanay.buy(1_00))).toBe('frozen');
  await socket.hears({ about: 'family', id: nanay.memberId });
  await maria.buy(1_00);
  await catchUp(nanay, socket);
  expect(socket.subjects()).toEqual(['ready', 'family', 'recipient']);

  expect(verdict(await atHome.buy(5_00))).toBe('approved');
  expect((await nanay.get(`/v1/accounts/${atHome.accountId}`)).balanceCents).toBe(15_00);
});

test('removal cancels the card and undispatched sends, lets holds settle, and keeps the history', async () => {
  const { maria, nanay } = await family(trusted);
  const { purchaseId } = await nanay.buy(40_00);
  const { id } = await nanay.send({ sourceCents: 10_00 });
  await maria.confirm(`/v1/members/${nanay.memberId}/remove`);
  await maria.post('/dev/purchases/change', { purchaseId, act: 'clear', amountCents: 44_00 });
  await world.advance(15);

  expect((await maria.get(`/v1/transfers/${id}`)).state).toBe('cancelled');
  expect((await partnerCard(world, nanay.cardId)).state).toBe('cancelled');
  expect(await maria.balance()).toBe(456_00);
  expect(await maria.activity('?type=card')).toMatchObject([
    { memberName: 'Nanay', state: 'posted' },
  ]);
  await expectMail(url, nanay, "You are no longer on Maria Santos Reyes's account");
});

test('a member can leave, and be invited again', async () => {
  const { maria, nanay } = await family();
  await nanay.buy(5_00);
  await nanay.post(`/v1/accounts/${maria.accountId}/leave`);
  expect((await nanay.get('/v1/me')).accounts).toEqual([]);
  await expectMail(url, maria, 'Nanay left your account');

  const again = await member(maria, { email: nanay.email });
  expect(verdict(await again.buy(6_00))).toBe('approved');
  expect(await maria.activity('?type=card')).toMatchObject([
    { amountCents: -6_00 },
    { amountCents: -5_00 },
  ]);
});

test('a member turns their own simple view on, and the owner has none', async () => {
  const { maria, nanay } = await family();
  const path = `/v1/accounts/${maria.accountId}/simple-view`;
  await nanay.put(path, { on: true });
  expect((await nanay.get('/v1/me')).accounts).toMatchObject([{ simpleView: true }]);
  expect(outcome(await maria.try('PUT', path, { on: true }))).toBe('not_allowed');
});
