import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { inTurn } from '../support/outcomes';
import { testWorld } from '../support/test-world';

const { world, databaseUrl, person } = await startApi();

const HOUR_MS = 60 * 60 * 1_000;
const DAY_MS = 24 * HOUR_MS;
const START = world.outside.clock.now().getTime();
// Thirteen payouts on, and past a leap day.
const END = Date.parse('2028-04-01T12:00:00Z');

/** What a punctual clerk would pay, from the rules alone and none of the product's code. */
function workOut(changes) {
  const payouts = [];
  let [cents, micros] = [0n, 0n];
  for (let day = Date.parse('2027-03-10'); day <= END; day += DAY_MS) {
    if (new Date(day).getUTCDate() === 1) {
      const paid = micros / 10_000n;
      if (paid > 0n) payouts.push([new Date(day - 1).toISOString().slice(0, 7), Number(paid)]);
      [cents, micros] = [cents + paid, 0n];
    }
    for (const { at, by } of changes) if (at >= day && at < day + DAY_MS) cents += BigInt(by);
    if (cents > 0n) micros += (cents * 10_000n * 3n) / (100n * 365n);
  }
  return { payouts, balanceCents: Number(cents) };
}

/** The same numbers on every run. */
function seeded(state) {
  return (below) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % below;
  };
}

test('a year of changing balances pays exactly what the rules say, with runs missed, doubled and shared by two servers', async () => {
  const second = await testWorld({ databaseUrl, stoppedAt: new Date(START) });
  onTestFinished(() => second.close());
  const moveTo = (at) =>
    Promise.all(
      [world, second].map(({ outside: { clock } }) => clock.moveBy(at - clock.now().getTime())),
    );
  const onBoth = () => Promise.all([world.runDue(), second.runDue()]);
  const runs = [async () => {}, () => inTurn(2, world.runDue), second.runDue, onBoth, onBoth];
  // Nothing runs at all across two month ends, while money keeps moving.
  const outage = { from: Date.parse('2027-07-25'), to: Date.parse('2027-09-08') };

  const draw = seeded(20_270_310);
  const accounts = [
    { who: await person(), changes: [], nextChange: () => draw(9_000_00) - 2_000_00 },
    // In and out of the red.
    { who: await person(), changes: [], nextChange: (cents) => draw(900_00) - 400_00 - cents },
    { who: await person(), changes: [], nextChange: () => draw(90) + 1 },
  ];

  let behind = false;
  for (let at = START; at < END; at += (1 + draw(96)) * HOUR_MS) {
    await moveTo(at);
    const { who, changes, nextChange } = accounts[draw(accounts.length)];
    const by = nextChange(changes.reduce((sum, change) => sum + change.by, 0));
    changes.push({ at, by });
    await (by > 0 ? who.receive({ rail: 'ach', amountMinor: by }) : who.buy(-by, { forced: true }));

    const down = at >= outage.from && at < outage.to;
    if (!down) await (behind ? onBoth : runs[draw(runs.length)])();
    behind = down;
  }
  await moveTo(END);
  await onBoth();

  expect(workOut(accounts[0].changes).payouts).toHaveLength(13);
  for (const { who, changes } of accounts) {
    const owner = await person({ email: who.email });
    const rewards = (await owner.activity('?type=reward')).toReversed();
    expect({
      payouts: rewards.map(({ counterparty, amountCents }) => [counterparty, amountCents]),
      balanceCents: await owner.balance(),
    }).toEqual(workOut(changes));
  }
  expect(second.errors).toEqual([]);
}, 120_000);
