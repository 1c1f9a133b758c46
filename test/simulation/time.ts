import { checkBalances } from './checks';
import { collectPayoutEvents } from './events';
import { isEmpty } from './model/accounts';
import { earn } from './model/rewards';

export const HOUR = 60 * 60;

/** Jumps ahead, as if the server had been down meanwhile, and runs what has fallen due. */
export async function passSeconds(run, seconds) {
  const from = run.now();
  await run.world.outside.clock.moveBy(seconds * 1_000);
  for (const account of run.accounts) run.rewardsPaid += earn(account, from, run.now());

  await run.world.runDue();
  await collectPayoutEvents(run);
  await checkBalances(run);
  // From here on its owner may be erased at any moment. Late events still reach the account.
  run.closing = run.closing.filter((account) => !isEmpty(account));
}

/** Time passes, and the market and the payout partner change their moods. */
export function wait(run) {
  const { weighted, between } = run.chance;
  // prettier-ignore
  const [rates, payouts, mostSeconds] = [
    weighted([[70, 'work'], [27, 'moved'], [3, 'fail']]),
    weighted([[82, 'deliver'], [8, 'refuse'], [10, 'stall']]),
    weighted([[66, 30], [14, 5 * 60], [15, 12 * HOUR], [5, 4 * 24 * HOUR]]),
  ];
  Object.assign(run.world.outside.behaviour, { rates, payouts });
  if (rates === 'fail') run.faults.count('rates down');
  if (payouts !== 'deliver') run.faults.count(`partner told to ${payouts}`);
  return passSeconds(run, between(1, mostSeconds));
}
