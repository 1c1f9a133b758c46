import { payoutTypesOf, type Recipient } from '@family/core';
import { useTranslation } from 'react-i18next';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';

/** Whether this version of the app knows the recipient's kind of account, and so can show its number. */
export const isKnownKind = ({ currency, payoutType }: Recipient) =>
  payoutTypesOf(currency).includes(payoutType);

export function NeedsNewerApp({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <Message icon="download" title={t('connection.unknownValue')} />
    </Screen>
  );
}
