import {
  displayName,
  formatDestinationNumber,
  institutionOf,
  matchesSearch,
  type Recipient,
} from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useOnline } from '../../api/connection';
import { Button, IconButton } from '../../ui/button';
import { SearchField } from '../../ui/field';
import { CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Message } from '../../ui/placeholders';
import { TabScreen, TabTitle } from '../../ui/screen';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { PayingAccount } from '../membership/account-screen';
import { AccountTab } from '../membership/account-tab';
import { useAccountId } from '../membership/use-account';
import { PriceLink } from '../recipients/price-link';
import { RecipientRow } from '../recipients/recipient-row';
import { useRecipients } from '../recipients/use-recipients';
import { FoundSendNotice } from './earlier-send';

export function ChooseRecipientScreen() {
  const { t } = useTranslation();
  return (
    <AccountTab title={t('send.title')} needs="send">
      <ChooseRecipient />
    </AccountTab>
  );
}

function ChooseRecipient() {
  const { t } = useTranslation();
  const online = useOnline();
  const recipients = useRecipients();
  const hasPlans = useQuery(
    useApi().plans.list.queryOptions({ input: { accountId: useAccountId() } }),
  ).data?.items.length;
  return (
    <TabScreen
      top={<TabTitle>{t('send.title')}</TabTitle>}
      footer={
        <Button
          icon="add"
          label={t('recipients.add')}
          disabled={!online}
          onPress={() => router.push('/recipients/new')}
        />
      }
    >
      <OfflineNotice />
      <FoundSendNotice />
      <PayingAccount />
      {Boolean(recipients.data?.items.length || hasPlans) && (
        <CardList>
          <LinkRow
            to="/plans"
            badge={{ icon: 'plan' }}
            title={t('plans.title')}
            subtitle={t('plans.addText')}
          />
        </CardList>
      )}
      <Loaded query={recipients}>
        {({ items }) =>
          items.length > 0 ? (
            <SearchableList recipients={items} />
          ) : (
            <Message icon="people" title={t('recipients.empty')} text={t('recipients.emptyText')}>
              <PriceLink />
            </Message>
          )
        }
      </Loaded>
    </TabScreen>
  );
}

const wordsOf = (recipient: Recipient) =>
  [
    recipient.nickname,
    recipient.name,
    institutionOf(recipient),
    formatDestinationNumber(recipient),
    recipient.mobile,
  ].join(' ');

function SearchableList({ recipients }: { recipients: Recipient[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = recipients
    .filter((recipient) => matchesSearch(wordsOf(recipient), query))
    .sort((a, b) => displayName(a).localeCompare(displayName(b)));

  return (
    <>
      <SearchField label={t('recipients.search')} value={query} onChangeText={setQuery} />
      {found.length === 0 && <Message icon="search" title={t('actions.noMatch', { query })} />}
      <CardList>
        {found.map((recipient) => (
          <RecipientRow
            key={recipient.id}
            recipient={recipient}
            onPress={() => router.push(`/send/${recipient.id}`)}
            control={
              <IconButton
                icon="edit"
                colour="soft"
                label={t('recipients.editNamed', { name: displayName(recipient) })}
                onPress={() => router.push(`/recipients/${recipient.id}`)}
              />
            }
          />
        ))}
      </CardList>
    </>
  );
}
