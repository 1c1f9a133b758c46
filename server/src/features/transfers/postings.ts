import { totalCentsOf } from '@family/core';
import type { Posting, Row } from '../../ledger/post';
import type { TransferRow } from './transfer-rows';

function rowOf(transfer: TransferRow, type: Row['type'], amountCents: number): Row {
  const { id, accountId, userId, recipient, rail, note } = transfer;
  return {
    accountId,
    userId,
    type,
    amountCents,
    counterparty: recipient.name,
    alsoKnownAs: [recipient.nickname, note],
    rail,
    refId: id,
    state: 'posted',
  };
}

const spendOf = ({ membershipId, month }: TransferRow, spentCents: number) => ({
  membershipId,
  month,
  spentCents,
});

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
    // Activity lists the newest first, so the fee goes in first to stand under its send.
    rows: feeCents > 0 ? [rowOf(transfer, 'fee', -feeCents), send] : [send],
    books: { payouts_in_flight: sourceCents, fees: feeCents },
    spend: { ...spendOf(transfer, totalCentsOf(transfer)), limitCents },
  };
}

export const delivery = ({ id, sourceCents }: TransferRow): Posting => ({
  key: `payout:${id}`,
  rows: [],
  books: { payouts_in_flight: -sourceCents, bank_partner: sourceCents },
});

export function reversal(transfer: TransferRow): Posting {
  const whereItIs = transfer.state === 'completed' ? 'bank_partner' : 'payouts_in_flight';
  return {
    key: `reversal:${transfer.id}`,
    rows: [rowOf(transfer, 'reversal', totalCentsOf(transfer))],
    books: { [whereItIs]: -transfer.sourceCents, fees: -transfer.feeCents },
    spend: spendOf(transfer, -totalCentsOf(transfer)),
  };
}
