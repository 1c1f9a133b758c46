import { institutionCodeOf, isReversed, microsAbove, totalCentsOf } from '@family/core';
import { recipientTagOf, type Posting, type Row } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import { transferById, type TransferRow } from './transfer-rows';

function rowOf(transfer: TransferRow, type: Row['type'], amountCents: number): Row {
  const { id, accountId, userId, recipientId, recipient, rail, note } = transfer;
  return {
    accountId,
    userId,
    type,
    amountCents,
    counterparty: recipient.name,
    privatelyKnownAs: [note, recipient.nickname],
    tags: [
      recipientTagOf({ id: recipientId, name: recipient.name }),
      `institution:${institutionCodeOf(recipient) ?? ''}`,
    ],
    rail,
    refId: id,
    state: 'posted',
  };
}

/** How much of the monthly limit a transfer uses, once support has credited `creditedCents`. */
const countedCentsOf = (transfer: TransferRow, creditedCents = transfer.creditedCents) =>
  isReversed(transfer.state) ? 0 : Math.max(totalCentsOf(transfer) - creditedCents, 0);

/** Adds the transfer to the member's monthly spending (1), or subtracts it (-1). */
function spendOf(transfer: TransferRow, sign: 1 | -1) {
  const { membershipId, month, sourceCents, targetMinor, rate } = transfer;
  return {
    membershipId,
    month,
    spentCents: sign * countedCentsOf(transfer),
    roundingMicros: sign * microsAbove(sourceCents, targetMinor, rate),
  };
}

export function debit(transfer: TransferRow, limitCents: number | null): Posting {
  const { id, sourceCents, feeCents, targetMinor, targetCurrency } = transfer;
  const send = {
    ...rowOf(transfer, 'send', -sourceCents),
    id,
    originalMinor: targetMinor,
    originalCurrency: targetCurrency,
  };
  return {
    key: `send:${id}`,
    // Activity lists the newest row first, so the fee is written first to appear below its send.
    rows: feeCents > 0 ? [rowOf(transfer, 'fee', -feeCents), send] : [send],
    books: { payouts_in_flight: sourceCents, fees: feeCents },
    spend: { ...spendOf(transfer, 1), limitCents },
  };
}

/** Our quoted price minus the partner's. A loss is negative. */
const marginOf = ({ sourceCents, costCents }: TransferRow) =>
  costCents === null ? 0 : sourceCents - costCents;

export function delivery(transfer: TransferRow): Posting {
  const { id, sourceCents } = transfer;
  const exchange = marginOf(transfer);
  return {
    key: `payout:${id}`,
    rows: [],
    books: { payouts_in_flight: -sourceCents, bank_partner: sourceCents - exchange, exchange },
  };
}

export function reversal(transfer: TransferRow): Posting {
  const { state, sourceCents } = transfer;
  const margin = marginOf(transfer);
  const fromWhereItIs =
    state === 'completed'
      ? { bank_partner: margin - sourceCents, exchange: -margin }
      : { payouts_in_flight: -sourceCents };
  return {
    key: `reversal:${transfer.id}`,
    rows: [rowOf(transfer, 'reversal', totalCentsOf(transfer))],
    books: { ...fromWhereItIs, fees: -transfer.feeCents },
    spend: spendOf(transfer, -1),
  };
}

/** Records support's credit, and returns the change to monthly spending. Lock the account first. */
export async function creditTransfer(tx: Tx, id: string, cents: number): Promise<Posting['spend']> {
  const transfer = await transferById(tx, id).executeTakeFirst();
  if (!transfer) return undefined;
  const creditedCents = transfer.creditedCents + cents;
  await tx.updateTable('transfers').set({ creditedCents }).where('id', '=', id).execute();
  const { membershipId, month } = transfer;
  return {
    membershipId,
    month,
    spentCents: countedCentsOf(transfer, creditedCents) - countedCentsOf(transfer),
  };
}
