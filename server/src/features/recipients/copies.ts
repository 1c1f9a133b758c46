import type { Tx } from '../../platform/database';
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
