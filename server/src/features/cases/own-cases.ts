import { refuse, type Case } from '@family/core';
import type { Selectable } from 'kysely';
import { referenceOf } from '../../ledger/reference';
import type { Database } from '../../platform/database';
import type { Cases } from '../../platform/tables';
import type { Actor, Services } from '../../services';

export const casesOf = (db: Database, { userId }: Actor) =>
  db.selectFrom('cases').selectAll().where('userId', '=', userId);

export async function listCases({ db }: Services, actor: Actor) {
  const rows = await casesOf(db, actor).orderBy('openedAt', 'desc').limit(100).execute();
  return { items: rows.map(showCase) };
}

export async function getCase({ db }: Services, actor: Actor, { id }: { id: string }) {
  return showCase(
    (await casesOf(db, actor).where('id', '=', id).executeTakeFirst()) ?? refuse('not_found'),
  );
}

export const showCase = (row: Selectable<Cases>): Case => ({
  ...row,
  reference: referenceOf(row.id),
  state: row.answeredAt ? 'answered' : 'open',
  openedAt: row.openedAt.toISOString(),
  answeredAt: row.answeredAt?.toISOString() ?? null,
});
