import { refuse } from '@family/core';
import type { NotNull } from 'kysely';
import { lockAccount } from '../../ledger/locks';
import type { Database } from '../../platform/database';
import { refuseForPartner } from '../../ports/partner-error';
import type { Actor, Caller, Services } from '../../services';
import { markLoggedIn, savePartnerLogin } from '../customers/partner-logins';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';

const unavailable = refuseForPartner('partner_unavailable');

const loginOf = async (db: Database, { userId }: Actor) =>
  (await db
    .selectFrom('users')
    .innerJoin('accounts', 'ownerId', 'users.id')
    .leftJoin('partnerLogins', 'partnerLogins.id', 'users.id')
    .select(['customerId', 'step', 'accounts.id as accountId'])
    .where('users.id', '=', userId)
    .where('kycState', '=', 'approved')
    .$narrowType<{ customerId: NotNull }>()
    .executeTakeFirst()) ?? refuse('challenge_over');

export async function sendLoginCode(services: Services, actor: Actor): Promise<void> {
  const { db, payments, timeLimit } = services;
  const { customerId } = await loginOf(db, actor);
  await limitRate(services, 'partnerCodesPerUser', actor.userId);
  const sent = await payments.startLogin(customerId, timeLimit()).catch(unavailable);
  if (typeof sent === 'string') refuse(sent === 'locked' ? 'codes_locked' : 'challenge_over');
  await savePartnerLogin(db, actor.userId, { step: sent.step });
}

/** Logs the owner in at the partner, and resumes all that was waiting for that. */
export async function logInAtPartner(
  services: Services,
  actor: Actor & Caller,
  { code }: { code: string },
): Promise<void> {
  const { db, clock, payments, timeLimit } = services;
  const { userId, ip } = actor;
  const { customerId, step, accountId } = await loginOf(db, actor);
  if (!step) refuse('challenge_over');
  await limitRate(services, 'partnerGuessesPerUser', userId);
  const login = await payments
    .finishLogin({ customerId, step }, { code, ip }, timeLimit())
    .catch(unavailable);
  if (typeof login === 'string') refuse(login === 'locked' ? 'codes_locked' : 'code_wrong');

  await db.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    const dueAt = clock.now();
    await markLoggedIn(tx, userId, login.loggedInUntil);
    await tx
      .updateTable('receivingDetails')
      .set({ state: 'issuing', dueAt })
      .where((eb) => eb.and({ accountId, state: 'needs_login' }))
      .execute();
    await tx
      .updateTable('deposits')
      .set({ dueAt })
      .where('accountId', '=', accountId)
      .where('dueAt', 'is not', null)
      .execute();
    await notify(tx, { about: 'identity', id: userId, userId, accountId });
  });
}
