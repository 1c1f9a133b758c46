import { institutionCodeOf, isDomestic, isReversed, microsAbove, totalCentsOf } from '@family/core';
import type { Locked, LockedAccount } from '../../ledger/locks';
import type { Posting } from '../../ledger/posting';
import type { Tx } from '../../platform/database';
import type { PostingWithRows, Row } from '../activity/post-transactions';
import { recipientTagOf } from '../activity/search-label';
import { transferById, type TransferRow } from './transfer-rows';

function rowOf(transfer: TransferRow, type: Row['type'], amountCents: number): Row {
  const { id, accountId, userId, recipientId, recipient, rail } = transfer;
  return {
    accountId,
    userId,
    type,
    amountCents,
    counterparty: recipient.name,
    privatelyKnownAs: [transfer.message, recipient.nickname],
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
  const {
    membershipId,
    month,
    sourceCents,
    targetMinor,
    targetCurrency: currency,
    rate,
  } = transfer;
  return {
    membershipId,
    month,
    spentCents: sign * countedCentsOf(transfer),
    roundingMicros: sign * microsAbove(sourceCents, targetMinor, { currency, rate }),
  };
}

export function debit(transfer: Locked<TransferRow>, limitCents: number | null): PostingWithRows {
  const { id, account, sourceCents, feeCents, targetMinor, targetCurrency } = transfer;
  const send = {
    ...rowOf(transfer, 'send', -sourceCents),
    id,
    ...(!isDomestic(targetCurrency) && {
      originalMinor: targetMinor,
      originalCurrency: targetCurrency,
    }),
  };
  return {
    kind: 'send',
    key: `send:${id}`,
    account,
    // Activity lists the newest row first, so the fee is written first to appear below its send.
    rows: feeCents > 0 ? [rowOf(transfer, 'fee', -feeCents), send] : [send],
    entries: { payouts_in_flight: sourceCents, fees: feeCents },
    spend: { ...spendOf(transfer, 1), limitCents },
  };
}

/** Our quoted price minus the partner's. A loss is negative. */
const marginOf = ({ sourceCents, costCents }: TransferRow) =>
  costCents === null ? 0 : sourceCents - costCents;

const cashOf = ({ paidByPlatform }: TransferRow) =>
  paidByPlatform ? 'platform_cash' : 'family_cash';

export function delivery(transfer: Locked<TransferRow>): Posting {
  const { id, account, sourceCents } = transfer;
  const exchange = marginOf(transfer);
  return {
    kind: 'payout',
    key: `payout:${id}`,
    account,
    entries: {
      payouts_in_flight: -sourceCents,
      [cashOf(transfer)]: sourceCents - exchange,
      exchange,
    },
    cashReference: id,
  };
}

/** A payout that was made after we refunded its transfer. Negative cents are its return. */
export const latePayout = (transfer: Locked<TransferRow>, cents: number): Posting => ({
  kind: 'late_payout',
  key: `${cents > 0 ? 'late-payout' : 'late-return'}:${transfer.id}`,
  account: transfer.account,
  entries: { [cashOf(transfer)]: cents, credits_and_losses: -cents },
  cashReference: transfer.id,
});

export function reversal(transfer: Locked<TransferRow>): PostingWithRows {
  const { account, state, sourceCents } = transfer;
  const margin = marginOf(transfer);
  const fromWhereItIs =
    state === 'completed'
      ? { [cashOf(transfer)]: margin - sourceCents, exchange: -margin }
      : { payouts_in_flight: -sourceCents };
  return {
    kind: 'refund',
    key: `reversal:${transfer.id}`,
    account,
    rows: [rowOf(transfer, 'reversal', totalCentsOf(transfer))],
    entries: { ...fromWhereItIs, fees: -transfer.feeCents },
    cashReference: transfer.id,
    spend: spendOf(transfer, -1),
  };
}

/** Records support's credit, and returns the change to monthly spending. */
export async function creditTransfer(
  tx: Tx,
  account: LockedAccount,
  id: string,
  cents: number,
): Promise<Posting['spend']> {
  const transfer = await transferById(tx, id)
    .where('transfers.accountId', '=', account.id)
    .executeTakeFirst();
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
