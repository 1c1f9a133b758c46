import { sampleSettings, softwarePasskey } from '@family/dev';
import { challengeFor, signInProof, withPasskey } from '../../support/passkeys';
import { asOnAPhone, confirmation, movesNoMoney, pin, steps } from './acts';

// These pages are at an IP address, where browsers allow no passkey. `passkeys.spec.ts` drives the screens.

const count =
  (path) =>
  async ({ maria }) =>
    (await maria.get(path)).items.length;
const given = async ({ maria }) => ({
  passkey: await withPasskey(maria),
  ...(await maria.get('/v1/me/passkeys')).items[0],
});

export const passkeyWrites = {
  'POST /v1/sign-in/passkey-challenges': {
    act: asOnAPhone('POST', '/v1/sign-in/passkey-challenges'),
    ...movesNoMoney,
  },
  'POST /v1/me/passkey-challenges': {
    act: asOnAPhone('POST', '/v1/me/passkey-challenges'),
    ...movesNoMoney,
  },
  'POST /v1/passkey-sessions': {
    given,
    act: asOnAPhone('POST', '/v1/passkey-sessions', async ({ world, passkey }) => ({
      passkey: await signInProof(world.url, passkey),
    })),
    effect: count('/v1/sessions'),
    changes: [3, 4],
  },
  'POST /v1/me/passkeys': {
    act: asOnAPhone('POST', '/v1/me/passkeys', async ({ phoneSession }) => ({
      credential: softwarePasskey(sampleSettings.appUrl).create(await challengeFor(phoneSession)),
      confirmation,
    })),
    effect: count('/v1/me/passkeys'),
    changes: [0, 1],
  },
  'POST /v1/passkeys/{id}/remove': {
    given,
    at: '/settings/security',
    act: steps('Remove', pin),
    effect: count('/v1/me/passkeys'),
    changes: [1, 0],
  },
};
