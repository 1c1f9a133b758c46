import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { useMembership } from '../membership/use-account';
import { useTerms } from '../membership/use-terms';
import { CaseRow } from './case-row';

export function HelpScreen() {
  const { t } = useTranslation();
  const cases = useQuery(useApi().cases.list.queryOptions());
  const terms = useTerms().data;
  return (
    <Screen
      title={t('help.title')}
      footer={
        useMembership() && (
          <Button label={t('help.contact')} onPress={() => router.push('/help/new')} />
        )
      }
    >
      <OfflineNotice updatedAt={cases.dataUpdatedAt} />
      <Loaded query={cases}>
        {({ items }) =>
          items.length === 0 ? (
            <Message icon="help" title={t('help.none')} text={t('help.noneText')} />
          ) : (
            <>
              <Heading>{t('help.cases')}</Heading>
              <CardList>
                {items.map((each) => (
                  <CaseRow key={each.id} helpCase={each} />
                ))}
              </CardList>
            </>
          )
        }
      </Loaded>
      {terms && <Caption selectable>{t('help.reachUs', { ...terms })}</Caption>}
    </Screen>
  );
}
