import type { Gift, Member } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useFormat } from '../../ui/format';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Caption, Heading, Text } from '../../ui/text';
import { AskFirstButton } from '../confirmation/ask-first';
import { useMay, useMembership } from '../membership/use-account';

/** What a member has been given lately, and by whom. An open cover can be withdrawn. */
export function Gifts({ member: { id } }: { member: Member }) {
  const { t } = useTranslation();
  const gifts =
    useQuery(useApi().limitRequests.gifts.queryOptions({ input: { id } })).data?.items ?? [];
  if (gifts.length === 0) return null;
  return (
    <>
      <Heading>{t('cover.given')}</Heading>
      <CardList>
        {gifts.map((gift) => (
          <GiftRow key={gift.id} gift={gift} />
        ))}
      </CardList>
    </>
  );
}

function GiftRow({
  gift: { id, giverId, giverName, cents, minor, currency, createdAt, cover },
}: {
  gift: Gift;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { limitRequests } = useApi();
  const isOwn = useMembership()?.membershipId === giverId;
  const mayWithdraw = useMay('manage') || isOwn;

  return (
    <ListRow
      badge={{ icon: cover ? 'shield' : 'ask' }}
      title={cover ? cover.merchant : t('cover.extra')}
      subtitle={[
        isOwn ? t('cover.byYou') : t('cover.by', { name: giverName || t('activity.formerMember') }),
        format.day(createdAt),
        cover && t(`cover.states.${cover.state}`, { until: cover.expiresAt }),
      ]
        .filter(Boolean)
        .join(' · ')}
      value={
        <>
          <Text kind="strong" figures>
            {format.money(cents)}
          </Text>
          {minor !== null && currency && currency !== 'USD' && (
            <Caption figures>{format.money(minor, currency)}</Caption>
          )}
        </>
      }
      below={
        cover?.state === 'open' &&
        mayWithdraw && (
          <AskFirstButton
            kind="second"
            label={t('cover.withdraw')}
            question={t('cover.withdrawQuestion')}
            consequence={t('cover.withdrawText')}
            act={() => limitRequests.withdrawCover.call({ id })}
          />
        )
      }
    />
  );
}
