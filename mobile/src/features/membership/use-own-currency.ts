import { targetMinorFor } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/client';
import { useFormat } from '../../ui/format';
import { useMembership } from './use-account';

/** In the simple view, the currency that every amount is shown in, with its recent rate. Otherwise undefined. */
export function useOwnCurrency() {
  const { id = '', simpleView = false } = useMembership() ?? {};
  const { data } = useQuery(
    useApi().accounts.get.queryOptions({
      input: { id },
      enabled: simpleView,
      select: ({ spending }) => spending.local,
    }),
  );
  return (simpleView && data) || undefined;
}

/** Formats dollars as they are, or in the simple view, in the member's own currency. */
export function useOwnMoney() {
  const format = useFormat();
  const own = useOwnCurrency();
  return (cents: number) =>
    own ? format.money(targetMinorFor(cents, own), own.currency) : format.money(cents);
}
