import { methodOf, type Destination } from '../corridors/destination';
import { sourceCentsFor, targetMinorFor, type ExchangeRate, type Rate } from '../money/arithmetic';

export const QUOTE_LIFE_SECONDS = 30;

export type TypedAmount = { sourceCents: number } | { targetMinor: number };

export interface Figures {
  sourceCents: number;
  targetMinor: number;
  rate: Rate;
  feeCents: number;
}

/** Gives both amounts of a send. The typed amount stays exact, and the other is derived from it. */
export function convert(typed: TypedAmount, rate: ExchangeRate) {
  return 'sourceCents' in typed
    ? { sourceCents: typed.sourceCents, targetMinor: targetMinorFor(typed.sourceCents, rate) }
    : { sourceCents: sourceCentsFor(typed.targetMinor, rate), targetMinor: typed.targetMinor };
}

export const totalCentsOf = (figures: Pick<Figures, 'sourceCents' | 'feeCents'>) =>
  figures.sourceCents + figures.feeCents;

/** A send's whole cost in the currency that it delivers. */
export const totalMinorOf = ({
  targetMinor,
  feeCents,
  rate,
  targetCurrency: currency,
}: Figures & { targetCurrency: ExchangeRate['currency'] }) =>
  targetMinor + targetMinorFor(feeCents, { currency, rate });

/** An amount to deliver that costs `minCents`, or the nearest that costs more. */
export function minimumMinorFor(minCents: number, rate: ExchangeRate): number {
  const nearest = targetMinorFor(minCents, rate);
  return sourceCentsFor(nearest, rate) < minCents ? nearest + 1 : nearest;
}

export const sumOfTotals = (sends: Figures[]) =>
  sends.reduce((cents, send) => cents + totalCentsOf(send), 0);

export const typedAmountOf = ({
  typedSide,
  sourceCents,
  targetMinor,
}: {
  typedSide: 'source' | 'target';
  sourceCents: number;
  targetMinor: number;
}): TypedAmount => (typedSide === 'source' ? { sourceCents } : { targetMinor });

export const sameFigures = (a: Figures, b: Figures) =>
  (['sourceCents', 'targetMinor', 'rate', 'feeCents'] as const).every((key) => a[key] === b[key]);

export const sendWarnings = [
  'earlier_send_delayed',
  'failed_before',
  'added_elsewhere',
  'first_send',
  'repeat_send',
  'wallet_ceiling',
] as const;

/** This person's earlier sends to one destination, without those that were refunded. */
export interface DestinationHistory {
  /** The last send failed because the details were wrong, and they are still unchanged. */
  lastSendBounced?: boolean;
  /** Added from a device that never gave the PIN, and not yet sent any money. */
  addedElsewhere?: boolean;
  lastSendDelayed?: boolean;
  everSent: boolean;
  sameAmountWithinADay: boolean;
  thisMonthMinor: number;
}

export function warningsFor(to: Destination, targetMinor: number, history: DestinationHistory) {
  const monthMinor = history.thisMonthMinor + targetMinor;
  const applies = {
    earlier_send_delayed: history.lastSendDelayed,
    failed_before: history.lastSendBounced,
    added_elsewhere: history.addedElsewhere,
    first_send: !history.everSent && !history.lastSendBounced,
    repeat_send: history.sameAmountWithinADay,
    wallet_ceiling: monthMinor > (methodOf(to).monthlyCeilingMinor ?? Infinity),
  };
  return sendWarnings.filter((warning) => applies[warning]);
}
