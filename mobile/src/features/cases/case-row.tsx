import type { Case, CaseKind } from '@family/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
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
      title={nameOfCaseKind(t, kind, counterparty !== null)}
      subtitle={[counterparty, format.day(openedAt)].filter(Boolean).join(' · ')}
      value={<Pill tone={state === 'open' ? 'notice' : 'good'}>{t(`help.states.${state}`)}</Pill>}
      onPress={() => router.push(`/help/${id}`)}
    />
  );
}

/** `other` is "Something else" among the problems of a transaction, and otherwise "A question". */
export const nameOfCaseKind = (t: TFunction, kind: CaseKind, aboutTransaction: boolean) =>
  t(kind === 'other' && aboutTransaction ? 'help.somethingElse' : `help.kinds.${kind}`);
