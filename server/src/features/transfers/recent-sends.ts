import { destinationKey, typedAmountOf } from '@family/core';
import { sql, type InferResult } from 'kysely';
import { hashDestinationKey } from '../../platform/secrets';
import type { Actor, Services } from '../../services';
import { recipientsOf, type SavedRecipient } from '../recipients/saved-recipients';
import { unrefundedTransfersOf } from './transfer-rows';

const SHOWN = 4;

/** The last send to each saved recipient, as it was typed, for sending again. */
export async function listRecentSends({ db, hash }: Services, actor: Actor) {
  const saved = await recipientsOf(db, actor);
  const keyOf = (recipient: SavedRecipient) => hashDestinationKey(hash, destinationKey(recipient));
  const destinations = [...new Set(saved.map(keyOf))];
  const latest = unrefundedTransfersOf(db, actor.userId)
    .select(['transfers.recipientId', 'typedSide', 'sourceCents', 'targetMinor', 'createdAt'])
    .where(sql<boolean>`transfers.destination_key = key`)
    .where('inReview', '=', false)
    .where('closing', '=', false)
    .orderBy('createdAt', 'desc')
    .limit(1);
  const { rows } = await sql<InferResult<typeof latest>[number] & { key: string }>`
    select * from unnest(${destinations}::text[]) as key, lateral ${latest} as latest
    order by created_at desc limit ${SHOWN}`.execute(db);

  return {
    items: rows.flatMap((sent) => {
      // One account can be saved under two names. Prefer the recipient who was actually paid.
      const there = saved.filter((each) => keyOf(each) === sent.key);
      const recipient = there.find(({ id }) => id === sent.recipientId) ?? there[0];
      return recipient ? [{ recipientId: recipient.id, recipient, ...typedAmountOf(sent) }] : [];
    }),
  };
}
