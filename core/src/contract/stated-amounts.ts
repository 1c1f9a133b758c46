import { payoutCurrencies } from '../money/currency';
import { choice, group, minorUnits } from './fields';
import * as reply from './reply-fields';

// A limit, or a request for more, is stated in dollars or in the member's own currency.

const statedCurrencies = ['USD', ...payoutCurrencies] as const;

export const statedAmount = group({
  minor: minorUnits().required(),
  currency: choice(statedCurrencies).required(),
});

export const statedLimit = reply
  .record({ minor: reply.integer(), currency: reply.oneOf(statedCurrencies) })
  .nullable();
