import { sumOfTotals, typedAmountOf, type Quote } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { samePrices, sameRecipients } from './use-quotes';

/** Warns when renewed quotes differ from the ones that the person first saw on this screen. */
export function ChangeNotice({ quotes }: { quotes: Quote[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = useState(quotes);

  const sameAmounts =
    JSON.stringify(first.map(typedAmountOf)) === JSON.stringify(quotes.map(typedAmountOf));
  const [was = '', is = ''] = [first, quotes].map((some) =>
    t('send.deal', {
      amount: some
        .map((quote) => format.money(quote.targetMinor, quote.targetCurrency))
        .join(' + '),
      cents: sumOfTotals(some),
    }),
  );
  return (
    <>
      {!sameRecipients(first, quotes) && <Notice>{t('refusals.recipient_changed')}</Notice>}
      {!samePrices(first, quotes) && (
        <Notice title={t(sameAmounts ? 'send.priceChanged' : 'send.amountChanged')}>
          {t('send.wasAndIs', { was, is })}
        </Notice>
      )}
    </>
  );
}
