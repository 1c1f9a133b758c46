import type { PasskeyChallenge } from '@family/core';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

// The flags of WebAuthn's authenticator data.
const [USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL] = [0x01, 0x04, 0x40];

const sha256 = (bytes: string | Buffer) => createHash('sha256').update(bytes).digest();

type Cbor = Parameters<typeof isoCBOR.encode>[0];
const cborMap = (...entries: [string | number, Cbor][]) =>
  Buffer.from(isoCBOR.encode(new Map(entries)));

/** One passkey in software, for callers that have no browser. */
export function softwarePasskey(ownOrigin: string) {
  const rawId = randomBytes(16);
  const id = rawId.toString('base64url');
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function answer(
    type: string,
    { challenge, rpId }: PasskeyChallenge,
    flags: number,
    origin = ownOrigin,
  ) {
    const clientData = Buffer.from(JSON.stringify({ type, challenge, origin }));
    return { clientData, data: Buffer.concat([sha256(rpId), Buffer.of(flags, 0, 0, 0, 0)]) };
  }

  return {
    create(asked: PasskeyChallenge) {
      const { clientData, data } = answer(
        'webauthn.create',
        asked,
        USER_PRESENT | USER_VERIFIED | HAS_CREDENTIAL,
      );
      const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
      const coseKey = cborMap(
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      );
      const authData = Buffer.concat([
        data,
        Buffer.alloc(16),
        Buffer.of(0, rawId.length),
        rawId,
        coseKey,
      ]);
      return {
        id,
        clientDataJSON: clientData.toString('base64url'),
        attestationObject: cborMap(
          ['fmt', 'none'],
          ['attStmt', new Map()],
          ['authData', authData],
        ).toString('base64url'),
      };
    },

    prove(asked: PasskeyChallenge, { origin = ownOrigin, isUserVerified = true } = {}) {
      const { clientData, data } = answer(
        'webauthn.get',
        asked,
        USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0),
        origin,
      );
      return {
        id,
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: data.toString('base64url'),
        signature: sign('sha256', Buffer.concat([data, sha256(clientData)]), privateKey).toString(
          'base64url',
        ),
      };
    },
  };
}
