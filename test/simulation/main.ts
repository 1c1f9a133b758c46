import { randomInt } from 'node:crypto';
import { untilInterrupted, wholeNumberOptions } from '../support/long-runs';
import { simulate } from './simulate';

const PROGRESS_STEPS = 2_500;

const { seed, steps } = wholeNumberOptions({ seed: randomInt(1e9), steps: 10_000 });
const interruption = untilInterrupted();
const startedAt = performance.now();
let shownAt = 0;

function showProgress(run) {
  const pace = Math.round((run.steps * 1_000) / (performance.now() - startedAt));
  const day = new Date(run.now()).toISOString().slice(0, 10);
  console.log(`Seed ${seed}: ${run.steps} operations, ${pace} a second, at ${day}`);
  shownAt = run.steps;
}

console.log(`Seed ${seed}: starting`);
const finished = await simulate({
  seed,
  steps,
  onStep(run) {
    interruption.throwIfAborted();
    if (run.steps >= shownAt + PROGRESS_STEPS) showProgress(run);
  },
});

console.log(`\nOperations\n${finished.operations.table()}`);
console.log(`\nFaults and surprises\n${finished.faults.table()}\n`);
showProgress(finished);
console.log(
  `No violation in ${finished.accounts.length} accounts, with ${finished.rewardsPaid} rewards paid. Trace ${finished.trace}`,
);
