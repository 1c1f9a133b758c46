import { sumOfTotals, type Quote } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { sameDeals } from './use-quotes';

/** Says so when renewed quotes are not the ones that the person first saw here. */
export function ChangeNotice({ quotes }: { quotes: Quote[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = useState(quotes);
  if (sameDeals(first, quotes)) return null;

  const [was = '', is = ''] = [first, quotes].map((some) =>
    t('send.deal', {
      amount: some
        .map((quote) => format.money(quote.targetMinor, quote.targetCurrency))
        .join(' + '),
      cents: sumOfTotals(some),
    }),
  );
  return was === is ? (
    <Notice>{t('refusals.recipient_changed')}</Notice>
  ) : (
    <Notice title={t('send.priceChanged')}>{t('send.wasAndIs', { was, is })}</Notice>
  );
}
