import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDownload } from '../../api/use-download';
import { useWrite } from '../../api/use-write';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { CardList } from '../../ui/layout';
import { LinkRow, ListRow } from '../../ui/list-row';
import { Spinner } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Loaded } from '../connection/loaded';
import { FailureNotice, OfflineNotice } from '../connection/notices';
import { useAccountId } from '../membership/use-account';
import { FeeTotals } from './fee-totals';
import { useStatements } from './use-statements';

const fileKinds = ['pdf', 'csv'] as const;

export function StatementsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useApi();
  const id = useAccountId();
  const download = useDownload();
  const [kind, setKind] = useState<(typeof fileKinds)[number]>('pdf');
  const [wanted, setWanted] = useState('');
  const get = useWrite((period: string) => {
    setWanted(period);
    return download((options) =>
      api.documents.statement.call({ id, period, format: kind }, options),
    );
  });

  const rowFor = (period: string) => ({
    value:
      get.busy && period === wanted ? (
        <Spinner />
      ) : (
        <Icon name="download" colour={get.offline ? 'outline' : 'brand'} />
      ),
    onPress: get.offline ? undefined : () => get.run(period),
  });

  return (
    <Screen title={t('statement.title')} footer={get.error && <FailureNotice error={get.error} />}>
      <OfflineNotice />
      <Segmented
        label={t('statement.fileKind')}
        options={fileKinds.map((value) => ({ value, label: t(`statement.formats.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <FeeTotals />
      <Loaded query={useStatements()}>
        {({ months }) =>
          [...new Set(months.map((month) => month.slice(0, 4)))].map((year) => (
            <CardList key={year}>
              <LinkRow
                to={`/years/${year}`}
                badge={{ icon: 'chart' }}
                title={t('year.summaryOf', { year })}
                subtitle={t('year.about')}
              />
              <ListRow
                badge={{ icon: 'document' }}
                title={t('statement.wholeYear', { year })}
                subtitle={t('statement.wholeYearText')}
                {...rowFor(year)}
              />
              {months
                .filter((month) => month.startsWith(year))
                .map((month) => (
                  <ListRow
                    key={month}
                    title={format.calendarMonth(`${month}-01`)}
                    subtitle={month === months[0] ? t('statement.soFar') : undefined}
                    {...rowFor(month)}
                  />
                ))}
            </CardList>
          ))
        }
      </Loaded>
    </Screen>
  );
}
