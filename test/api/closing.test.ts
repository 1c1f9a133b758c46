import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { DELETION, leave, stateOf } from '../support/leaving';
import { movements, outcome, verdict } from '../support/outcomes';
import { partnerPayout } from '../support/partners';
import { bbva } from '../support/recipients';

const { world, anyone, person, family, goTo, setStatus } = await startApi();

async function closingQuote(who, recipient = gcash) {
  const { id: recipientId } = await who.post('/v1/recipients', recipient);
  return who.post(`${DELETION}/quotes`, { recipientId });
}
const leaveWithPayout = async (who) => leave(who, { quoteId: (await closingQuote(who)).id });

const statusOf = async (who) => (await who.get(`/v1/accounts/${who.accountId}`)).status;

const flagsOf = async ({ accountId }) =>
  (
    await sql`select flag, cents from operator_flags where id = ${accountId}`.execute(
      world.services.db,
    )
  ).rows;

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
  const maria = await person({ balanceCents: 1_00 });
  const { body } = await leave(maria, { leaveRemainder: true });
  expect(body.data).toEqual({ code: 'withdraw_first', leftCents: 1_00 });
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

test('a closing payout that fails withdraws the request, which can be made again', async () => {
  const maria = await person({ balanceCents: 50_00 });
  await world.behave({ payouts: 'refuse' });
  await leaveWithPayout(maria);
  await world.advance(160);
  expect(await maria.get(DELETION)).toMatchObject({ state: null, leftCents: 50_00 });

  await world.behave({ payouts: 'deliver' });
  await leaveWithPayout(maria);
  await world.advance(160);
  expect(await stateOf(maria)).toBe('session_expired');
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

test('an account goes on earning for as long as money keeps it from closing', async () => {
  const maria = await person();
  await leave(maria);
  await maria.receive({ rail: 'ach', amountMinor: 3_650_00 });
  await goTo('2027-05-05T12:00:00Z');
  expect(await maria.get(DELETION)).toMatchObject({ state: 'requested', leftCents: 3_651_20 });
});
