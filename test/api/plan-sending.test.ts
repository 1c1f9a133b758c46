import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { mailedReceipts } from '../support/documents';
import { jobsTried } from '../support/notices';
import { atOnce, inTurn, movements, outcome, tally } from '../support/outcomes';
import {
  makePlan,
  planFields,
  plansOf,
  quotePlan,
  savePlan,
  sendPlan,
  skipPlan,
} from '../support/plans';
import { NEW_PIN, resetPin } from '../support/security';

const api = await startApi();
const { world, url, person, member, family } = api;

const refusalsOf = async (who, plan) => (await quotePlan(who, plan)).map(({ refusal }) => refusal);

test('one confirmation sends all of a plan at live rates, and each typed amount stays exact', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const plan = await makePlan(maria);
  await world.behave({ rates: 'moved' });
  const { body } = await sendPlan(maria, plan);

  expect(body.items).toMatchObject([
    { rate: '55.950000', targetMinor: 10_000_00, sourceCents: 178_73, feeCents: 1_99 },
    { rate: '17.110000', targetMinor: 855_50, sourceCents: 50_00, feeCents: 1_99 },
  ]);
  expect(await maria.balance()).toBe(267_29);
  expect(await plansOf(maria)).toMatchObject([{ state: 'waiting', dueOn: '2027-03-17' }]);
  await jobsTried(world);
  expect(await mailedReceipts(api, maria)).toHaveLength(2);
});

test('a cent short for the last send, none goes, and with that cent the same quotes all do', async () => {
  const maria = await person({ balanceCents: 231_27 });
  const plan = await makePlan(maria);
  const quotes = await quotePlan(maria, plan);
  expect(quotes).toMatchObject([{ refusal: null }, { refusal: { code: 'insufficient_balance' } }]);

  expect(outcome(await sendPlan(maria, plan, quotes))).toBe('insufficient_balance');
  await jobsTried(world);
  expect(await movements(maria)).toEqual([['receive', 231_27]]);
  expect(await mailedReceipts(api, maria)).toEqual([]);
  expect(await plansOf(maria)).toEqual([plan]);

  await maria.receive({ rail: 'ach', amountMinor: 1 });
  expect(outcome(await sendPlan(maria, plan, quotes))).toBe('ok');
  expect(await maria.balance()).toBe(0);
});

test("none goes when together they pass a member's limit", async () => {
  const { maria, nanay } = await family({ canSend: true });
  const plan = await makePlan(nanay);
  expect(await refusalsOf(nanay, plan)).toEqual([
    null,
    { code: 'monthly_limit', leftCents: 200_00 },
  ]);
  expect(outcome(await sendPlan(nanay, plan))).toBe('monthly_limit');
  expect([await maria.balance(), (await nanay.spending()).spentCents]).toEqual([500_00, 0]);
});

test('none goes when together they pass the daily cap', async () => {
  const maria = await person({ balanceCents: 20_000_00 });
  await inTurn(2, () => maria.send({ sourceCents: 4_900_00 }));
  const plan = await makePlan(maria);
  expect(await refusalsOf(maria, plan)).toMatchObject([
    null,
    { code: 'daily_cap', leftCents: 200_00 },
  ]);
  expect(outcome(await sendPlan(maria, plan))).toBe('daily_cap');
  expect(await maria.balance()).toBe(10_196_02);
});

test('after a PIN reset, none goes unless every destination was paid before', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await maria.send({ sourceCents: 10_00 });
  await world.advance(15);
  const plan = await makePlan(maria);
  await resetPin(url, maria);

  const reply = await maria.try('POST', `/v1/plans/${plan.id}/transfers`, {
    occurrenceId: plan.occurrenceId,
    quoteIds: (await quotePlan(maria, plan)).map(({ id }) => id),
    confirmation: { pin: NEW_PIN },
  });
  expect(outcome(reply)).toBe('reset_hold');
  expect(await maria.balance()).toBe(488_01);
});

test('an occurrence confirmed five times at once, each with its own quotes, is sent once', async () => {
  const maria = await person({ balanceCents: 2_000_00 });
  const plan = await makePlan(maria);
  const quotes = await atOnce(5, () => quotePlan(maria, plan));
  const replies = await atOnce(5, (index) => sendPlan(maria, plan, quotes[index]));

  expect(tally(replies)).toEqual({ ok: 5 });
  for (const { body } of replies) expect(body).toEqual(replies[0].body);
  expect(await maria.balance()).toBe(1_768_72);
  await expect(quotePlan(maria, plan)).rejects.toThrow('occurrence_over');
});

test('a plan that could never be sent is not saved', async () => {
  const maria = await person();
  const fields = await planFields(maria);
  const sends = [{ recipientId: fields.sends[0].recipientId, targetMinor: 300_000_00 }];
  expect(outcome(await savePlan(maria, { ...fields, sends }))).toBe('amount_too_large');
});

test('an occurrence skipped on another device cannot be sent', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const plan = await makePlan(maria);
  const quotes = await quotePlan(maria, plan);
  await skipPlan(maria, plan);
  expect(outcome(await sendPlan(maria, plan, quotes))).toBe('occurrence_over');
  expect(await maria.balance()).toBe(500_00);
});

test('only live quotes for the whole plan, as it stands and from its own account, send it', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const fields = await planFields(maria);
  const { body: plan } = await savePlan(maria, fields);
  const [first, second] = await quotePlan(maria, plan);
  const { email } = maria;
  const asMember = await member(await person({ balanceCents: 500_00 }), { email, canSend: true });
  const elsewhere = await asMember.quote({ targetMinor: 10_000_00 });
  const sending = async (...quotes) => outcome(await sendPlan(maria, plan, quotes));

  expect(await sending(first)).toBe('plan_changed');
  expect(await sending(first, first)).toBe('plan_changed');
  expect(await sending(elsewhere, second)).toBe('plan_changed');
  const sends = [fields.sends[0], { ...fields.sends[1], sourceCents: 60_00 }];
  await savePlan(maria, { ...fields, sends });
  expect(await sending(first, second)).toBe('plan_changed');
  const stale = await quotePlan(maria, plan);
  await world.outside.clock.moveBy(30_001);
  expect(await sending(...stale)).toBe('quote_expired');
  expect(await maria.balance()).toBe(500_00);

  await sendPlan(maria, plan);
  expect(await maria.balance()).toBe(258_72);
});

test('plans that stay due for weeks move no money', async () => {
  const maria = await person();
  await makePlan(maria);
  await makePlan(maria, { repeat: 'payday', aboveCents: 0 });
  await maria.receive({ rail: 'ach', amountMinor: 2_000_00 });
  await world.advance(15 * 86_400);

  expect(await plansOf(maria)).toMatchObject([{ state: 'due' }, { state: 'due' }]);
  expect(await movements(maria)).toEqual([['receive', 2_000_00]]);
});
