import type { ReceivingDetail, ReceivingRail } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { useAccountId } from '../membership/use-account';

const POLL_MS = 3_000;

/** The account's receiving details for one rail, or null if they were never requested. */
export function useReceivingDetail(rail: ReceivingRail) {
  const api = useApi();
  const accountId = useAccountId();
  return useQuery(
    api.receiving.list.queryOptions({
      input: { accountId },
      select: ({ items }) => items.find((detail) => detail.rail === rail) ?? null,
      // Poll while the details are being issued, in case the socket is blocked.
      refetchInterval: ({ state }) =>
        state.data?.items.some((detail) => detail.state === 'issuing') && POLL_MS,
    }),
  );
}

/** Requests a rail's receiving details the first time that its tab is opened. */
export function useIssuing(rail: ReceivingRail, detail: ReceivingDetail | null) {
  const api = useApi();
  const accountId = useAccountId();
  const request = useWrite(() => api.receiving.request.call({ accountId, rail }));

  const neverAsked = detail === null && !request.offline;
  const ask = useEffectEvent(request.run);
  useEffect(() => {
    if (neverAsked) ask();
  }, [neverAsked]);

  const failed = !request.busy && (detail ? detail.state === 'failed' : request.error !== null);
  return { offline: request.offline, failed, retry: request.run };
}
