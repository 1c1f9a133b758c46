import type { Tx } from '../../platform/database';
import { notify } from '../notifications/notify';
import type { SavedRecipient } from './saved-recipients';

/** Saves a copy of a recipient for someone else, without its nickname. Returns the copy's id. */
export async function copyRecipient(
  tx: Tx,
  { name, country, currency, payoutType, destination, purpose }: SavedRecipient,
  copy: { ownerId: string; createdAt: Date },
): Promise<string> {
  const { id } = await tx
    .insertInto('recipients')
    .values({ name, country, currency, payoutType, destination, purpose, ...copy })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const discardCopy = (tx: Tx, id: string, deletedAt: Date) =>
  tx
    .updateTable('recipients')
    .set({ deletedAt })
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .execute();

/** Gives a corrected name to the copy that a linked member sends to. */
export async function renameCopy(tx: Tx, original: SavedRecipient, name: string): Promise<void> {
  const copies = await tx
    .updateTable('recipients')
    .set({ name })
    .where(
      'id',
      'in',
      tx
        .selectFrom('memberships')
        .select('ownRecipientId')
        .where('linkedRecipientId', '=', original.id)
        .where('linkedRevision', '=', original.destinationRevision)
        .where('state', '=', 'active'),
    )
    .where('deletedAt', 'is', null)
    .where('destinationRevision', '=', 0)
    .returning(['id', 'ownerId'])
    .execute();
  for (const { id, ownerId } of copies)
    await notify(tx, { about: 'recipient', id, userId: ownerId });
}
