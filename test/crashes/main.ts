import { untilInterrupted, wholeNumberOptions } from '../support/long-runs';
import { crash } from './crash';

const { kills } = wholeNumberOptions({ kills: 20 });
const interruption = untilInterrupted();
const seconds = () => Math.round(performance.now() / 1_000);

const tally = await crash({
  kills,
  onKill(count) {
    interruption.throwIfAborted();
    console.log(`Kill ${count} of ${kills}, after ${seconds()} s`);
  },
});

console.log(`\n${tally.table()}\n\nNo violation in ${kills} kills, after ${seconds()} s`);
