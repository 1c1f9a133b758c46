import { postOnce } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { CollectionEvent } from '../../ports/partner-events';

/** Records that the issuer has paid itself for cleared purchases, from our cash there. */
export async function applyCollection(
  tx: Tx,
  clock: Clock,
  { collectionId, cents }: CollectionEvent,
): Promise<boolean> {
  await postOnce(tx, clock.now(), {
    kind: 'issuer_collection',
    key: `collection:${collectionId}`,
    account: null,
    entries: { owed_to_issuer: -cents, issuer_cash: cents },
  });
  return true;
}
