import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { showTransfer, transferById } from './transfer-rows';

export async function getTransfer({ db }: Services, actor: Actor, { id }: { id: string }) {
  const found = await transferById(db, id).executeTakeFirst();
  return showTransfer(await requireVisible(db, actor, found));
}
