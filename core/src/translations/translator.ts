import { createInstance, type i18n, type TFunction } from 'i18next';
import type { ExchangeRate } from '../money/arithmetic';
import { formatMoney, formatRateAsMoney } from '../money/format';
import type { Refusal } from '../refusals';
import type { NoticeKind, NoticeValues } from '../rules/notifications';
import * as en from './en';
import { isFieldProblem } from './field-problem';
import { dateLocaleOf, type Language, type Reader, type Translation } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: {
      usd: number;
      moment: string;
      month: string;
      day: string;
      money: Money;
      rate: ExchangeRate;
    };
  }
}

/** English is always at hand. A browser downloads another language only if it is used. */
const translations: Record<Language, () => Promise<Translation>> = {
  en: () => Promise.resolve(en),
  es: () => import('./es'),
  fil: () => import('./fil'),
};

/** Loads a language, and returns the function that makes its translators. */
export async function loadLanguage(language: Language) {
  const translation = await translations[language]();
  return (setting: Setting) => createTranslator(translation, { ...setting, language });
}

export const inEnglish = (setting: Setting) => createTranslator(en, { ...setting, language: 'en' });

const MINUTE_MS = 60_000;

interface Money {
  minor: number;
  currency: string;
}

interface Setting {
  locale: string;
  /** If given, times are shown in this zone, with its name. */
  timeZone?: string;
  isToday?: (moment: Date) => boolean;
}

function createTranslator(
  translation: Translation,
  { language, locale, timeZone, isToday }: Setting & Reader,
): i18n {
  const dateLocale = dateLocaleOf({ language, locale });
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: { ...translation } } },
    initAsync: false,
    // The compiler checks every key, so a missing one comes from a value that is newer than this app.
    parseMissingKeyHandler: (_key, fallback) => fallback ?? translation.connection.unknownValue,
    // No HTML escaping is needed, because text is only ever shown or emailed as plain text.
    interpolation: { escapeValue: false },
  });

  // Round a retry time up to the minute, so that someone who returns then is not refused again.
  translator.services.formatter?.add('moment', (at: string) => {
    const moment = new Date(Math.ceil(Date.parse(at) / MINUTE_MS) * MINUTE_MS);
    return moment.toLocaleString(dateLocale, {
      ...(!isToday?.(moment) && { weekday: 'long' }),
      hour: 'numeric',
      minute: '2-digit',
      ...(timeZone && { timeZone, timeZoneName: 'short' }),
    });
  });
  translator.services.formatter?.add('usd', (cents: number) =>
    formatMoney(cents, { currency: 'USD', locale }),
  );
  translator.services.formatter?.add('money', ({ minor, currency }: Money) =>
    formatMoney(minor, { currency, locale }),
  );
  translator.services.formatter?.add('month', (month: string) =>
    new Date(`${month}-01`).toLocaleString(dateLocale, { month: 'long', timeZone: 'UTC' }),
  );
  translator.services.formatter?.add('day', (day: string) =>
    new Date(day).toLocaleString(dateLocale, {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
      timeZone: 'UTC',
    }),
  );
  translator.services.formatter?.add('rate', (buys: ExchangeRate) =>
    formatRateAsMoney(buys, locale),
  );
  return translator;
}

export function describeRefusal(t: TFunction, refusal: Refusal): string {
  if ('usedUp' in refusal) return t('signIn.codeUsedUp');
  const reason = t(`refusals.${refusal.code}`, { replace: refusal });
  const name = refusal.recipientName;
  return name ? t('send.refusedFor', { name, reason }) : reason;
}

export const describeProblem = (t: TFunction, problem: string): string =>
  t(`problems.${isFieldProblem(problem) ? problem : 'invalid'}`);

export function describeNotice(
  t: TFunction,
  { kind, values }: { kind: NoticeKind; values: NoticeValues },
) {
  const { cents, minor = cents, currency = 'USD', declineReason } = values;
  const why = declineReason ? t(`activity.declines.${declineReason}.why`) : t('activity.seeWhy');
  const replace = {
    ...values,
    why,
    amount: { minor, currency },
    buys: { rate: values.rate, currency },
  };
  return {
    subject: t(`notices.${kind}.subject`, { replace, defaultValue: t('connection.unknownNotice') }),
    text: t(`notices.${kind}.text`, { replace }),
  };
}

/** The name shown for a transaction with us, such as a reward or a credit from support. */
export function internalCounterpartyName(
  t: TFunction,
  { rail, type, counterparty }: { rail: string; type: string; counterparty: string },
): string | undefined {
  if (rail === 'card' && type === 'fee') return t('plastic.title');
  if (rail === 'rewards')
    return counterparty ? t('rewards.ofMonth', { month: counterparty }) : t('rewards.title');
  if (rail === 'correction') return t('activity.correction');
  if (rail === 'remainder') return t('leaving.setAside');
  return rail === 'support' ? t('help.credit') : undefined;
}
