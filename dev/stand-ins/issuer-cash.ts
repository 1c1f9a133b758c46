import type { PurchaseAmounts } from '@family/core';
import type { CollectionEvent } from '@family/server';
import { sql } from 'kysely';
import { moveCash } from './cash';
import type { Purchase, Store } from './store';
import type { Surroundings } from './surroundings';
import { emit } from './webhooks';

const owedCents = ({ clearedCents, refundedCents }: PurchaseAmounts) =>
  clearedCents - refundedCents;

/** Saves a purchase's new state and moves our cash at the issuer, without sending a webhook. */
export async function recordPurchase(
  tx: Store,
  row: { event: Purchase; changedAt: Date; dueAt?: Date | null },
): Promise<void> {
  const id = row.event.purchaseId;
  const before = await tx
    .selectFrom('outside.purchases')
    .select('event')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  await tx
    .insertInto('outside.purchases')
    .values({ id, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  const cents = (before ? owedCents(before.event) : 0) - owedCents(row.event);
  await moveCash(tx, { account: 'issuer', reference: id, cents });
}

/** Our cash at the issuer, less what is held for open purchases. */
export async function availableCents(store: Store): Promise<number> {
  const { rows } = await sql<{ cents: number }>`
    select (cents - (
      select coalesce(sum((event ->> 'heldCents')::bigint), 0) from outside.purchases where due_at is not null
    ))::bigint as cents from outside.cash where account = 'issuer'`.execute(store);
  return rows[0]?.cents ?? 0;
}

export const collectionEventOf = ({
  day,
  cents,
}: {
  day: string;
  cents: number;
}): CollectionEvent => ({
  type: 'issuer.collected',
  collectionId: day,
  cents,
});

/** Once a day, the issuer collects for the purchases and refunds that have cleared. */
export async function collectIfDue({ store, clock }: Surroundings): Promise<void> {
  const now = clock.now();
  const today = now.toISOString().slice(0, 10);
  const { rows } = await sql<{ day: string; cents: number }>`
    insert into outside.collections
    select ${today}, -sum(cents), max(seq), ${now} from outside.cash_lines
    where account = 'issuer' and reference is not null
      and seq > (select coalesce(max(last_line), 0) from outside.collections)
      and not exists (select from outside.collections where day >= ${today})
    having count(*) > 0
    on conflict do nothing returning day, cents`.execute(store);
  for (const collection of rows) await emit(store, 'payments', collectionEventOf(collection));
}
