import { differenceInDays, differenceInHours, subHours } from 'date-fns';
import { sql } from 'kysely';
import { savedCents } from '../../ledger/saved';
import {
  dailyTrialBalances,
  readTrialBalance,
  saveDailyTotals,
  type TrialBalance,
} from '../../ledger/trial-balance';
import { runDaily } from '../../platform/daily-tasks';
import type { Database } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { LedgerAccount } from '../../platform/tables';
import type { Services } from '../../services';

const balanceOf = (lines: TrialBalance, ...names: LedgerAccount[]) =>
  lines.reduce(
    (cents, line) => cents + (names.includes(line.ledgerAccount) ? line.balanceCents : 0),
    0,
  );

/** As `balanceOf`, but positive for an asset or a cost. */
const debitOf = (...given: Parameters<typeof balanceOf>) => 0 - balanceOf(...given);

export function coverageOf(lines: TrialBalance) {
  const owedCents = balanceOf(
    lines,
    'spendable',
    'jar',
    'card_holds',
    'payouts_in_flight',
    'owed_to_former_customers',
  );
  const familyCents = debitOf(lines, 'family_cash', 'unconverted_deposits');
  const platformCents = debitOf(lines, 'platform_cash');
  const issuerCents = debitOf(lines, 'issuer_cash', 'owed_to_issuer');
  const owedToBankCents = balanceOf(lines, 'owed_to_bank');
  return {
    owedCents,
    familyCents,
    platformCents,
    issuerCents,
    owedToBankCents,
    surplusCents: familyCents + platformCents + issuerCents - owedCents - owedToBankCents,
  };
}

/** What we owe customers, against the cash that we hold: at the end of each recent day, and now. */
export async function dailyReport(db: Database, now: Date, days: number) {
  const past = await dailyTrialBalances(db, subHours(now, 24 * days));
  const { overdrawnCents } = await db
    .selectFrom('accounts')
    .select(
      sql<number>`coalesce(-sum(least(balance_cents + ${savedCents}, 0)), 0)::bigint`.as(
        'overdrawnCents',
      ),
    )
    .where('balanceCents', '<', 0)
    .executeTakeFirstOrThrow();
  return {
    past: past.map(({ at, lines }) => ({
      day: dayOf(subHours(at, 24), 'UTC'),
      ...coverageOf(lines),
    })),
    present: coverageOf(await readTrialBalance(db)),
    /** Negative balances that no jar covers. They reduce what is owed above, but may never be repaid. */
    overdrawnCents,
  };
}

/** Long enough that the period always includes a reward day. */
const PLATFORM_AVERAGE_DAYS = 35;

interface Fund {
  /** Over how many days its use is averaged. */
  days: number;
  leftCents: (lines: TrialBalance) => number;
  usedCents: (lines: TrialBalance) => number;
}

const funds: Record<string, Fund> = {
  // The platform's cash pays our costs, less our income.
  platform: {
    days: PLATFORM_AVERAGE_DAYS,
    leftCents: (lines) => debitOf(lines, 'platform_cash'),
    usedCents: (lines) => debitOf(lines, 'fees', 'rewards', 'exchange', 'credits_and_losses'),
  },
  issuer: {
    days: 7,
    leftCents: (lines) => debitOf(lines, 'issuer_cash', 'owed_to_issuer', 'card_holds'),
    usedCents: (lines) =>
      lines.find(({ ledgerAccount }) => ledgerAccount === 'owed_to_issuer')?.creditCents ?? 0,
  },
};

/** For how many days each of our cash accounts would last, at its recent rate of use. */
export async function daysOfFunding(db: Database, now: Date) {
  const lines = await readTrialBalance(db);
  return Promise.all(
    Object.entries(funds).map(async ([cashAccount, { days, leftCents, usedCents }]) => {
      if (leftCents(lines) <= 0) return { cashAccount, days: 0 };
      const [earlier] = await dailyTrialBalances(db, subHours(now, 24 * days));
      const elapsedDays = Math.max(differenceInHours(now, earlier?.at ?? now) / 24, 1);
      const recentCents = usedCents(lines) - usedCents(earlier?.lines ?? []);
      return {
        cashAccount,
        days: recentCents > 0 ? (leftCents(lines) / recentCents) * elapsedDays : Infinity,
      };
    }),
  );
}

/** Saves the totals at each midnight since the last run, as far back as the metrics look. */
export const totalLedgerIfDue = (services: Services, now: Date) =>
  runDaily(services, { task: 'ledger_totals', now }, async ({ since }) => {
    const isFirstRun = since.getTime() <= 0;
    const missedDays = isFirstRun
      ? 0
      : Math.min(differenceInDays(now, since), PLATFORM_AVERAGE_DAYS);
    for (let daysAgo = missedDays; daysAgo >= 0; daysAgo -= 1)
      await saveDailyTotals(services.db, subHours(now, 24 * daysAgo));
  });
