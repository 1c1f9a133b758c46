import { longRun } from '@family/dev';
import { Command } from 'commander';
import { countingNumber } from '../support/long-runs';
import { crash } from './crash';

const { kills } = new Command('npm run crash --')
  .option('--kills <count>', 'how many times to kill a server', countingNumber, 20)
  .parse()
  .opts();
const seconds = () => Math.round(performance.now() / 1_000);

await longRun(async (interruption) => {
  const tally = await crash({
    kills,
    onKill(count) {
      interruption.throwIfAborted();
      console.log(`Kill ${count} of ${kills}, after ${seconds()} s`);
    },
  });

  console.log(`\n${tally.table()}\n\nNo violation in ${kills} kills, after ${seconds()} s`);
});
