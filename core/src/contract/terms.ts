import type { InferType } from 'yup';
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
  send: reply.integer(),
});

export const terms = reply.record({
  providerName: reply.text(),
  partnerBank: reply.text(),

  supportEmail: reply.text(),
  supportPhone: reply.text(),
  feesCents: feeSchedule,
  unsupportedCountries: reply.list(reply.text()),
});

export type Terms = InferType<typeof terms>;
