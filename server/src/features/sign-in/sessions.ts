import { refuse } from '@family/core';
import { addHours, differenceInMinutes, min, subYears } from 'date-fns';
import { sql } from 'kysely';
import { lockUser } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { randomToken, sameHash } from '../../platform/secrets';
import type { Actor, Caller, Services } from '../../services';
import { notify } from '../notifications/notify';

const IDLE_DAYS = 30;
const LONGEST_DAYS = 90;
const MAX_SESSIONS = 20;

/** The earliest expiry of a session that the PIN can still renew. */
export const renewableSince = (now: Date) => subYears(now, 1);

export const seen = (createdAt: Date, now: Date) => ({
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
    if (!created) await announceSignIn(tx, { id, userId }, now);
    return { token, userId };
  });
}

export const announceSignIn = (tx: Tx, session: { id: string; userId: string }, at: Date) =>
  notify(tx, { about: 'sign_in', ...session, notices: [{ kind: 'new_sign_in', at }] });

/** Ends sessions over the limit, starting with those that never gave the PIN. */
async function makeRoomForSession(tx: Tx, userId: string): Promise<void> {
  const surplus = tx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('knewOldPin', 'desc')
    .orderBy('knowsPin', 'desc')
    .orderBy('lastSeenAt', 'desc')
    .offset(MAX_SESSIONS - 1);
  await tx.deleteFrom('sessions').where('id', 'in', surplus).execute();
}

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

  // Update the last-seen time at most once a minute, so that most requests write nothing.
  if (differenceInMinutes(now, session.lastSeenAt) >= 1) {
    await db
      .updateTable('sessions')
      .set(seen(session.createdAt, now))
      .where('id', '=', session.id)
      .execute();
  }
  return { userId: session.userId, sessionId: session.id };
}

/** Ends a session and closes its sockets. Returns false if there was no such session. */
function endSession(db: Database, which: { id: string; userId?: string }): Promise<boolean> {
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

export async function unexpiredSessionIds(
  { db, clock }: Services,
  ids: string[],
): Promise<Set<string>> {
  const live = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sql<string>`any(${ids})`)
    .where('expiresAt', '>', clock.now())
    .execute();
  return new Set(live.map(({ id }) => id));
}

export async function listDevices({ db, clock }: Services, actor: Actor) {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'lastSeenAt'])
    .where('userId', '=', actor.userId)
    // A session that the PIN can renew is listed, so that it can be signed out.
    .where((eb) =>
      eb('expiresAt', '>', clock.now()).or(
        eb('expiresAt', '>', renewableSince(clock.now())).and('knowsPin', '=', true),
      ),
    )
    .orderBy('lastSeenAt', 'desc')
    .execute();
  return {
    items: sessions.map((session) => ({
      ...session,
      current: session.id === actor.sessionId,
      lastSeenAt: session.lastSeenAt.toISOString(),
    })),
  };
}

export async function signOutDevice({ db }: Services, { userId }: Actor, { id }: { id: string }) {
  if (!(await endSession(db, { id, userId }))) refuse('not_found');
}

export const sessionOf = async (db: Database, { sessionId }: Actor) =>
  (await db.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirst()) ??
  refuse('session_expired');
