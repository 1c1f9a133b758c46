import { subHours } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../platform/database';
import { dayOf, startOf } from '../platform/days';

export type AuditScope = Awaited<ReturnType<typeof scopeSince>>;

/**
 * The parts of the books that an audit reads, as SQL. Without `since` they are the whole. With it, they start
 * from balances and totals that earlier audits have checked, so their size does not depend on the history.
 */
export async function scopeSince(tx: Tx, since?: Date) {
  const from = sql`${since ?? '-infinity'}::timestamptz`;
  // A purchase's row can change until its month ends, so rows can be compared only from a month's start.
  const zones = since
    ? await tx.selectFrom('accounts').select('timeZone').distinct().execute()
    : [];
  const monthStarts =
    since &&
    zones.map(({ timeZone }) => [
      timeZone,
      startOf(`${dayOf(since, timeZone).slice(0, 7)}-01`, timeZone),
    ]);
  // Every time zone is within a day of UTC.
  const firstMonth = since ? subHours(since, 24).toISOString().slice(0, 7) : '';
  const beforeFirstMonth = since ? subHours(`${firstMonth}-01T00:00Z`, 24) : '-infinity';
  const { totalledAt } = await tx
    .selectFrom('ledgerTotals')
    .select(sql<Date | null>`max(before)`.as('totalledAt'))
    .where(sql<boolean>`before <= ${from}`)
    // The latest totals may have been saved after the last audit began.
    .where(sql<boolean>`before < (select max(before) from ledger_totals)`)
    .executeTakeFirstOrThrow();

  const entries = sql`(select * from entries where posted_at >= ${from})`;

  const accounts = sql`(
    select *, coalesce(
      case when status <> 'closed' then ${JSON.stringify(Object.fromEntries(monthStarts ?? []))}::jsonb ->> time_zone end,
      '-infinity'
    )::timestamptz as month_start
    from accounts where coalesce(last_posted_at, '-infinity') >= ${from}
  )`;

  const balanceBefore = (isItsEntry: RawBuilder<unknown>) => sql`(
    select balance_cents from entries where ${isItsEntry} and posted_at < ${from} order by posted_at desc, seq desc limit 1
  )`;

  // Two lookups, since with one condition for both PostgreSQL would sort each account's whole history.
  const balances = sql`(
    select *, coalesce(case
      when jar_id is null then ${balanceBefore(sql`account_id = balance.account_id and ledger_account = balance.ledger_account`)}
      else ${balanceBefore(sql`jar_id = balance.jar_id`)}
    end, 0) as opening_cents
    from (
      select id as account_id, 'spendable'::ledger_account, null::uuid as jar_id, balance_cents as cents from ${accounts} as account
      union all
      select account_id, ledger_account, jar_id, cents from balances join ${accounts} as account on id = account_id
    ) as balance
  )`;

  // Here and below, `offset 0` keeps a lookup by index. For a join, PostgreSQL may read the whole table.
  const sinceMonthStart = (table: string, datedBy: string) => sql`(
    select recent.* from ${accounts} as account, lateral (
      select * from ${sql.table(table)} where account_id = account.id and ${sql.ref(datedBy)} >= month_start offset 0
    ) as recent
  )`;
  const monthsRows = sinceMonthStart('transactions', 'occurred_at');

  return {
    since,
    from,
    entries,
    /** The accounts that have had a posting, with the start of the first month to compare. */
    accounts,
    /** Their balances, with what each was at the start. */
    balances,
    /** Their Activity rows, from that month on. */
    monthsRows,
    /** Their entries, from that month on. */
    monthsEntries: sinceMonthStart('entries', 'posted_at'),
    /** The families' entries, each with the balance that it should have left. */
    runningBalances: sql`(
      select * from (
        select *, sum(amount_cents) over (partition by account_id, ledger_account, jar_id order by posted_at, seq) as running_cents
        from (
          select posting_id, account_id, ledger_account, jar_id, amount_cents, balance_cents, posted_at, seq
          from ${entries} as entry where account_id is not null
          -- Not a join, for which PostgreSQL may look up every opening balance again for each entry.
          union all
          select null, account_id, ledger_account, jar_id, opening_cents, null, '-infinity', 0 from ${balances} as balance
        ) as movement
      ) as running
      where posting_id is not null
    )`,
    /** All entries, with the older ones replaced by a day's totals. */
    totalsAndEntries: sql`(
      select ledger_account, credit_cents - debit_cents as cents, '-infinity'::timestamptz as posted_at
      from ledger_totals where before = ${totalledAt}
      union all
      select ledger_account, amount_cents, posted_at from entries where posted_at >= ${totalledAt ?? '-infinity'}
    )`,
    firstMonth,
    /** The postings that count toward members' limits, from `firstMonth` on. */
    spending: sql`(
      select * from postings
      where id >= (select coalesce(min(posting_id), 0) from entries where posted_at >= ${beforeFirstMonth})
        and membership_id is not null and month >= ${firstMonth}
    )`,
    /** The transfers, deposits or purchases that have been made or have moved money, and transfers that have changed state. */
    changed: (table: 'transfers' | 'deposits' | 'purchases') =>
      since
        ? sql`(
            select subject.* from (
              select ref_id from ${monthsRows} as recent
              where occurred_at >= ${from} or posting_id >= (select min(posting_id) from ${entries} as entry)
              union select id from transfers where updated_at >= ${from}
            ) as changed, lateral (select * from ${sql.table(table)} where id = changed.ref_id offset 0) as subject
          )`
        : sql.table(table),
  };
}
