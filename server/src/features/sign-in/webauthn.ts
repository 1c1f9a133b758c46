import { refuse, refuseAs, type NewCredential, type PasskeyProof } from '@family/core';
import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import { addMinutes } from 'date-fns';
import { randomToken } from '../../platform/secrets';
import type { Services, Settings } from '../../services';

// Issues WebAuthn challenges, and verifies the answers. The library requires that the device verified its user.

const CHALLENGE_MINUTES = 5;

const rpIdOf = ({ appUrl }: Settings) => new URL(appUrl).hostname;

/** `sessionId` is null for a sign-in. */
export async function issueChallenge({ db, clock, settings }: Services, sessionId: string | null) {
  const challenge = randomToken();
  await db
    .insertInto('passkeyChallenges')
    .values({ challenge, sessionId, expiresAt: addMinutes(clock.now(), CHALLENGE_MINUTES) })
    .execute();
  return { challenge, rpId: rpIdOf(settings) };
}

/** Android names an app by its signing certificate, where a browser or an iPhone gives our origin. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

const expectations = ({ db, clock, settings }: Services, sessionId: string | null) => ({
  expectedRPID: rpIdOf(settings),
  expectedOrigin: [settings.appUrl, ...(settings.androidCertificates ?? []).map(androidOrigin)],
  async expectedChallenge(challenge: string) {
    const { numDeletedRows } = await db
      .deleteFrom('passkeyChallenges')
      .where((eb) => eb.and({ challenge, sessionId }))
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst();
    return numDeletedRows > 0n;
  },
});

const asCredential = <Fields extends { id: string }>({ id, ...response }: Fields) => ({
  id,
  rawId: id,
  type: 'public-key' as const,
  clientExtensionResults: {},
  response,
});

/** Returns the new passkey's id, public key and counter. */
export async function verifyNewCredential(
  services: Services,
  sessionId: string,
  credential: NewCredential,
) {
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations(services, sessionId),
    response: asCredential(credential),
  }).catch(refuseAs('passkey_unknown'));
  return registrationInfo?.credential ?? refuse('passkey_unknown');
}

/** Returns the passkey's new counter. */
export async function verifyProof(
  services: Services,
  sessionId: string | null,
  proof: PasskeyProof,
  { publicKey, counter }: { publicKey: Buffer; counter: number },
): Promise<number> {
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations(services, sessionId),
    response: asCredential(proof),
    credential: { id: proof.id, publicKey: new Uint8Array(publicKey), counter },
  }).catch(refuseAs('passkey_unknown'));
  return verified ? authenticationInfo.newCounter : refuse('passkey_unknown');
}
