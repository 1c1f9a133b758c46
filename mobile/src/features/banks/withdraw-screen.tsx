import { isDomestic, type Recipient } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { FailureNotice } from '../connection/notices';
import { RecipientRow } from '../recipients/recipient-row';
import { useRecipients } from '../recipients/use-recipients';
import { useUnsavedBanks } from './use-unsaved-banks';

const sendTo = ({ id }: Recipient) => router.push(`/send/${id}`);

/** Lists the owner's own U.S. accounts. A withdrawal is an ordinary send to one of them. */
export function WithdrawScreen() {
  const { t } = useTranslation();

  const saved = useRecipients();
  const own =
    saved.data?.items.filter(
      ({ currency, purpose }) => isDomestic(currency) && purpose === 'self',
    ) ?? [];
  const banks = useUnsavedBanks(own, sendTo);

  return (
    <Screen title={t('bank.withdraw')}>
      <Text colour="soft">{t('bank.withdrawText')}</Text>
      <FailureNotice error={banks.error} />
      <Loaded query={saved}>
        {() => (
          <CardList>
            {own.map((recipient) => (
              <RecipientRow
                key={recipient.id}
                recipient={recipient}
                onPress={() => sendTo(recipient)}
              />
            ))}
            {banks.rows}
            <LinkRow
              to={{ pathname: '/recipients/new', params: { own: 'yes' } }}
              badge={{ icon: 'add' }}
              title={t('bank.anotherAccount')}
            />
          </CardList>
        )}
      </Loaded>
    </Screen>
  );
}
