import { sampleSettings, softwarePasskey } from '@family/dev';
import { caller } from './callers';

export const challengeFor = (who) => who.post('/v1/me/passkey-challenges');

export async function withPasskey(who, { pin = who.pin, deviceName = 'Pixel' } = {}) {
  const passkey = softwarePasskey(sampleSettings.appUrl);
  await who.post('/v1/me/passkeys', {
    credential: passkey.create(await challengeFor(who)),
    deviceName,
    confirmation: { pin },
  });
  return passkey;
}

export const signInProof = async (url, passkey, how?) =>
  passkey.prove(await caller(url).post('/v1/sign-in/passkey-challenges'), how);
