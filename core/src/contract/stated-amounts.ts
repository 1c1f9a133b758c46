import { payoutCurrencies } from '../corridors/corridors';
import { choice, group, minorUnits } from './fields';
import * as reply from './reply-fields';

// A limit, or a request for more, is stated in dollars or in the member's own currency.

export const statedAmount = group({
  minor: minorUnits().required(),
  currency: choice(payoutCurrencies).required(),
});

export const statedLimit = reply
  .record({ minor: reply.integer(), currency: reply.oneOf(payoutCurrencies) })
  .nullable();
