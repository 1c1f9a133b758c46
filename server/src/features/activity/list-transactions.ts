import { may, refuse, type TransactionQuery } from '@family/core';
import { differenceInDays } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { versionOf } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { memberName } from '../membership/members';
import { newestIds } from './find-transactions';
import { readMeanings, tagsOfLinkedRecipient } from './search-tags';
import { isInCategory, isInFlow, spellingsOf, wentTo } from './totals';
import { showTransaction, transactionRows } from './transaction-rows';

const PAGE_SIZE = 30;

/** Uses keyset pagination, so every page costs the same, and new rows never shift a page. */
export async function listTransactions({ db }: Services, actor: Actor, query: TransactionQuery) {
  const asksForOthers = query.userId !== undefined && query.userId !== actor.userId;
  const member = await requireAccess(db, actor, query.id, asksForOthers ? 'view_all' : 'view_own');
  const userId = may(member, 'view_all') ? query.userId : actor.userId;
  const size = Number(query.limit ?? PAGE_SIZE);
  const meaningsOf = query.search
    ? await readMeanings(db, member)
    : () => ({ tags: [], senders: [] });
  const sentTags =
    asksForOthers && userId
      ? await tagsOfLinkedRecipient(db, { accountId: query.id, userId })
      : undefined;
  const conditions = await figureConditions(db, { ...query, userId });
  const ids = newestIds(
    db,
    { ...query, userId, sentTags, meaningsOf, conditions, readerId: actor.userId },
    size + 1,
  );
  // Read before the rows, so that a change between the two reads shows as a new version next time.
  const historyVersion = query.cursor ? null : await readHistoryVersion(db, member, userId);

  const rows = await transactionRows(db, actor)
    .where(sql<boolean>`"row".id = any(array(${ids}))`)
    .orderBy('row.occurredAt', 'desc')
    .orderBy('row.seq', 'desc')
    .execute();
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map((row) => showTransaction(row, actor)),
    nextCursor: last ? `${last.occurredAt.getTime()}_${last.seq}` : null,
    historyVersion,
  };
}

/** The conditions for the rows behind a figure of the overview. No index covers them, so the period must be short. */
async function figureConditions(
  db: Database,
  { id, userId, flow, relative, category, from, before }: TransactionQuery,
) {
  if (!flow && !relative && !category) return [];
  if (!from || !before)
    refuse({ code: 'invalid_input', fields: { [from ? 'before' : 'from']: 'required' } });
  if (differenceInDays(before, from) > 366)
    refuse({ code: 'invalid_input', fields: { before: 'too_large' } });
  const scope = { accountId: id, userId, from: new Date(from), before: new Date(before) };
  return [
    flow ? isInFlow(flow) : [],
    category ? isInCategory(category) : [],
    relative ? wentTo(await spellingsOf(db, scope, relative), scope) : [],
  ].flat();
}

/** A value that changes when an old row could look different, as after a refund or a rename. */
async function readHistoryVersion(
  db: Database,
  reader: { accountId: string; userId: string },
  onlyOf: string | null = null,
): Promise<string> {
  const { rows } = await sql`
    select ${memberName} as name, (
      select max(seq) from transactions
      where account_id = memberships.account_id and user_id = users.id
        and id <> ref_id and state = 'posted' and type <> 'fee'
    ) as last_follow_up
    from memberships join users on users.id = user_id
    where account_id = ${reader.accountId} and user_id = coalesce(${onlyOf}, user_id)
    union all
    select concat(id, name, nickname), null from recipients where owner_id = ${reader.userId} and deleted_at is null
    union all
    select notes_revision::text, null from users where id = ${reader.userId}
    union all
    select concat(id, late_payout_cents), null from transfers
    where needs_review and account_id = ${reader.accountId} and user_id = coalesce(${onlyOf}, user_id)
    order by 1, 2`.execute(db);
  return versionOf(rows);
}
