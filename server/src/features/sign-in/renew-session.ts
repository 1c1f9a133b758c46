import { refuse } from '@family/core';
import { subMinutes } from 'date-fns';
import type { Caller, Services } from '../../services';
import { checkPin } from './pin';
import { announceSignIn, renewableSince, seen } from './sessions';

const RETRY_MINUTES = 10;

/** The new token follows from the old one, so that a retry after a lost reply gets the same session. */
const nextTokenAfter = ({ hash }: Services, token: string) =>
  hash('renewal', token).toString('base64url');

function findRenewable(services: Services, token: string) {
  const { db, clock, hash } = services;
  const now = clock.now();
  return db
    .selectFrom('sessions')
    .select(['id as sessionId', 'userId'])
    .where('knowsPin', '=', true)
    .where((eb) =>
      eb.or([
        eb('tokenHash', '=', hash('token', token)).and(
          eb.between('expiresAt', renewableSince(now), now),
        ),
        eb('tokenHash', '=', hash('token', nextTokenAfter(services, token))).and(
          'createdAt',
          '>',
          subMinutes(now, RETRY_MINUTES),
        ),
      ]),
    )
    .executeTakeFirst();
}

export const checkRenewal = async (
  services: Services,
  _caller: Caller,
  { token }: { token: string },
) => ({
  isRenewable: (await findRenewable(services, token)) !== undefined,
});

export async function renewSession(
  services: Services,
  caller: Caller,
  { token: expired, pin }: { token: string; pin: string },
) {
  const { db, clock, hash } = services;
  const session = (await findRenewable(services, expired)) ?? refuse('session_expired');
  await checkPin(services, { ...caller, ...session }, pin);

  const [token, now] = [nextTokenAfter(services, expired), clock.now()];
  const { sessionId: id, userId } = session;
  await db.transaction().execute(async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('sessions')
      .set({
        tokenHash: hash('token', token),
        createdAt: now,
        ...seen(now, now),
        deviceSecretHash: null,
      })
      .where('tokenHash', '=', hash('token', expired))
      .executeTakeFirst();
    if (numUpdatedRows > 0n) await announceSignIn(tx, { id, userId }, now);
  });
  return { token, userId };
}
