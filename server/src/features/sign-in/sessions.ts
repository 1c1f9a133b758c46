import { addHours, differenceInMinutes, min } from 'date-fns';
import { sql } from 'kysely';
import { lockUser } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { randomToken, sameHash } from '../../platform/secrets';
import type { Actor, Caller, Services } from '../../services';
import { notify } from '../notifications/notify';

const IDLE_DAYS = 30;
const LONGEST_DAYS = 90;
const MOST_SESSIONS = 20;

const seen = (createdAt: Date, now: Date) => ({
  lastSeenAt: now,
  expiresAt: min([addHours(now, IDLE_DAYS * 24), addHours(createdAt, LONGEST_DAYS * 24)]),
});

/** Signs in whoever has proved that `email` is theirs. A new address becomes a new user. */
export function startSession({ db, clock, hash }: Services, email: string, deviceName?: string) {
  const now = clock.now();
  const token = randomToken();
  return db.transaction().execute(async (tx) => {
    const created = await tx
      .insertInto('users')
      .values({ email, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    const { id: userId } =
      created ??
      (await tx
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirstOrThrow());

    await lockUser(tx, userId);
    await makeRoomForSession(tx, userId);
    const { id } = await tx
      .insertInto('sessions')
      .values({
        userId,
        deviceName,
        tokenHash: hash('token', token),
        createdAt: now,
        ...seen(now, now),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (!created)
      await notify(tx, {
        about: 'sign_in',
        id,
        userId,
        notices: [{ kind: 'new_sign_in', at: now }],
      });
    return { token, userId };
  });
}

/** Those that never gave the PIN end first, so a stolen mailbox cannot push the owner's devices out. */
async function makeRoomForSession(tx: Tx, userId: string): Promise<void> {
  const surplus = tx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('knewOldPin', 'desc')
    .orderBy('knowsPin', 'desc')
    .orderBy('lastSeenAt', 'desc')
    .offset(MOST_SESSIONS - 1);
  await tx.deleteFrom('sessions').where('id', 'in', surplus).execute();
}

/** Whose token this is, if it is a live one. */
export async function authenticate(
  { db, clock, hash }: Services,
  token: string,
): Promise<Actor | undefined> {
  const now = clock.now();
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'userId', 'createdAt', 'lastSeenAt'])
    .where('tokenHash', '=', hash('token', token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session) return undefined;

  // At most once a minute, so that a read stays a read.
  if (differenceInMinutes(now, session.lastSeenAt) >= 1) {
    await db
      .updateTable('sessions')
      .set(seen(session.createdAt, now))
      .where('id', '=', session.id)
      .execute();
  }
  return { userId: session.userId, sessionId: session.id };
}

/** Returns whether there was such a session. Its other browser tabs hear of it through their sockets. */
export function endSession(db: Database, which: { id: string; userId?: string }): Promise<boolean> {
  return db.transaction().execute(async (tx) => {
    const ended = await tx
      .deleteFrom('sessions')
      .where((eb) => eb.and(which))
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (ended) await notify(tx, { about: 'sign_out', ...ended });
    return ended !== undefined;
  });
}

export const signOut = ({ db }: Services, actor: Actor) => endSession(db, { id: actor.sessionId });

/** A device that signs out while offline erases its token, and keeps only this to end the session later. */
export const signOutKeyOf = ({ hash }: Services, sessionId: string) =>
  `${sessionId}.${hash('sign-out', sessionId).toString('base64url')}`;

export async function signOutByKey(services: Services, _caller: Caller, { key }: { key: string }) {
  const { db, hash } = services;
  const [id = ''] = key.split('.');
  if (sameHash(hash('key', key), hash('key', signOutKeyOf(services, id))))
    await endSession(db, { id });
}

export async function stillLive({ db, clock }: Services, ids: string[]): Promise<Set<string>> {
  const live = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sql<string>`any(${ids})`)
    .where('expiresAt', '>', clock.now())
    .execute();
  return new Set(live.map(({ id }) => id));
}
