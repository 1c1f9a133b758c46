import { everydayName, isReversed, type Transfer } from '@family/core';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { wasRefused } from '../../api/failures';
import { unsaved } from '../../api/persisted-cache';
import { useDevice } from '../../device/device';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useMe } from '../account/me';

// A transfer's id is saved before the call that creates it, and stays saved until the transfer has
// been seen. Every try meanwhile uses that id, so a lost reply or a restart makes one transfer.

const lookUpKey = ['unanswered-send'];
/** Kept in the saved cache until the person has seen it. */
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
 * Finds out what became of a send that got no answer. It runs at start-up, so an old send is settled
 * long before a new one could be mistaken for it. An id that the server does not know stays saved,
 * because a request that we gave up on can still land.
 */
export function useSettleUnansweredSend() {
  const { api, queryClient } = useClient();
  const savedId = useSavedTransferId();

  async function lookUp(id: string) {
    const transfer = await api.transfers.get.call({ id });
    // Its own reply may have come meanwhile.
    if ((await savedId.read()) !== id) return;
    queryClient.setQueryData(foundKey, transfer);
    await savedId.forget();
  }

  const { isSuccess, isError, isFetchedAfterMount } = useQuery({
    queryKey: lookUpKey,
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && 3_000,
    ...unsaved,
    async queryFn() {
      const id = await savedId.read();
      try {
        if (id) await lookUp(id);
      } catch (error) {
        // It was made, from an account that the person is no longer on.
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
    /** After a call without an answer, nothing is known until the server has been asked again. */
    async unsettle() {
      await queryClient.resetQueries({ queryKey: lookUpKey });
      setWasReset(true);
    },
  };
}

/** The transfer that an unanswered send turned out to have made, until it is dismissed. */
export function useFoundSend() {
  const queryClient = useQueryClient();
  const { data: found } = useQuery<Transfer | null>({ queryKey: foundKey, queryFn: skipToken });
  return { found, dismiss: () => void queryClient.setQueryData(foundKey, null) };
}

/** With its date, so that it is never taken for a send that the person is about to make. */
export function FoundSendNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const { found, dismiss } = useFoundSend();
  if (!found) return null;

  const { id, state, occurrenceId, recipient, targetMinor, targetCurrency, createdAt } = found;
  const words = {
    amount: format.money(targetMinor, targetCurrency),
    name: everydayName(recipient),
    when: format.moment(createdAt),
  };
  const went = occurrenceId ? 'plans.wentThrough' : 'send.wentThrough';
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
