import type { InferType } from 'yup';
import { parseFourDigits } from '../input/credentials';
import { cardPinStates, cardStates } from '../rules/purchase';
import { countryCodes } from '../translations/countries';
import { choice, confirmation, group, id, line, typed } from './fields';
import { shippingAddress, taxIdIn } from './identity-submission';
import * as reply from './reply-fields';
import { route } from './route';
import { byId, byIdConfirmed, checked, nothing, stripped } from './schema';

export const card = reply.record({
  id: reply.id(),
  userId: reply.id(),
  accountId: reply.id(),
  /** Null until the card issuer has created the card. */
  last4: reply.text().nullable(),
  state: reply.oneOf(cardStates),
  /** If the account's owner froze the card, only the owner can unfreeze it. */
  frozenByOwner: reply.flag(),
  /** A deputy's freeze is lifted by a deputy or the owner. */
  frozenByDeputy: reply.flag(),
  walletProvisioned: reply.flag(),
  pinState: reply.oneOf(cardPinStates).nullable(),
  monthSpentCents: reply.integer(),
});

export const plasticCard = reply.record({
  id: reply.id(),
  /** Null until the card is activated, because typing these digits is the proof that it has arrived. */
  last4: reply.text().nullable(),
  /** It is `ordered` until its holder activates it. */
  state: reply.oneOf(cardStates),
  /** Set while the card, or its renewal, is on its way. */
  delivery: reply.oneOf(['being_made', 'shipped']).nullable(),
  trackingNumber: reply.text().nullable(),
  pinState: reply.oneOf(cardPinStates).nullable(),
  expiresOn: reply.text().nullable(),
});

export const activationFields = group({ last4: typed(parseFourDigits).required() });

export const cardPagePurposes = ['details', 'pin'] as const;
export type CardPagePurpose = (typeof cardPagePurposes)[number];

const purchaseApproval = reply.record({
  id: reply.id(),
  merchant: reply.text(),
  /** Null if the merchant is only saving the card. */
  minor: reply.integer().nullable(),
  currency: reply.text(),
  expiresAt: reply.instant(),
});

/**
 * The data that a phone's wallet passes to the card issuer when a card is added. Apple Wallet sends
 * a certificate and a signed nonce. Google Wallet sends the two ids.
 */
const walletChallenge = group({
  wallet: choice(['apple', 'google']).required(),
  certificate: line(4_000),
  nonce: line(200),
  nonceSignature: line(1_000),
  deviceId: line(200),
  walletAccountId: line(200),
});

const walletPass = reply.record({
  /** Apple's encrypted pass data, or Google's opaque payment card. */
  payload: reply.text(),
  activationData: reply.text().optional(),
  ephemeralPublicKey: reply.text().optional(),
});

export type Card = InferType<typeof card>;
export type PlasticCard = InferType<typeof plasticCard>;
export type PurchaseApproval = InferType<typeof purchaseApproval>;
export type WalletChallenge = InferType<typeof walletChallenge>;
export type WalletPass = InferType<typeof walletPass>;

export const cards = {
  order: route(
    'POST',
    '/v1/accounts/{accountId}/cards',
    'pin',
    'Order your card, unless you have one',
  )
    .input(checked(group({ accountId: id(), taxId: taxIdIn('US').optional(), confirmation })))
    .output(stripped(card)),

  replace: route(
    'POST',
    '/v1/cards/{id}/replace',
    'pin',
    'Cancel your virtual card, and order another',
  )
    .input(byIdConfirmed)
    .output(stripped(card)),

  freeze: route(
    'POST',
    '/v1/cards/{id}/freeze',
    'session',
    "Decline every purchase, on both of its holder's cards",
  )
    .input(byId)
    .output(stripped(card)),

  unfreeze: route('POST', '/v1/cards/{id}/unfreeze', 'pin', 'Lift your own freeze')
    .input(byIdConfirmed)
    .output(stripped(card)),

  orderPlastic: route(
    'POST',
    '/v1/accounts/{accountId}/plastic-cards',
    'pin',
    'Order your plastic card and pay its fee. Until that card is activated, the same order returns it again',
  )
    .input(checked(shippingAddress.shape({ accountId: id(), confirmation })))
    .output(stripped(plasticCard)),

  mailing: route(
    'GET',
    '/v1/cards/{id}/mailing',
    'session',
    'The address that you gave for a plastic card that is on its way. It is null for a renewal, and until this session has given the PIN',
  )
    .input(byId)
    .output(
      stripped(
        reply.record({
          to: reply
            .record({ country: reply.oneOf(countryCodes), address: reply.address() })
            .nullable(),
        }),
      ),
    ),

  activate: route(
    'POST',
    '/v1/cards/{id}/activate',
    'pin',
    'Activate a plastic card, with the last four digits printed on it',
  )
    .input(checked(activationFields.shape({ id: id(), confirmation })))
    .output(nothing),

  reportLost: route('POST', '/v1/cards/{id}/lost', 'session', 'Cancel a plastic card for good')
    .input(byId)
    .output(nothing),

  openPage: route(
    'POST',
    '/v1/cards/{id}/page',
    'pin',
    "A one-time page in which the issuer shows the card's details, or takes its new PIN",
  )
    .input(checked(group({ id: id(), purpose: choice(cardPagePurposes).required(), confirmation })))
    .output(stripped(reply.record({ path: reply.text() }))),

  unblockPin: route(
    'POST',
    '/v1/cards/{id}/unblock-pin',
    'pin',
    "Let the card's PIN be tried again",
  )
    .input(byIdConfirmed)
    .output(nothing),

  approvals: route(
    'GET',
    '/v1/purchase-approvals',
    'session',
    'The online purchases that wait for your approval',
  ).output(stripped(reply.record({ items: reply.list(purchaseApproval) }))),

  approve: route('POST', '/v1/purchase-approvals/{id}/approve', 'pin', 'Approve an online purchase')
    .input(byIdConfirmed)
    .output(nothing),

  refuse: route(
    'POST',
    '/v1/purchase-approvals/{id}/refuse',
    'session',
    'Refuse an online purchase',
  )
    .input(byId)
    .output(nothing),

  provisionWallet: route(
    'POST',
    '/v1/cards/{id}/wallet',
    'pin',
    "Answer a phone wallet's challenge",
  )
    .input(checked(group({ id: id(), challenge: walletChallenge, confirmation })))
    .output(stripped(walletPass)),

  markProvisioned: route(
    'PUT',
    '/v1/cards/{id}/wallet',
    'session',
    'Record that the wallet took the card',
  )
    .input(byId)
    .output(stripped(card)),
};
