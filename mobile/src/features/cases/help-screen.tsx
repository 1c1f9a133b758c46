import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { useMembership } from '../membership/use-account';
import { useTerms } from '../membership/use-terms';
import { CaseRow } from './case-row';
import { CommonQuestions } from './common-questions';
import { CallSupportRow } from './support-links';

export function HelpScreen() {
  const { t } = useTranslation();
  const cases = useQuery(useApi().cases.list.queryOptions());
  const terms = useTerms().data;
  const hasAccount = useMembership() !== undefined;
  return (
    <Screen
      title={t('help.title')}
      footer={
        hasAccount && <Button label={t('help.contact')} onPress={() => router.push('/help/new')} />
      }
    >
      <OfflineNotice updatedAt={cases.dataUpdatedAt} />
      <CardList>
        {hasAccount && (
          <LinkRow
            to="/help/new?kind=urgent"
            badge={{ icon: 'alert', tone: 'trouble' }}
            title={t('help.kinds.urgent')}
            subtitle={t('urgent.text')}
          />
        )}
        <CallSupportRow />
      </CardList>
      {cases.data?.items.length ? (
        <>
          <Heading>{t('help.cases')}</Heading>
          <CardList>
            {cases.data.items.map((each) => (
              <CaseRow key={each.id} helpCase={each} />
            ))}
          </CardList>
        </>
      ) : null}
      <CommonQuestions />
      {cases.error && <Loaded query={cases} />}
      {terms && <Caption selectable>{t('help.reachUs', { ...terms })}</Caption>}
    </Screen>
  );
}
