import type { FastifyBaseLogger } from 'fastify';
import { readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { expoPush } from '../adapters/expo-push';
import { gridPartner } from '../adapters/grid/partner';
import { lithicCards } from '../adapters/lithic/lithic-cards';
import { smtpMail } from '../adapters/smtp-mail';
import { defaultSettings, type Ports, type Settings } from '../services';
import { isLoopback, type Environment } from './environment';

export function serverOptionsFrom(env: Environment, log: FastifyBaseLogger) {
  const { bankRails, verification, rates } = gridPartner({
    baseUrl: env.GRID_URL,
    clientId: env.GRID_CLIENT_ID,
    clientSecret: env.GRID_CLIENT_SECRET,
    webhookPublicKey: readFileSync(env.GRID_WEBHOOK_KEY_FILE, 'utf8'),
    platformAccountId: env.GRID_PLATFORM_ACCOUNT,
    currencies: env.GRID_CURRENCIES,

    bankNames: Object.fromEntries(new URLSearchParams(env.GRID_BANK_NAMES)),
  });
  const cardIssuer = lithicCards({
    baseUrl: env.LITHIC_URL,
    apiKey: env.LITHIC_API_KEY,
    webhookSecret: env.LITHIC_WEBHOOK_SECRET,
    authorizationSecret: env.LITHIC_AUTHORIZATION_SECRET,
    embedModule: readFileSync(env.LITHIC_EMBED_FILE, 'utf8'),
    plasticProductId: env.LITHIC_PLASTIC_PRODUCT_ID,
  });
  const ports: Ports = {
    clock: { now: () => new Date() },
    mail: smtpMail({ url: env.SMTP_URL, from: env.MAIL_FROM }),
    // Lithic posts to /webhooks/payments, and Grid posts everything to /webhooks/verification.
    payments: { ...bankRails, ...cardIssuer },
    verification,
    rates,
    push: expoPush(log, env.EXPO_ACCESS_TOKEN),
  };
  return { databaseUrl: databaseUrlOf(env), settings: settingsOf(env), ports, log };
}

/** A database on another machine is reached over verified TLS, unless its address chooses an `sslmode`. */
export function databaseUrlOf({ DATABASE_URL }: Pick<Environment, 'DATABASE_URL'>): string {
  const url = new URL(DATABASE_URL);
  const host = url.searchParams.get('host') ?? decodeURIComponent(url.hostname);
  // Default to the operating system's user, as psql does. `pg` would use $USER, which can be unset.
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', userInfo().username);
  const isLocal = host === '' || host.startsWith('/') || isLoopback(host);
  if (!isLocal && !url.searchParams.has('sslmode')) url.searchParams.set('sslmode', 'verify-full');
  return url.href;
}

const settingsOf = (env: Environment): Settings => ({
  ...defaultSettings,
  secret: env.SECRET,
  encryptionKey: env.ENCRYPTION_KEY,
  fallbackSecret: env.FALLBACK_SECRET,
  fallbackEncryptionKey: env.FALLBACK_ENCRYPTION_KEY,
  minAppVersion: env.MIN_APP_VERSION,
  androidCertificates: env.ANDROID_CERT_SHA256,
  holdFromCents: env.HOLD_FROM_CENTS,
  holdBalancePercent: env.HOLD_BALANCE_PERCENT,
  holdDestinations: env.HOLD_DESTINATIONS,
  holdNewHours: env.HOLD_NEW_HOURS,
  appUrl: new URL(env.APP_URL).origin,
  trustedProxies: env.TRUSTED_PROXIES,
  providerName: env.PROVIDER_NAME,
  partnerBank: env.PARTNER_BANK,
  supportEmail: env.SUPPORT_EMAIL,
  supportPhone: env.SUPPORT_PHONE,
  supportPhoneAbroad: env.SUPPORT_PHONE_ABROAD,
  fundsHolder: env.FUNDS_HOLDER,
  insuredAt: env.INSURED_AT,
  estateContact: env.ESTATE_CONTACT,
  regulator: env.REGULATOR,
  sendFeeCents: env.SEND_FEE_CENTS,
  corridorFeesCents: {
    ...defaultSettings.corridorFeesCents,
    ...Object.fromEntries(
      env.CORRIDOR_FEES_CENTS.map((fee) => fee.split('=')).map(([currency, cents]) => [
        currency,
        Number(cents),
      ]),
    ),
  },
  corridorsOff: env.CORRIDORS_OFF,
  termsUrl: env.TERMS_URL,
  privacyUrl: env.PRIVACY_URL,
  cardholderAgreementUrl: env.CARDHOLDER_AGREEMENT_URL,
  priceToleranceCents: env.PRICE_TOLERANCE_CENTS,
  priceToleranceBasisPoints: env.PRICE_TOLERANCE_BASIS_POINTS,
  approvalAboveCents: env.APPROVAL_ABOVE_CENTS,
  retentionYears: env.RETENTION_YEARS,
  firstDebitLimitCents: env.FIRST_DEBIT_LIMIT_CENTS,
  debitLimitCents: env.DEBIT_LIMIT_CENTS,
  plasticCardFeeCents: env.PLASTIC_CARD_FEE_CENTS,
  dailyCashCents: env.DAILY_CASH_CENTS,
  earlyDisputeCreditCents: env.EARLY_DISPUTE_CREDIT_CENTS,
  unsupportedCountries: env.UNSUPPORTED_COUNTRIES,
});
