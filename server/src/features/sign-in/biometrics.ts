import { refuse } from '@family/core';
import { randomToken, sameHash } from '../../platform/secrets';
import type { Actor, Services } from '../../services';

// The phone keeps a secret in its keystore, and unlocks it only with a face or a fingerprint. The
// server checks that secret in place of the PIN, so it never has to trust the app's own check.

export async function enrolBiometrics(services: Services, actor: Actor) {
  const deviceSecret = randomToken();
  await store(services, actor, services.hash('device', deviceSecret));
  return { deviceSecret };
}

export const removeBiometrics = (services: Services, actor: Actor) => store(services, actor, null);

export async function checkDeviceSecret(
  { db, hash }: Services,
  actor: Actor,
  deviceSecret: string,
) {
  const session = await db
    .selectFrom('sessions')
    .select('deviceSecretHash')
    .where('id', '=', actor.sessionId)
    .executeTakeFirst();
  if (!sameHash(hash('device', deviceSecret), session?.deviceSecretHash ?? null))
    refuse('biometrics_unknown');
}

async function store({ db }: Services, actor: Actor, deviceSecretHash: Buffer | null) {
  await db
    .updateTable('sessions')
    .set({ deviceSecretHash })
    .where('id', '=', actor.sessionId)
    .execute();
}
