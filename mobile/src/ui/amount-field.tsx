import {
  currencySignOf,
  describeProblem,
  formatGrouped,
  parseAmount,
  type PayoutCurrency,
} from '@family/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FieldError, useFieldStyles, type InputProps } from './field';
import { useFormat } from './format';
import { useTextStyleThatFits } from './large-amount';
import { Row } from './layout';
import { Caption, LARGE_TYPE_SCALE, Text, useType } from './text';
import { radius, size, space, themedStyles, useColours } from './theme';

interface AmountFieldProps extends InputProps {
  label: string;
  currency: PayoutCurrency;
  value: string;
  problem?: string;
  /** A line under the amount. */
  children?: ReactNode;
}

const ROOM_BESIDE_DIGITS = 100;

export function AmountField({ label, currency, problem, children, ...input }: AmountFieldProps) {
  const { t } = useTranslation();
  const error = problem && describeProblem(t, problem);
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { locale } = useFormat();
  const parsed = parseAmount(input.value, { locale, currency });
  // While not focused, the amount shows thousands marks, so that an extra zero stands out.
  const value =
    focused || !parsed.ok ? input.value : formatGrouped(parsed.minor, { locale, currency });
  // Millions need the sign's room. The currency's code is beside them anyway.
  const sign = (value.length < 12 && currencySignOf({ currency, locale })) || '';
  const kind = useTextStyleThatFits(sign + value, {
    largest: 'amount',
    roomBeside: ROOM_BESIDE_DIGITS,
  });
  return (
    <View style={[styles.card, focused && styles.focused, error !== undefined && styles.invalid]}>
      <Caption>{label}</Caption>
      <Row gap="hair">
        {/* Hide our currency sign if the text starts with its own, as a pasted amount may. */}
        {/^[\p{Nd}.,]|^$/u.test(value) && (
          <View aria-hidden>
            <Text kind={kind} maxFontSizeMultiplier={LARGE_TYPE_SCALE}>
              {sign}
            </Text>
          </View>
        )}
        <TextInput
          aria-label={`${label} (${currency})`}
          aria-invalid={error !== undefined}
          inputMode="decimal"
          autoComplete="off"
          placeholder={String(0)}
          placeholderTextColor={useColours().outline}
          selectTextOnFocus
          maxFontSizeMultiplier={LARGE_TYPE_SCALE}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[useType(kind, LARGE_TYPE_SCALE), useFieldStyles().input, styles.input]}
          {...input}
          value={value}
        />
        <View aria-hidden style={styles.currency}>
          <Text kind="label" colour="brand" maxFontSizeMultiplier={LARGE_TYPE_SCALE}>
            {currency}
          </Text>
        </View>
      </Row>
      {error ? <FieldError>{error}</FieldError> : children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    padding: space.base,
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.brand },
  invalid: { borderColor: colours.trouble },
  input: { minHeight: size.touch, fontVariant: ['tabular-nums'] },
  currency: {
    paddingHorizontal: 12,
    paddingVertical: space.tight,
    borderRadius: radius.round,
    backgroundColor: colours.brandTint,
  },
}));
