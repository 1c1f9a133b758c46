import { randomInt } from 'node:crypto';
import { longRun } from '@family/dev';
import { Command } from 'commander';
import { countingNumber } from '../support/long-runs';
import { simulate } from './simulate';

const PROGRESS_STEPS = 2_500;

const { seed, steps } = new Command('npm run simulate --')
  .option(
    '--seed <number>',
    'the same seed replays the same run',
    countingNumber,
    randomInt(1, 1e9),
  )
  .option('--steps <count>', 'how many operations, at least', countingNumber, 10_000)
  .parse()
  .opts();
const startedAt = performance.now();
let shownAt = 0;

function showProgress(run) {
  const pace = Math.round((run.steps * 1_000) / (performance.now() - startedAt));
  const day = new Date(run.now()).toISOString().slice(0, 10);
  console.log(`Seed ${seed}: ${run.steps} operations, ${pace} a second, at ${day}`);
  shownAt = run.steps;
}

await longRun(async (interruption) => {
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
});
