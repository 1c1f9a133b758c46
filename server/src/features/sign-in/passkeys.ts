import { refuse, type NewCredential, type PasskeyProof, type Confirmation } from '@family/core';
import { lockUser } from '../../ledger/locks';
import type { Database } from '../../platform/database';
import type { Actor, Caller, Services } from '../../services';
import { notify } from '../notifications/notify';
import { emailOf } from './change-email';
import { markKnowsPin, resetHoldOf } from './pin';
import { startSession, unexpiredSessionIds } from './sessions';
import { issueChallenge, verifyNewCredential, verifyProof } from './webauthn';

const MAX_PASSKEYS = 10;

export const passkeysOf = (db: Database, userId: string) =>
  db.selectFrom('passkeys').where('userId', '=', userId).orderBy('createdAt');

export const signInChallenge = async (services: Services) => ({
  ...(await issueChallenge(services, null)),
  credentialIds: [],
});

export async function sessionChallenge(services: Services, { userId, sessionId }: Actor) {
  const own = await passkeysOf(services.db, userId).select('credentialId').execute();
  return {
    ...(await issueChallenge(services, sessionId)),
    credentialIds: own.map(({ credentialId }) => credentialId),
  };
}

export async function addPasskey(
  services: Services,
  { userId, sessionId }: Actor,
  {
    credential,
    deviceName,
    confirmation,
  }: { credential: NewCredential; deviceName?: string; confirmation: Confirmation },
): Promise<void> {
  // Otherwise a stolen passkey could make others, which would outlast its removal.
  if (confirmation.passkey) refuse('confirmation_required');
  const { db, clock } = services;
  const isRetry = await passkeysOf(db, userId)
    .select('id')
    .where('credentialId', '=', credential.id)
    .executeTakeFirst();
  if (isRetry) return;

  const {
    id: credentialId,
    publicKey,
    counter,
  } = await verifyNewCredential(services, sessionId, credential);
  await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const now = clock.now();
    // Undoing a PIN reset may have signed this session out meanwhile.
    if ((await unexpiredSessionIds({ ...services, db: tx }, [sessionId])).size === 0)
      refuse('session_expired');
    if ((await passkeysOf(tx, userId).select('id').execute()).length >= MAX_PASSKEYS)
      refuse({ code: 'too_many_passkeys', most: MAX_PASSKEYS });

    const added = await tx
      .insertInto('passkeys')
      .values({
        userId,
        credentialId,
        publicKey: Buffer.from(publicKey),
        counter,
        deviceName,
        addedAfterReset: (await resetHoldOf(tx, userId, now)) !== null,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) refuse('passkey_unknown');
    await notify(tx, {
      about: 'identity',
      id: userId,
      userId,
      notices: [{ kind: 'passkey_added', at: now }],
    });
  });
}

/** Checks a proof, and returns whose passkey made it. With an actor, it must be theirs. */
async function ownerOfProof(
  services: Services,
  proof: PasskeyProof,
  actor?: Actor,
): Promise<string> {
  const { db, clock } = services;
  const passkey =
    (await db
      .selectFrom('passkeys')
      .selectAll()
      .where((eb) => eb.and({ credentialId: proof.id, userId: actor?.userId }))
      .executeTakeFirst()) ?? refuse('passkey_unknown');
  const counter = await verifyProof(services, actor?.sessionId ?? null, proof, passkey);
  await db.updateTable('passkeys').set({ counter }).where('id', '=', passkey.id).execute();

  const hold = passkey.addedAfterReset && (await resetHoldOf(db, passkey.userId, clock.now()));
  return hold ? refuse(hold) : passkey.userId;
}

export async function checkPasskey(
  services: Services,
  actor: Actor,
  proof: PasskeyProof,
): Promise<void> {
  await ownerOfProof(services, proof, actor);
  await markKnowsPin(services.db, actor);
}

export async function signInWithPasskey(
  services: Services,
  _caller: Caller,
  { passkey, deviceName }: { passkey: PasskeyProof; deviceName?: string },
) {
  return startSession(
    services,
    await emailOf(services.db, await ownerOfProof(services, passkey)),
    deviceName,
  );
}

export async function listPasskeys({ db }: Services, { userId }: Actor) {
  const rows = await passkeysOf(db, userId).selectAll().execute();
  return { items: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })) };
}

export function removePasskey({ db }: Services, { userId }: Actor, { id }: { id: string }) {
  return db.transaction().execute(async (tx) => {
    const { numDeletedRows } = await tx
      .deleteFrom('passkeys')
      .where((eb) => eb.and({ id, userId }))
      .executeTakeFirst();
    if (numDeletedRows === 0n) refuse('not_found');
    await notify(tx, { about: 'identity', id: userId, userId });
  });
}
