import { refuse, type CashPosition } from '@family/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import type { LedgerAccount } from '../../platform/tables';

interface Position extends CashPosition {
  /** The owner's id at the partner. Null once they have left, and their account there is closed. */
  customerId: string | null;
  /** The settlement that is under way, if any. */
  movementId: string | null;
  movingCents: number;
}

const balanceOf = (name: LedgerAccount) =>
  sql`(select coalesce(sum(cents), 0) from balances where account_id = accounts.id and ledger_account = ${name})`;

/** Reads what decides a family's settlement. It is one statement, so the figures are consistent. */
export async function readCashPosition(db: Database, accountId: string): Promise<Position> {
  const { rows } = await sql<Position>`
    select case when not customer_closed then customer_id end as customer_id,
      movement_id, coalesce(settlements.cents, 0) as moving_cents,
      -${balanceOf('family_cash')}::bigint as cash_cents,
      (balance_cents + ${balanceOf('jar')} + (
        select coalesce(sum(held_cents), 0) from memberships
        join cards on membership_id = memberships.id
        join purchases on card_id = cards.id and held_cents > 0
        where memberships.account_id = accounts.id
      ))::bigint as owed_cents,
      (
        select coalesce(json_agg(json_build_object('expectedCents', source_cents + partner_fee_cents, 'costCents', cost_cents)), '[]')
        from transfers join quotes on quotes.id = quote_id
        where transfers.account_id = accounts.id and transfers.due_at is not null and not paid_by_platform
      ) as payouts
    from accounts
    join users on users.id = owner_id
    left join settlements on settlements.id = accounts.id
    where accounts.id = ${accountId} ${prepared}`.execute(db);
  return rows[0] ?? refuse('not_found');
}
