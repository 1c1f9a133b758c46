import { plusDays } from '@family/core';
import { min } from 'date-fns';
import { sql, type InferResult, type NotNull } from 'kysely';
import type { Database } from '../../platform/database';
import { dayOf, startOf } from '../../platform/days';
import { inPages } from '../../platform/in-pages';

// A statement lists the ledger's entries, which never change, and not Activity's rows, which follow
// their holds. So a purchase that clears for more next month adds a line to next month.

/** An account's balance and all its fees so far, just before a moment. */
export async function totalsBefore(db: Database, accountId: string, moment: Date) {
  const last = await db
    .selectFrom('entries')
    .select(['balanceCents', 'feesCents', 'seq'])
    .where('accountId', '=', accountId)
    .where('postedAt', '<', moment)
    .orderBy('postedAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(1)
    .$narrowType<{ balanceCents: NotNull; feesCents: NotNull }>()
    .executeTakeFirst();
  return last ?? { balanceCents: 0, feesCents: 0, seq: 0 };
}

/** `period` is `YYYY-MM` or `YYYY`, in the zone that the account was opened in. */
export async function readStatement(db: Database, accountId: string, period: string, now: Date) {
  const { timeZone, legalName, ownerId } = await db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['timeZone', 'legalName', 'ownerId'])
    .where('accounts.id', '=', accountId)
    .executeTakeFirstOrThrow();
  const [year, month] = period.split('-');
  const firstDay = `${year}-${month ?? '01'}-01`;
  const dayAfter = `${plusDays(firstDay, month ? 31 : 366).slice(0, 7)}-01`;
  const [start, end] = [startOf(firstDay, timeZone), startOf(dayAfter, timeZone)];

  const atNewYear = await totalsBefore(db, accountId, startOf(`${year}-01-01`, timeZone));
  const opening = await totalsBefore(db, accountId, start);
  const closing = await totalsBefore(db, accountId, end);
  // Bounded by `seq`, so that what is posted while it is being read is left out.
  const entries = entriesOf(db, accountId)
    .where('postedAt', '>=', start)
    .where('postedAt', '<', end)
    .where('entries.seq', '<=', closing.seq);

  return {
    holder: legalName ?? '',
    ownerId,
    timeZone,
    isYear: !month,
    isOpen: now < end,
    dated: min([now, end]),
    firstDay,
    lastDay: now >= start && now < end ? dayOf(now, timeZone) : plusDays(dayAfter, -1),
    openingCents: opening.balanceCents,
    closingCents: closing.balanceCents,
    feeCents: closing.feesCents - opening.feesCents,
    yearFeeCents: closing.feesCents - atNewYear.feesCents,
    pages: inPages(
      db,
      entries,
      (last) => sql`(posted_at, entries.seq) > (${last.postedAt}, ${last.seq})`,
    ),
  };
}

const entriesOf = (db: Database, accountId: string) =>
  db
    .selectFrom('entries')
    .innerJoin('transactions as row', 'row.id', 'transactionId')
    .innerJoin('users', 'users.id', 'row.userId')
    .leftJoin('deposits', 'deposits.id', 'refId')
    .leftJoin('transfers', 'transfers.id', 'refId')
    .leftJoin('quotes', 'quotes.id', 'quoteId')
    .select([
      'entries.seq',
      'postedAt',
      'entries.amountCents',
      'balanceCents',
      'entries.originalMinor',
    ])
    .select(['type', 'row.rail', 'refId', 'counterparty', 'originalCurrency', 'legalName'])
    .select(['row.userId', 'memo', 'note', 'rate', 'sourceCents'])
    .where('entries.accountId', '=', accountId)
    .where('entries.amountCents', '<>', 0)
    .orderBy('postedAt')
    .orderBy('entries.seq')
    .$narrowType<{ balanceCents: NotNull }>();

export type Statement = Awaited<ReturnType<typeof readStatement>>;
export type Entry = InferResult<ReturnType<typeof entriesOf>>[number];
