import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { narrowTerms } from '../support/invitations';
import { atOnce, outcome, tally } from '../support/outcomes';
import {
  makePlan,
  planFields,
  plansOf,
  quotePlan,
  reminders,
  savePlan,
  sendPlan,
} from '../support/plans';
import { spanishBank } from '../support/recipients';

// Ten in the morning in Los Angeles, so a plan that starts today falls due at the next run.
const { world, person, member, family } = await startApi('2027-03-10T18:00:00Z');

test.each([
  [{ sends: 'required' }, () => ({ sends: [] })],
  [{ sends: 'recipient_twice' }, (send) => ({ sends: [send, send] })],
  [{ sourceCents: 'one_amount' }, (send) => ({ sends: [{ ...send, sourceCents: 5_00 }] })],
  [{ aboveCents: 'required' }, () => ({ repeat: 'payday' })],
  [{ startsOn: 'date_invalid' }, () => ({ startsOn: '2027-02-30' })],
])('a plan with the problem %j is not saved', async (problems, changeOf) => {
  const maria = await person();
  const fields = await planFields(maria);
  const { body } = await savePlan(maria, { ...fields, ...changeOf(fields.sends[0]) });
  expect(body.data).toEqual({ code: 'invalid_input', fields: problems });
  expect(await plansOf(maria)).toEqual([]);
});

test('saving twice makes one plan, and a person has twenty at most', async () => {
  const maria = await person();
  const fields = await planFields(maria);
  expect(tally(await atOnce(2, () => savePlan(maria, fields)))).toEqual({ ok: 2 });
  expect(tally(await atOnce(21, () => savePlan(maria, { ...fields, id: randomUUID() })))).toEqual({
    ok: 19,
    too_many_plans: 2,
  });
});

test("a member's plan and recipients are private, even from the owner", async () => {
  const { maria, nanay } = await family({ canSend: true });
  const hers = await planFields(nanay);
  const { body: plan } = await savePlan(nanay, hers);

  expect(await plansOf(maria)).toEqual([]);
  expect(outcome(await maria.try('DELETE', `/v1/plans/${plan.id}`))).toBe('not_found');
  expect(outcome(await savePlan(maria, { ...hers, id: randomUUID() }))).toBe('not_found');
  const { body } = await savePlan(maria, await planFields(maria, { id: plan.id }));
  expect(body.data.fields).toEqual({ id: 'id_taken' });
  expect(await plansOf(nanay)).toEqual([plan]);
});

test('a plan with a deleted recipient asks to be mended, and sends nothing until it is', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const fields = await planFields(maria);
  const [kept, lost] = fields.sends;
  const { body: plan } = await savePlan(maria, fields);
  const quotes = await quotePlan(maria, plan);
  await maria.delete(`/v1/recipients/${lost.recipientId}`);
  await world.runDue();

  expect(await reminders(maria)).toEqual(['plan_needs_mending']);
  expect(await plansOf(maria)).toMatchObject([
    { state: 'due', lostRecipient: true, sends: [kept] },
  ]);
  await expect(quotePlan(maria, plan)).rejects.toThrow('plan_changed');
  expect(outcome(await sendPlan(maria, plan, quotes))).toBe('recipient_changed');
  expect(await maria.balance()).toBe(500_00);

  const { body: mended } = await savePlan(maria, { ...fields, sends: [kept] });
  expect(mended).toMatchObject({ state: 'due', lostRecipient: false });
  await sendPlan(maria, mended);
  expect(await maria.balance()).toBe(320_71);
});

test("10,000 pesos never become 10,000 euros when a recipient's account changes", async () => {
  const maria = await person();
  const plan = await makePlan(maria);
  await maria.put(`/v1/recipients/${plan.sends[0].recipientId}`, {
    ...spanishBank,
    confirmation: { pin: maria.pin },
  });
  expect(await plansOf(maria)).toMatchObject([
    { lostRecipient: true, sends: [{ sourceCents: 50_00 }] },
  ]);
  await expect(quotePlan(maria, plan)).rejects.toThrow('plan_changed');
});

test('a member needs leave to send for any plan, and to see everything for a payday plan', async () => {
  const { maria, nanay } = await family();
  const kuya = await member(maria, { canSend: true });
  await expect(makePlan(nanay)).rejects.toThrow('not_allowed');
  await expect(makePlan(kuya, { repeat: 'payday', aboveCents: 0 })).rejects.toThrow('not_allowed');
});

test('a member who no longer sees deposits loses the plan that would tell of them', async () => {
  const { maria, nanay } = await family({ canSend: true, visibility: 'everything' });
  await makePlan(nanay, { repeat: 'payday', aboveCents: 0 });
  const weekly = await makePlan(nanay, { startsOn: '2027-03-20' });
  await narrowTerms(maria, nanay, { canSend: true, visibility: 'balance' });
  await maria.receive({ rail: 'ach', amountMinor: 900_00 });
  expect([await plansOf(nanay), await reminders(nanay)]).toEqual([[weekly], []]);
});

test('a member who may no longer send is not reminded, and cannot use earlier quotes', async () => {
  const { maria, nanay } = await family({ canSend: true, monthlyLimitCents: null });
  const plan = await makePlan(nanay);
  const quotes = await quotePlan(nanay, plan);
  await narrowTerms(maria, nanay, { canSend: false, monthlyLimit: null });
  await world.runDue();
  expect(await reminders(nanay)).toEqual([]);
  expect(outcome(await sendPlan(nanay, plan, quotes))).toBe('not_allowed');
});

test("removal cancels a member's plans on that account for good, and no others", async () => {
  const [maria, jose] = [await person({ balanceCents: 500_00 }), await person()];
  const join = () => member(maria, { email: jose.email, canSend: true });
  const asMember = await join();
  const own = await makePlan(jose, { startsOn: '2027-03-20' });
  const plan = await makePlan(asMember);
  const quotes = await quotePlan(asMember, plan);
  await maria.confirm(`/v1/members/${asMember.memberId}/remove`);
  await world.runDue();

  expect(outcome(await sendPlan(asMember, plan, quotes))).toBe('not_found');
  expect(await reminders(jose)).toEqual([]);
  expect([await plansOf(await join()), await plansOf(jose)]).toEqual([[], [own]]);
});
