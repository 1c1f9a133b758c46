import { isDomestic, totalCentsOf, type Figures, type PayoutCurrency } from '@family/core';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Card, Divider } from '../../ui/layout';

interface FiguresProps {
  of: Figures & { targetCurrency: PayoutCurrency };
}

/** A send's amounts, fee and rate, with the labels that U.S. remittance rules require. */
export function FiguresCard({ of: figures }: FiguresProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Fact label={t('send.figures.amount')} value={format.money(figures.sourceCents)} />
      <Fact label={t('send.figures.fees')} value={format.money(figures.feeCents)} />
      <Fact strong label={t('send.figures.total')} value={format.money(totalCentsOf(figures))} />
      {!isDomestic(figures.targetCurrency) && (
        <>
          <Divider />
          <RateFact of={figures} />
          <Fact
            strong
            label={t('send.figures.toRecipient')}
            value={format.money(figures.targetMinor, figures.targetCurrency)}
          />
        </>
      )}
    </Card>
  );
}

/** The rate and the fee, shown before an amount has been typed. */
export function PriceCard({ of: figures }: FiguresProps) {
  const { t } = useTranslation();
  return (
    <Card>
      {!isDomestic(figures.targetCurrency) && <RateFact of={figures} />}
      <Fact label={t('send.figures.fees')} value={useFormat().money(figures.feeCents)} />
    </Card>
  );
}

function RateFact({ of: { rate, targetCurrency } }: FiguresProps) {
  const { t } = useTranslation();
  const value = t('send.figures.rateValue', {
    rate: useFormat().rate(rate),
    currency: targetCurrency,
  });
  return <Fact label={t('send.figures.rate')} value={value} />;
}

/** For the simple view, which shows dollars only if the person asks. */
export function FiguresOnRequest(props: ComponentProps<typeof FiguresCard>) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return isShown ? (
    <FiguresCard {...props} />
  ) : (
    <Button kind="link" label={t('link.figures')} onPress={() => setShown(true)} />
  );
}
