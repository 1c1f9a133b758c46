import { settlementCents } from '@family/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { lockAccount, type Locked } from '../../ledger/locks';
import { postOnce } from '../../ledger/post';
import { runDaily } from '../../platform/daily-tasks';
import type { Database, Tx } from '../../platform/database';
import { backOff, forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import { canNeverMove, type Settlement } from '../../ports/payments';
import type { Services } from '../../services';
import { readCashPosition } from './cash-position';

// The bank partner never sees card purchases, fees, rewards, credits or price differences. A
// settlement nets them into one transfer between a family's cash and the platform's.

/** `refused` is the partner's definite answer. With `waiting`, the money may still move. */
type Outcome = 'settled' | 'refused' | 'waiting';

/** Each day, makes a settlement due for every account that has had a posting. */
export const scheduleSettlementsIfDue = (services: Services, now: Date) =>
  runDaily(services, { task: 'settlement', now }, ({ since }) =>
    sql`
      insert into settlements (id, due_at)
      select distinct account_id, ${now}::timestamptz from entries
      where posted_at >= ${since} and ledger_account in ('spendable', 'family_cash')
      order by 1 on conflict do nothing`.execute(services.db),
  );

export const settleDueAccounts = (services: Services) =>
  forEachDue(services, 'settlements', async (id) => {
    await settle(services, id);
  });

/** Finishes the settlement that is under way for an account, or else makes a new one. */
export async function settle(services: Services, accountId: string): Promise<Outcome> {
  const { db, clock, log, payments, timeLimit } = services;
  const settlement = await commitToSettlement(services, accountId);
  if (!settlement) return 'settled';

  const status = await payments
    .settle(settlement, timeLimit())
    .catch(warnOf(log, 'No answer about a settlement', { accountId }));

  return db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, accountId);
    const now = clock.now();
    if (status?.state === 'completed') {
      await book(tx, { ...settlement, account }, status, now);
      return 'settled';
    }
    await retryLater(tx, settlement, { hasEnded: canNeverMove(status), now });
    return status?.state === 'failed' || status?.state === 'unfunded' ? 'refused' : 'waiting';
  });
}

/** Saves the transfer before the partner is asked for it. Returns null if nothing need move. */
function commitToSettlement({ db, clock, settings }: Services, accountId: string) {
  return db.transaction().execute(async (tx): Promise<Settlement | null> => {
    await lockAccount(tx, accountId);
    const { customerId, movementId, movingCents, ...position } = await readCashPosition(
      tx,
      accountId,
    );
    if (customerId && movementId) return { customerId, movementId, cents: movingCents };

    const cents = settlementCents(position, settings);
    if (!customerId || cents === 0) {
      await tx.deleteFrom('settlements').where('id', '=', accountId).execute();
      return null;
    }
    const movement = { movementId: `settlement:${randomUUID()}`, cents };
    await tx
      .insertInto('settlements')
      .values({ id: accountId, dueAt: backOff(clock.now(), 1), ...movement })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(movement))
      .execute();
    return { customerId, ...movement };
  });
}

async function book(
  tx: Tx,
  { account, movementId, cents }: Locked<Settlement>,
  { sentMinor: sentCents, receivedCents }: { sentMinor: number; receivedCents: number },
  now: Date,
): Promise<void> {
  await tx.deleteFrom('settlements').where('movementId', '=', movementId).execute();
  const [from, to] =
    cents > 0 ? ['platform_cash', 'family_cash'] : ['family_cash', 'platform_cash'];
  // Another server may have had the same answer first.
  await postOnce(tx, now, {
    kind: 'settlement',
    key: movementId,
    account,
    entries: { [from]: sentCents, [to]: -receivedCents, exchange: receivedCents - sentCents },
    cashReference: movementId,
  });
}

async function retryLater(
  tx: Tx,
  { movementId, cents }: Settlement,
  { hasEnded, now }: { hasEnded: boolean; now: Date },
) {
  const open = await tx
    .selectFrom('settlements')
    .select('attempts')
    .where('movementId', '=', movementId)
    .executeTakeFirst();
  if (!open) return;
  const attempts = open.attempts + 1;
  await tx
    .updateTable('settlements')
    .set({
      attempts,
      dueAt: backOff(now, attempts),
      ...(hasEnded && { movementId: null, cents: 0, refusedCents: cents }),
    })
    .where('movementId', '=', movementId)
    .execute();
}

/** Makes the settlements that the partner refused due at once, for when more cash has come. */
export const retryRefusedSettlements = (db: Database, now: Date) =>
  db
    .updateTable('settlements')
    .set({ dueAt: now })

    .where('attempts', '>', 0)
    .execute();
