import { longRun } from '@family/dev';
import { Command } from 'commander';
import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { countingNumber, requireNone } from '../support/long-runs';
import { simulate } from './simulate';

const { seed, seeds, steps, processes } = new Command('npm run simulate --')
  .option(
    '--seed <number>',
    'the same seed replays the same run',
    countingNumber,
    randomInt(1, 1e9),
  )
  .option('--steps <count>', 'how many operations in each run, at least', countingNumber, 10_000)
  .option(
    '--seeds <count>',
    'how many runs, with seeds counted up from the first',
    countingNumber,
    1,
  )
  .option('--processes <count>', 'how many runs at once', countingNumber, availableParallelism())
  .parse()
  .opts();

const PROGRESS_STEPS = 2_500;
const paceOf = (operations) => `${Math.round((operations * 1_000) / performance.now())} a second`;

async function runOne(interruption) {
  let shownAt = 0;
  function showProgress(run) {
    console.log(
      `Seed ${seed}: ${run.steps} operations, ${paceOf(run.steps)}, at ${new Date(run.now()).toISOString().slice(0, 10)}`,
    );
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
  // One of many runs leaves out its tables.
  if (!process.send)
    console.log(
      `\nOperations\n${finished.operations.table()}\n\nFaults and surprises\n${finished.faults.table()}\n`,
    );
  showProgress(finished);
  console.log(
    `Seed ${seed}: no violation in ${finished.accounts.length} accounts, with ${finished.rewardsPaid} rewards paid. Trace ${finished.trace}`,
  );
}

/** Each run has a process and a database of its own. */
async function runMany(interruption) {
  async function fails(each) {
    interruption.throwIfAborted();
    const child = fork(new URL(import.meta.url), [`--seed=${each}`, `--steps=${steps}`]);
    const stop = () => child.kill();
    interruption.addEventListener('abort', stop);
    const [code] = await once(child, 'exit');
    interruption.removeEventListener('abort', stop);
    return code !== 0;
  }
  const all = Array.from({ length: seeds }, (_, index) => seed + index);
  const failed = await Readable.from(all)
    .filter(fails, { concurrency: processes, highWaterMark: seeds })
    .toArray();
  requireNone(failed.map((each) => `Seed ${each} failed`));
  console.log(`\nNo violation in ${seeds * steps} operations, ${paceOf(seeds * steps)}`);
}

await longRun(seeds > 1 ? runMany : runOne);
