import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { storedRows } from '../support/database-rows';
import { invite } from '../support/invitations';
import { jobsTried } from '../support/notices';
import { movements, outcome, secondsOn, tally, verdict } from '../support/outcomes';
import { partnerPayout } from '../support/partners';
import { planFields, savePlan } from '../support/plans';
import { bbva } from '../support/recipients';
import { changeEmail } from '../support/security';
import { newEmail, signIn } from '../support/signing-in';

const { world, url, anyone, person, family, goTo, setStatus } = await startApi();

const DELETION = '/v1/me/deletion';

const leave = (who, how?) => who.confirm(DELETION, how);

async function closingQuote(who, recipient = gcash) {
  const { id: recipientId } = await who.post('/v1/recipients', recipient);
  return who.post(`${DELETION}/quotes`, { recipientId });
}
const leaveWithPayout = async (who) => leave(who, { quoteId: (await closingQuote(who)).id });

/** As the person sees it. Once it is done, they are signed out. */
async function stateOf(who) {
  const { status, body } = await who.try('GET', DELETION);
  return status === 200 ? body.state : body.code;
}

const statusOf = async (who) => (await who.get(`/v1/accounts/${who.accountId}`)).status;

const flagsOf = async ({ accountId }) =>
  (
    await sql`select flag, cents from operator_flags where id = ${accountId}`.execute(
      world.services.db,
    )
  ).rows;

test('an empty account closes at once, and a minute later its address can sign up afresh', async () => {
  const maria = await person();
  expect(await maria.get(DELETION)).toEqual({
    state: null,
    leftCents: 0,
    mayLeaveRemainder: false,
    keptUntil: '2032-03-10',
  });
  await leave(maria);
  expect(await stateOf(maria)).toBe('requested');
  await world.runDue();
  await world.advance(59);
  expect(await stateOf(maria)).toBe('processing');
  await world.advance(1);
  expect(await stateOf(maria)).toBe('session_expired');

  const afresh = await signIn(url, maria.email);
  expect(afresh.userId).not.toBe(maria.userId);
  expect(await afresh.get('/v1/me')).toMatchObject({
    kycState: 'none',
    hasPin: false,
    accounts: [],
  });
});

test('an owner with $0.50 leaves by a closing payout, with no fee and no $1 minimum', async () => {
  const maria = await person({ balanceCents: 50 });
  const quote = await closingQuote(maria);
  expect(quote).toMatchObject({ sourceCents: 50, feeCents: 0, targetMinor: 28_20, refusal: null });
  await leave(maria, { quoteId: quote.id });
  const [{ refId }] = await maria.activity('?type=send');
  await world.advance(160);

  expect(await partnerPayout(world, refId)).toMatchObject({
    state: 'completed',
    amountMinor: 28_20,
  });
  expect(await stateOf(maria)).toBe('session_expired');
  expect(await flagsOf(maria)).toEqual([]);
});

test('an owner whose $0.50 is too little to pay out leaves it, by consent, for an operator', async () => {
  const maria = await person({ balanceCents: 50 });
  const quote = await closingQuote(maria, bbva);
  expect(quote.refusal).toEqual({ code: 'amount_too_small', minCents: 64 });
  expect(outcome(await leave(maria, { quoteId: quote.id }))).toBe('amount_too_small');
  expect((await leave(maria)).body.data).toEqual({ code: 'withdraw_first', leftCents: 50 });
  expect(await maria.get(DELETION)).toMatchObject({ state: null, mayLeaveRemainder: true });

  await leave(maria, { leaveRemainder: true });
  await world.advance(80);
  expect(await stateOf(maria)).toBe('session_expired');
  expect(await flagsOf(maria)).toEqual([{ flag: 'owed_to_customer', cents: 50 }]);
});

test('money that can be paid out has to be withdrawn first, and the refusal changes nothing', async () => {
  const maria = await person({ balanceCents: 64 });
  const { body } = await leave(maria, { leaveRemainder: true });
  expect(body.data).toEqual({ code: 'withdraw_first', leftCents: 64 });
  expect(await maria.get(DELETION)).toMatchObject({ state: null, mayLeaveRemainder: false });
  expect(verdict(await maria.buy(10))).toBe('approved');
});

test('an owner who owes money cannot leave', async () => {
  const maria = await person();
  await maria.buy(7_00, { forced: true });
  expect((await leave(maria)).body.data).toEqual({ code: 'balance_owed', owedCents: 7_00 });
});

test('a closing quote makes no ordinary free send, and is void once the balance has changed', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const quote = await closingQuote(maria);
  expect(outcome(await maria.try('POST', '/v1/transfers', maria.order(quote)))).toBe('not_found');

  await maria.receive({ rail: 'ach', amountMinor: 5_00 });
  expect(outcome(await leave(maria, { quoteId: quote.id }))).toBe('quote_expired');
  expect(await maria.get(DELETION)).toMatchObject({ state: null, leftCents: 55_00 });
});

test('a double tap makes one closing payout, which takes the accrued rewards along', async () => {
  await goTo('2027-03-20T12:00:00Z');
  const maria = await person({ balanceCents: 3_650_00 });
  // Three days of 30 cents.
  await goTo('2027-03-23T12:00:00Z');
  const { id: quoteId } = await closingQuote(maria);
  const replies = await Promise.all([leave(maria, { quoteId }), leave(maria, { quoteId })]);

  expect(replies.map(outcome)).toEqual(['ok', 'ok']);
  expect(await movements(maria)).toEqual([
    ['send', -3_650_90],
    ['reward', 90],
    ['receive', 3_650_00],
  ]);
  await world.advance(160);
  await goTo('2027-04-01T12:00:00Z');
  expect(await flagsOf(maria)).toEqual([]);
});

test("closing cancels every card, waits for a member's hold, and leaves the member signed in", async () => {
  const { maria, nanay } = await family();
  const { purchaseId } = await nanay.buy(20_00);
  await leaveWithPayout(maria);
  await world.advance(160);
  expect(await stateOf(maria)).toBe('requested');
  expect([await maria.buy(0), await nanay.buy(0)].map(verdict)).toEqual(['frozen', 'frozen']);

  await anyone.post('/dev/purchases/change', { purchaseId, act: 'clear' });
  await world.advance(160);
  expect(await stateOf(maria)).toBe('session_expired');
  expect(await nanay.get('/v1/me')).toMatchObject({ kycState: 'approved', accounts: [] });
});

test('a closing payout that fails keeps the account open until it is made again', async () => {
  const maria = await person({ balanceCents: 50_00 });
  await world.behave({ payouts: 'refuse' });
  await leaveWithPayout(maria);
  await world.advance(160);
  expect(await maria.get(DELETION)).toMatchObject({ state: 'requested', leftCents: 50_00 });

  await world.behave({ payouts: 'deliver' });
  await leaveWithPayout(maria);
  await world.advance(160);
  expect(await stateOf(maria)).toBe('session_expired');
});

test('a member leaves whatever the balance, and the owner keeps the history', async () => {
  const { maria, nanay } = await family();
  await nanay.buy(20_00);
  await leave(nanay);
  await world.advance(80);

  expect(await stateOf(nanay)).toBe('session_expired');
  expect(await movements(maria)).toEqual([
    ['card', -20_00],
    ['receive', 500_00],
  ]);
  expect(JSON.stringify([await maria.activity(), await maria.members()])).not.toMatch(
    /Nanay|Luzviminda/,
  );
});

test('someone who never chose a PIN can export and delete without one', async () => {
  const lola = await signIn(url);
  expect((await lola.post('/v1/me/export', {})).profile.email).toBe(lola.email);
  await lola.post(DELETION, {});
  await world.advance(80);
  expect(await stateOf(lola)).toBe('session_expired');
});

test('nothing new begins for someone who is leaving', async () => {
  const [{ nanay }, maria] = [await family(), await person()];
  const { body: invitation } = await invite(await person(), { email: maria.email });
  for (const who of [nanay, maria]) await leave(who);
  const here = { timeZone: 'Asia/Manila' };

  expect(
    tally([
      await nanay.try('POST', '/v1/accounts', here),
      await maria.try('POST', `/v1/invitations/${invitation.id}/accept`, here),
      await maria.confirm(`/v1/accounts/${maria.accountId}/cards`),
      await invite(maria),
      await savePlan(maria, await planFields(maria)),
    ]),
  ).toEqual({ leaving: 5 });
});

test('a freeze holds a closing up until it is lifted', async () => {
  const maria = await person();
  await leave(maria);
  await setStatus(maria, 'frozen');
  await world.advance(160);
  expect([await stateOf(maria), await statusOf(maria)]).toEqual(['requested', 'frozen']);

  await setStatus(maria, 'active');
  await world.advance(160);
  expect(await stateOf(maria)).toBe('session_expired');
});

test('money that comes in the last minute opens the account again, to be withdrawn', async () => {
  const maria = await person();
  await leave(maria);
  await world.runDue();
  expect([await stateOf(maria), await statusOf(maria)]).toEqual(['processing', 'closed']);
  await maria.receive({ rail: 'ach', amountMinor: 5_00 });
  await world.advance(160);
  expect([await stateOf(maria), await statusOf(maria)]).toEqual(['requested', 'active']);

  await leaveWithPayout(maria);
  await world.advance(160);
  expect(await stateOf(maria)).toBe('session_expired');
  expect(await flagsOf(maria)).toEqual([]);
});

test('closing at 00:30 UTC pays every day that has ended, though the last has yet to close', async () => {
  await goTo('2027-04-09T12:00:00Z');
  const maria = await person({ balanceCents: 3_650_00 });
  await goTo('2027-04-11T00:30:00Z');
  const quote = await closingQuote(maria);
  expect(quote).toMatchObject({ sourceCents: 3_650_60, refusal: null });

  // So that the day closes while the payout is on its way.
  await world.behave({ payouts: 'stall' });
  await leave(maria, { quoteId: quote.id });
  await world.advance(1_800);
  expect(await maria.get(DELETION)).toMatchObject({ state: 'requested', leftCents: 0 });
  await world.behave({ payouts: 'deliver' });
  await world.advance(160);
  expect(await stateOf(maria)).toBe('session_expired');
  await goTo('2027-05-01T12:00:00Z');
  expect(await flagsOf(maria)).toEqual([]);
});

test('an account stops earning once its deletion is asked for', async () => {
  const maria = await person();
  await leave(maria);
  await maria.receive({ rail: 'ach', amountMinor: 3_650_00 });
  await goTo('2027-05-05T12:00:00Z');
  expect(await maria.get(DELETION)).toMatchObject({ state: 'requested', leftCents: 3_650_00 });
});

test('an invitation to a former address stays if someone else signs in with it now', async () => {
  const [maria, jose] = [await person(), await person()];
  await changeEmail(url, maria, newEmail());
  const successor = await signIn(url, maria.email);
  await invite(jose, { email: maria.email });
  await leave(maria);
  await world.advance(80);

  expect(await stateOf(maria)).toBe('session_expired');
  expect((await successor.get('/v1/me')).invitations).toHaveLength(1);
});

test('a former address, left only in an unanswered invitation, is forgotten with it', async () => {
  const maria = await person();
  await invite(await person(), { email: maria.email });
  await changeEmail(url, maria, newEmail());
  await leave(maria);
  await world.advance(80);
  await jobsTried(world);
  const holders = async () =>
    (await storedRows(world))
      .filter(({ line }) => line.includes(maria.email))
      .map(({ source }) => source);

  expect(await holders()).toEqual(['public.memberships']);
  await goTo(secondsOn(world, 37 * 86_400));
  expect(await holders()).toEqual([]);
});
