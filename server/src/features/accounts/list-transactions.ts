import { may, transactionTypes, type TransactionQuery } from '@family/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { showTransaction, transactionRows } from './transaction-rows';

const PAGE_SIZE = 30;

/** Pages by key, so a page costs the same however deep it is, and new rows never shift it. */
export async function listTransactions({ db }: Services, actor: Actor, query: TransactionQuery) {
  const asksForOthers = query.userId !== undefined && query.userId !== actor.userId;
  const member = await requireAccess(db, actor, query.id, asksForOthers ? 'view_all' : 'view_own');
  const userId = may(member, 'view_all') ? query.userId : actor.userId;
  const size = Number(query.limit ?? PAGE_SIZE);

  const rows = await transactionRows(db)
    .where(sql<boolean>`"row".id = any(array(${newestIds(db, { ...query, userId }, size + 1)}))`)
    .orderBy('occurredAt', 'desc')
    .orderBy('seq', 'desc')
    .execute();
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map((row) => showTransaction(row, actor)),
    nextCursor: last ? `${last.occurredAt.getTime()}_${last.seq}` : null,
  };
}

function newestIds(
  db: Database,
  { id, userId, type, from, before, cursor }: TransactionQuery,
  count: number,
) {
  let newest = db
    .selectFrom('transactions')
    .select(['id', 'occurredAt', 'seq'])
    .where('accountId', '=', id)
    .orderBy('occurredAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(count);
  if (from) newest = newest.where('occurredAt', '>=', new Date(from));
  if (before) newest = newest.where('occurredAt', '<', new Date(before));
  if (cursor) {
    const [time, seq] = cursor.split('_');
    newest = newest.where(sql<boolean>`(occurred_at, seq) < (${new Date(Number(time))}, ${seq})`);
  }
  if (!userId && !type) return sql`select id from ${newest} as page`;

  // One index serves every filter, however rare its matches: read the newest of each person's rows
  // of each type, and merge those few short runs.
  const people = userId
    ? sql`select ${userId}::uuid`
    : sql`select distinct user_id from memberships where account_id = ${id}`;
  return sql`
    select id from (${people}) as people (person),
      unnest(${type ? [type] : transactionTypes}::transaction_type[]) as kind,
      lateral ${newest.where(sql<boolean>`user_id = person and type = kind`)} as run
    order by occurred_at desc, seq desc limit ${count}`;
}
