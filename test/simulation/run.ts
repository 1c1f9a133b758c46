import { createHash } from 'node:crypto';
import { chanceFrom } from '../support/chance';
import { createTally } from '../support/long-runs';
import { testWorld } from '../support/test-world';
import { partnerCalls } from './partner-calls';

/** Near a month's end, so that even a short run sees rewards paid and limits reset. */
const START = new Date('2027-01-29T12:00:00Z');

/** All that one simulation knows: the server, the model's accounts, and what has happened. */
export async function startRun(seed, databaseUrl) {
  const run = {
    seed,
    chance: chanceFrom(seed),
    faulty: true,
    now: () => run.world.outside.clock.now().getTime(),

    accounts: [],
    open: [],
    closing: [],
    formerMembers: [],
    sends: [],
    sendsById: new Map(),
    holds: [],
    finished: [],
    unconfirmed: [],
    credited: [],
    debits: [],
    depositsById: new Map(),
    purchasesById: new Map(),
    unconverted: new Set(),
    checkedHolds: new Set(),
    inTransit: [],
    /** When each event first reached the server. */
    arrived: new Map(),

    steps: 0,
    rewardsPaid: 0,
    operations: createTally(),
    faults: createTally(),
    trace: createHash('sha256'),
    /** Counts one step: a person's act, a card request, or the first arrival of an event. */
    record(account, operation, outcome = 'ok') {
      run.steps += 1;
      run.operations.count(`${operation}: ${outcome}`);
      run.trace.update(`${run.now()} ${operation} ${outcome} ${account.balanceCents}\n`);
    },
  };

  run.world = await testWorld({
    databaseUrl,
    stoppedAt: START,
    // No real time limit may decide anything, however busy the machine.
    settings: { partnerTimeLimitMs: 60_000, authorizationDeadlineMs: 60_000 },
    ports: ({ payments }) => ({
      payments: partnerCalls(run, payments),
    }),
  });
  // Emails and pushes move no money, and would take a third of the time.
  await run.world.stopJobs();
  // The run carries every event itself.
  await run.world.behave({ events: 'hold' });
  return run;
}
