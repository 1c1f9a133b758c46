import type { Transfer } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { wasRefused } from '../../api/failures';
import { unsaved } from '../../api/persisted-cache';
import { useDevice } from '../../device/device';
import { toast } from '../../ui/toasts';
import { useMe } from '../account/me';

// A transfer's id is saved before the call that creates it, and stays saved until the transfer has
// been seen. Every try meanwhile uses that id, so a lost reply or a restart makes one transfer.

const queryKey = ['earlier-send'];

export function useSavedTransferId() {
  const { storage } = useDevice();
  const key = `sending:${useMe().id}`;
  return {
    read: () => storage.getItem(key),
    save: (id: string) => storage.setItem(key, id),
    forget: () => storage.removeItem(key),
  };
}

/** Ends a send on its transfer's screen, with Home behind it. */
export function useFinishSend(onSent?: () => void) {
  const { api, queryClient } = useClient();
  const savedId = useSavedTransferId();
  return async (transfer: Transfer) => {
    await savedId.forget();
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, null);
    queryClient.setQueryData(api.transfers.get.queryKey({ input: { id: transfer.id } }), transfer);
    onSent?.();
    router.dismissTo('/');
    router.push(`/transfers/${transfer.id}`);
  };
}

/** Finds out what became of a send that got no answer, and shows its transfer if there is one. */
export function useEarlierSend({ paused, onSent }: { paused?: boolean; onSent?: () => void } = {}) {
  const { t } = useTranslation();
  const { api } = useClient();
  const savedId = useSavedTransferId();
  const finish = useFinishSend(onSent);
  const enabled = useIsFocused() && !paused;

  const { data, isSuccess, isError } = useQuery({
    queryKey,
    enabled,
    staleTime: 0,
    // A request that we gave up on can still land. Without a saved id, this asks nobody.
    refetchInterval: 3_000,
    ...unsaved,
    async queryFn() {
      const id = await savedId.read();
      if (!id) return null;
      return api.transfers.get.call({ id }).catch((error: unknown) => {
        if (wasRefused(error, 'not_found')) return null;
        throw error;
      });
    },
  });

  const show = useEffectEvent((transfer: Transfer) => {
    toast(t('send.wentThrough'), 'info');
    void finish(transfer);
  });
  useEffect(() => {
    if (data && enabled) show(data);
  }, [data, enabled]);

  return { settled: isSuccess && data === null, stillUnknown: isError };
}

/** After a call without an answer, nothing is known until the server has been asked again. */
export function useUnsettle() {
  const { queryClient } = useClient();
  return () => queryClient.resetQueries({ queryKey });
}
