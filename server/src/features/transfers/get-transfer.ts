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
  const transfer = showTransfer(await requireVisible(db, actor, found));
  if (transfer.userId === actor.userId) return transfer;
  return { ...transfer, note: null, recipient: { ...transfer.recipient, ...privateToSender } };
}
