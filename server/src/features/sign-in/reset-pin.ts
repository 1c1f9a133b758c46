import { refuse, type ProofOfIdentity, type RejectionReason } from '@family/core';
import { addHours } from 'date-fns';
import { sql } from 'kysely';
import { lockUser } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { sameHash } from '../../platform/secrets';
import type { KycState } from '../../platform/tables';
import { wordsForDevice } from '../../platform/words';
import type { Actor, Caller, Services } from '../../services';
import { reportPinReset } from '../customers/partner-logins';
import { activeMembers } from '../membership/access';
import { notify } from '../notifications/notify';
import { redeemCode, sendCode } from './email-codes';
import { limitRate, refundRateLimit } from './limit-rate';
import { hashPin, resetHoldOf, setPin } from './pin';
import { sessionOf } from './sessions';

const HOLD_HOURS = 24;

const photoRejections = new Set<RejectionReason | null>([
  'selfie_mismatch',
  'document_unreadable',
  'document_expired',
]);

const userOf = (db: Database, { userId }: Actor) =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();

export async function requestResetCode(services: Services, actor: Actor & Caller) {
  const { email } = await userOf(services.db, actor);
  await sendCode(
    services,
    actor,
    { email, purpose: 'pin_reset' },
    await wordsForDevice(services.db, actor),
  );
}

export async function resetPin(
  services: Services,
  actor: Actor & Caller,
  proof: ProofOfIdentity & { newPin: string },
) {
  const { db, clock, hash } = services;
  const { userId } = actor;
  await limitRate(services, 'pinResetsPerUser', userId);
  const user = await userOf(db, actor);

  const matches = [
    user.dob === proof.dob,
    sameHash(hash('document', userId, proof.documentNumber), user.documentNumberHash),
  ];
  const { isRejectedNewcomer, isMemberElsewhere } = await impostorReachOf(db, user);
  // The rejection may be for a mistyped birth date or ID number, so then one match is enough.
  const mayHaveTypo = isRejectedNewcomer && !photoRejections.has(user.kycRejection);
  // The refusal does not say whether the birth date or the ID number was wrong, to stop guessing.
  if (mayHaveTypo ? !matches.includes(true) : matches.includes(false)) refuse('proof_wrong');

  // The new PIN is already set and the code is used, so this is a retry.
  const isCurrentPin = sameHash(hashPin(services, userId, proof.newPin), user.pinHash);
  if (isCurrentPin && (await sessionOf(db, actor)).knowsPin && !(await hasLiveCode(db, user.email)))
    return;
  await redeemCode(services, actor, { email: user.email, code: proof.code, purpose: 'pin_reset' });

  await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const now = clock.now();
    const needsHold = !isRejectedNewcomer || isMemberElsewhere;
    if (needsHold) {
      if (await resetHoldOf(tx, userId, now)) await deletePasskeysSinceReset(tx, userId);
      else await rememberOldPin(tx, actor);
      await startResetHold(tx, userId, now);
    }
    await setPin(services, tx, actor, proof.newPin);
    await reportPinReset(tx, actor);
    await notify(tx, {
      about: 'identity',
      id: userId,
      userId,
      notices: [{ kind: needsHold ? 'pin_reset' : 'pin_changed', at: now }],
    });
  });
}

const hasLiveCode = (db: Database, email: string) =>
  db
    .selectFrom('signInCodes')
    .select('email')
    .where((eb) => eb.and({ email, purpose: 'pin_reset' }))
    .executeTakeFirst();

/**
 * What is at risk if an impostor resets this PIN. A rejected newcomer is someone whose identity was
 * rejected, and whose own account has never held money.
 */
async function impostorReachOf(db: Database, { id, kycState }: { id: string; kycState: KycState }) {
  const accounts = await activeMembers(db)
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select('lastPostedAt')
    .where('userId', '=', id)
    .execute();
  const hasHadMoney = accounts.some(({ role, lastPostedAt }) => role === 'owner' && lastPostedAt);
  return {
    isRejectedNewcomer: kycState === 'rejected' && !hasHadMoney,
    isMemberElsewhere: accounts.some(({ role }) => role === 'member'),
  };
}

/** Saves the current PIN, and which devices and passkeys knew it, so that the reset can be undone. */
async function rememberOldPin(tx: Tx, { userId, sessionId }: Actor): Promise<void> {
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
  await tx
    .updateTable('passkeys')
    .set({ addedAfterReset: false })
    .where('userId', '=', userId)
    .execute();
}

const deletePasskeysSinceReset = (tx: Tx, userId: string) =>
  tx
    .deleteFrom('passkeys')
    .where((eb) => eb.and({ userId, addedAfterReset: true }))
    .execute();

export const startResetHold = (tx: Tx, userId: string, now: Date) =>
  tx
    .updateTable('users')
    .set({ resetHoldUntil: addHours(now, HOLD_HOURS) })
    .where('id', '=', userId)
    .execute();

/** Brings the old PIN back, removes the passkeys added since, and signs out every other device that did not know it. */
export async function undoReset(services: Services, actor: Actor, { oldPin }: { oldPin: string }) {
  const { db, clock } = services;
  const { userId, sessionId } = actor;
  if (!(await resetHoldOf(db, userId, clock.now()))) refuse('not_found');
  // Guesses at the old PIN have their own rate limit, because whoever reset the PIN can clear the
  // count of wrong PINs. A device that knew the old PIN is limited separately, so that a thief
  // cannot use up its attempts.
  const guesser = (await sessionOf(db, actor)).knewOldPin ? sessionId : userId;
  const triesLeft = await limitRate(services, 'oldPinGuesses', guesser);

  await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const { previousPinHash } = await userOf(tx, actor);
    if (!sameHash(hashPin(services, userId, oldPin), previousPinHash))
      refuse({ code: 'pin_wrong', triesLeft });

    await tx
      .updateTable('users')
      .set({ pinHash: previousPinHash, previousPinHash: null, resetHoldUntil: null })
      .where('id', '=', userId)
      .execute();
    await tx
      .deleteFrom('sessions')
      .where((eb) => eb.and({ userId, knewOldPin: false }))
      .where('id', '<>', sessionId)
      .execute();
    await deletePasskeysSinceReset(tx, userId);
    await tx.updateTable('sessions').set({ knowsPin: true }).where('userId', '=', userId).execute();
    await notify(tx, {
      about: 'sign_out',
      id: userId,
      userId,
      notices: [{ kind: 'pin_reset_undone', at: clock.now() }],
    });
  });
  await refundRateLimit(services, 'oldPinGuesses', guesser);
}
