import { MAX_MEMBERS } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useOnline } from '../../api/connection';
import { Button } from '../../ui/button';
import { Message } from '../../ui/placeholders';
import { TabScreen, TabTitle } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { LimitRequests } from '../allowances/limit-requests';
import { AskFirstButton } from '../confirmation/ask-first';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { AccountTab } from '../membership/account-tab';
import { useAccountId, useMay } from '../membership/use-account';
import { useMembers } from '../membership/use-members';
import { MemberCard } from './member-card';

export function FamilyScreen() {
  const { t } = useTranslation();
  return (
    <AccountTab title={t('family.title')}>
      <Family />
    </AccountTab>
  );
}

function Family() {
  const { t } = useTranslation();
  const api = useApi();
  const online = useOnline();
  const accountId = useAccountId();
  const isOwner = useMay('manage');
  const members = useMembers();
  const [isCarer, seesAll] = [useMay('look_after'), useMay('view_all')];
  const taken =
    members.data?.items.filter(({ invitationExpired }) => !invitationExpired).length ?? 0;

  return (
    <TabScreen
      top={<TabTitle>{t('family.title')}</TabTitle>}
      footer={
        isOwner &&
        taken < MAX_MEMBERS && (
          <Button
            icon="invite"
            label={t('family.invite')}
            disabled={!online}
            onPress={() => router.push('/members/invite')}
          />
        )
      }
    >
      <OfflineNotice updatedAt={members.dataUpdatedAt} />
      {isCarer && <LimitRequests />}
      <Loaded query={members}>
        {({ items }) => (
          <>
            <Heading>{t('family.count', { taken, most: MAX_MEMBERS })}</Heading>
            {items.map((member) => (
              <MemberCard
                key={member.id}
                member={member}
                onPress={
                  seesAll
                    ? () => router.push(`/members/${member.id}${member.userId ? '' : '/settings'}`)
                    : undefined
                }
              />
            ))}
            {isOwner && taken >= MAX_MEMBERS && <Caption>{t('family.full')}</Caption>}
            {items.length === 1 && (
              <Message icon="people" title={t('family.empty')} text={t('family.emptyText')} />
            )}
          </>
        )}
      </Loaded>
      {!isOwner && (
        <AskFirstButton
          label={t('family.leave')}
          question={t('family.leaveQuestion')}
          consequence={t('family.leaveText')}
          act={() => api.family.leave.call({ accountId })}
        />
      )}
    </TabScreen>
  );
}
