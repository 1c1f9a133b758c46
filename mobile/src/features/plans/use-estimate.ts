import { sumOfSavings, sumOfTotals, type Plan } from '@family/core';
import { useQueries } from '@tanstack/react-query';
import { useApi } from '../../api/client';
import { notPersisted } from '../../api/persisted-cache';

/** What a plan's lines would cost today. Undefined until every send has a price. */
export function useEstimate({ sends, savings }: Pick<Plan, 'sends' | 'savings'>, enabled: boolean) {
  const { price } = useApi().transfers;
  const prices = useQueries({
    queries: sends.map(({ recipient: { currency }, sourceCents, targetMinor }) =>
      price.queryOptions({
        input: {
          currency,
          sourceCents: sourceCents?.toString(),
          targetMinor: targetMinor?.toString(),
        },
        enabled,
        ...notPersisted,
      }),
    ),
  });
  const priced = sends.flatMap((send, index) => {
    const figures = prices[index]?.data;
    return figures ? { ...send, ...figures } : [];
  });
  const costCents = sumOfTotals(priced) + sumOfSavings(savings);
  return priced.length === sends.length && costCents > 0 ? { sends: priced, costCents } : undefined;
}
