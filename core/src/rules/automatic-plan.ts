import { shareRoundedUp } from '../money/arithmetic';
import type { Refusal, RefusalCode } from '../refusals';
import type { NoticeKind } from './notifications';

/** The terms on which a plan may run without its person. */
export interface StandingAuthorization {
  /** The most that one run may take from the balance, with its fees and its savings. */
  maxCents: number;
  /** When the PIN was last given for it. An occurrence from before then waits for a tap. */
  since: string;
  /** Each recipient's `destinationRevision` at the time, by id. */
  destinations: Record<string, number>;
}

export const runWaits = ['money', 'partner', 'tap'] as const;
export type RunWait = (typeof runWaits)[number];

/** How an automatic plan's next run stands. */
export interface NextRun {
  /** Names the run, so that nothing here carries over to a later one. */
  key: string;
  /** The last notification about it. */
  told?: NoticeKind;
  /** The last announcement of a coming day, as its kind and that day. */
  announced?: string;
  waiting?: { for: RunWait; since: string; tries: number; refusal: Refusal; balanceCents: number };
}

/** For how long a run that lacks money, or finds a partner down, is tried again. */
export const RUN_RETRY_HOURS = 72;

const passingTrouble = new Set<RefusalCode>([
  'rates_unavailable',
  'corridor_paused',
  'partner_unavailable',
  'problem_on_our_side',
  'name_check_pending',
  'quote_expired',
  'recipient_changed',
  'plan_changed',
  'too_many_requests',
]);

/** What an automatic run waits for after it has been refused. */
export function waitAfter({ code }: Refusal, hoursSinceFirstTry: number): RunWait {
  if (hoursSinceFirstTry >= RUN_RETRY_HOURS) return 'tap';
  if (code === 'insufficient_balance') return 'money';
  return passingTrouble.has(code) ? 'partner' : 'tap';
}

export const costRefusal = (
  costCents: number,
  { maxCents }: { maxCents: number },
): Refusal | null =>
  costCents > maxCents ? { code: 'plan_too_costly', costCents, maxCents } : null;

/** Today's cost plus 5%, which leaves room for the exchange rate to move. */
export const suggestedMaxCents = (costCents: number) => costCents + shareRoundedUp(costCents, 20);
