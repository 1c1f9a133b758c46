import { refuse, type ProofOfIdentity } from '@family/core';
import { addHours } from 'date-fns';
import { sql } from 'kysely';
import { lockUser } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { sameHash } from '../../platform/secrets';
import { wordsFor } from '../../platform/words';
import type { Actor, Caller, Services } from '../../services';
import { notify } from '../notifications/notify';
import { redeemCode, sendCode } from '../sign-in/email-codes';
import { limitRate } from '../sign-in/limit-rate';
import { resetHoldOf, setPin } from '../sign-in/pin';

const HOLD_HOURS = 24;

const userOf = (db: Database, { userId }: Actor) =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();

export async function requestResetCode(services: Services, actor: Actor & Caller) {
  const user = await userOf(services.db, actor);
  await sendCode(services, actor, { email: user.email, purpose: 'pin_reset' }, wordsFor(user));
}

export async function resetPin(
  services: Services,
  actor: Actor & Caller,
  proof: ProofOfIdentity & { newPin: string },
) {
  const { db, clock, hash } = services;
  const { userId, sessionId } = actor;
  await limitRate(services, 'pinResetsPerUser', userId);
  const { email, dob, documentNumberHash } = await userOf(db, actor);
  // One answer for both, so that neither can be guessed alone.
  if (
    dob !== proof.dob ||
    !sameHash(hash('document', userId, proof.documentNumber), documentNumberHash)
  )
    refuse('proof_wrong');
  await redeemCode(services, actor, { email, code: proof.code, purpose: 'pin_reset' });

  await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const now = clock.now();
    // A second reset within the hold leaves the way back as it was, or a thief could undo to their own PIN.
    if (!(await resetHoldOf(tx, userId, now))) {
      await tx
        .updateTable('users')
        .set({ previousPinHash: sql`pin_hash` })
        .where('id', '=', userId)
        .execute();
      await tx
        .updateTable('sessions')
        .set({ knewOldPin: sql`knows_pin and id <> ${sessionId}` })
        .where('userId', '=', userId)
        .execute();
    }
    await startResetHold(tx, userId, now);
    await setPin(services, tx, actor, proof.newPin);
    await notify(tx, {
      about: 'identity',
      id: userId,
      userId,
      notices: [{ kind: 'pin_reset', at: now }],
    });
  });
}

export const startResetHold = (tx: Tx, userId: string, now: Date) =>
  tx
    .updateTable('users')
    .set({ resetHoldUntil: addHours(now, HOLD_HOURS) })
    .where('id', '=', userId)
    .execute();

/** Brings the old PIN back, and signs out every device that did not know it. */
export function undoReset({ db, clock }: Services, { userId, sessionId }: Actor) {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const now = clock.now();
    const session = await tx
      .selectFrom('sessions')
      .select('knewOldPin')
      .where('id', '=', sessionId)
      .executeTakeFirst();
    if (!session?.knewOldPin || !(await resetHoldOf(tx, userId, now))) refuse('not_found');

    await tx
      .updateTable('users')
      .set({ pinHash: sql`previous_pin_hash`, previousPinHash: null, resetHoldUntil: null })
      .where('id', '=', userId)
      .execute();
    await tx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('knewOldPin', '=', false)
      .execute();
    await tx.updateTable('sessions').set({ knowsPin: true }).where('userId', '=', userId).execute();
    await notify(tx, {
      about: 'sign_out',
      id: userId,
      userId,
      notices: [{ kind: 'pin_reset_undone', at: now }],
    });
  });
}
