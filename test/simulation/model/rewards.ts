import { savedIn } from './accounts';

const HALF_A_DAY = 12 * 60 * 60 * 1_000;

export const unpaidCents = (account) => Math.floor(account.unpaidMicros / 10_000);

export function payRewards(account) {
  account.balanceCents += unpaidCents(account);
  account.unpaidMicros = 0;
}

/** Lives through each midnight and noon after `from`. Returns how many rewards were paid. */
export function earn(account, from, to) {
  let paid = 0;
  for (let time = from - (from % HALF_A_DAY) + HALF_A_DAY; time <= to; time += HALF_A_DAY) {
    const moment = new Date(time);
    if (moment.getUTCHours() === 0) {
      const cents = account.balanceCents + savedIn(account);
      // 3% of a cent is 300 millionths of a dollar.
      if (cents > 0 && !account.closed) account.unpaidMicros += Math.floor((cents * 300) / 365);
    } else if (moment.getUTCDate() === 1) {
      if (unpaidCents(account) > 0) paid += 1;
      payRewards(account);
    }
  }
  return paid;
}
