import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { chanceFrom } from '../support/chance';
import { outcome } from '../support/outcomes';
import { planFields, plansOf, savePlan, sendPlan, skipPlan } from '../support/plans';

// Random edits, pauses, sends and skips of a monthly plan, compared with a model after each one.
// The clock stays at noon UTC, after the reminder hour. The model counts months from January 2027.

const { world, person, goTo } = await startApi('2027-03-10T12:00:00Z');

const DAY = 24 * 60 * 60 * 1_000;
const now = () => world.outside.clock.now();
const today = () => now().toISOString().slice(0, 10);
const thisMonth = () => (now().getUTCFullYear() - 2027) * 12 + now().getUTCMonth();
const dateOf = (month, day) => new Date(Date.UTC(2027, month, day)).toISOString().slice(0, 10);

function modelOfPlan(day) {
  const settled = new Map();
  const unsettledFrom = (from) => (settled.has(from) ? unsettledFrom(from + 1) : from);
  const createdOn = today();
  const missed = new Set();
  let month = thisMonth() + (dateOf(thisMonth(), day) < createdOn ? 1 : 0);
  let pause = null;

  const hasCome = (which) => dateOf(which, day) <= today();
  function missWhile(isPassed) {
    for (; isPassed(); month = unsettledFrom(month + 1)) missed.add(month);
  }
  const catchUp = () =>
    missWhile(() =>
      pause && !pause.wasDue ? month < thisMonth() : hasCome(unsettledFrom(month + 1)),
    );

  return {
    catchUp,
    isPaused: () => pause !== null,
    settle(how) {
      settled.set(month, { dueOn: dateOf(month, day), outcome: how });
      month = unsettledFrom(month);
      if (pause) pause.wasDue = false;
    },
    moveTo(newDay) {
      day = newDay;
      const isGone = () => dateOf(month, day) < (missed.has(month) ? today() : createdOn);
      month = unsettledFrom(Math.min(month, thisMonth()));
      while (isGone()) month = unsettledFrom(month + 1);
      if (pause) pause.wasDue = dateOf(month, day) <= pause.since;
      catchUp();
    },
    togglePause() {
      if (pause && !pause.wasDue) missWhile(() => dateOf(month, day) < today());
      pause = pause ? null : { since: today(), wasDue: hasCome(month) };
    },
    expected: () => ({
      state: hasCome(month) ? 'due' : 'waiting',
      dueOn: dateOf(month, day),
      ...(pause && { state: 'paused', dueOn: null }),
      past: [...settled.values()],
    }),
  };
}

test.for([1, 2, 3, 4, 5, 6])('no month is repeated or lost in random sequence %i', async (seed) => {
  const chance = chanceFrom(`plan:${seed}`);
  const anyDay = () => chance.between(1, 28);
  const maria = await person({ balanceCents: 5_000_00 });
  const firstDay = anyDay();
  const fields = await planFields(maria, { repeat: 'monthly', timeZone: 'UTC' });
  const saveOn = (day) => savePlan(maria, { ...fields, startsOn: dateOf(0, day) });
  const model = modelOfPlan(firstDay);
  // Sessions last 90 days.
  const lastDay = now().getTime() + 85 * DAY;
  let plan = (await saveOn(firstDay)).body;

  const acts = {
    async wait() {
      await goTo(new Date(Math.min(now().getTime() + chance.between(1, 20) * DAY, lastDay)));
      model.catchUp();
    },
    async send() {
      expect(outcome(await sendPlan(maria, plan))).toBe('ok');
      model.settle('sent');
    },
    async skip() {
      expect(outcome(await skipPlan(maria, plan))).toBe('ok');
      model.settle('skipped');
    },
    async move() {
      const day = anyDay();
      expect(outcome(await saveOn(day))).toBe('ok');
      model.moveTo(day);
    },
    async togglePause() {
      await maria.put(`/v1/plans/${plan.id}/paused`, { on: !model.isPaused() });
      model.togglePause();
    },
  };
  const weights = Object.entries({ wait: 5, send: 1.5, skip: 0.5, move: 6, togglePause: 4 });

  const trail = [];
  while (trail.length < 30) {
    const act = chance.weighted(weights.map(([name, weight]) => [weight, name]));
    await acts[act]();
    [plan] = await plansOf(maria);
    trail.push(`${today()} ${act} (${plan.startsOn.slice(8)})`);

    const past = plan.history.filter((each) => each.outcome !== 'missed').toReversed();
    expect({ ...plan, past }, trail.join('\n')).toMatchObject(model.expected());
  }
});
