import { describeRefusal, type Plan } from '@family/core';
import { useTranslation } from 'react-i18next';

/** Why an automatic run has not gone, and what happens next. */
export function useWaitingReason({ waiting }: Plan): string | undefined {
  const { t } = useTranslation();
  if (!waiting) return undefined;
  if (waiting.for !== 'tap') return t(`plans.waitsFor.${waiting.for}`, { until: waiting.until });
  return waiting.refusal.code === 'insufficient_balance'
    ? t('plans.lackedMoney')
    : describeRefusal(t, waiting.refusal);
}
