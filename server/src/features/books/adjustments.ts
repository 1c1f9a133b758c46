import { randomUUID } from 'node:crypto';
import { refuse } from '@family/core';
import { subHours } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import { ledgerAccounts } from '../../ledger/chart';
import { lockAccount, lockAccounts } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Posting } from '../../ledger/posting';
import type { Database, Tx } from '../../platform/database';
import { rejectCommand } from '../../platform/operator-mistake';
import type { Adjustments, LedgerAccount } from '../../platform/tables';
import type { Clock } from '../../ports/clock';
import { postTransactions, type Row } from '../activity/post-transactions';
import { ownerOf } from '../membership/members';
import { notify, type Notice } from '../notifications/notify';
import { transferById } from '../transfers/transfer-rows';

// An adjustment is a posting that an operator makes by hand. A large one needs two operators: one
// proposes it, and another approves it.

/** The audit ties each of these to its own records, such as the open purchases. */
const fixed: LedgerAccount[] = [
  'jar',
  'card_holds',
  'payouts_in_flight',
  'owed_to_former_customers',
];
export const adjustableAccounts = ledgerAccounts.filter((name) => !fixed.includes(name));

const NOT_WAITING =
  'No adjustment with that id is waiting. It may have been approved or rejected already.';

type Adjustment = Omit<Selectable<Adjustments>, 'posted'>;

/**
 * Posts an adjustment at once, unless the last day's adjustments for the same account and reference
 * would then exceed `limitCents`. In that event it returns the id of a proposal.
 */
export async function adjustOrPropose(
  tx: Tx,
  clock: Clock,
  given: Omit<Adjustment, 'id' | 'proposedAt'>,
  limitCents: number,
): Promise<string | null> {
  const { accountId, reference } = given;
  if (accountId && !(await lockAccounts(tx, sql`id = ${accountId}`))[0])
    rejectCommand("No family's account has that id. `find` shows a person's accounts.");
  const adjustment = { ...given, id: randomUUID(), proposedAt: clock.now() };
  const recent = await tx
    .selectFrom('adjustments')
    .select('cents')
    .where('proposedAt', '>', subHours(adjustment.proposedAt, 24))
    .where('accountId', 'is not distinct from', accountId)
    .$if(!accountId, (query) => query.where('reference', 'is not distinct from', reference))
    .where('posted', '=', true)
    .execute();
  await tx.insertInto('adjustments').values(adjustment).execute();

  if (recent.reduce((total, { cents }) => total + cents, given.cents) > limitCents)
    return adjustment.id;
  await postAdjustment(tx, clock, adjustment);
  return null;
}

/** The adjustment that charges a family, without the fee, for a transfer delivered after its refund. */
export async function chargeForLatePayout(tx: Tx, transferId: string) {
  const { accountId, sourceCents } =
    (await transferById(tx, transferId)
      .where('latePayoutCents', '>', 0)
      .where(sql<boolean>`not exists (select from adjustments where transfer_id = transfers.id)`)
      .executeTakeFirst()) ??
    rejectCommand(
      'That is not a late payout, or a charge for it has already been made or proposed.',
    );
  return {
    debit: 'spendable',
    credit: 'credits_and_losses',
    cents: sourceCents,
    accountId,
    transferId,
    reference: null,
  } as const;
}

export const proposedAdjustments = (db: Database) =>
  db
    .selectFrom('adjustments')
    .select([
      'id',
      'debit',
      'credit',
      'cents',
      'accountId',
      'reference',
      'transferId',
      'reason',
      'proposedBy',
      'proposedAt',
    ])
    .where('posted', '=', false)
    .orderBy('proposedAt');

export async function approveAdjustment(
  tx: Tx,
  clock: Clock,
  id: string,
  approvedBy: string,
): Promise<void> {
  const adjustment =
    (await proposedAdjustments(tx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst()) ??
    rejectCommand(NOT_WAITING);
  if (adjustment.proposedBy === approvedBy) refuse('needs_second_operator');
  await postAdjustment(tx, clock, adjustment);
}

export async function rejectAdjustment(tx: Tx, id: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('adjustments')
    .where((eb) => eb.and({ id, posted: false }))
    .executeTakeFirst();
  if (numDeletedRows === 0n) rejectCommand(NOT_WAITING);
}

async function postAdjustment(tx: Tx, clock: Clock, adjustment: Adjustment): Promise<void> {
  const { id, debit, credit, cents, accountId, reference, transferId } = adjustment;
  const account = accountId ? await lockAccount(tx, accountId) : null;
  const now = clock.now();
  await tx.updateTable('adjustments').set({ posted: true }).where('id', '=', id).execute();

  const { spendable, ...entries }: Posting['entries'] = { [debit]: -cents, [credit]: cents };
  const posting = {
    kind: 'adjustment',
    key: `adjustment:${id}`,
    entries,
    cashReference: reference ?? undefined,
  } as const;
  if (!account || !spendable) {
    await post(tx, now, [{ ...posting, account }]);
    return;
  }

  // A change to a family's balance shows in Activity, and its owner is told.
  const transfer = transferId
    ? await transferById(tx, transferId).executeTakeFirstOrThrow()
    : undefined;
  const whose = { accountId: account.id, userId: (await ownerOf(tx, account.id)).id };
  const row: Row = {
    ...whose,
    id,
    refId: transferId ?? id,
    type: 'reversal',
    rail: 'correction',
    state: 'posted',
    counterparty: '',
    amountCents: spendable,
  };
  await postTransactions(tx, now, [{ ...posting, account, rows: [row] }]);
  const notice: Omit<Notice, 'at'> = transfer
    ? { kind: 'late_transfer_charged', name: transfer.recipient.name }
    : { kind: spendable > 0 ? 'balance_corrected_up' : 'balance_corrected_down' };
  await notify(tx, { about: 'deposit', id, ...whose, notices: [{ ...notice, cents, at: now }] });
}
