import type { Member, Spending } from '@family/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { TransactionRow } from '../activity/transaction-row';
import { useActivity } from '../activity/use-activity';
import { Gifts } from '../allowances/gifts';
import { GiveExtraButton } from '../allowances/give-extra';
import { RateMoved } from '../allowances/what-is-left';
import { FreezeRow } from '../cards/freeze-row';
import { Loaded } from '../connection/loaded';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { useMay } from '../membership/use-account';
import { useMembers } from '../membership/use-members';
import { destinationLabelOf } from '../recipients/recipient-row';
import { useRecipients } from '../recipients/use-recipients';
import { isVerifiedRelative } from './link-screen';
import { MemberCard } from './member-card';

const SHOWN_ROWS = 10;

export function MemberScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const members = useMembers();
  const member = members.data?.items.find((each) => each.id === id);
  return member?.userId && member.spending ? (
    <AboutMember member={member} userId={member.userId} spending={member.spending} />
  ) : (
    <MissingRecordScreen title={t('family.title')} query={members} />
  );
}

function AboutMember({
  member,
  userId,
  spending,
}: {
  member: Member;
  userId: string;
  spending: Spending;
}) {
  const { t } = useTranslation();
  const { id, name, role, linkedRecipientId } = member;
  const isOwner = useMay('manage');
  const mayFreeze = useMay('look_after') && (isOwner || role === 'member');
  const recipient = useRecipients().data?.items.find((each) => each.id === linkedRecipientId);
  const isOwnersRelative = isOwner && isVerifiedRelative(member);
  const mayGive = isOwnersRelative && spending.monthlyLimit;

  return (
    <Screen title={name}>
      <MemberCard member={member} />
      <RateMoved spending={spending} />
      {recipient && (
        <Button
          icon="send"
          label={t('send.to', { name })}
          onPress={() => router.push(`/send/${recipient.id}`)}
        />
      )}
      {mayGive && <GiveExtraButton member={member} />}
      {mayFreeze && (
        <CardList>
          {spending.card && <FreezeRow card={spending.card} />}
          {isOwner && (
            <LinkRow
              to={`/members/${id}/settings`}
              badge={{ icon: 'settings' }}
              title={t('family.settings')}
            />
          )}
          {isOwnersRelative && (
            <LinkRow
              to={`/members/${id}/link`}
              badge={{ icon: 'wallet' }}
              title={t('link.title')}
              subtitle={
                recipient
                  ? `${destinationLabelOf(t, recipient)}\n${t(spending.ownRecipientId ? 'link.allow' : 'link.cannotMove')}`
                  : t('link.offer')
              }
            />
          )}
        </CardList>
      )}
      <Gifts member={member} />
      <Heading>{t(recipient ? 'family.boughtAndSent' : 'home.recent')}</Heading>
      <Loaded query={useActivity({ userId })}>
        {({ pages }) =>
          pages[0]?.items.length ? (
            <CardList>
              {pages[0].items.slice(0, SHOWN_ROWS).map((row) => (
                <TransactionRow
                  key={row.id}
                  transaction={{
                    ...row,
                    memberName: row.userId === userId ? null : row.memberName,
                  }}
                  dated
                />
              ))}
            </CardList>
          ) : (
            <Caption>{t('family.nothingYet')}</Caption>
          )
        }
      </Loaded>
    </Screen>
  );
}
