import { matchesSearch, may, searchWords, type TransactionQuery } from '@family/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { activeMembers, requireAccess } from '../membership/access';
import { memberName } from '../membership/members';
import { newestIds } from './newest-ids';
import { showTransaction, transactionRows } from './transaction-rows';

const PAGE_SIZE = 30;

/** Pages by key, so a page costs the same however deep it is, and new rows never shift it. */
export async function listTransactions({ db }: Services, actor: Actor, query: TransactionQuery) {
  const asksForOthers = query.userId !== undefined && query.userId !== actor.userId;
  const member = await requireAccess(db, actor, query.id, asksForOthers ? 'view_all' : 'view_own');
  const userId = may(member, 'view_all') ? query.userId : actor.userId;
  const size = Number(query.limit ?? PAGE_SIZE);
  const membersNamed = query.search && !userId ? await othersNamed(db, member, query.search) : [];
  const ids = newestIds(db, { ...query, userId, membersNamed, readerId: actor.userId }, size + 1);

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

/** Other members' rows show their names, so a search for a name finds those too. */
async function othersNamed(
  db: Database,
  { accountId, userId }: { accountId: string; userId: string },
  search: string,
): Promise<string[]> {
  if (searchWords(search).length === 0) return [];
  const others = await activeMembers(db)
    .select(memberName.as('name'))
    .where('accountId', '=', accountId)
    .where('userId', '<>', userId)
    .execute();
  return others.filter(({ name }) => matchesSearch(name, search)).map((other) => other.userId);
}
