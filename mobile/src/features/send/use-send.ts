import { Refused, type Confirmation, type Quote } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { Offline } from '../../api/failures';
import { newId } from '../../api/new-id';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { toast } from '../../ui/toasts';
import { useEarlierSend, useFinishSend, useSavedTransferId, useUnsettle } from './earlier-send';
import { sameDeals, useConfirmQuotes, type LiveQuotes } from './use-quotes';

export function useSend(live: LiveQuotes, { note, onSent }: { note: string; onSent: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const confirmQuotes = useConfirmQuotes(live);
  const savedId = useSavedTransferId();
  const finish = useFinishSend(onSent);
  const unsettle = useUnsettle();
  const { signalSuccess } = useDevice();

  async function create([quote]: Quote[], confirmation: Confirmation) {
    if (!quote) return undefined;
    const earlierId = await savedId.read();

    const id = earlierId ?? newId();
    await savedId.save(id);
    try {
      return await api.transfers.create.call({ id, quoteId: quote.id, note, confirmation });
    } catch (error) {
      const definite = error instanceof Refused || error instanceof Offline;
      if (!definite) await unsettle();
      else if (!earlierId) await savedId.forget();
      throw error;
    }
  }

  const write = useWrite(async () => {
    const transfer = await confirmQuotes(create);
    if (!transfer) return;
    if (sameDeals([transfer], live.quotes)) signalSuccess?.();
    else toast(t('send.earlierInstead'), 'info');
    await finish(transfer);
  });

  return { ...write, ...useEarlierSend({ paused: write.busy, onSent }) };
}
