import type { Recipient } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Loaded } from '../connection/loaded';
import { PayingAccount } from '../membership/account-screen';
import { useAddRecipient } from '../recipients/add-recipient-screen';
import { RecipientRow } from '../recipients/recipient-row';
import { useRecipients } from '../recipients/use-recipients';

const review = ({ id }: Recipient) =>
  router.push({ pathname: '/settings/closing-review', params: { recipientId: id } });

export function ClosingPayoutScreen() {
  const { t } = useTranslation();
  const addRecipient = useAddRecipient(review);
  return (
    <Screen
      title={t('leaving.whoGetsIt')}
      footer={
        <Button kind="second" icon="add" label={t('recipients.add')} onPress={addRecipient} />
      }
    >
      <PayingAccount />
      <Loaded query={useRecipients()}>
        {({ items }) => (
          <CardList>
            {items.map((recipient) => (
              <RecipientRow
                key={recipient.id}
                recipient={recipient}
                onPress={() => review(recipient)}
              />
            ))}
          </CardList>
        )}
      </Loaded>
    </Screen>
  );
}
