import type { Case } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { unsaved } from '../../api/persisted-cache';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { Timeline } from '../../ui/timeline';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';

export function CaseScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(useApi().cases.get.queryOptions({ input: { id }, ...unsaved }));
  return (
    <Screen title={t('help.title')}>
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      <Loaded query={query}>{(helpCase) => <Standing {...helpCase} />}</Loaded>
    </Screen>
  );
}

function Standing({
  kind,
  counterparty,
  amountCents,
  message,
  reference,
  openedAt,
  dueOn,
  answer,
  answeredAt,
  creditCents,
}: Case) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {answer ? (
        <Card>
          <Heading>{t('help.answer')}</Heading>
          <Text selectable>{answer}</Text>
        </Card>
      ) : (
        <Message
          icon="check"
          tone="good"
          title={t('help.received')}
          text={t('help.deadline', { day: format.calendarDay(dueOn) })}
        />
      )}
      {creditCents > 0 && (
        <Notice tone="good" icon="check">
          {t('help.credited', { cents: creditCents })}
        </Notice>
      )}
      <Timeline
        steps={[
          { label: t('help.opened'), at: openedAt },
          { label: t('help.states.answered'), at: answeredAt ?? undefined },
        ]}
      />
      <Card>
        <Heading>{t(`help.kinds.${kind}`)}</Heading>
        {message && <Text colour="soft">{message}</Text>}
        {amountCents !== null && (
          <Fact
            label={counterparty || t('activity.transaction')}
            value={format.signed(amountCents)}
          />
        )}
        <Fact label={t('activity.reference')} value={reference} />
      </Card>
    </>
  );
}
