import type { Plan } from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Notice } from '../../ui/notice';
import { FailureNotice } from '../connection/notices';
import { useAccount } from '../membership/use-account';
import { openLinesOf, reviewPlan, useLinesInWords, usePlans, useUndoSkip } from './use-plans';
import { useWaitingReason } from './waiting-reason';

export const DuePlans = () =>
  usePlans().data?.items.map((plan) => <DuePlan key={plan.id} plan={plan} />);

function DuePlan({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const api = useApi();
  const { id, occurrenceId, lostRecipient } = plan;
  const sends = useLinesInWords(openLinesOf(plan));
  const reason = useWaitingReason(plan);
  const [skippedHere, setSkippedHere] = useState<string>();
  const { skipped, undo } = useUndoSkip(plan);
  const skip = useWrite(() => {
    setSkippedHere(occurrenceId);
    return api.plans.skip.call({ id, occurrenceId });
  });
  const disabled = skip.offline;
  const isShownAsShortfall =
    useAccount().balanceCents !== undefined && plan.waiting?.for === 'money';

  if (skipped && skipped.id === skippedHere) {
    return (
      <>
        <Notice
          tone="brand"
          icon="plan"
          title={t('plans.skipped')}
          mainAction={{ label: t('actions.ok'), onPress: () => setSkippedHere(undefined) }}
          action={{ label: t('plans.undoSkip'), disabled, onPress: undo.run }}
        >
          {sends}
        </Notice>
        <FailureNotice error={undo.error} />
      </>
    );
  }
  if (plan.state !== 'due' || isShownAsShortfall || (plan.runsByItself && !reason)) return null;

  const usual = plan.repeat === 'payday' ? 'plans.payArrived' : 'plans.due';
  const why = reason ? 'plans.notSentYet' : usual;
  const mend = { label: t('plans.edit'), onPress: () => router.push(`/plans/${id}/edit`) };
  return (
    <>
      <Notice
        icon="plan"
        title={t(plan.undelivered.length > 0 ? 'plans.undelivered' : why)}
        mainAction={
          lostRecipient
            ? mend
            : { label: t('plans.review'), disabled, onPress: () => reviewPlan(plan) }
        }
        action={{ label: t('plans.skip'), disabled, onPress: skip.run }}
      >
        {lostRecipient ? t('plans.lostRecipient') : [sends, reason].filter(Boolean).join('\n')}
      </Notice>
      <FailureNotice error={skip.error} />
    </>
  );
}
