import { longRun } from '@family/dev';
import { Command } from 'commander';
import { countingNumber } from '../support/long-runs';
import { crash } from './crash';

const counts = new Command('npm run crash --')
  .option('--kills <count>', 'how many times to kill a server', countingNumber, 20)
  .option('--database-kills <count>', 'how many times to kill PostgreSQL', countingNumber, 3)
  .option('--failovers <count>', 'how many times its standby takes over', countingNumber, 2)
  .parse()
  .opts();
const seconds = () => Math.round(performance.now() / 1_000);

await longRun(async (interruption) => {
  const tally = await crash({
    ...counts,
    onFailure(name, count) {
      interruption.throwIfAborted();
      console.log(`${count} ${name}, after ${seconds()} s`);
    },
  });

  console.log(`\n${tally.table()}\n\nNo violation in ${seconds()} s`);
});
