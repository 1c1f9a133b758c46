import { microsAtRate, type Rate } from '../money/arithmetic';

/** A leap year also counts as 365 days. */
const DAYS_A_YEAR = 365n;

/** One day's reward on its closing balance, in millionths of a dollar, rounded down. */
export const dailyRewardMicros = (balanceCents: number, yearlyRate: Rate): number =>
  Number(microsAtRate(Math.max(balanceCents, 0), yearlyRate) / DAYS_A_YEAR);
