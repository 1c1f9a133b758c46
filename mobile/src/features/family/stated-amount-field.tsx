import { formatFigure, parseAmount, type PayoutCurrency, type StatedAmount } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../ui/amount-field';
import { Segmented } from '../../ui/choices';
import { useFormat } from '../../ui/format';
import { Caption } from '../../ui/text';

/** An amount typed in dollars or, where the member has one, in their own currency. */
export function useStatedAmount(local: PayoutCurrency | null, initial?: StatedAmount | null) {
  const { locale } = useFormat();
  const [wantsDollars, setWantsDollars] = useState(initial?.currency === 'USD');
  const currency: StatedAmount['currency'] = wantsDollars ? 'USD' : (local ?? 'USD');
  // Each currency has its own text, so that 10,000 pesos never become 10,000 dollars.
  const [texts, setTexts] = useState<Partial<Record<string, string>>>(
    initial ? { [initial.currency]: formatFigure(initial.minor, { ...initial, locale }) } : {},
  );
  const [tried, setTried] = useState(false);
  const text = texts[currency] ?? '';
  const parsed = parseAmount(text, { locale, currency });
  const problem: string | undefined = tried && !parsed.ok ? parsed.reason : undefined;

  return {
    local,
    currency,
    text,
    problem,
    setText: (typed: string) => setTexts({ ...texts, [currency]: typed }),
    setCurrency: (chosen: string) => setWantsDollars(chosen === 'USD'),
    /** The amount, or else nothing, and from then on the field says why. */
    read(): StatedAmount | undefined {
      setTried(true);
      return parsed.ok ? { minor: parsed.minor, currency } : undefined;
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
  amount: ReturnType<typeof useStatedAmount>;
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
      {local && (
        <Segmented
          label={t('terms.currency')}
          options={[local, 'USD' as const].map((value) => ({
            value,
            label: t(`terms.in.${value}`),
          }))}
          value={currency}
          onChange={setCurrency}
        />
      )}
    </>
  );
}
