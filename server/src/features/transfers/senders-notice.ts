import {
  displayName,
  totalCentsOf,
  totalMinorOf,
  type NoticeKind,
  type NoticeValues,
} from '@family/core';
import type { TransferRow } from './transfer-rows';

/** What a sender is told about a transfer. A member who moves money to her own wallet is told in its currency. */
export function sendersNotice(
  transfer: TransferRow,
  kind: NoticeKind,
): NoticeValues & { kind: NoticeKind } {
  const { isOwnMove, targetMinor, targetCurrency: currency } = transfer;
  const notice = { kind, name: displayName(transfer.recipient), cents: totalCentsOf(transfer) };
  if (!isOwnMove) return notice;
  return kind === 'transfer_completed'
    ? { kind: 'move_completed', minor: targetMinor, currency }
    : { ...notice, minor: totalMinorOf(transfer), currency };
}
