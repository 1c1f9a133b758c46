import { publicEncrypt, randomInt, type KeyObject } from 'node:crypto';
import type { WalletChallenge } from '@family/core';
import type { Lithic } from 'lithic';
import type { CardIssuer } from '../../ports/card-issuer';
import type { LithicClient } from './client';

const states = { active: 'OPEN', frozen: 'PAUSED', cancelled: 'CLOSED' } as const;

export const cardCalls = ({ call }: LithicClient, pinKey: KeyObject) =>
  ({
    async createCard({ cardHolderId, cardId }, signal) {
      const { token, last_four } = await call(({ cards }) =>
        cards.create(
          // The key goes in the parameters, as the SDK ignores its `idempotencyKey` option.
          {
            type: 'VIRTUAL',
            state: 'OPEN',
            account_token: cardHolderId,
            'Idempotency-Key': cardId,
          },
          { signal },
        ),
      );
      return { partnerCardId: token, last4: last_four };
    },

    async setCardState(card, wanted, signal) {
      const state = states[wanted];
      await call(({ cards }) =>
        cards.update(card, { state }, { signal }).catch(async (error: unknown) => {
          // On a retry, Lithic may refuse to close an already closed card. That is success.
          if ((await cards.retrieve(card, { signal })).state !== state) throw error;
        }),
      );
    },

    async revealCard(card, signal) {
      const { pan, cvv, exp_month, exp_year } = await call(({ cards }) =>
        cards.retrieve(card, { signal }),
      );
      if (!pan || !cvv || !exp_month || !exp_year)
        throw new Error('Lithic shows card details only to a PCI-compliant programme');
      return { number: pan, cvv, expiry: `${exp_month}/${exp_year.slice(-2)}` };
    },

    async setCardPin(card, pin, signal) {
      await call(({ cards }) => cards.update(card, { pin: pinBlock(pin, pinKey) }, { signal }));
    },

    async provisionWallet(card, challenge, signal) {
      const { provisioning_payload: pass } = await call(({ cards }) =>
        cards.provision(card, provisioningOf(challenge), { signal }),
      );
      if (typeof pass === 'string') return { payload: pass };
      if (!pass?.encryptedData) throw new Error('Lithic gave no pass for the wallet');
      const { encryptedData, activationData, ephemeralPublicKey } = pass;
      return { payload: encryptedData, activationData, ephemeralPublicKey };
    },
  }) satisfies Partial<CardIssuer>;

/** Lithic's format: RSA-OAEP with SHA-1, over JSON with a fresh nonce of eight digits or more. */
function pinBlock(pin: string, key: KeyObject): string {
  const block = JSON.stringify({ nonce: randomInt(1e11, 1e12), pin });
  return publicEncrypt({ key, oaepHash: 'sha1' }, Buffer.from(block)).toString('base64');
}

const provisioningOf = (challenge: WalletChallenge): Lithic.CardProvisionParams =>
  challenge.wallet === 'apple'
    ? {
        digital_wallet: 'APPLE_PAY',
        certificate: challenge.certificate,
        nonce: challenge.nonce,
        nonce_signature: challenge.nonceSignature,
      }
    : {
        digital_wallet: 'GOOGLE_PAY',
        client_device_id: challenge.deviceId,
        client_wallet_account_id: challenge.walletAccountId,
      };
