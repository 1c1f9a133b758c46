import { PIN_TRIES, pinLockMinutes, refuse, type Refusal } from '@family/core';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { lockUser } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { sameHash } from '../../platform/secrets';
import type { Actor, Caller, Services } from '../../services';
import { reportFailedSignIn } from '../customers/partner-logins';
import { notify } from '../notifications/notify';

export const hashPin = ({ hash }: Services, userId: string, pin: string) =>
  hash('pin', userId, pin);

export const storePin = (services: Services, tx: Tx, userId: string, pin: string) =>
  tx
    .updateTable('users')
    .set({ pinHash: hashPin(services, userId, pin), pinMisses: 0, pinLockedUntil: null })
    .where('id', '=', userId)
    .execute();

/** Sets a new PIN. Every other session loses its biometrics, and must give the new PIN. */
export async function setPin(services: Services, tx: Tx, actor: Actor, pin: string): Promise<void> {
  await storePin(services, tx, actor.userId, pin);
  await tx
    .updateTable('sessions')
    .set({ knowsPin: false, deviceSecretHash: null })
    .where('userId', '=', actor.userId)
    .where('id', '<>', actor.sessionId)
    .execute();
  await markKnowsPin(tx, actor);
}

export async function hasPin(db: Database, { userId }: Actor): Promise<boolean> {
  const { pinHash } = await db
    .selectFrom('users')
    .select('pinHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return pinHash !== null;
}

/** The refusal for PIN-guarded actions in the 24 hours after a PIN reset, and otherwise null. */
export async function resetHoldOf(
  db: Database,
  userId: string,
  now: Date,
): Promise<Refusal | null> {
  const { resetHoldUntil: until } = await db
    .selectFrom('users')
    .select('resetHoldUntil')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return until && until > now ? { code: 'reset_hold', until: until.toISOString() } : null;
}

export async function checkPin(
  services: Services,
  actor: Actor & Caller,
  pin: string,
): Promise<void> {
  // The refusal is thrown after the commit, or it would roll back the count of wrong PINs.
  const refusal = await services.db.transaction().execute(async (tx): Promise<Refusal | null> => {
    await lockUser(tx, actor.userId);
    const now = services.clock.now();
    const count = await readCount(tx, actor);
    if (count.pinLockedUntil && count.pinLockedUntil > now) return locked(count.pinLockedUntil);

    if (sameHash(hashPin(services, actor.userId, pin), count.pinHash)) {
      if (count.pinMisses > 0) await count.save({ pinMisses: 0, pinLockedUntil: null });
      if (!count.knowsPin) await markKnowsPin(tx, actor);
      return null;
    }

    const pinMisses = count.pinMisses + 1;
    const minutes = pinLockMinutes(pinMisses);
    const pinLockedUntil = minutes > 0 ? addMinutes(now, minutes) : null;
    await count.save({ pinMisses, pinLockedUntil });
    if (!count.knowsPin) await reportFailedSignIn(tx, actor);
    return pinLockedUntil
      ? locked(pinLockedUntil)
      : { code: 'pin_wrong', triesLeft: PIN_TRIES - pinMisses };
  });
  if (refusal) refuse(refusal);
}

export async function markKnowsPin(db: Database, { sessionId }: Actor): Promise<void> {
  await sql`
    update users set new_device_at = last_seen_at from sessions
    where sessions.id = ${sessionId} and users.id = user_id and not knows_pin
      and sessions.created_at > users.created_at + interval '24 hours'`.execute(db);
  await db
    .updateTable('sessions')
    .set({ knowsPin: true, pinMisses: 0, pinLockedUntil: null })
    .where('id', '=', sessionId)
    .execute();
}

const locked = (until: Date): Refusal => ({ code: 'pin_locked', until: until.toISOString() });

/** Counts wrong PINs: separately for a session that has given the PIN, together for all others. */
async function readCount(tx: Tx, actor: Actor) {
  const { knowsPin, pinHash } =
    (await tx
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['knowsPin', 'pinHash'])
      .where('sessions.id', '=', actor.sessionId)
      .executeTakeFirst()) ?? refuse('session_expired');

  const table = knowsPin ? 'sessions' : 'users';
  const id = knowsPin ? actor.sessionId : actor.userId;
  const count = await tx
    .selectFrom(table)
    .select(['pinMisses', 'pinLockedUntil'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const save = (next: typeof count) =>
    tx.updateTable(table).set(next).where('id', '=', id).execute();
  return { ...count, knowsPin, pinHash, save };
}

export function changePin(services: Services, actor: Actor, { newPin }: { newPin: string }) {
  const { userId } = actor;
  return services.db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    await setPin(services, tx, actor, newPin);
    await notify(tx, {
      about: 'identity',
      id: userId,
      userId,
      notices: [{ kind: 'pin_changed', at: services.clock.now() }],
    });
  });
}
