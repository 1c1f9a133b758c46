import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { CardEvent } from '../../ports/partner-events';
import { notify } from '../notifications/notify';
import { lockHolder } from './apply-purchase-event';
import { cardById, saveCard } from './card-rows';

/** Records that a card has been posted, and has it synced with the issuer. Returns false if the card is unknown. */
export async function applyCardEvent(
  tx: Tx,
  clock: Clock,
  { cardId, shipment }: CardEvent,
): Promise<boolean> {
  const holder = await lockHolder(tx, cardId);
  if (!holder) return false;
  const { cardId: id, userId, accountId, account } = holder;
  const card = await cardById(tx, id).executeTakeFirstOrThrow();
  const at = clock.now();
  const hasShipped =
    shipment !== undefined && card.delivery === 'being_made' && card.state !== 'cancelled';
  await saveCard(
    tx,
    { ...card, account, ...(hasShipped && { ...shipment, delivery: 'shipped' }) },
    at,
  );
  if (hasShipped)
    await notify(tx, {
      about: 'card',
      id,
      userId,
      accountId,
      notices: [{ kind: 'plastic_shipped', at }],
    });
  return true;
}
