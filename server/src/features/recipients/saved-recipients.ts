import {
  destinationKey,
  institutionsOf,
  noDestination,
  refuse,
  type DestinationValues,
  type PayoutCurrency,
  type Purpose,
  type Recipient,
  type RecipientDetails,
} from '@family/core';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database';
import type { Recipients } from '../../platform/tables';
import { versionOf } from '../../platform/version';
import type { Actor, Principal, Services } from '../../services';

const planCount = sql<number>`(
  select count(*) from plans
  where user_id = owner_id and sends @> jsonb_build_array(jsonb_build_object('recipientId', recipients.id))
)`.as('planCount');

/** Recipients are private to the person who saved them, whatever accounts they share. */
const recipientRows = (db: Database, actor: Pick<Actor, 'userId'>) =>
  db
    .selectFrom('recipients')
    .selectAll()
    .where('ownerId', '=', actor.userId)
    .where('deletedAt', 'is', null);

/** Spreads the stored destination into the fields that the API and the rules use. */
export const withDestination = <Row extends Selectable<Recipients>>(row: Row) => ({
  ...row,
  ...detailsWith(row.destination),
});

const detailsWith = (destination: DestinationValues): Required<DestinationValues> => ({
  ...noDestination,
  ...destination,
});

export type SavedRecipient = Selectable<Recipients> & RecipientDetails;

export const recipientsOf = async (db: Database, actor: Pick<Actor, 'userId'>) =>
  (await recipientRows(db, actor).execute()).map(withDestination);

export const recipientsWithIds = async (db: Database, ids: string[]) =>
  (
    await db
      .selectFrom('recipients')
      .selectAll()
      .where('id', '=', sql<string>`any(${ids})`)
      .where('deletedAt', 'is', null)
      .execute()
  ).map(withDestination);

export async function recipientById(db: Database, actor: Principal, id: string) {
  const found = await recipientRows(db, actor).where('id', '=', id).executeTakeFirst();
  return found && withDestination(found);
}

export async function findRecipient(db: Database, actor: Principal, id: string) {
  const found = await recipientRows(db, actor)
    .select(planCount)
    .where('id', '=', id)
    .executeTakeFirst();
  return withDestination(found ?? refuse('not_found'));
}

export async function listRecipients({ db }: Services, actor: Actor) {
  const rows = await recipientRows(db, actor)
    .select(planCount)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return { items: rows.map(withDestination).map(showRecipient) };
}

export const listInstitutions = (currency: PayoutCurrency) => ({
  items: institutionsOf(currency)
    .map(({ shortName = null, ...institution }) => ({ ...institution, shortName }))
    .toSorted((one, other) => one.payoutType.localeCompare(other.payoutType)),
});

export const versionOfRecipient = ({
  purpose,
  ...details
}: RecipientDetails & { purpose: Purpose }) =>
  versionOf([details.name, details.nickname, details.country, destinationKey(details), purpose]);

export const showRecipient = (row: SavedRecipient & { planCount: number }): Recipient => ({
  ...row,
  version: versionOfRecipient(row),
  createdAt: row.createdAt.toISOString(),
});
