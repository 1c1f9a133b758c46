import {
  destinationKey,
  Refused,
  sameFigures,
  totalCentsOf,
  type Confirmation,
  type Quote,
} from '@family/core';
import { getRandomBytes } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useApi } from '../../api/client';
import { Offline, wasRefused } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { useFormat } from '../../ui/format';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { everydayName } from '../recipients/recipient-row';
import { useEarlierSend, useFinishSend, useSavedTransferId, useUnsettle } from './earlier-send';
import type { LiveQuote } from './use-quote';

type Deal = Pick<Quote, 'sourceCents' | 'targetMinor' | 'rate' | 'feeCents' | 'recipient'>;

export const sameDeal = (a: Deal, b: Deal) =>
  sameFigures(a, b) && destinationKey(a.recipient) === destinationKey(b.recipient);

export function useSend(renew: LiveQuote['renew']) {
  const { t } = useTranslation();
  const api = useApi();
  const format = useFormat();
  const confirm = useConfirm();
  const savedId = useSavedTransferId();
  const finish = useFinishSend();
  const unsettle = useUnsettle();
  const { signalSuccess } = useDevice();

  async function create(quote: Quote, confirmation: Confirmation) {
    const earlierId = await savedId.read();
    // Not `randomUUID`, which browsers lack on a page without HTTPS.
    const id = earlierId ?? uuid({ random: getRandomBytes(16) });
    await savedId.save(id);
    try {
      return await api.transfers.create.call({ id, quoteId: quote.id, confirmation });
    } catch (error) {
      const definite = error instanceof Refused || error instanceof Offline;
      if (!definite) await unsettle();
      else if (!earlierId) await savedId.forget();
      throw error;
    }
  }

  /** A quote that has lapsed is renewed. If anything about it changed, Review asks again. */
  async function createOrRenew(agreed: Quote, confirmation: Confirmation) {
    try {
      return await create(agreed, confirmation);
    } catch (error) {
      if (!wasRefused(error, 'quote_expired', 'recipient_changed')) throw error;
      const { data: fresh } = await renew({ throwOnError: true });
      return fresh && sameDeal(fresh, agreed) ? create(fresh, confirmation) : undefined;
    }
  }

  const write = useWrite(async (agreed: Quote) => {
    const purpose = t('send.confirmPurpose', {
      amount: format.money(agreed.targetMinor, agreed.targetCurrency),
      name: everydayName(agreed.recipient),
      cents: totalCentsOf(agreed),
    });
    const transfer = await confirm(purpose, (confirmation) => createOrRenew(agreed, confirmation));
    if (!transfer) return;
    if (sameDeal(transfer, agreed)) signalSuccess?.();
    else toast(t('send.earlierInstead'), 'info');
    await finish(transfer);
  });

  return { ...write, ...useEarlierSend({ paused: write.busy }) };
}
