import type { InferType } from 'yup';
import { payoutCurrencies } from '../corridors/corridors';
import { parseRate } from '../input/amount';
import { reject } from '../input/parsed';
import { fixedRateOf } from '../rules/receiving';
import { choice, group, typed } from './fields';
import { route } from './route';
import { byId, checked, nothing, stripped } from './schema';
import * as reply from './reply-fields';

/** The currencies whose rate against the dollar moves. */
export const floatingCurrencies = payoutCurrencies.filter((currency) => !fixedRateOf(currency));

export const RATE_HISTORY_DAYS = 30;

const alertFields = group({
  currency: choice(floatingCurrencies).required(),
  /** What a dollar must buy, as a decimal with a dot: `58` or `0.95`. */
  rate: typed((text) =>
    /^\d{1,9}(\.\d{1,6})?$/.test(text)
      ? parseRate(text, { locale: 'en-US', currency: 'USD' })
      : reject('not_a_number'),
  ).required(),
});

const alert = reply.record({
  id: reply.id(),
  currency: reply.oneOf(payoutCurrencies),
  rate: reply.text(),
  /** A dollar buys that much now. The next notification comes once the rate has fallen and risen again. */
  reached: reply.flag(),
});

export type RateAlert = InferType<typeof alert>;
export type RateAlertFields = InferType<typeof alertFields>;

export const rates = {
  history: route(
    'GET',
    '/v1/rates',
    'session',
    'Our last rate on each of the past 30 days that has one, oldest first',
  )
    .input(checked(alertFields.pick(['currency'])))
    .output(
      stripped(
        reply.record({
          today: reply.text(),
          items: reply.list(reply.record({ day: reply.text(), rate: reply.text() })),
        }),
      ),
    ),

  alerts: route('GET', '/v1/rate-alerts', 'session', 'Your rate alerts').output(
    stripped(reply.record({ items: reply.list(alert) })),
  ),

  addAlert: route(
    'POST',
    '/v1/rate-alerts',
    'session',
    'Be told each time that a rate rises to this',
  )
    .input(checked(alertFields))
    .output(stripped(alert)),

  removeAlert: route('DELETE', '/v1/rate-alerts/{id}', 'session', 'Delete a rate alert')
    .input(byId)
    .output(nothing),
};
