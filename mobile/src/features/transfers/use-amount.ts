import {
  convert,
  formatFigure,
  parseAmount,
  type Figures,
  type PayoutCurrency,
  type Recipient,
  type TypedAmount,
} from '@family/core';
import { useState } from 'react';
import { useFormat } from '../../ui/format';
import { useDebounced } from '../../ui/use-debounced';
import { useQuote } from './use-quotes';

type Side = 'sourceCents' | 'targetMinor';

/** Priced while the fields are empty, so that the rate and the fee show from the start. */
const SAMPLE_AMOUNT = { sourceCents: 100_00 };

/** The two amount fields. The one that was typed in stays as typed, and the other follows it. */
export function useAmountEntry(currency: PayoutCurrency) {
  const { locale } = useFormat();
  const [entry, setEntry] = useState<{ side: Side; text: string }>({
    side: 'sourceCents',
    text: '',
  });
  const rested = useDebounced(entry);
  const formatOf = (side: Side) =>
    ({ locale, currency: side === 'sourceCents' ? 'USD' : currency }) as const;

  function read({ side, text }: typeof entry): { amount?: TypedAmount; problem?: string } {
    const parsed = parseAmount(text, formatOf(side));
    if (!parsed.ok) return parsed.reason === 'empty' ? {} : { problem: parsed.reason };
    if (parsed.minor === 0) return {};
    return {
      amount:
        side === 'sourceCents' ? { sourceCents: parsed.minor } : { targetMinor: parsed.minor },
    };
  }
  const { amount, problem } = read(entry);

  /** Calculates from the last known rate, so that the figures update as the person types. */
  function pricedAt<Known extends Figures>(price: Known | undefined) {
    const figures = price &&
      amount && { ...price, ...convert(amount, { currency, rate: price.rate }) };
    function field(side: Side) {
      const derived = figures ? formatFigure(figures[side], formatOf(side)) : '';
      return {
        value: side === entry.side ? entry.text : derived,
        problem: side === entry.side && entry === rested ? problem : undefined,
        onChangeText: (text: string) => setEntry({ side, text }),
      };
    }
    return { figures, field };
  }

  return {
    amount,
    restedAmount: read(rested).amount ?? SAMPLE_AMOUNT,
    isAtRest: entry === rested,
    pricedAt,
    setDollars: (cents?: number) =>
      setEntry({
        side: 'sourceCents',
        text: cents ? formatFigure(cents, formatOf('sourceCents')) : '',
      }),
  };
}

/** The amount of a send to one recipient, with its live quote. */
export function useAmount({ id: recipientId, currency }: Recipient) {
  const { amount, restedAmount, isAtRest, pricedAt, setDollars } = useAmountEntry(currency);
  const quoted = useQuote({ recipientId, currency }, restedAmount);
  const live = { ...quoted, isCurrent: quoted.isCurrent && isAtRest && amount !== undefined };
  return { amount, live, setDollars, ...pricedAt(live.quotes[0]) };
}
