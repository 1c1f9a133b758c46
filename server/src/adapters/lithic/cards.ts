import { plusDays, plusMonths, type WalletChallenge } from '@family/core';
import type { Lithic } from 'lithic';
import type { CardIssuer, CardStatus } from '../../ports/card-issuer';
import type { LithicClient } from './client';
import { shippingOf } from './shipping';

const states = { active: 'OPEN', frozen: 'PAUSED', cancelled: 'CLOSED' } as const;

export const cardCalls = ({ call }: LithicClient, plasticProductId: string) =>
  ({
    async createCard({ cardHolderId, cardId, shipTo }, signal) {
      const { token, last_four } = await call(({ cards }) =>
        cards.create(
          // The key goes in the parameters, as the SDK ignores its `idempotencyKey` option.
          {
            ...(shipTo
              ? { type: 'PHYSICAL', ...shippingOf(shipTo, plasticProductId) }
              : { type: 'VIRTUAL', state: 'OPEN' }),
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

    getCard: (card, signal) => call(({ cards }) => cards.retrieve(card, { signal })).then(statusOf),

    async renewCard(card, shipTo, signal) {
      return statusOf(
        await call(({ cards }) =>
          cards.renew(card, shippingOf(shipTo, plasticProductId), { signal }),
        ),
      );
    },

    async unblockPin(card, signal) {
      await call(({ cards }) => cards.update(card, { pin_status: 'OK' }, { signal }));
    },

    async openCardSession(card, { purpose, origin }, signal) {
      const kind =
        purpose === 'pin'
          ? { type: 'PIN_SETTING_EMBED', max_pin_length: 4 }
          : { type: 'CARD_EMBED' };
      // The SDK has no method for this route.
      const { session } = await call((lithic) =>
        lithic.post<{ session: string }>(`/v1/cards/${card}/embed`, {
          body: { ...kind, target_origin: origin },
          signal,
        }),
      );
      return session;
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

const pinStates = { NOT_SET: 'unset', OK: 'set', BLOCKED: 'blocked' } as const;

const statusOf = ({ exp_year, exp_month, pin_status }: Lithic.Card): CardStatus => ({
  expiresOn:
    exp_year && exp_month ? plusDays(`${plusMonths(`${exp_year}-${exp_month}`, 1)}-01`, -1) : null,
  pinState: pinStates[pin_status],
});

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
