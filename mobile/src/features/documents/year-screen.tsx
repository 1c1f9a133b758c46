import { sectionsOfYear } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { notPersisted } from '../../api/persisted-cache';
import { useDownload } from '../../api/use-download';
import { useWrite } from '../../api/use-write';
import { Fact } from '../../ui/facts';
import { shortSender, useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Card, CardList, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { FailureNotice } from '../connection/notices';
import { useAccountId } from '../membership/use-account';

export function YearScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { documents } = useApi();
  const { year } = useLocalSearchParams<{ year: string }>();
  const input = { accountId: useAccountId(), year };
  const query = useQuery(documents.year.queryOptions({ input, ...notPersisted }));
  const get = useWrite(useDownload());
  const fileRow = (call: Parameters<typeof get.run>[0]) => ({
    value: <Icon name="download" colour={get.offline || get.busy ? 'outline' : 'brand'} />,
    onPress: get.offline ? undefined : () => get.run(call),
  });

  return (
    <Screen
      title={t('year.summaryOf', { year })}
      footer={get.error && <FailureNotice error={get.error} />}
    >
      <Loaded query={query}>
        {(summary) => (
          <>
            <CardList>
              <ListRow
                title={t('year.onePage')}
                {...fileRow((options) => documents.yearSummary.call(input, options))}
              />
              <ListRow
                title={t('year.incomeFile')}
                {...fileRow((options) => documents.income.call(input, options))}
              />
              {summary.relatives
                .filter(({ name }) => name)
                .map(({ name }) => (
                  <ListRow
                    key={name}
                    title={t('year.supportFile')}
                    subtitle={name}
                    {...fileRow((options) =>
                      documents.supportRecord.call({ ...input, name }, options),
                    )}
                  />
                ))}
            </CardList>
            {sectionsOfYear(t, summary).map(({ key, title, cents, lines }) => (
              <Card key={key}>
                <Fact strong label={title} value={format.money(cents)} />
                <Divider />
                {lines.map((line) => (
                  <Fact
                    key={line.name}
                    label={shortSender(line.name)}
                    value={format.money(line.cents)}
                  />
                ))}
                {key === 'relatives' && <Caption>{t('year.whoIsFamily')}</Caption>}
              </Card>
            ))}
            <Card>
              <Fact label={t('statement.opening')} value={format.money(summary.openingCents)} />
              <Fact
                strong
                label={t('statement.closing')}
                value={format.money(summary.closingCents)}
              />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
