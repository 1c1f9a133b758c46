import { displayName, isReversed, type Transfer } from '@family/core';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { wasRefused } from '../../api/failures';
import { useMe } from '../../api/me';
import { notPersisted } from '../../api/persisted-cache';
import { useDevice } from '../../device/device';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';

// A transfer's id is its idempotency key. It is saved on the device before the request, and stays
// saved until the transfer is confirmed to exist. Every retry uses that id, so a lost reply or a
// restart makes only one transfer.

const lookUpKey = ['unanswered-send'];
/** The transfer that a lookup found. It stays in the saved cache until the person dismisses it. */
const foundKey = ['found-send'];

export function useSavedTransferId() {
  const { storage } = useDevice();
  const key = `sending:${useMe().id}`;
  return {
    read: () => storage.getItem(key),
    save: (id: string) => storage.setItem(key, id),
    forget: () => storage.removeItem(key),
  };
}

/**
 * Looks up a send whose reply was lost. It runs at start-up, so an old send is resolved before the
 * person starts a new one. An id that the server does not know stays saved, because a request that
 * timed out can still arrive.
 */
export function useSettleUnansweredSend() {
  const { api, queryClient } = useClient();
  const savedId = useSavedTransferId();

  async function lookUp(id: string) {
    const transfer = await api.transfers.get.call({ id });
    // The original request's reply may have arrived during the lookup.
    if ((await savedId.read()) !== id) return;
    queryClient.setQueryData(foundKey, transfer);
    await savedId.forget();
  }

  const { isSuccess, isError, isFetchedAfterMount } = useQuery({
    queryKey: lookUpKey,
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && 3_000,
    ...notPersisted,
    async queryFn() {
      const id = await savedId.read();
      try {
        if (id) await lookUp(id);
      } catch (error) {
        // The transfer exists, on an account that the person has since left.
        if (wasRefused(error, 'membership_ended')) await savedId.forget();
        else if (!wasRefused(error, 'not_found')) throw error;
      }
      return null;
    },
  });
  const [wasReset, setWasReset] = useState(false);

  return {
    settled: isSuccess && (isFetchedAfterMount || wasReset),
    stillUnknown: isError,
    /** Call after a lost reply. It marks the outcome as unknown, and looks the transfer up. */
    unsettle: async () => {
      await queryClient.resetQueries({ queryKey: lookUpKey });
      setWasReset(true);
    },
  };
}

export function useRecoveredTransfer() {
  const queryClient = useQueryClient();
  const { data: found } = useQuery<Transfer | null>({ queryKey: foundKey, queryFn: skipToken });
  return { found, dismiss: () => void queryClient.setQueryData(foundKey, null) };
}

/** Reports a transfer found after a lost reply, with its date so it is not taken for new. */
export function FoundSendNotice({ aboveNewSend = false }: { aboveNewSend?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { found, dismiss } = useRecoveredTransfer();
  if (!found) return null;

  const { id, state, occurrenceId, recipient, targetMinor, targetCurrency, createdAt } = found;
  const words = {
    amount: format.money(targetMinor, targetCurrency),
    name: displayName(recipient),
    when: format.moment(createdAt),
  };
  const wentThrough = occurrenceId ? 'plans.wentThrough' : 'send.wentThrough';
  const went = aboveNewSend ? 'send.thisIsAnother' : wentThrough;
  function open() {
    dismiss();
    router.push(`/transfers/${id}`);
  }
  return (
    <Notice
      tone="brand"
      title={t(isReversed(state) ? 'send.cameBack' : went)}
      mainAction={{ label: t('actions.ok'), onPress: dismiss }}
      action={{ label: t('activity.seeTransfer'), onPress: open }}
    >
      {t('send.foundText', words)}
    </Notice>
  );
}
