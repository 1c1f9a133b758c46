import { convert, formatFigure, parseAmount, type Recipient, type TypedAmount } from '@family/core';
import { useState } from 'react';
import { useFormat } from '../../ui/format';
import { useDebounced } from '../../ui/use-debounced';
import { useQuote } from './use-quotes';

type Side = 'sourceCents' | 'targetMinor';

/** Quoted while the fields are empty, so that the rate and the fee show from the start. */
const SAMPLE_AMOUNT = { sourceCents: 100_00 };

/** The two amount fields. The one that was typed in stays as typed, and the other follows it. */
export function useAmount(recipient: Recipient) {
  const { locale } = useFormat();
  const [entry, setEntry] = useState<{ side: Side; text: string }>({
    side: 'sourceCents',
    text: '',
  });
  const rested = useDebounced(entry);

  const formatOf = (side: Side) =>
    ({ locale, currency: side === 'sourceCents' ? 'USD' : recipient.currency }) as const;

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
  const quoted = useQuote(
    { recipientId: recipient.id, currency: recipient.currency },
    read(rested).amount ?? SAMPLE_AMOUNT,
  );
  const live = {
    ...quoted,
    isCurrent: quoted.isCurrent && entry === rested && amount !== undefined,
  };
  const [quote] = live.quotes;
  // Calculated locally from the last quote's rate, so that the figures update as the person types.
  const figures = quote && amount && { ...quote, ...convert(amount, quote.rate) };

  function field(side: Side) {
    const derived = figures ? formatFigure(figures[side], formatOf(side)) : '';
    return {
      value: side === entry.side ? entry.text : derived,
      problem: side === entry.side && entry === rested ? problem : undefined,
      onChangeText: (text: string) => setEntry({ side, text }),
    };
  }

  const setDollars = (cents: number) =>
    setEntry({ side: 'sourceCents', text: formatFigure(cents, formatOf('sourceCents')) });

  return { amount, figures, live, field, setDollars };
}
