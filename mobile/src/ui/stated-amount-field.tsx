import { formatFigure, parseAmount, type PayoutCurrency, type StatedAmount } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from './amount-field';
import { useFormat } from './format';
import { Segmented } from './segmented';
import { Caption } from './text';
import { useEdits } from './use-edits';

/** The text typed in each currency, kept apart so that 10,000 pesos never become $10,000. */
export interface Typing {
  inDollars: boolean;
  texts: Partial<Record<string, string>>;
}

export const amountFieldValueOf = (
  amount: StatedAmount | null | undefined,
  locale: string,
): Typing => ({
  inDollars: amount?.currency === 'USD',
  texts: amount ? { [amount.currency]: formatFigure(amount.minor, { ...amount, locale }) } : {},
});

/** The state of an amount field that takes dollars or, if given, a `local` currency. */
export function statedAmountFor(
  typing: Typing,
  onChange: (typing: Typing) => void,
  {
    local,
    locale,
    tried,
    aboveZero,
  }: { local: PayoutCurrency | null; locale: string; tried: boolean; aboveZero?: boolean },
) {
  const currency: StatedAmount['currency'] = typing.inDollars ? 'USD' : (local ?? 'USD');
  const text = typing.texts[currency] ?? '';
  const parsed = parseAmount(text, { locale, currency });
  const stated =
    parsed.ok && (parsed.minor > 0 || !aboveZero) ? { minor: parsed.minor, currency } : undefined;
  const problem: string = parsed.ok ? 'empty' : parsed.reason;
  return {
    local,
    currency,
    text,
    stated,
    problem: tried && !stated ? problem : undefined,
    setText: (typed: string) =>
      onChange({ ...typing, texts: { ...typing.texts, [currency]: typed } }),
    setCurrency: (chosen: string) => onChange({ ...typing, inDollars: chosen === 'USD' }),
  };
}

export function useStatedAmount(local: PayoutCurrency | null, saved?: StatedAmount | null) {
  const { locale } = useFormat();
  const { values, edits, edit } = useEdits({ typing: amountFieldValueOf(saved, locale) });
  const [tried, setTried] = useState(false);
  const amount = statedAmountFor(values.typing, (typing) => edit({ typing }), {
    local,
    locale,
    tried,
  });
  return {
    ...amount,
    edits,
    /** Returns the amount. If it is invalid, shows the error and returns undefined. */
    read() {
      setTried(true);
      return amount.stated;
    },
  };
}

export function StatedAmountField({
  label,
  hint,
  amount,
}: {
  label: string;
  hint?: string;
  amount: ReturnType<typeof statedAmountFor>;
}) {
  const { t } = useTranslation();
  const { local, currency, text, problem, setText, setCurrency } = amount;
  return (
    <>
      <AmountField
        label={label}
        currency={currency}
        value={text}
        onChangeText={setText}
        problem={problem}
      >
        {hint && <Caption>{hint}</Caption>}
      </AmountField>
      {local && local !== 'USD' && (
        <Segmented
          label={t('terms.currency')}
          options={[local, 'USD' as const].map((value) => ({
            value,
            label: t(`currencies.${value}.in`),
          }))}
          value={currency}
          onChange={setCurrency}
        />
      )}
    </>
  );
}
