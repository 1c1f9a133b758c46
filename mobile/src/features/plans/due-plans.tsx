import type { Plan } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { FailureNotice } from '../connection/notices';
import { reviewPlan, usePlans, useSendsInWords, useSkip } from './use-plans';

export function DuePlans() {
  const due = usePlans().data?.items.filter(({ state }) => state === 'due') ?? [];
  return due.map((plan) => <DuePlan key={plan.occurrenceId} plan={plan} />);
}

function DuePlan({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const skip = useSkip(plan);
  const sends = useSendsInWords(plan);
  const disabled = skip.offline;
  const mend = { label: t('plans.edit'), onPress: () => router.push(`/plans/${plan.id}/edit`) };
  return (
    <>
      <Notice
        icon="plan"
        title={t(plan.repeat === 'payday' ? 'plans.payArrived' : 'plans.due')}
        mainAction={
          plan.lostRecipient
            ? mend
            : { label: t('plans.review'), disabled, onPress: () => reviewPlan(plan) }
        }
        action={{ label: t('plans.skip'), disabled, onPress: skip.run }}
      >
        {plan.lostRecipient ? t('plans.lostRecipient') : sends}
      </Notice>
      <FailureNotice error={skip.error} />
    </>
  );
}
