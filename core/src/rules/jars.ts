import { shareRoundedUp, sourceCentsFor, targetMinorFor, type Rate } from '../money/arithmetic';
import type { Refusal } from '../refusals';
import type { AccountStatus } from './access';
import type { StatedAmount } from './family';

export const MAX_JARS = 10;

export type JarDirection = 'in' | 'out';

/** Why this much may not move into or out of a jar, or null if it may. */
export function jarMoveRefusal(
  { direction, amountCents }: { direction: JarDirection; amountCents: number },
  {
    status,
    balanceCents,
    jarCents,
  }: { status: AccountStatus; balanceCents: number; jarCents: number },
): Refusal | null {
  if (status !== 'active') return { code: 'account_frozen' };
  const maxCents = Math.max(direction === 'in' ? balanceCents : jarCents, 0);
  return amountCents > maxCents ? { code: 'too_much_to_move', maxCents } : null;
}

const monthNumberOf = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** How a jar stands against its goal at today's rate, and what to add each month to reach it in time. */
export function goalProgressOf(
  {
    balanceCents,
    goal,
    goalOn,
  }: { balanceCents: number; goal: StatedAmount; goalOn: string | null },
  { rate, today }: { rate: Rate; today: string },
) {
  const exchange = { currency: goal.currency, rate };
  const nearestCents = sourceCentsFor(goal.minor, exchange);
  const goalCents = nearestCents + Number(targetMinorFor(nearestCents, exchange) < goal.minor);
  const shortCents = Math.max(goalCents - balanceCents, 0);
  const months =
    goalOn && goalOn >= today && Math.max(monthNumberOf(goalOn) - monthNumberOf(today), 1);
  return {
    savedMinor: targetMinorFor(balanceCents, exchange),
    shortCents,
    monthlyCents: months && shortCents > 0 ? shareRoundedUp(shortCents, months) : null,
  };
}
