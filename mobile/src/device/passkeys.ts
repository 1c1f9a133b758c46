import { base64urlnopad, utf8 } from '@scure/base';
import type * as SystemPasskeys from 'react-native-passkeys';
import type { Passkeys } from './device';

// Loads the module on first use, because importing it throws in Expo Go.
const load = (): typeof SystemPasskeys => require('react-native-passkeys');

/** A browser reports a closed prompt as `NotAllowedError`, and the library's phone halves as "cancelled". */
function nullIfClosed(error: unknown): null {
  if (/NotAllowedError|cancelled/i.test(String(error))) return null;
  throw error;
}

const descriptorsOf = (ids: string[]) => ids.map((id) => ({ id, type: 'public-key' as const }));

export const passkeys: Passkeys = {
  async create({ challenge, rpId, credentialIds }, { id, email }) {
    const made = await load()
      .create({
        challenge,
        rp: { id: rpId, name: 'Family Account' },
        user: { id: base64urlnopad.encode(utf8.decode(id)), name: email, displayName: email },
        // ES256 and RS256.
        pubKeyCredParams: [-7, -257].map((alg) => ({ type: 'public-key', alg })),
        excludeCredentials: descriptorsOf(credentialIds),
        authenticatorSelection: {
          residentKey: 'required',
          requireResidentKey: true,
          userVerification: 'required',
        },
      })
      .catch((error: unknown) =>
        /InvalidStateError|excluded/i.test(String(error))
          ? ('exists' as const)
          : nullIfClosed(error),
      );
    if (!made || made === 'exists') return made;
    const { clientDataJSON, attestationObject } = made.response;
    return { id: made.id, clientDataJSON, attestationObject };
  },

  async prove({ challenge, rpId, credentialIds }) {
    const used = await load()
      .get({
        challenge,
        rpId,
        allowCredentials: descriptorsOf(credentialIds),
        userVerification: 'required',
      })
      .catch(nullIfClosed);
    if (!used) return null;
    const { clientDataJSON, authenticatorData, signature } = used.response;
    return { id: used.id, clientDataJSON, authenticatorData, signature };
  },
};
