import {
  corridors,
  fixedRateOf,
  methodOf,
  MIN_SEND_CENTS,
  minimumMinorFor,
  refuse,
  sendPriceOf,
  type Destination,
  type PayoutCurrency,
  type PriceRequest,
  type QuoteRequest,
  type TypedAmount,
} from '@family/core';
import { meaningOf } from '../../ports/partner-error';
import { sendFeeCentsOf, type Services } from '../../services';

/** What it costs to send a currency now, and its smallest send in cents. Refuses a currency that is switched off. */
export async function pricingOf(
  { rates, payments, settings, timeLimit }: Services,
  currency: PayoutCurrency,
) {
  if (settings.corridorsOff.includes(currency)) refuse('corridor_off');
  const [rate, { minMinor: partnerMinMinor, ...partnerFees }] = await Promise.all([
    fixedRateOf(currency) ?? rates.getRate('USD', currency, timeLimit()),
    payments.getCorridor(currency, timeLimit()),
  ]).catch((cause: unknown) => refuse(meaningOf(cause).refusal ?? 'rates_unavailable', { cause }));

  const feeCents = sendFeeCentsOf(settings, currency);
  const price = (typed: TypedAmount) =>
    sendPriceOf({ currency, rate }, typed, { ...partnerFees, ourFeeCents: feeCents });

  /** The nearest dollar amount that buys at least (1) or at most (-1) `targetMinor`. */
  function centsFor(targetMinor: number, side: 1 | -1) {
    const { sourceCents } = price({ targetMinor });
    return (price({ sourceCents }).targetMinor - targetMinor) * side < 0
      ? sourceCents + side
      : sourceCents;
  }

  const minMinor = Math.max(partnerMinMinor, corridors[currency].minMinor);
  return {
    feeCents,
    price,
    minMinor,
    minCents: centsFor(minMinor, 1),
    /** The least to deliver that meets both the corridor's minimum and our minimum in dollars. */
    minTargetMinor() {
      const atOneDollar = { currency, rate: price({ sourceCents: MIN_SEND_CENTS }).rate };
      return Math.max(minMinor, minimumMinorFor(MIN_SEND_CENTS, atOneDollar));
    },
    /** The most to deliver that costs no more than `maxCents`, when it is typed in the recipient's currency. */
    maxMinorFor(maxCents: number) {
      for (let sourceCents = maxCents; ; sourceCents -= 1) {
        const { targetMinor } = price({ sourceCents });
        if (price({ targetMinor }).sourceCents <= maxCents) return targetMinor;
      }
    },
    maxCentsTo(to: Destination) {
      const { maxMinor } = methodOf(to);
      return maxMinor ? centsFor(maxMinor, -1) : Infinity;
    },
  };
}

export async function getPrice(
  services: Services,
  { currency, sourceCents, targetMinor }: PriceRequest,
) {
  const typed = typedAmount({ sourceCents: Number(sourceCents), targetMinor: Number(targetMinor) });
  const { price, feeCents, minCents } = await pricingOf(services, currency);
  return {
    ...price(typed),
    targetCurrency: currency,
    feeCents,
    minCents: Math.max(minCents, MIN_SEND_CENTS),
  };
}

export function typedAmount({
  sourceCents,
  targetMinor,
}: Pick<QuoteRequest, 'sourceCents' | 'targetMinor'>): TypedAmount {
  if (sourceCents && !targetMinor) return { sourceCents };
  if (targetMinor && !sourceCents) return { targetMinor };
  return refuse({ code: 'invalid_input', fields: { sourceCents: 'one_amount' } });
}
