import { may, type TransactionQuery } from '@family/core';
import { sql } from 'kysely';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { newestIds } from './newest-ids';
import { showTransaction, transactionRows } from './transaction-rows';

const PAGE_SIZE = 30;

/** Pages by key, so a page costs the same however deep it is, and new rows never shift it. */
export async function listTransactions({ db }: Services, actor: Actor, query: TransactionQuery) {
  const asksForOthers = query.userId !== undefined && query.userId !== actor.userId;
  const member = await requireAccess(db, actor, query.id, asksForOthers ? 'view_all' : 'view_own');
  const userId = may(member, 'view_all') ? query.userId : actor.userId;
  const size = Number(query.limit ?? PAGE_SIZE);
  const ids = newestIds(db, { ...query, userId, readerId: actor.userId }, size + 1);

  const rows = await transactionRows(db)
    .where(sql<boolean>`"row".id = any(array(${ids}))`)
    .orderBy('occurredAt', 'desc')
    .orderBy('seq', 'desc')
    .execute();
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map((row) => showTransaction(row, actor)),
    nextCursor: last ? `${last.occurredAt.getTime()}_${last.seq}` : null,
  };
}
