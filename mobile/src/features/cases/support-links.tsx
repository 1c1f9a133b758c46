import { formatPhone, type CaseKind } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { CardList } from '../../ui/layout';
import { LinkRow, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { dial } from '../membership/use-call-actions';
import { useTerms } from '../membership/use-terms';
import { CaseRow } from './case-row';

export const openCase = (params: { transactionId?: string; kind?: CaseKind }) =>
  router.push({ pathname: '/help/new', params });

/** A banner about a problem that only support can fix, with a link to contact them. */
export function SupportNotice({
  children,
  ...about
}: Parameters<typeof openCase>[0] & { children: string }) {
  const { t } = useTranslation();
  return (
    <Notice action={{ label: t('help.contact'), onPress: () => openCase(about) }}>
      {children}
    </Notice>
  );
}

export function ReportProblem({ transactionId }: { transactionId: string }) {
  const { t } = useTranslation();
  const cases = useQuery(useApi().cases.list.queryOptions()).data?.items.filter(
    (each) => each.transactionId === transactionId,
  );
  return (
    <CardList>
      {cases?.map((each) => (
        <CaseRow key={each.id} helpCase={each} />
      ))}
      <LinkRow
        to={{ pathname: '/help/new', params: { transactionId } }}
        badge={{ icon: 'help' }}
        title={t('help.report')}
      />
    </CardList>
  );
}

export function CallSupportRow() {
  const { t } = useTranslation();
  const phone = useTerms().data?.supportPhoneAbroad;
  return phone ? (
    <ListRow
      badge={{ icon: 'call' }}
      title={t('urgent.callUs')}
      subtitle={formatPhone(phone)}
      onPress={() => dial(phone)}
    />
  ) : null;
}
