import { depositRails, normalizeForSearch, refuse } from '@family/core';
import { sql, type Selectable } from 'kysely';
import type { Database, Tx } from '../../platform/database';
import type { Transactions } from '../../platform/tables';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { notify } from '../notifications/notify';

// Private notes, and names for payers. Each is shown only to the person who wrote it.

/** A person's note on the payment whose id is in this column. */
export const noteOn = (paymentId: string, userId: unknown) =>
  sql<
    string | null
  >`(select note from notes where payment_id = ${sql.ref(paymentId)} and notes.user_id = ${userId})`.as(
    'note',
  );

/** A person's name for the sender of a deposit, as a column for a query on `transactions as row`. */
export const payerNameFor = (userId: string | null) =>
  sql<string | null>`(
    select name from payer_names
    where payer_names.user_id = ${userId} and sender = lower("row".counterparty) and "row".rail = any(${depositRails})
      and "row".type in ('receive', 'reversal')
  )`.as('payerName');

export async function saveNote(
  db: Database,
  { note, ...which }: { paymentId: string; userId: string; note?: string | null },
): Promise<void> {
  if (!note) {
    await db
      .deleteFrom('notes')
      .where((eb) => eb.and(which))
      .execute();
    return;
  }
  const text = { note, noteWords: normalizeForSearch(note) };
  await db
    .insertInto('notes')
    .values({ ...which, ...text })
    .onConflict((conflict) => conflict.columns(['paymentId', 'userId']).doUpdateSet(text))
    .execute();
}

/** Changes what the actor has written about a transaction that they may see, and tells their other devices. */
function annotate(
  { db }: Services,
  actor: Actor,
  id: string,
  write: (tx: Tx, row: Selectable<Transactions>) => Promise<unknown>,
) {
  return db.transaction().execute(async (tx) => {
    await write(
      tx,
      await requireVisible(
        tx,
        actor,
        await tx.selectFrom('transactions').selectAll().where('id', '=', id).executeTakeFirst(),
      ),
    );
    await tx
      .updateTable('users')
      .set({ notesRevision: sql`notes_revision + 1` })
      .where('id', '=', actor.userId)
      .execute();
    await notify(tx, { about: 'recipient', id, userId: actor.userId });
  });
}

export const setNote = (
  services: Services,
  actor: Actor,
  { id, note }: { id: string; note?: string | null },
) =>
  annotate(services, actor, id, (tx, { refId }) =>
    saveNote(tx, { paymentId: refId, userId: actor.userId, note }),
  );

export const namePayer = (
  services: Services,
  actor: Actor,
  { id, name }: { id: string; name?: string | null },
) =>
  annotate(services, actor, id, async (tx, { type, counterparty }) => {
    if (type !== 'receive' || !counterparty) refuse('not_allowed');
    const payer = { userId: actor.userId, sender: sql<string>`lower(${counterparty})` };
    await tx
      .deleteFrom('payerNames')
      .where((eb) => eb.and(payer))
      .execute();
    if (name)
      await tx
        .insertInto('payerNames')
        .values({ ...payer, name })
        .execute();
  });

export const payerNamesOf = (db: Database, userId: string) =>
  db
    .selectFrom('payerNames')
    .select(['sender', 'name'])
    .where('userId', '=', userId)
    .orderBy('sender')
    .execute();
