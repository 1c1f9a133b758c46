import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { inTurn, outcome } from '../support/outcomes';
import { makePlan, planFields, plansOf, reminders, savePlan, skipPlan } from '../support/plans';

const { anyone, person, goTo } = await startApi('2027-01-30T20:00:00Z');

const pause = (who, { id }, on) => who.put(`/v1/plans/${id}/paused`, { on });

/** Their one plan is waiting a second before `moment`, and due at it. Then they skip it. */
async function expectToFallDue(who, moment) {
  await goTo(new Date(Date.parse(moment) - 1_000).toISOString());
  expect(await plansOf(who)).toMatchObject([{ state: 'waiting' }]);
  await goTo(moment);
  const [plan] = await plansOf(who);
  expect(plan.state).toBe('due');
  await skipPlan(who, plan);
}

test.each([
  ['weekly', ['2027-01-31', '2027-02-07', '2027-02-14', '2027-02-21']],
  ['every_two_weeks', ['2027-01-31', '2027-02-14', '2027-02-28', '2027-03-14']],
  ['twice_monthly', ['2027-01-31', '2027-02-15', '2027-02-28', '2027-03-15']],
  ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
])('skipping ahead, %s from January 31 comes on %j', async (repeat, days) => {
  const maria = await person();
  await makePlan(maria, { repeat, startsOn: '2027-01-31' });
  const skipped = await inTurn(4, async () => {
    const [plan] = await plansOf(maria);
    await skipPlan(maria, plan);
    return plan.dueOn;
  });
  expect(skipped).toEqual(days);
});

test('monthly from January 31 falls due at nine that day, and at nine on February 28', async () => {
  const maria = await person();
  await makePlan(maria, { repeat: 'monthly', startsOn: '2027-01-31' });
  await expectToFallDue(maria, '2027-01-31T17:00:00Z');
  await expectToFallDue(maria, '2027-02-28T17:00:00Z');
  expect(await reminders(maria)).toEqual(['plan_due', 'plan_due']);
  expect(await plansOf(maria)).toMatchObject([{ dueOn: '2027-03-31' }]);
});

test('without a first day, a plan starts today where the person is', async () => {
  const nanay = await person();
  expect(await makePlan(nanay, { timeZone: 'Asia/Manila' })).toMatchObject({
    startsOn: '2027-03-01',
    dueOn: '2027-03-01',
  });
  await expectToFallDue(nanay, '2027-03-01T01:00:00Z');
});

test.each([
  ['forward', '2027-03-07T17:00:00Z', '2027-03-14T16:00:00Z'],
  ['back', '2027-10-31T16:00:00Z', '2027-11-07T17:00:00Z'],
])('a plan still falls due at nine on the day that the clocks go %s', async (_way, first, next) => {
  const startsOn = first.slice(0, 10);
  await goTo(`${startsOn}T12:00:00Z`);
  const maria = await person();
  await makePlan(maria, { startsOn });
  await expectToFallDue(maria, first);
  await expectToFallDue(maria, next);
  expect(await reminders(maria)).toEqual(['plan_due', 'plan_due']);
});

test('a plan left unsent reminds again on its next day, and is still one occurrence', async () => {
  const maria = await person();
  const plan = await makePlan(maria, { startsOn: '2027-11-08' });
  for (const day of ['08', '09', '14']) await goTo(`2027-11-${day}T17:00:00Z`);
  expect(await reminders(maria)).toEqual(['plan_due']);

  await goTo('2027-11-15T17:00:00Z');
  expect(await reminders(maria)).toEqual(['plan_due', 'plan_due']);
  expect((await skipPlan(maria, plan)).body).toMatchObject({
    state: 'waiting',
    dueOn: '2027-11-22',
  });
  expect(outcome(await skipPlan(maria, plan))).toBe('occurrence_over');
});

test('a paused plan is silent, even when edited, and resumes at its next day', async () => {
  const maria = await person();
  const fields = await planFields(maria, { startsOn: '2027-11-16' });
  await savePlan(maria, fields);
  expect(await pause(maria, fields, true)).toMatchObject({ state: 'paused', dueOn: null });
  expect((await savePlan(maria, fields)).body.state).toBe('paused');
  await goTo('2027-11-24T17:00:00Z');

  expect(await pause(maria, fields, false)).toMatchObject({
    state: 'waiting',
    dueOn: '2027-11-30',
  });
  expect(await reminders(maria)).toEqual([]);
  await expectToFallDue(maria, '2027-11-30T17:00:00Z');
});

test('an edit moves the next day, but neither it nor a pause brings back a skipped one', async () => {
  const maria = await person();
  const fields = await planFields(maria, { startsOn: '2027-12-01' });
  await savePlan(maria, fields);
  await expectToFallDue(maria, '2027-12-01T17:00:00Z');

  await pause(maria, fields, true);
  expect((await pause(maria, fields, false)).dueOn).toBe('2027-12-08');
  await savePlan(maria, { ...fields, repeat: 'monthly' });
  expect(await plansOf(maria)).toMatchObject([{ state: 'waiting', dueOn: '2028-01-01' }]);
});

test('a deleted plan never falls due', async () => {
  const maria = await person();
  const plan = await makePlan(maria, { startsOn: '2027-12-02' });
  await maria.delete(`/v1/plans/${plan.id}`);
  await goTo('2027-12-02T17:00:00Z');
  expect([await plansOf(maria), await reminders(maria)]).toEqual([[], []]);
  expect(outcome(await skipPlan(maria, plan))).toBe('not_found');
});

test('a payday plan falls due at each deposit above its amount, counted in dollars', async () => {
  const maria = await person();
  const plan = await makePlan(maria, { repeat: 'payday', aboveCents: 500_00 });
  await maria.receive({ rail: 'ach', amountMinor: 500_00 });
  // $100.
  await maria.receive({ rail: 'spei', amountMinor: 1_725_00 });
  expect(await plansOf(maria)).toMatchObject([{ state: 'waiting', dueOn: null }]);

  await maria.receive({ rail: 'ach', amountMinor: 500_01 });
  expect(await plansOf(maria)).toMatchObject([{ state: 'due', dueOn: '2027-12-02' }]);
  expect((await skipPlan(maria, plan)).body).toMatchObject({ state: 'waiting', dueOn: null });
  // $518.40.
  await maria.receive({ rail: 'sepa', amountMinor: 480_00 });
  expect(await reminders(maria)).toEqual(['plan_due', 'plan_due']);
});

test('pay counts when it is first credited: not while held, not twice, and not during a pause', async () => {
  const maria = await person();
  const plan = await makePlan(maria, { repeat: 'payday', aboveCents: 500_00 });
  const { depositId } = await maria.receive({ rail: 'ach', amountMinor: 900_00, state: 'held' });
  const change = (state) => anyone.post('/dev/deposits/change', { depositId, state });
  expect(await reminders(maria)).toEqual([]);

  await change('completed');
  await skipPlan(maria, plan);
  await change('reversed');
  await change('completed');
  await pause(maria, plan, true);
  await maria.receive({ rail: 'ach', amountMinor: 900_00 });
  expect((await pause(maria, plan, false)).state).toBe('waiting');
  expect(await reminders(maria)).toEqual(['plan_due']);
});
