import { may, type TransactionQuery } from '@family/core';
import { sql } from 'kysely';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { showTransaction, transactionRows } from './transaction-rows';

const PAGE_SIZE = 30;

/** Pages by key, so a page costs the same however deep it is, and new rows never shift it. */
export async function listTransactions({ db }: Services, actor: Actor, query: TransactionQuery) {
  const member = await requireAccess(db, actor, query.id, 'view');
  const size = Number(query.limit ?? PAGE_SIZE);

  let matching = transactionRows(db).where('row.accountId', '=', query.id);
  if (!may(member, 'view_all')) matching = matching.where('row.userId', '=', actor.userId);
  if (query.type) matching = matching.where('type', '=', query.type);
  if (query.from) matching = matching.where('occurredAt', '>=', new Date(query.from));
  if (query.before) matching = matching.where('occurredAt', '<', new Date(query.before));
  if (query.cursor) {
    const [time, seq] = query.cursor.split('_');
    matching = matching.where(
      sql<boolean>`(occurred_at, seq) < (${new Date(Number(time))}, ${seq})`,
    );
  }

  const rows = await matching
    .orderBy('occurredAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(size + 1)
    .execute();
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map(showTransaction),
    nextCursor: last ? `${last.occurredAt.getTime()}_${last.seq}` : null,
  };
}
