import { useTranslation } from 'react-i18next';
import { Caption } from '../../ui/text';
import { useStatements } from './use-statements';

export function FeeTotals() {
  const { t } = useTranslation();
  const { data } = useStatements();
  if (!data) return null;
  return (
    <Caption figures>
      {t('statement.feeTotals', {
        month: data.previousMonth,
        monthCents: data.previousMonthFeeCents,
        yearCents: data.yearFeeCents,
      })}
    </Caption>
  );
}
