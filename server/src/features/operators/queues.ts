import { subDays, subMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Services } from '../../services';
import { doubleCredits } from '../cases/credits';
import { latestMessage } from '../cases/own-cases';
import { waitingEvents } from '../partner-events/webhook-inbox';

const STUCK_AFTER_MINUTES = 15;
const OLD_HOLD_DAYS = 35;

/** The queries for work that needs an operator. Their tool lists it, and the metrics count it. */
export const queuesOf = ({ db, clock }: Services) => ({
  stuck_transfers: db
    .selectFrom('transfers')
    .innerJoin('quotes', 'quotes.id', 'quoteId')
    .select(['transfers.id', 'reference', 'state', 'rail', 'sourceCents', 'attempts', 'createdAt'])
    .where('dueAt', 'is not', null)
    .where('createdAt', '<', subMinutes(clock.now(), STUCK_AFTER_MINUTES))
    // Leave out a large closing payout that is still in its 48-hour wait.
    .where((eb) =>
      eb.or([eb('attempts', '>', 0), eb('dueAt', '<=', clock.now()), eb('closing', '=', false)]),
    )
    .orderBy('createdAt'),

  unmatched_events: waitingEvents(db)
    .select(['id', 'receivedAt', 'attempts', 'failed', 'event'])
    .orderBy('receivedAt'),

  old_holds: db
    .selectFrom('purchases')
    .select(['id', 'partnerPurchaseId', 'heldCents'])
    .where('dueAt', 'is not', null)
    .where(
      sql<Date>`(timeline -> -1 ->> 'at')::timestamptz`,
      '<',
      subDays(clock.now(), OLD_HOLD_DAYS),
    ),

  held_deposits: db
    .selectFrom('deposits')
    .innerJoin('transactions', 'transactions.id', 'deposits.id')
    .select([
      'deposits.id',
      'deposits.reference',
      'deposits.accountId',
      'amountCents',
      'rail',
      'network',
      'counterparty',
      'occurredAt',
    ])
    .where('deposits.state', '=', sql.lit('held'))
    .orderBy('occurredAt'),

  open_cases: db
    .selectFrom('cases')
    .leftJoin('transfers', 'transfers.id', 'refId')
    .leftJoin('proposedCredits', 'caseId', 'cases.id')
    .select([
      'cases.id',
      'kind',
      'dueOn',
      'openedAt',
      'cases.userId',
      'counterparty',
      'amountCents',
    ])
    .select([
      'reference as transfer',
      'state as transferState',
      'createdAt as sentAt',
      'proposedCredits.creditCents as proposedCents',
      latestMessage,
    ])
    .where('answeredAt', 'is', null)
    .orderBy('dueOn'),

  proposed_credits: db.selectFrom('proposedCredits').selectAll().orderBy('proposedAt'),

  double_credits: doubleCredits(db),

  stuck_sweeps: db
    .selectFrom('operatorFlags')
    .select(['id as depositId', 'flag', 'cents'])
    .where('flag', 'in', ['stuck_sweep', 'reversed_after_sweep']),

  money_owed: db
    .selectFrom('operatorFlags')
    .select(['id as accountId', 'flag', 'cents'])
    .where('flag', 'in', ['money_in_closed_account', 'owed_to_customer'])
    .orderBy('id'),
});

/** The queries for when the oldest unfinished item of each kind began. */
export const oldestUnfinished = ({ db }: Services) => ({
  partner_event: waitingEvents(db).select(sql<Date | null>`min(received_at)`.as('since')),
  transfer: db
    .selectFrom('transfers')
    .select(sql<Date | null>`min(created_at)`.as('since'))
    .where('dueAt', 'is not', null),
});
