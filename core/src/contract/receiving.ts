import type { InferType } from 'yup';
import { parseName } from '../input/identity';
import { choice, confirmation, country, group, id, minorUnits, typed } from './fields';
import { route } from './route';
import { byAccount, checked, stripped } from './schema';
import * as reply from './reply-fields';

export const receivingRails = ['ach_wire', 'sepa', 'spei', 'usdc'] as const;
export const depositRails = ['ach', 'wire', 'sepa', 'spei', 'usdc', 'bank_debit'] as const;
export const depositStates = ['pending', 'held', 'completed', 'reversed'] as const;

/** EU rules can make the owner say whose wallet sent USDC, or prove that it is their own. */
export const depositNeeds = ['declaration', 'wallet_proof'] as const;
export const walletOrigins = ['exchange', 'own_wallet', 'someone_else'] as const;

export type DepositNeed = (typeof depositNeeds)[number];
export type ReceivingRail = (typeof receivingRails)[number];
export type DepositRail = (typeof depositRails)[number];
export type DepositState = (typeof depositStates)[number];

const receivingDetail = reply.record({
  id: reply.id(),
  accountId: reply.id(),
  rail: reply.oneOf(receivingRails),
  /** `needs_login` waits for the owner's texted code. A `per_payment` rail has no permanent details. */
  state: reply.oneOf(['issuing', 'active', 'failed', 'unavailable', 'needs_login', 'per_payment']),
  /** Set while the details are for one payment, which must be of this amount and arrive in time. */
  payment: reply
    .record({
      minor: reply.integer(),
      cents: reply.integer(),
      expiresAt: reply.instant(),
      secondsLeft: reply.integer(),
    })
    .nullable(),
  holderName: reply.text().nullable(),
  bankName: reply.text().nullable(),
  bankAddress: reply.text().nullable(),
  accountType: reply.oneOf(['checking', 'savings']).nullable(),
  accountNumber: reply.text().nullable(),
  routingNumber: reply.text().nullable(),
  iban: reply.text().nullable(),
  bic: reply.text().nullable(),
  clabe: reply.text().nullable(),
  /** If set, the payer must quote it, or the payment is not credited. */
  reference: reply.text().nullable(),
  walletAddress: reply.text().nullable(),
  network: reply.text().nullable(),
});

export type ReceivingDetail = InferType<typeof receivingDetail>;

export const walletDeclaration = group({
  origin: choice(walletOrigins).required(),
  /** The exchange's name, or the other person's. */
  name: typed(parseName).when('origin', ([origin], name) =>
    origin === 'own_wallet' ? name.strip() : name.required(),
  ),
  country: country().when('origin', ([origin], where) =>
    origin === 'someone_else' ? where.required() : where.strip(),
  ),
});
export type WalletDeclaration = InferType<typeof walletDeclaration>;

const path = '/v1/accounts/{accountId}/receiving-details';

export const receiving = {
  list: route('GET', path, 'session', 'The details asked for so far')
    .input(byAccount)
    .output(stripped(reply.record({ items: reply.list(receivingDetail) }))),

  request: route('POST', path, 'session', "Have a rail's details issued, or retry after a failure")
    .input(checked(group({ accountId: id(), rail: choice(receivingRails).required() })))
    .output(stripped(receivingDetail)),

  expectPayment: route(
    'POST',
    `${path}/payments`,
    'session',
    'Get a CLABE for one payment, in place of any earlier one',
  )
    .input(checked(group({ accountId: id(), amountMinor: minorUnits().required() })))
    .output(stripped(receivingDetail)),

  declareWallet: route(
    'POST',
    '/v1/deposits/{id}/declaration',
    'pin',
    'Say whose wallet a held deposit came from',
  )
    .input(checked(walletDeclaration.shape({ id: id(), confirmation })))
    .output(
      stripped(
        reply.record({
          /** The partner's page on which the owner proves that the wallet is theirs, if they must. */
          proofUrl: reply.text().nullable(),
        }),
      ),
    ),
};
