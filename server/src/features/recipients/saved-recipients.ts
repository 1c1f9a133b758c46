import { refuse, type Recipient } from '@family/core';
import type { Selectable } from 'kysely';
import type { Database } from '../../platform/database';
import type { Recipients } from '../../platform/tables';
import type { Actor, Services } from '../../services';

/** Recipients are private to the person who saved them, whatever accounts they share. */
export const savedBy = (db: Database, actor: Pick<Actor, 'userId'>) =>
  db
    .selectFrom('recipients')
    .selectAll()
    .where('ownerId', '=', actor.userId)
    .where('deletedAt', 'is', null);

export async function findRecipient(db: Database, actor: Actor, id: string) {
  return (await savedBy(db, actor).where('id', '=', id).executeTakeFirst()) ?? refuse('not_found');
}

export async function listRecipients({ db }: Services, actor: Actor) {
  const rows = await savedBy(db, actor).orderBy('createdAt').orderBy('id').execute();
  return { items: rows.map(showRecipient) };
}

export const showRecipient = (row: Selectable<Recipients>): Recipient => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});
