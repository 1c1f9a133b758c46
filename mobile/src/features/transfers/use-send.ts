import { Refused, type Confirmation, type Quote, type Transfer } from '@family/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { Offline } from '../../api/failures';
import { newId } from '../../api/new-id';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { toast } from '../../ui/toasts';
import { useRecoveredTransfer, useSavedTransferId, useSettleUnansweredSend } from './earlier-send';
import {
  samePricesAndRecipients,
  useConfirmQuotes,
  type ConfirmationWords,
  type LiveQuotes,
} from './use-quotes';

interface Sending extends ConfirmationWords {
  /** Creates the transfers, the first with this id. Returns any that the reply includes. */
  create: (transferId: string, quotes: Quote[], confirmation: Confirmation) => Promise<Transfer[]>;
  onSent: (transferId: string) => void;
}

/** Confirms and sends the quotes on screen exactly once, for a single send, a plan or a closing payout. */
export function useSend(live: LiveQuotes, { create, onSent, ...words }: Sending) {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const { signalSuccess } = useDevice();
  const confirmQuotes = useConfirmQuotes(live, words);
  const savedId = useSavedTransferId();
  const { unsettle, ...outcome } = useSettleUnansweredSend();
  const { found, dismiss } = useRecoveredTransfer();
  /** The transfer id that this screen has already tried to send with. */
  const [triedId, setTriedId] = useState<string>();

  async function finish(id: string, transfers: Transfer[]) {
    await savedId.forget();
    dismiss();
    for (const transfer of transfers)
      queryClient.setQueryData(
        api.transfers.get.queryKey({ input: { id: transfer.id } }),
        transfer,
      );
    onSent(id);
  }

  const write = useWrite(async () => {
    const earlierId = await savedId.read();
    const id = triedId ?? earlierId ?? newId();
    setTriedId(id);
    const transfers = await confirmQuotes(async (quotes, confirmation) => {
      await savedId.save(id);
      try {
        return await create(id, quotes, confirmation);
      } catch (error) {
        const definite = error instanceof Refused || error instanceof Offline;
        if (!definite) await unsettle();
        else if (!earlierId) await savedId.forget();
        throw error;
      }
    });
    if (!transfers) return;
    if (transfers.length === 0 || samePricesAndRecipients(transfers, live.quotes))
      signalSuccess?.();
    else toast(t('send.earlierInstead'), 'info');
    await finish(id, transfers);
  });

  const foundOwn = found?.id === triedId ? found : undefined;
  const showFound = useEffectEvent((transfer: Transfer) => {
    toast(t(transfer.occurrenceId ? 'plans.wentThrough' : 'send.wentThrough'), 'info');
    void finish(transfer.id, [transfer]);
  });
  const hasFailed = write.error !== null;
  useEffect(() => {
    if (foundOwn && hasFailed) showFound(foundOwn);
  }, [foundOwn, hasFailed]);

  // A refusal applies only to the quotes that were refused, so clear it when new ones arrive.
  const clearRefusal = useEffectEvent(() => write.error instanceof Refused && write.clearError());
  useEffect(() => {
    if (live.expiry) clearRefusal();
  }, [live.expiry]);

  return { ...write, ...outcome, foundAnother: Boolean(found) && !foundOwn };
}

export type Send = ReturnType<typeof useSend>;
