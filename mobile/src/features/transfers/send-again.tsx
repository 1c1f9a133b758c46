import { displayName } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useOnline } from '../../api/connection';
import { PersonTiles } from '../../ui/action-tiles';
import { useFormat } from '../../ui/format';
import { Column } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { useAccountId } from '../membership/use-account';
import { goToReview, statedAmountOf, typedAmountFrom } from './prepared-sends';

export function SendAgain() {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const account = useAccountId();
  const sends = useQuery(useApi().transfers.recent.queryOptions()).data?.items ?? [];
  if (sends.length === 0) return null;
  return (
    <Column gap="close">
      <Heading>{t('send.again')}</Heading>
      <PersonTiles
        disabled={!online}
        tiles={sends.map((send) => {
          const stated = statedAmountOf(send);
          const words = {
            name: displayName(send.recipient),
            amount: format.money(stated.minor, stated.currency),
          };
          return {
            ...words,
            id: send.recipientId,
            label: `${t('send.again')}: ${t('send.amountTo', words)}`,
            onPress: () =>
              goToReview(
                { account, recipientId: send.recipientId, currency: send.recipient.currency },
                typedAmountFrom(stated),
              ),
          };
        })}
      />
    </Column>
  );
}
