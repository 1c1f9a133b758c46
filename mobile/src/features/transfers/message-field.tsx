import { corridorOf, parseMessage, type PayoutCurrency } from '@family/core';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/field';

/** The message for the recipient's statement. It is hidden where the corridor carries none. */
export function MessageField({
  currency,
  ...input
}: {
  currency: PayoutCurrency;
  value: string;
  onChangeText: (text: string) => void;
}) {
  const { t } = useTranslation();
  const longest = corridorOf(currency).messageLength;
  const parsed = parseMessage(input.value, currency);
  if (longest === 0) return null;
  return (
    <TextField
      label={t('send.messageField')}
      hint={t(currency === 'EUR' ? 'send.plainMessageHint' : 'send.messageHint', { longest })}
      error={parsed.ok ? undefined : t(`problems.${parsed.reason}`)}
      autoComplete="off"
      {...input}
    />
  );
}
