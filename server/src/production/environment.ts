import { isCountry } from '@family/core';
import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { array, number, object, string, ValidationError, type InferType } from 'yup';
import { defaultSettings, type Settings } from '../services';
/** The settings are wrong. The message names every one that is. */
export class BadSettings extends Error {}

const optional = () => string().trim();
const required = () => optional().required('${path} is missing');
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

const environment = object({
  DATABASE_URL: address('postgres', 'postgresql'),
  APP_URL: address('https'),
  SECRET: required().min(32),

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
    proxies && !cert ? path : path.required('${path} is missing'),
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

  PROVIDER_NAME: required(),
  PARTNER_BANK: required(),
  SUPPORT_EMAIL: required().email(),
  SUPPORT_PHONE: required(),
  REGULATOR: required(),
  SEND_FEE_CENTS: whole(defaultSettings.sendFeeCents),
  RETENTION_YEARS: whole(defaultSettings.retentionYears),
  UNSUPPORTED_COUNTRIES: list()
    .default(defaultSettings.unsupportedCountries)
    .test('countries', '${path} must list country codes such as CU', (codes) =>
      codes.every(isCountry),
    ),

  APPLE_APP_ID: optional(),
  ANDROID_PACKAGE: optional(),
  ANDROID_CERT_SHA256: list().when('ANDROID_PACKAGE', ([name], prints) =>
    name ? prints.required('${path} is missing') : prints,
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
        'These settings need mending. docs/deployment.md describes each.',
        ...error.errors.toSorted(),
      ].join('\n  '),
    );
  }
}

/** A database on another machine is reached over verified TLS, unless its address chooses an `sslmode`. */
export function databaseUrlOf({ DATABASE_URL }: Pick<Environment, 'DATABASE_URL'>): string {
  const url = new URL(DATABASE_URL);
  const host = url.searchParams.get('host') ?? decodeURIComponent(url.hostname);
  const isLocal = /^(|\/.*|localhost|127(\.\d+){3}|\[::1\])$/.test(host);
  if (!isLocal && !url.searchParams.has('sslmode')) url.searchParams.set('sslmode', 'verify-full');
  return url.href;
}

export const settingsOf = (env: Environment): Settings => ({
  ...defaultSettings,
  secret: env.SECRET,
  appUrl: new URL(env.APP_URL).origin,
  trustedProxies: env.TRUSTED_PROXIES,
  providerName: env.PROVIDER_NAME,
  partnerBank: env.PARTNER_BANK,
  supportEmail: env.SUPPORT_EMAIL,
  supportPhone: env.SUPPORT_PHONE,
  regulator: env.REGULATOR,
  sendFeeCents: env.SEND_FEE_CENTS,
  retentionYears: env.RETENTION_YEARS,
  unsupportedCountries: env.UNSUPPORTED_COUNTRIES,
});
