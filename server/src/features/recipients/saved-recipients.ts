import {
  destinationKey,
  refuse,
  type Purpose,
  type Recipient,
  type RecipientDetails,
} from '@family/core';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database';
import type { Recipients } from '../../platform/tables';
import { versionOf } from '../../platform/version';
import type { Actor, Services } from '../../services';

const planCount = sql<number>`(
  select count(*) from plans
  where user_id = owner_id and sends @> jsonb_build_array(jsonb_build_object('recipientId', recipients.id))
)`.as('planCount');

/** Recipients are private to the person who saved them, whatever accounts they share. */
export const recipientsOf = (db: Database, actor: Pick<Actor, 'userId'>) =>
  db
    .selectFrom('recipients')
    .selectAll()
    .where('ownerId', '=', actor.userId)
    .where('deletedAt', 'is', null);

export async function findRecipient(db: Database, actor: Actor, id: string) {
  const found = await recipientsOf(db, actor)
    .select(planCount)
    .where('id', '=', id)
    .executeTakeFirst();
  return found ?? refuse('not_found');
}

export async function listRecipients({ db }: Services, actor: Actor) {
  const rows = await recipientsOf(db, actor)
    .select(planCount)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return { items: rows.map(showRecipient) };
}

export const versionOfRecipient = ({
  purpose,
  ...details
}: RecipientDetails & { purpose: Purpose }) =>
  versionOf([details.name, details.nickname, details.country, destinationKey(details), purpose]);

export const showRecipient = (row: Selectable<Recipients> & { planCount: number }): Recipient => ({
  ...row,
  version: versionOfRecipient(row),
  createdAt: row.createdAt.toISOString(),
});
