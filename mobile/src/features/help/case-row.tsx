import type { Case } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/list-row';

export function CaseRow({
  helpCase: { id, kind, counterparty, openedAt, state },
}: {
  helpCase: Case;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      title={t(`help.kinds.${kind}`)}
      subtitle={[counterparty, format.day(openedAt)].filter(Boolean).join(' · ')}
      value={<Pill tone={state === 'open' ? 'notice' : 'good'}>{t(`help.states.${state}`)}</Pill>}
      onPress={() => router.push(`/help/${id}`)}
    />
  );
}
