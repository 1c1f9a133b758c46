import type { Recipient } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useUnsavedBanks } from '../banks/use-unsaved-banks';
import { Loaded } from '../connection/loaded';
import { FailureNotice } from '../connection/notices';
import { PayingAccount } from '../membership/account-screen';
import { useAddRecipient } from '../recipients/add-recipient-screen';
import { RecipientRow } from '../recipients/recipient-row';
import { useRecipients } from '../recipients/use-recipients';

const review = ({ id }: Recipient) =>
  router.push({ pathname: '/settings/closing-review', params: { recipientId: id } });

export function ClosingPayoutScreen() {
  const { t } = useTranslation();
  const addRecipient = useAddRecipient(review);
  const saved = useRecipients();
  const banks = useUnsavedBanks(saved.data?.items ?? [], review);
  return (
    <Screen
      title={t('leaving.whoGetsIt')}
      footer={
        <Button kind="second" icon="add" label={t('recipients.add')} onPress={addRecipient} />
      }
    >
      <PayingAccount />
      <FailureNotice error={banks.error} />
      <Loaded query={saved}>
        {({ items }) => (
          <CardList>
            {banks.rows}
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
