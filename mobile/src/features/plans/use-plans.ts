import { everydayName, type Plan } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { useFormat } from '../../ui/format';
import { toast } from '../../ui/toasts';
import { useAccountId } from '../account/use-account';
import { statedAmountOf } from '../send/prepared-sends';

export function usePlans() {
  return useQuery(useApi().plans.list.queryOptions({ input: { accountId: useAccountId() } }));
}

/** The plan that the screen's address names. */
export function useAddressedPlan() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlans();
  return { query, plan: query.data?.items.find((plan) => plan.id === id) };
}

export const reviewPlan = ({ id, occurrenceId }: Plan) =>
  router.push({ pathname: '/plans/[id]/review', params: { id, occurrenceId } });

export function useSkip({ id, occurrenceId }: Plan) {
  const { t } = useTranslation();
  const api = useApi();
  return useWrite(() =>
    api.plans.skip.call({ id, occurrenceId }).then(() => toast(t('plans.skipped'))),
  );
}

/** A line for each send, such as "₱10,000.00 to Nanay". */
export function useSendsInWords({ sends }: Plan): string {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = sends.map((send) => {
    const { minor, currency } = statedAmountOf(send);
    return t('send.amountTo', {
      amount: format.money(minor, currency),
      name: everydayName(send.recipient),
    });
  });
  return lines.join('\n') || t('plans.plan');
}
