import { refuse, submittableKycStates } from '@family/core';
import { addHours, addMinutes } from 'date-fns';
import type { Database, Tx } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import { cleanPartnerEvent } from '../../platform/partner-text';
import type { Clock } from '../../ports/clock';
import { refuseForPartner } from '../../ports/partner-error';
import type { IdentityAttempt } from '../../ports/verification';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { applyIdentityEvent } from './apply-identity-event';

const FIRST_POLL_MINUTES = 10;

export const refuseIdentity = refuseForPartner('verification_unavailable', 'details_refused');

/** A person who may submit details for the identity check. Refuses anyone else. */
export async function unverifiedUser(db: Database, userId: string) {
  const user =
    (await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .where('kycState', 'in', submittableKycStates)
      .executeTakeFirst()) ?? refuse('identity_already_submitted');
  return user.kycRejection === 'refused' ? refuse('identity_refused') : user;
}

/** Clears the last attempt's id, so that a verdict that arrives before the new id is retried. */
export const prepareAttempt = (
  db: Database,
  { userId, customerId }: { userId: string; customerId: string },
) =>
  db
    .updateTable('users')
    .set({ customerId, kycAttemptId: null })
    .where('id', '=', userId)
    .where('kycState', 'in', submittableKycStates)
    .execute();

/** Marks a person's check as pending, and applies the verdict if the partner gave one at once. */
export async function recordAttempt(
  tx: Tx,
  clock: Clock,
  userId: string,
  attempt: IdentityAttempt,
): Promise<void> {
  const { attemptId, revision, rejection } = attempt;
  await tx
    .updateTable('users')
    .set({
      kycAttemptId: attemptId,
      kycRevision: revision,
    })
    .set({ kycState: 'pending', kycRejection: null, kycNeeds: [], kycComment: null })
    .where('id', '=', userId)
    .execute();
  const dueAt = addMinutes(clock.now(), FIRST_POLL_MINUTES);
  await tx
    .insertInto('identityPolls')
    .values({ id: userId, dueAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ dueAt }))
    .execute();
  await notify(tx, { about: 'identity', id: userId, userId });
  if (rejection !== undefined)
    await applyIdentityEvent(tx, clock, cleanPartnerEvent({ ...attempt, rejection }));
}

/** Asks the partner about each pending check once an hour, in case its webhook was lost. */
export const pollDueIdentities = (services: Services) =>
  forEachDue(services, 'identityPolls', async (id) => {
    const { db, clock, log, verification, timeLimit } = services;
    const pending = db
      .selectFrom('users')
      .select('customerId')
      .where((eb) => eb.and({ id, kycState: 'pending', erased: false }));
    await db
      .deleteFrom('identityPolls')
      .where('id', '=', id)
      .where((eb) => eb.not(eb.exists(pending)))
      .execute();
    const { customerId } = (await pending.executeTakeFirst()) ?? {};
    if (!customerId) return;

    await db
      .updateTable('identityPolls')
      .set({ dueAt: addHours(clock.now(), 1) })
      .where('id', '=', id)
      .execute();
    const verdict = await verification
      .findVerdict(customerId, timeLimit())
      .catch(warnOf(log, 'No answer about an identity check'));
    if (verdict)
      await db
        .transaction()
        .execute((tx) => applyIdentityEvent(tx, clock, cleanPartnerEvent(verdict)));
  });
