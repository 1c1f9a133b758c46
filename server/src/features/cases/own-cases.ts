import { refuse, type Case } from '@family/core';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { disputeAbout } from '../activity/get-transaction';
import { referenceOf } from '../activity/reference';

export const casesOf = (db: Database, { userId }: Actor) =>
  db
    .selectFrom('cases')
    .selectAll()
    .select(disputeAbout('cases.refId'))
    .where('userId', '=', userId);

export const messagesOf = (db: Database, caseIds: string[]) =>
  db
    .selectFrom('caseMessages')
    .select(['id', 'caseId', 'fromSupport', 'text', 'sentAt'])
    .where('caseId', '=', sql<string>`any(${caseIds})`)
    .orderBy('seq');

/** A case's latest message, as a column for a query on `cases`. */
export const latestMessage = sql<string | null>`(
  select text from case_messages where case_id = cases.id order by seq desc limit 1
)`.as('message');

export async function listCases({ db }: Services, actor: Actor) {
  const rows = await casesOf(db, actor).orderBy('openedAt', 'desc').limit(100).execute();
  return { items: await showCases(db, rows) };
}

export async function getCase(
  { db }: Pick<Services, 'db'>,
  actor: Actor,
  { id }: { id: string },
): Promise<Case> {
  const [found] = await showCases(db, await casesOf(db, actor).where('id', '=', id).execute());
  return found ?? refuse('not_found');
}

export async function showCases(
  db: Database,
  rows: InferResult<ReturnType<typeof casesOf>>,
): Promise<Case[]> {
  const all = await messagesOf(
    db,
    rows.map(({ id }) => id),
  ).execute();
  return rows.map((row) => {
    const messages = all.filter(({ caseId }) => caseId === row.id);
    const [first] = messages;
    return {
      ...row,
      reference: referenceOf(row.id),
      state: row.answeredAt ? 'answered' : 'open',
      messages: messages.map((message) => ({ ...message, sentAt: message.sentAt.toISOString() })),
      message: first && !first.fromSupport ? first.text : null,
      answer: messages.findLast(({ fromSupport }) => fromSupport)?.text ?? null,
      openedAt: row.openedAt.toISOString(),
      answeredAt: row.answeredAt?.toISOString() ?? null,
    };
  });
}
