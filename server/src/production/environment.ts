import { isCountry, isPayoutCurrency } from '@family/core';
import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { array, number, object, string, ValidationError, type InferType } from 'yup';
import { defaultSettings } from '../services';

export class BadSettings extends Error {}

const MISSING = '${path} is missing';

const optional = () => string().trim();
const required = () => optional().required(MISSING);
const whole = (usual: number) =>
  number().typeError('${path} must be a whole number').integer().min(0).default(usual);
const port = (usual: number) => whole(usual).max(65_535);
const list = () =>
  array(string().defined()).transform((_value, given: unknown) =>
    typeof given === 'string' ? given.split(/[\s,]+/).filter(Boolean) : given,
  );
const file = () =>
  optional().test('readable', '${path} names no file', (path) => !path || existsSync(path));
const address = (...schemes: string[]) =>
  required().test(
    'address',
    `\${path} must be an address that begins with ${schemes.join(':// or ')}://`,
    (url) => !url || (URL.canParse(url) && schemes.includes(new URL(url).protocol.slice(0, -1))),
  );

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(host);

function travelsInClear(given = ''): boolean {
  const url = URL.parse(given);
  return url?.protocol === 'http:' && !isLoopback(url.hostname);
}

const partnerAddress = () =>
  address('https', 'http').test(
    'encrypted',
    '${path} must begin with https://, unless it is on this machine',
    (url) => !travelsInClear(url),
  );

const environment = object({
  DATABASE_URL: address('postgres', 'postgresql'),
  APP_URL: address('https'),
  SECRET: required().min(32),
  ENCRYPTION_KEY: required().min(32),
  FALLBACK_SECRET: optional().min(32),
  FALLBACK_ENCRYPTION_KEY: optional().min(32),

  HOST: optional().default('0.0.0.0'),
  PORT: port(8443),
  TLS_CERT_FILE: file().when('TRUSTED_PROXIES', ([proxies], path) =>
    proxies
      ? path
      : path.required(
          'TLS_CERT_FILE is missing (or name the proxy that serves TLS in TRUSTED_PROXIES)',
        ),
  ),
  TLS_KEY_FILE: file().when(['TRUSTED_PROXIES', 'TLS_CERT_FILE'], ([proxies, cert], path) =>
    proxies && !cert ? path : path.required(MISSING),
  ),
  TRUSTED_PROXIES: list().test(
    'ranges',
    '${path} must list IP addresses or ranges',
    (ranges = []) => ranges.every((range) => isIP(range.replace(/\/\d+$/, ''))),
  ),
  METRICS_HOST: optional().default('127.0.0.1'),
  METRICS_PORT: port(9464),

  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: required(),
  EXPO_ACCESS_TOKEN: optional(),

  LITHIC_URL: partnerAddress(),
  LITHIC_API_KEY: required(),
  LITHIC_WEBHOOK_SECRET: required(),
  LITHIC_AUTHORIZATION_SECRET: required(),
  LITHIC_EMBED_FILE: file().required(MISSING),
  LITHIC_PLASTIC_PRODUCT_ID: required(),
  GRID_URL: partnerAddress(),
  GRID_CLIENT_ID: required(),
  GRID_CLIENT_SECRET: required(),
  GRID_WEBHOOK_KEY_FILE: file().required(MISSING),
  GRID_PLATFORM_ACCOUNT: required(),

  GRID_CURRENCIES: list(),

  GRID_BANK_NAMES: optional(),

  PROVIDER_NAME: required(),
  PARTNER_BANK: required(),
  SUPPORT_EMAIL: required().email(),
  SUPPORT_PHONE: required(),
  SUPPORT_PHONE_ABROAD: required().matches(
    /^\+(?!18(00|33|44|55|66|77|88))\d{7,15}$/,
    '${path} must be like +14155550100, and not toll-free',
  ),
  FUNDS_HOLDER: required(),
  INSURED_AT: string(),
  ESTATE_CONTACT: string(),
  REGULATOR: required(),
  TERMS_URL: address('https'),
  PRIVACY_URL: address('https'),
  CARDHOLDER_AGREEMENT_URL: address('https'),
  SEND_FEE_CENTS: whole(defaultSettings.sendFeeCents),
  CORRIDOR_FEES_CENTS: list()
    .default([])
    .test('fees', '${path} must list currencies with their fees, such as INR=299', (fees) =>
      fees.every((fee) => /^[A-Z]+=\d+$/.test(fee) && isPayoutCurrency(fee.split('=')[0])),
    ),
  CORRIDORS_OFF: list()
    .default([])
    .test('currencies', '${path} must list currencies that the app sends, such as COP', (codes) =>
      codes.every(isPayoutCurrency),
    ),
  PRICE_TOLERANCE_CENTS: whole(defaultSettings.priceToleranceCents),
  PRICE_TOLERANCE_BASIS_POINTS: whole(defaultSettings.priceToleranceBasisPoints),
  APPROVAL_ABOVE_CENTS: whole(defaultSettings.approvalAboveCents),
  RETENTION_YEARS: whole(defaultSettings.retentionYears),
  FIRST_DEBIT_LIMIT_CENTS: whole(defaultSettings.firstDebitLimitCents),
  DEBIT_LIMIT_CENTS: whole(defaultSettings.debitLimitCents),
  PLASTIC_CARD_FEE_CENTS: whole(defaultSettings.plasticCardFeeCents),
  DAILY_CASH_CENTS: whole(defaultSettings.dailyCashCents),
  EARLY_DISPUTE_CREDIT_CENTS: whole(defaultSettings.earlyDisputeCreditCents),
  // The sanctioned countries, and those where Lithic issues no cards.
  UNSUPPORTED_COUNTRIES: list()
    .default([...defaultSettings.unsupportedCountries, 'BY', 'RU', 'SD', 'SY', 'UA'])
    .test('countries', '${path} must list country codes such as CU', (codes) =>
      codes.every(isCountry),
    ),

  HOLD_FROM_CENTS: whole(defaultSettings.holdFromCents),
  HOLD_BALANCE_PERCENT: whole(defaultSettings.holdBalancePercent).max(100),
  HOLD_DESTINATIONS: whole(defaultSettings.holdDestinations),
  HOLD_NEW_HOURS: whole(defaultSettings.holdNewHours),

  MIN_APP_VERSION: optional().matches(/^\d+\.\d+\.\d+$/, '${path} must be like 1.2.0'),
  APPLE_APP_ID: optional(),
  ANDROID_PACKAGE: optional(),
  ANDROID_CERT_SHA256: list().when('ANDROID_PACKAGE', ([name], prints) =>
    name ? prints.required(MISSING) : prints,
  ),
});

export type Environment = InferType<typeof environment>;

export const settingNames = Object.keys(environment.fields);

export function readEnvironment(variables: Record<string, string | undefined>): Environment {
  const given = Object.fromEntries(
    settingNames.map((name) => [name, variables[name]?.trim() || undefined]),
  );
  try {
    return environment.validateSync(given, { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new BadSettings(
      [
        'These settings are missing or invalid. See docs/deployment.md.',
        ...error.errors.toSorted(),
      ].join('\n  '),
    );
  }
}
