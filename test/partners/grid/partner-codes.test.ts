import { expect, test, beforeEach } from 'vitest';
import { outcome } from '../../support/outcomes';
import { confirmation } from './people';
import { inSpain } from './samples';
import { startServerOnGrid } from './server-on-grid';

const { grid, services, advance, applicant, approve, person } = await startServerOnGrid();

beforeEach(() => {
  grid.conditions.challengesPayouts = true;
});

const texts = () => grid.codesSentTo(inSpain.phone);
const answer = (who, id, code = texts().at(-1)) =>
  who.try('POST', `/v1/challenges/${id}/answers`, { code });
const challengesOf = async (who) => (await who.me()).challenges;

/** Returns how many codes it took. */
async function pass(who) {
  const [{ id }] = await challengesOf(who);
  const { passed } = await who.post(`/v1/challenges/${id}/answers`, { code: texts().at(-1) });
  await advance();
  return passed ? 1 : 1 + (await pass(who));
}

async function paidInEuros() {
  const jose = await person(inSpain);
  await jose.logIn();
  await jose.receive({ rail: 'sepa', amountMinor: 100_00, sender: 'Clínica del Mar' });
  await advance();
  return jose;
}

async function sending() {
  const jose = await paidInEuros();
  await pass(jose);
  const id = await jose.send({ sourceCents: 50_00 });
  await advance(10);
  return { jose, id };
}

test("an EU customer's deposit waits for a code", async () => {
  const jose = await paidInEuros();
  expect(await challengesOf(jose)).toMatchObject([
    { about: 'deposit', minor: 100_00, currency: 'EUR', counterparty: 'Clínica del Mar' },
  ]);
  expect(await pass(jose)).toBe(1);
  expect(await jose.balance()).toBe(108_00);
  expect(await challengesOf(jose)).toEqual([]);
});

test.each([
  ['after', false, 3],
  ['before', true, 2],
])('a lapsed login is renewed %s a send is executed', async (_when, loginComesFirst, codes) => {
  const jose = await paidInEuros();
  await pass(jose);
  grid.conditions.loginComesFirst = loginComesFirst;
  grid.customerOf(jose.userId).login.isLive = false;
  const id = await jose.send({ sourceCents: 50_00 });
  await advance(10);

  await jose.post(`/v1/challenges/${id}/codes`);
  expect(await pass(jose)).toBe(codes);
  expect(await jose.transfer(id)).toMatchObject({ state: 'processing' });
});

test('after an unanswered code for a deposit, no more are texted until one is asked for', async () => {
  const jose = await paidInEuros();
  const sent = texts().length;
  await grid.expireQuotes();
  for (const seconds of [5, 60, 3_600]) await advance(seconds);
  expect(texts()).toHaveLength(sent);

  const [{ id }] = await challengesOf(jose);
  expect(outcome(await answer(jose, id))).toBe('code_wrong');
  await jose.post(`/v1/challenges/${id}/codes`);
  await advance();
  await pass(jose);
  expect(await jose.balance()).toBe(108_00);
});

test('a send goes only with its own sender, and every one of its codes', async () => {
  const { jose, id } = await sending();
  expect(await challengesOf(jose)).toEqual([
    {
      id,
      about: 'transfer',
      minor: 2_820_00,
      currency: 'PHP',
      counterparty: 'Luzviminda Santos',
      sentBy: null,
    },
  ]);
  expect(outcome(await answer(await person(), id))).toBe('not_found');
  expect(outcome(await answer(jose, id, '000000'))).toBe('code_wrong');
  grid.failNext('POST /quotes/:id/authorize', 429);
  expect(outcome(await answer(jose, id))).toBe('codes_locked');
  grid.failNext('POST /quotes/:id/authorize', 500);
  expect(outcome(await answer(jose, id))).toBe('partner_unavailable');

  grid.conditions.furtherChallenges = 1;
  expect(await pass(jose)).toBe(2);
  expect(await jose.transfer(id)).toMatchObject({ state: 'processing' });
});

test('no code releases a cancelled send, which is refunded once Grid gives it up', async () => {
  const { jose, id } = await sending();
  await jose.post(`/v1/transfers/${id}/cancel`);
  expect(outcome(await answer(jose, id))).toBe('not_found');
  await grid.expireQuotes();
  expect(await jose.transfer(id)).toMatchObject({ state: 'cancelled' });
  expect(await jose.balance()).toBe(108_00);
});

test('no code releases a send from a frozen account', async () => {
  const { jose, id } = await sending();
  await services.db
    .updateTable('accounts')
    .set({ status: 'frozen' })
    .where('id', '=', jose.accountId)
    .execute();
  expect(outcome(await answer(jose, id))).toBe('not_found');
  await grid.expireQuotes();
  expect(await jose.transfer(id)).toMatchObject({
    state: 'failed',
    failureReason: 'not_authorized',
  });
});

test("a member's send waits for the owner's code, because it leaves from the owner's account", async () => {
  const jose = await paidInEuros();
  await pass(jose);
  const nanay = await applicant();
  const invitation = await jose.post(`/v1/accounts/${jose.accountId}/members`, {
    email: nanay.email,
    country: 'US',
    monthlyLimit: null,
    canSend: true,
    visibility: 'balance',
    confirmation,
  });
  await nanay.post(`/v1/invitations/${invitation.id}/accept`, { timeZone: 'America/Los_Angeles' });
  const member = await approve(nanay);

  const id = await member.send({ sourceCents: 50_00 });
  await advance(10);
  expect(await member.transfer(id)).toMatchObject({ state: 'pending', awaitsOwnersCode: true });
  expect(await challengesOf(jose)).toMatchObject([
    { sentBy: { name: 'Maria Santos Reyes', cents: 51_99 } },
  ]);
  expect(outcome(await answer(member, id))).toBe('not_found');
  await pass(jose);
  expect(await member.transfer(id)).toMatchObject({ state: 'processing', awaitsOwnersCode: false });
});
