import { costRefusal, displayName, type Confirmation, type Plan } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { useFormat } from '../../ui/format';
import { useConfirm } from '../confirmation/confirmation';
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

/** Makes a request that restarts a plan. For an automatic plan, it first asks for the PIN. */
export function useRestart(plan: Plan) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const lines = useLinesInWords(plan);
  return (request: (confirmation?: Confirmation) => Promise<Plan>) =>
    plan.automatic
      ? confirm(
          [t('plans.authorizePurpose', { cents: plan.automatic.maxCents }), lines].join('\n'),
          request,
        )
      : request();
}

/** Brings back the occurrence that was skipped last, if that can still be done. */
export function useUndoSkip(plan: Plan) {
  const api = useApi();
  const restart = useRestart(plan);
  const skipped = plan.history.find(({ canUndo }) => canUndo);
  const undo = useWrite(
    async () =>
      skipped &&
      restart((confirmation) =>
        api.plans.undoSkip.call({ id: plan.id, occurrenceId: skipped.id, confirmation }),
      ),
  );
  return { skipped, undo };
}

type Lines = Pick<Plan, 'sends' | 'savings'>;

/** The lines of the open occurrence: all of the plan's, or only the sends that were not delivered last time. */
export const openLinesOf = ({ sends, savings, undelivered }: Plan): Lines =>
  undelivered.length === 0
    ? { sends, savings }
    : { sends: sends.filter(({ recipientId }) => undelivered.includes(recipientId)), savings: [] };

export function useLinesInWords({ sends, savings }: Lines): string {
  const { t } = useTranslation();
  const format = useFormat();
  return [
    ...sends.map((send) => {
      const { minor, currency } = statedAmountOf(send);
      return t('send.amountTo', {
        amount: format.money(minor, currency),
        name: displayName(send.recipient),
      });
    }),
    ...savings.map(({ amountCents: cents, jarName: name }) =>
      t('plans.amountInto', { cents, name }),
    ),
  ].join('\n');
}

/** Whether an automatic plan would wait for a tap at today's rate. */
export const costsTooMuch = ({ automatic, costCents }: Plan) =>
  Boolean(automatic && costCents && costRefusal(costCents, automatic));
