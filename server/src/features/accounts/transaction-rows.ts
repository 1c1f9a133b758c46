import { institutionOf, type Transaction } from '@family/core';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../platform/database';
import type { Actor } from '../../services';
import { memberName } from '../membership/members';

// Also of someone since removed, whose history stays.
const whose = sql<string>`(
  select ${memberName} from memberships join users on users.id = memberships.user_id
  where memberships.account_id = "row".account_id and memberships.user_id = "row".user_id
  order by memberships.created_at desc limit 1
)`;

/** Transactions, each with the transfer behind it if there is one. */
export const transactionRows = (db: Database) =>
  db
    .selectFrom('transactions as row')
    .leftJoin('transfers', 'transfers.id', 'row.refId')
    .selectAll('row')
    .select(['transfers.state as transferState', 'transfers.recipient', whose.as('memberName')]);

type TransactionRow = InferResult<ReturnType<typeof transactionRows>>[number];

export function showTransaction(
  { transferState, recipient, ...row }: TransactionRow,
  actor: Actor,
): Transaction {
  const own = row.userId === actor.userId;
  return {
    ...row,
    memberName: own ? null : row.memberName,
    occurredAt: row.occurredAt.toISOString(),
    transfer: transferState &&
      recipient && {
        state: transferState,
        nickname: own ? recipient.nickname : null,
        institution: institutionOf(recipient) ?? null,
      },
  };
}
