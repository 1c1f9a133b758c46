import type { PayoutCurrency } from '@family/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Cipher, Secrets } from './platform/cipher';
import type { Database } from './platform/database';
import type { KeyedHash } from './platform/secrets';
import type { Clock } from './ports/clock';
import type { Mail } from './ports/mail';
import type { Payments } from './ports/payments';
import type { Push } from './ports/push';
import type { Rates } from './ports/rates';
import type { Verification } from './ports/verification';

export interface Ports {
  clock: Clock;
  mail: Mail;
  payments: Payments;
  push: Push;
  rates: Rates;
  verification: Verification;
}

const corridorFeesCents: Partial<Record<PayoutCurrency, number>> = { USD: 0 };
const corridorsOff: string[] = [];

export const defaultSettings = {
  sendFeeCents: 199,
  /** The currencies whose fee is not `sendFeeCents`. */
  corridorFeesCents,
  /** The currencies that cannot be sent. */
  corridorsOff,
  /** A transfer is refunded if the partner's price exceeds our quote by both tolerances. */
  priceToleranceCents: 2_00,
  priceToleranceBasisPoints: 100,
  /** A credit or adjustment above this amount needs a second operator's approval. */
  approvalAboveCents: 100_00,
  unsupportedCountries: ['CU', 'IR', 'KP'],
  retentionYears: 5,
  /** The most that can be added from a bank in 24 hours: at first, and once a debit is too old to be disputed. */
  firstDebitLimitCents: 1_000_00,
  debitLimitCents: 5_000_00,
  plasticCardFeeCents: 5_00,
  /** The most cash that one card can draw in 24 hours. */
  dailyCashCents: 500_00,
  /** An account's open disputes are credited at once up to this total, and otherwise after ten business days. */
  earlyDisputeCreditCents: 500_00,
  /** A send is held for an operator only if a day's sends to new destinations total this much. */
  holdFromCents: 1_000_00,
  holdBalancePercent: 70,
  holdDestinations: 11,
  /** For how long a device, a destination or the end of a PIN reset counts as new. */
  holdNewHours: 24,
  databaseConnections: 10,
  /** The longest that one everyday statement may take. Migrations, daily tasks and operators get longer. */
  databaseTimeLimitMs: 20_000,
  partnerTimeLimitMs: 8_000,
  /** Issuers wait a few seconds for a card decision, and ask once more after a failure. */
  authorizationDeadlineMs: 1_000,
  /** A job is run again once its server has not been heard from for this long. */
  jobLeaseMs: 10_000,
  /** A job is also run again once it has taken this long. */
  jobTimeLimitMs: 5 * 60_000,
  /** The `address` limit applies per IP address, to requests without a session. */
  requestsPerMinute: { user: 1_200, address: 600 },
};

export type Settings = typeof defaultSettings &
  Secrets & {
    /** During a rotation, the other secrets that stored values may be encrypted with. */
    fallbackSecret?: string;
    fallbackEncryptionKey?: string;
    /** An app below this version is asked to update. */
    minAppVersion?: string;
    /** The SHA-256 fingerprints of the Android app's signing certificates. */
    androidCertificates?: string[];
    providerName: string;
    partnerBank: string;
    /** Our own agreements. A new address counts as a new version, which everyone is asked to accept. */
    termsUrl: string;
    privacyUrl: string;
    cardholderAgreementUrl: string;
    supportEmail: string;
    supportPhone: string;
    supportPhoneAbroad: string;
    /** The company that holds customers' balances. */
    fundsHolder: string;
    insuredAt?: string;
    estateContact?: string;
    /** The state regulator's name, phone and website, for receipts. */
    regulator: string;
    /** The web app's origin, which links in mail lead to. */
    appUrl: string;
    /** This server's own origin, which tracking links lead to, if it does not also serve the web app. */
    serverUrl?: string;
    /** Our reverse proxies' addresses. Callers behind an unlisted proxy share one rate limit. */
    trustedProxies?: string[];
  };

export const sendFeeCentsOf = (settings: Settings, currency: PayoutCurrency) =>
  settings.corridorFeesCents[currency] ?? settings.sendFeeCents;

/** The dependencies that every use case receives. */
export interface Services extends Ports {
  db: Database;
  settings: Settings;
  log: FastifyBaseLogger;
  hash: KeyedHash;
  /** Queries encrypt and decrypt by themselves. This is for raw SQL that writes an encrypted column. */
  cipher: Cipher;

  /** Creates the timeout signal for one call to a partner. */
  timeLimit: () => AbortSignal;
  /** Aborted at shutdown. Long work then stops at its next step, and another server carries on. */
  stopping: AbortSignal;
}

/** The signed-in person behind a request. */
export interface Actor {
  userId: string;
  sessionId: string;
}

/** An actor on a route whose use case decides whether it needs the PIN. */
export type ConfirmingActor = Actor & { isConfirmed: boolean };

/** Whoever acts in a person's name: their session, or an automatic plan that they have authorized. */
export type Principal = Actor | { userId: string; planId: string; sessionId?: undefined };

/** The source of a request, signed in or not. */
export interface Caller {
  ip: string;
}
