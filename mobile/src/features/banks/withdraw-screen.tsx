import { bankLabelOf, destinationKey, isDomestic, type LinkedBank } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { CardList } from '../../ui/layout';
import { LinkRow, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { FailureNotice } from '../connection/notices';
import { RecipientRow } from '../recipients/recipient-row';
import { useCacheRecipient, useRecipients } from '../recipients/use-recipients';
import { useBanks } from './use-banks';

/** Lists the owner's own U.S. accounts. A withdrawal is an ordinary send to one of them. */
export function WithdrawScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const remember = useCacheRecipient();
  const name = useMe().legalName ?? '';
  const saved = useRecipients();
  const own =
    saved.data?.items.filter(
      ({ currency, purpose }) => isDomestic(currency) && purpose === 'self',
    ) ?? [];
  const linked = useBanks().data?.items.filter(
    (bank) =>
      bank.state === 'proved' && !own.some((each) => destinationKey(each) === destinationKey(bank)),
  );

  const choose = useWrite(async (bank: LinkedBank) => {
    const fields = {
      ...bank,
      name,
      nickname: bank.name,
      currency: 'USD',
      payoutType: 'bank',
      purpose: 'self',
    } as const;
    const recipient = await api.recipients.create.call(fields);
    remember(recipient);
    router.push(`/send/${recipient.id}`);
  });

  return (
    <Screen title={t('bank.withdraw')}>
      <Text colour="soft">{t('bank.withdrawText')}</Text>
      <FailureNotice error={choose.error} />
      <Loaded query={saved}>
        {() => (
          <CardList>
            {own.map((recipient) => (
              <RecipientRow
                key={recipient.id}
                recipient={recipient}
                onPress={() => router.push(`/send/${recipient.id}`)}
              />
            ))}
            {linked?.map((bank) => (
              <ListRow
                key={bank.id}
                badge={{ icon: 'bank' }}
                title={bankLabelOf(bank)}
                onPress={() => choose.run(bank)}
              />
            ))}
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
