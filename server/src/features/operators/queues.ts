import { businessDaysOf, payoutRails, refuse } from '@family/core';
import { subDays, subMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Tx } from '../../platform/database';
import type { Services } from '../../services';
import { proposedAdjustments } from '../books/adjustments';
import { doubleCredits } from '../cases/credits';
import { latestMessage } from '../cases/own-cases';
import { waitingEvents } from '../partner-events/webhook-inbox';
import { differences } from '../reconciliation/differences';
import { transferRows } from '../transfers/transfer-rows';

const STUCK_AFTER_MINUTES = 15;
/** With backoff, this many attempts take over an hour. */
const STUCK_AFTER_ATTEMPTS = 10;
const DEPOSIT_IS_LATE_AFTER_DAYS = 5;

/** The queries for work that needs an operator. Their tool lists it, and the metrics count it. */
export const queuesOf = ({ db, clock }: Services) => ({
  stuck_transfers: db
    .selectFrom('transfers')
    .innerJoin('quotes', 'quotes.id', 'quoteId')
    .select(['transfers.id', 'reference', 'state', 'rail', 'sourceCents', 'attempts', 'createdAt'])
    .where('dueAt', 'is not', null)
    .where('createdAt', '<', subMinutes(clock.now(), STUCK_AFTER_MINUTES))
    .where('inReview', '=', false)
    // A payout on a slow rail is not stuck until its promised day has passed.
    .where((eb) =>
      eb.or([
        eb('state', '=', 'pending'),
        eb('delayed', '=', true),
        eb('rail', 'not in', payoutRails.filter(businessDaysOf)),
      ]),
    )
    // Leave out a large closing payout that is still in its 48-hour wait.
    .where((eb) =>
      eb.or([eb('attempts', '>', 0), eb('dueAt', '<=', clock.now()), eb('closing', '=', false)]),
    )
    .orderBy('createdAt'),

  held_transfers: transferRows(db)
    .clearSelect()
    .innerJoin('users', 'users.id', 'transfers.userId')
    .select([
      'transfers.id',
      'heldFor',
      'sourceCents',
      'transfers.createdAt',
      'transfers.accountId',
      'legalName',
      'phone',
    ])
    .where('inReview', '=', sql.lit(true))
    .orderBy('transfers.createdAt'),

  unmatched_events: waitingEvents(db)
    .select(['id', 'receivedAt', 'attempts', 'failed', 'event'])
    .orderBy('receivedAt'),

  unfunded_transfers: transferRows(db)
    .clearSelect()
    .select(['transfers.id', 'reference', 'transfers.accountId', 'sourceCents', 'createdAt'])
    .where('dueAt', 'is not', null)
    .where('unfunded', '=', true)
    .orderBy('createdAt'),

  late_payouts: db
    .selectFrom('transfers')
    .select(['id', 'reference', 'accountId', 'state', 'latePayoutCents', 'createdAt'])
    .where('needsReview', '=', true)
    .orderBy('createdAt'),

  stuck_settlements: db
    .selectFrom('settlements')
    .select(['id as accountId', 'movementId', 'cents as movingCents', 'refusedCents', 'attempts'])
    .where('attempts', '>', STUCK_AFTER_ATTEMPTS),

  partner_problems: db.selectFrom('partnerProblems').selectAll().orderBy('firstAt'),

  stuck_customer_updates: db
    .selectFrom('customerUpdates')
    .innerJoin('users', 'users.id', 'customerUpdates.id')
    .select(['users.id as userId', 'customerId', 'cardHolderId', 'attempts'])
    .where((eb) =>
      eb.or([eb('customerUpdates.dueAt', 'is', null), eb('attempts', '>', STUCK_AFTER_ATTEMPTS)]),
    ),

  stuck_cards: db
    .selectFrom('cards')
    .select(['id', 'userId', 'partnerCardId', 'state', 'attempts'])
    .where('dueAt', 'is not', null)
    .where('attempts', '>', STUCK_AFTER_ATTEMPTS),

  differences: differences(db),

  audit_faults: db.selectFrom('auditFaults').selectAll().orderBy('foundAt'),

  proposed_adjustments: proposedAdjustments(db),

  held_deposits: db
    .selectFrom('deposits')
    .innerJoin('transactions', 'transactions.id', 'deposits.id')
    .select([
      'deposits.id',
      'deposits.reference',
      'deposits.accountId',
      'amountCents',
      'deposits.rail',
      'network',
      'counterparty',
      'occurredAt',
    ])
    .where('deposits.state', '=', sql.lit('held'))
    .orderBy('occurredAt'),

  open_cases: db
    .selectFrom('cases')
    .leftJoin('transfers', 'transfers.id', 'refId')
    .leftJoin('disputes', 'disputes.id', 'cases.id')
    .leftJoin('proposedCredits', 'caseId', 'cases.id')
    .select([
      'cases.id',
      'kind',
      'disputes.state as dispute',
      'dueOn',
      'openedAt',
      'cases.userId',
      'counterparty',
      'amountCents',
    ])
    .select([
      'reference as transfer',
      'transfers.state as transferState',
      'createdAt as sentAt',
      'proposedCredits.creditCents as proposedCents',
      latestMessage,
    ])
    .where('answeredAt', 'is', null)
    .orderBy('dueOn'),

  urgent_cases: db
    .selectFrom('cases')
    .innerJoin('users', 'users.id', 'userId')
    .select(['cases.id', 'openedAt', 'legalName', 'phone', 'language', latestMessage])
    .where('kind', '=', 'urgent')
    .where('answeredAt', 'is', null)
    .orderBy('openedAt'),

  proposed_credits: db.selectFrom('proposedCredits').selectAll().orderBy('proposedAt'),

  double_credits: doubleCredits(db),

  stuck_deposits: db
    .selectFrom('deposits')
    .select([
      'id',
      'partnerDepositId',
      'accountId',
      'minor',
      'currency',
      'reportedState',
      'convertedCents',
    ])
    .where(
      sql<boolean>`needs_review or (state = 'pending' or due_at is not null) and case reported_state
        when 'completed' then due_at is null or attempts > ${STUCK_AFTER_ATTEMPTS}
        when 'pending' then greatest((timeline -> -1 ->> 'at')::timestamptz, expected_on) < ${subDays(clock.now(), DEPOSIT_IS_LATE_AFTER_DAYS)}
      end`,
    ),

  money_owed: db
    .selectFrom('operatorFlags')
    .select(['id as accountId', 'flag', 'cents'])

    .orderBy('id'),
});

/** The queries for when the oldest unfinished item of each kind began. */
export const oldestUnfinished = ({ db }: Services) => ({
  partner_event: waitingEvents(db).select(sql<Date | null>`min(received_at)`.as('since')),
  transfer: db
    .selectFrom('transfers')
    .select(sql<Date | null>`min(created_at)`.as('since'))
    .where('inReview', '=', false)
    .where('dueAt', 'is not', null),
  daily_task: db.selectFrom('dailyTasks').select(sql<Date | null>`min(done_through)`.as('since')),
});

/** Takes a late payout, a reversed deposit, a partner's error or a customer's update off its queue. */
export async function markReviewed(tx: Tx, id: string): Promise<void> {
  for (const table of ['transfers', 'deposits'] as const) {
    const { numUpdatedRows } = await tx
      .updateTable(table)
      .set({ needsReview: false })
      .where('id', '=', id)
      .where('needsReview', '=', true)
      .executeTakeFirst();
    if (numUpdatedRows > 0n) return;
  }
  for (const table of ['partnerProblems', 'customerUpdates'] as const) {
    const { numDeletedRows } = await tx.deleteFrom(table).where('id', '=', id).executeTakeFirst();
    if (numDeletedRows > 0n) return;
  }
  refuse('not_in_that_state');
}
