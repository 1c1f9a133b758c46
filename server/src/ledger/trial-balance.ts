import { subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../platform/database';
import { dayOf } from '../platform/days';
import type { LedgerTotals } from '../platform/tables';
import { chartOfAccounts, ledgerAccounts } from './chart';

/** A day is totalled an hour after it ends, when all of its postings have committed. */
const CLOSES_AFTER_HOURS = 1;

type Totals = Omit<LedgerTotals, 'before'>;

/** Each ledger account's debits and credits: the last daily totals, plus the entries since. */
async function totalsBefore(db: Database, moment: Date | 'infinity'): Promise<Totals[]> {
  const { last } = await db
    .selectFrom('ledgerTotals')
    .select(sql<Date>`coalesce(max(before), 'epoch')`.as('last'))
    .where('before', '<=', sql<Date>`${moment}`)
    .executeTakeFirstOrThrow();
  const { rows } = await sql<Totals>`
    select ledger_account, sum(debit_cents)::bigint as debit_cents, sum(credit_cents)::bigint as credit_cents
    from (
      select ledger_account, debit_cents, credit_cents from ledger_totals where before = ${last}
      union all
      select ledger_account, greatest(-amount_cents, 0), greatest(amount_cents, 0) from entries
      where posted_at >= ${last} and posted_at < ${moment}
    ) as parts group by 1`.execute(db);
  return rows;
}

/** Saves the totals up to the last midnight in UTC. */
export async function saveDailyTotals(db: Database, now: Date): Promise<void> {
  const before = new Date(dayOf(subHours(now, CLOSES_AFTER_HOURS), 'UTC'));
  const totals = await totalsBefore(db, before);
  if (totals.length === 0) return;
  await db
    .insertInto('ledgerTotals')
    .values(totals.map((line) => ({ ...line, before })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const trialBalanceOf = (totals: Totals[]) =>
  ledgerAccounts.map((ledgerAccount) => {
    const { debitCents = 0, creditCents = 0 } =
      totals.find((line) => line.ledgerAccount === ledgerAccount) ?? {};
    const { name, group } = chartOfAccounts[ledgerAccount];
    return { ledgerAccount, name, group, creditCents, balanceCents: creditCents - debitCents };
  });

/** A line for each ledger account, with the sum of all its credits so far, and its balance. */
export type TrialBalance = ReturnType<typeof trialBalanceOf>;

export const readTrialBalance = async (db: Database) =>
  trialBalanceOf(await totalsBefore(db, 'infinity'));

/** The trial balance at each midnight since a moment, oldest first. */
export async function dailyTrialBalances(db: Database, since: Date) {
  const rows = await db
    .selectFrom('ledgerTotals')
    .selectAll()
    .where('before', '>=', since)
    .orderBy('before')
    .execute();
  return Array.from(new Set(rows.map(({ before }) => before.getTime())), (time) => ({
    at: new Date(time),
    lines: trialBalanceOf(rows.filter(({ before }) => before.getTime() === time)),
  }));
}
