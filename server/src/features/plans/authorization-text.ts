import {
  describeDestination,
  fixedRateOf,
  formatRate,
  isDomestic,
  totalCentsOf,
  upcomingDays,
  type StandingAuthorization,
} from '@family/core';
import { dayOf } from '../../platform/days';
import type { Words } from '../../platform/words';
import type { Settings } from '../../services';
import type { PlanRecord } from './occurrences';
import { estimateOf, savingsOf, sendsOf } from './plan-lines';

/** What a person agrees to for an automatic plan, with the estimates, dates and rights that U.S. rules ask for. */
export function authorizationText(
  plan: PlanRecord & { automatic: StandingAuthorization },
  { t, money, day, moment, locale }: Words,
  settings: Settings,
  now: Date,
): string {
  const {
    automatic: { maxCents },
    aboveCents,
    timeZone,
  } = plan;
  const estimates = estimateOf(plan, settings).sends;

  const sends = sendsOf(plan).map((send) => {
    const { recipient, currency } = send;
    const amount =
      'sourceCents' in send ? money(send.sourceCents) : money(send.targetMinor, currency);
    const figures = estimates.find(({ recipientId }) => recipientId === recipient.id);
    const facts = figures && [
      [t('send.figures.amount'), money(figures.sourceCents)],
      [t('send.figures.fees'), money(figures.feeCents)],
      [t('send.figures.total'), money(totalCentsOf(figures))],
      ...(isDomestic(currency)
        ? []
        : [
            [
              t('send.figures.rate'),
              t('send.figures.rateValue', { rate: formatRate(figures.rate, locale), currency }),
            ],
            [t('send.figures.toRecipient'), money(figures.targetMinor, currency)],
          ]),
    ];
    return [
      t('send.amountTo', { amount, name: recipient.name }),
      ...describeDestination(t, recipient).map(({ label, value }) => `${label}: ${value}`),
      ...(facts && !fixedRateOf(currency) ? [t('plans.estimated')] : []),
      ...(facts ?? []).map((fact) => fact.join(': ')),
    ].join('\n');
  });
  const days = upcomingDays(plan, dayOf(now, timeZone)).map((each) => day(each));

  return [
    t('plans.authorization', { ...settings, cents: maxCents }),
    ...sends,
    ...savingsOf(plan).map(({ amountCents: cents, jarName: name }) =>
      t('plans.amountInto', { cents, name }),
    ),
    aboveCents === null
      ? [`${t(`plans.repeats.${plan.repeat}`)}. ${t('plans.nextDates')}:`, ...days].join('\n')
      : t('plans.afterEachPay', { cents: aboveCents }),
    t('mail.planAuthorization.rights', { ...settings }),
    t('receipt.errors', { ...settings }),
    t('receipt.complaints', { ...settings }),
    t('mail.authorization.text', { when: moment(now.toISOString(), timeZone) }),
  ].join('\n\n');
}
