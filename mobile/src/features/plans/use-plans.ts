import { displayName, type Plan } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { useFormat } from '../../ui/format';
import { useAccountId } from '../membership/use-account';
import { statedAmountOf } from '../transfers/prepared-sends';

export function usePlans() {
  return useQuery(useApi().plans.list.queryOptions({ input: { accountId: useAccountId() } }));
}

export function usePlanInUrl() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlans();
  return { query, plan: query.data?.items.find((plan) => plan.id === id) };
}

export const reviewPlan = ({ id, occurrenceId }: Plan) =>
  router.push({ pathname: '/plans/[id]/review', params: { id, occurrenceId } });

/** Brings back the occurrence that was skipped last, if that can still be done. */
export function useUndoSkip({ id, history }: Plan) {
  const api = useApi();
  const skipped = history.find(({ canUndo }) => canUndo);
  const undo = useWrite(
    async () => skipped && api.plans.undoSkip.call({ id, occurrenceId: skipped.id }),
  );
  return { skipped, undo };
}

/** The sends of the open occurrence: all of the plan's, or only those that were not delivered last time. */
export const openSendsOf = ({ sends, undelivered }: Plan) =>
  sends.filter(({ recipientId }) => undelivered.length === 0 || undelivered.includes(recipientId));

export function useSendsInWords(sends: Plan['sends']): string {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = sends.map((send) => {
    const { minor, currency } = statedAmountOf(send);
    return t('send.amountTo', {
      amount: format.money(minor, currency),
      name: displayName(send.recipient),
    });
  });
  return lines.join('\n') || t('plans.plan');
}
