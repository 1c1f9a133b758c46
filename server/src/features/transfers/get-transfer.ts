import { noDestination, type Transfer } from '@family/core';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { showTransfer, transferById } from './transfer-rows';

export async function getTransfer({ db }: Services, actor: Actor, { id }: { id: string }) {
  const found = await transferById(db, id).executeTakeFirst();
  return asSeenBy(actor.userId, showTransfer(await requireVisible(db, actor, found)));
}

export function asSeenBy(userId: string, transfer: Transfer): Transfer {
  if (transfer.userId === userId) return transfer;
  // Others see who was paid and at which bank, but no numbers. A blockchain's hash would reveal the wallet.
  const { bankCode, walletProvider, network } = transfer.recipient;
  return {
    ...transfer,
    note: null,
    message: null,
    bankReference: network ? null : transfer.bankReference,
    recipient: {
      ...transfer.recipient,
      ...noDestination,
      nickname: null,
      bankCode,
      walletProvider,
      network,
    },
  };
}
