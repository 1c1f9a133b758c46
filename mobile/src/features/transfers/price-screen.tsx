import { describeRefusal, isDomestic, sizeRefusal, type PayoutCurrency } from '@family/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { notPersisted } from '../../api/persisted-cache';
import { AmountField } from '../../ui/amount-field';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SelectField } from '../../ui/select';
import { Caption } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { useCurrencyOptions } from '../recipients/places';
import { FiguresCard, PriceCard } from './figures';
import { useAmountEntry } from './use-amount';

/** Today's price for any amount. It needs no account, so that a newcomer can compare first. */
export function PriceScreen() {
  const { t } = useTranslation();
  const linked = useLocalSearchParams().currency;
  const options = useCurrencyOptions();
  const [chosen, setChosen] = useState(linked);
  const currency = (options.find(({ value }) => value === chosen) ?? options[0])?.value ?? 'USD';

  const entry = useAmountEntry(currency);
  const typed = entry.restedAmount;
  const amount =
    'sourceCents' in typed
      ? { sourceCents: String(typed.sourceCents) }
      : { targetMinor: String(typed.targetMinor) };
  const query = useQuery(
    useApi().transfers.price.queryOptions({
      input: { currency, ...amount },
      placeholderData: keepPreviousData,
      ...notPersisted,
    }),
  );
  const price = query.data?.targetCurrency === currency ? query.data : undefined;
  const { figures, field } = entry.pricedAt(price);

  function choose(other: PayoutCurrency) {
    // The dollars carry over, so that ₱1,000 never becomes €1,000.
    entry.setDollars(figures?.sourceCents);
    setChosen(other);
  }

  return (
    <Screen
      title={t('price.title')}
      footer={
        !router.canGoBack() && (
          <Button label={t('actions.continue')} onPress={() => router.replace('/')} />
        )
      }
    >
      <SelectField
        label={t('terms.currency')}
        options={options}
        value={currency}
        onChange={choose}
      />
      <AmountField label={t('send.youSend')} currency="USD" {...field('sourceCents')} />
      {!isDomestic(currency) && (
        <AmountField label={t('send.theyGet')} currency={currency} {...field('targetMinor')} />
      )}
      <Loaded query={query}>
        {({ minCents }) => {
          const refusal = figures && sizeRefusal(figures.sourceCents, { minCents });
          return (
            <>
              {refusal && <Notice>{describeRefusal(t, refusal)}</Notice>}
              {figures ? <FiguresCard of={figures} /> : price && <PriceCard of={price} />}
            </>
          );
        }}
      </Loaded>
      <Caption>{t('price.note')}</Caption>
    </Screen>
  );
}
