import {
  compareRates,
  daysBetween,
  fixedRateOf,
  tenThousandthsOf,
  type PayoutCurrency,
  type Rate,
} from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { LineChart } from '../../ui/line-chart';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SelectField } from '../../ui/select';
import { Caption, Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { useCurrencyOptions } from '../recipients/places';
import { Alerts, NewAlert } from './alerts';

export function RatesScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const linked = useLocalSearchParams<{ currency?: string; alert?: string }>();
  const alerts = useQuery(api.rates.alerts.queryOptions());
  const alerted = alerts.data?.items.find(({ id }) => id === linked.alert)?.currency;
  const options = useCurrencyOptions().filter(({ value }) => !fixedRateOf(value));
  const currency =
    (options.find(({ value }) => value === (linked.currency ?? alerted)) ?? options[0])?.value ??
    'PHP';
  const history = useQuery(api.rates.history.queryOptions({ input: { currency } }));

  return (
    <Screen title={t('rates.title')}>
      <SelectField
        label={t('terms.currency')}
        options={options}
        value={currency}
        onChange={(chosen) => router.setParams({ currency: chosen })}
      />
      <Loaded query={history}>{(loaded) => <History {...loaded} currency={currency} />}</Loaded>
      <NewAlert key={currency} currency={currency} latest={history.data?.items.at(-1)?.rate} />
      <Loaded query={alerts}>{({ items }) => <Alerts alerts={items} />}</Loaded>
    </Screen>
  );
}

function History({
  items,
  today,
  currency,
}: {
  items: { day: string; rate: Rate }[];
  today: string;
  currency: PayoutCurrency;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [first, last] = [items[0], items.at(-1)];
  if (!first || !last) return <Notice>{t('rates.none')}</Notice>;

  const sorted = items.map(({ rate }) => rate).sort(compareRates);
  const shown = (rate = last.rate) => format.rateAsMoney({ rate, currency });
  const days = daysBetween(first.day, last.day);
  return (
    <Card>
      <Column gap="none" accessible>
        <Caption>
          {last.day === today
            ? t('rates.today')
            : t('rates.onDay', { day: format.dayOfYear(last.day) })}
        </Caption>
        <Text kind="title" figures>
          {shown()}
        </Text>
      </Column>
      {days > 0 && (
        <>
          <LineChart
            points={items.map(({ day, rate }) => ({
              x: daysBetween(first.day, day) / days,
              y: tenThousandthsOf(rate),
            }))}
          />
          <Row spread>
            <Caption>{format.shortDay(first.day)}</Caption>
            <Caption>{format.shortDay(last.day)}</Caption>
          </Row>
          <Fact label={t('rates.highest')} value={shown(sorted.at(-1))} />
          <Fact label={t('rates.lowest')} value={shown(sorted[0])} />
        </>
      )}
      <Caption>{t(days > 0 ? 'rates.about' : 'rates.firstDay')}</Caption>
    </Card>
  );
}
