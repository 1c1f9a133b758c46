import type { Transfer } from '@family/core';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { showTransfer, transferById } from './transfer-rows';

/** The recipient's fields that only the sender sees. */
const privateToSender = {
  nickname: null,
  accountNumber: null,
  mobile: null,
  clabe: null,
  iban: null,
};

export async function getTransfer({ db }: Services, actor: Actor, { id }: { id: string }) {
  const found = await transferById(db, id).executeTakeFirst();
  return asSeenBy(actor.userId, showTransfer(await requireVisible(db, actor, found)));
}

export function asSeenBy(userId: string, transfer: Transfer): Transfer {
  if (transfer.userId === userId) return transfer;
  return { ...transfer, note: null, recipient: { ...transfer.recipient, ...privateToSender } };
}
