import type { InferType } from 'yup';
import { payoutCurrencies } from '../corridors/corridors';
import * as reply from './reply-fields';

/** Fees in cents. Null means that the account does not offer that service. */
const feeSchedule = reply.record({
  monthly: reply.integer(),
  perPurchase: reply.integer(),
  atmWithdrawal: reply.integer().nullable(),
  cashReload: reply.integer().nullable(),
  balanceInquiry: reply.integer(),
  customerService: reply.integer(),
  inactivity: reply.integer(),
  plasticCard: reply.integer(),
  /** The usual fee. `corridors` has each currency's. */
  send: reply.integer(),
});

export const terms = reply.record({
  providerName: reply.text(),
  partnerBank: reply.text(),

  supportEmail: reply.text(),
  supportPhone: reply.text(),
  /** In international form, such as `+14155550100`. */
  supportPhoneAbroad: reply.text(),
  fundsHolder: reply.text(),
  /** The FDIC-insured bank at which balances are insured. Null if they are not insured. */
  insuredAt: reply.text().nullable(),
  /** Whom a family contacts when an account's owner has died. */
  estateContact: reply.text(),
  feesCents: feeSchedule,
  /** The most cash that one card can draw in 24 hours. */
  dailyCashCents: reply.integer(),
  /** The currencies that can be sent, each with its fee. */
  corridors: reply.list(
    reply.record({ currency: reply.oneOf(payoutCurrencies), feeCents: reply.integer() }),
  ),
  unsupportedCountries: reply.list(reply.text()),
});

export type Terms = InferType<typeof terms>;
