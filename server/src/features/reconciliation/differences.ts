import { sql } from 'kysely';
import { UNITEMISED } from '../../ledger/cash-accounts';
import type { Database } from '../../platform/database';
import { waitingEvents } from '../partner-events/webhook-inbox';

/**
 * Whether the two sides differ only because of timing: we posted the movement after the statement
 * ended, or the partner has begun a payout, settlement or conversion that we post once it finishes.
 */
const isInTransit = sql<boolean>`(
  as_of is null or coalesce(posted_at > as_of, false)
  or exists (
    select from transfers
    where id = case when unmatched_cash.reference ~ '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' then unmatched_cash.reference::uuid end
      and (due_at is not null or updated_at > as_of)
  )
  or exists (select from settlements where movement_id = unmatched_cash.reference)
  or exists (
    select from deposits
    where conversion_id = unmatched_cash.reference and reported_state = 'completed' and due_at is not null
  )
)`;

const unmatched = (db: Database) =>
  db
    .selectFrom('unmatchedCash')
    .leftJoin('cashStatements', 'cashStatements.cashAccount', 'unmatchedCash.cashAccount')
    .select(['unmatchedCash.cashAccount', 'reference', 'oursCents', 'theirsCents', 'since'])
    .whereRef('oursCents', '<>', 'theirsCents');

export const cashInTransit = (db: Database) =>
  unmatched(db).where(isInTransit).orderBy('cashAccount').orderBy('reference');

/** The movements on which our books and a partner's statement disagree. */
export const cashDifferences = (db: Database) => unmatched(db).where((eb) => eb.not(isInTransit));

export interface Difference {
  kind:
    | 'only_theirs'
    | 'only_ours'
    | 'amounts_differ'
    | 'balance_differs'
    | 'statement_unread'
    | 'event_unapplied';
  cashAccount: string | null;
  /** The movement's reference, or the event's id. */
  reference: string | null;
  oursCents: number | null;
  theirsCents: number | null;
  since: Date | null;
}

/** Everything that reconciliation has found and could not repair. */
export const differences = (db: Database) =>
  db
    .selectFrom(
      sql<Difference>`(
        select case
          when reference = ${UNITEMISED} then 'balance_differs'
          when ours_cents = 0 then 'only_theirs'
          when theirs_cents = 0 then 'only_ours'
          else 'amounts_differ'
        end as kind, * from ${cashDifferences(db)} as movements
        union all
        select 'statement_unread', cash_account, null, null, null, as_of from cash_statements where failed
        union all
        select 'event_unapplied', null, id, null, null, received_at
        from ${waitingEvents(db).select(['id', 'receivedAt'])} as events
        where id like 'reconciliation:%'
      )`.as('differences'),
    )
    .selectAll()
    .orderBy('cashAccount')
    .orderBy('reference');
