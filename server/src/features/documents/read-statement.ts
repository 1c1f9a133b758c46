import { plusDays } from '@family/core';
import { min } from 'date-fns';
import { sql, type InferResult, type NotNull } from 'kysely';
import type { Database, Tx } from '../../platform/database';
import { dayOf, startOf } from '../../platform/days';
import { inPages } from '../../platform/in-pages';
import { totalsByRelative } from '../activity/totals';
import { transactionsWithContext } from '../activity/transaction-rows';

// A statement's lines are the Activity rows that moved money, and its balances come from the
// ledger. The two agree because a row's amount never changes once its month has ended.

/** An account's balance and all its fees so far, just before a moment. */
export async function totalsBefore(db: Database, accountId: string, moment: Date) {
  const last = await db
    .selectFrom('entries')
    .select(['balanceCents', 'feesCents'])
    .where('accountId', '=', accountId)
    .where('ledgerAccount', '=', 'spendable')
    .where('postedAt', '<', moment)
    .orderBy('postedAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(1)
    .$narrowType<{ balanceCents: NotNull; feesCents: NotNull }>()
    .executeTakeFirst();
  return last ?? { balanceCents: 0, feesCents: 0 };
}

/** What an account's jars, including any since deleted, held just before a moment. */
async function savedBefore(db: Database, accountId: string, moment: Date): Promise<number> {
  const { cents } = await db
    .selectFrom('balances')
    .select(
      sql<number>`coalesce(sum((
        select balance_cents from entries where jar_id = balances.jar_id and posted_at < ${moment}
        order by posted_at desc, seq desc limit 1
      )), 0)::bigint`.as('cents'),
    )
    .where('accountId', '=', accountId)
    .where('ledgerAccount', '=', 'jar')
    .executeTakeFirstOrThrow();
  return cents;
}

/** `period` is `YYYY-MM` or `YYYY`, by default in the zone that the account was opened in. */
export async function readStatement(
  db: Database,
  {
    accountId,
    period,
    zone,
    readerId,
  }: { accountId: string; period: string; zone?: string; readerId?: string },
  now: Date,
) {
  const { legalName, ownerId, accountNumber, ...account } = await db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .leftJoin('receivingDetails', (join) =>
      join.onRef('accountId', '=', 'accounts.id').on('rail', '=', 'ach_wire'),
    )
    .select(['timeZone', 'legalName', 'ownerId', 'accountNumber'])
    .where('accounts.id', '=', accountId)
    .executeTakeFirstOrThrow();
  const timeZone = zone ?? account.timeZone;
  const [year, month] = period.split('-');
  const firstDay = `${year}-${month ?? '01'}-01`;
  const dayAfter = `${plusDays(firstDay, month ? 31 : 366).slice(0, 7)}-01`;
  const [start, end] = [startOf(firstDay, timeZone), startOf(dayAfter, timeZone)];

  const atNewYear = await totalsBefore(db, accountId, startOf(`${year}-01-01`, timeZone));
  const opening = await totalsBefore(db, accountId, start);
  const { closing, closingSavedCents, relatives, snapshot } = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => ({
      closing: await totalsBefore(tx, accountId, end),
      closingSavedCents: await savedBefore(tx, accountId, end),
      relatives: month ? [] : await totalsByRelative(tx, { accountId, from: start, before: end }),
      snapshot: await snapshotOfRows(tx, accountId),
    }));
  // A long statement is read page by page. Rows that change meanwhile keep their first values.
  const rows = statementRows(db, accountId, readerId)
    .where('row.occurredAt', '>=', start)
    .where('row.occurredAt', '<', end)
    .where(
      sql<boolean>`("row".posting_id <= ${snapshot.lastPostingId} or "row".id = any(${[...snapshot.pending.keys()]}))`,
    );

  async function* pages() {
    let { balanceCents } = opening;
    for await (const page of inPages(
      rows,
      (last) => sql`("row".occurred_at, "row".seq) > (${last.occurredAt}, ${last.seq})`,
    )) {
      yield page.map((current) => {
        const row = { ...current, ...snapshot.pending.get(current.id) };
        balanceCents += row.amountCents;
        return { ...row, balanceCents };
      });
    }
  }

  return {
    holder: legalName ?? '',
    // An account has no number until its U.S. details are first asked for, so its id stands in.
    last4: (accountNumber ?? accountId).slice(-4).toUpperCase(),
    ownerId,
    timeZone,
    scope: { accountId, from: start, before: end },
    isYear: !month,
    isOpen: now < end,
    dated: min([now, end]),
    firstDay,
    lastDay: now >= start && now < end ? dayOf(now, timeZone) : plusDays(dayAfter, -1),
    openingCents: opening.balanceCents,
    closingCents: closing.balanceCents,
    openingSavedCents: await savedBefore(db, accountId, start),
    closingSavedCents,
    feeCents: closing.feesCents - opening.feesCents,
    yearFeeCents: closing.feesCents - atNewYear.feesCents,
    /** Only a yearly statement has these totals. */
    relatives: relatives.toSorted((one, other) => one.name.localeCompare(other.name)),
    pages: pages(),
  };
}

/** The account's latest posting id, and the amounts of its open card holds, which can change. */
async function snapshotOfRows(tx: Tx, accountId: string) {
  const { lastPostingId } = await tx
    .selectFrom('entries')
    .innerJoin('accounts', (join) =>
      join.onRef('accounts.id', '=', 'accountId').onRef('lastPostedAt', '=', 'postedAt'),
    )
    .select(sql<number>`coalesce(max(posting_id), 0)`.as('lastPostingId'))
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  const pending = await tx
    .selectFrom('memberships')
    .innerJoin('cards', 'cards.membershipId', 'memberships.id')
    .innerJoin('purchases', 'purchases.cardId', 'cards.id')
    .innerJoin('transactions', 'transactions.id', 'purchases.id')
    .select(['transactions.id', 'amountCents', 'originalMinor'])
    .where('memberships.accountId', '=', accountId)
    .where('heldCents', '>', 0)
    .execute();
  return { lastPostingId, pending: new Map(pending.map((row) => [row.id, row])) };
}

const statementRows = (db: Database, accountId: string, readerId: string | null = null) =>
  transactionsWithContext(db, readerId)
    .innerJoin('users', 'users.id', 'row.userId')
    .leftJoin('quotes', 'quotes.id', 'quoteId')
    .select(['legalName', 'rate'])
    .where('row.accountId', '=', accountId)
    .where('row.amountCents', '<>', 0)
    .orderBy('row.occurredAt')
    .orderBy('row.seq');

export type Statement = Awaited<ReturnType<typeof readStatement>>;
export type StatementRow = InferResult<ReturnType<typeof statementRows>>[number] & {
  balanceCents: number;
};
