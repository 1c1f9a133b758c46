import { destinationKey, typedAmountOf, type Transfer } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { useDownload } from '../../api/use-download';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useMay } from '../account/use-account';
import { FailureNotice, OfflineNotice } from '../connection/notices';
import { useRecipient } from '../recipients/use-recipients';
import { goToReview } from './prepared-sends';

/** The receipt, beside Cancel while it is pending and Send again afterwards. */
export function TransferActions({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const download = useDownload();
  const { id, state, recipientId } = transfer;
  const saved = useRecipient(recipientId).data;
  const mayRepeat =
    useMay('send') && saved && destinationKey(saved) === destinationKey(transfer.recipient);

  const receipt = useWrite(() =>
    download((options) => api.documents.receipt.call({ id }, options)),
  );
  const cancel = useWrite(async () =>
    queryClient.setQueryData(
      api.transfers.get.queryKey({ input: { id } }),
      await api.transfers.cancel.call({ id }),
    ),
  );
  const cancelling = cancel.busy || transfer.cancelRequested;
  const disabled = cancel.offline;

  return (
    <>
      <OfflineNotice />
      <FailureNotice error={cancel.error ?? receipt.error} />
      <ButtonRow>
        {state === 'pending' && (
          <Button
            kind="danger"
            label={t(cancelling ? 'transfer.cancelling' : 'transfer.cancel')}
            busy={cancelling}
            disabled={disabled}
            onPress={cancel.run}
          />
        )}
        {state !== 'pending' && mayRepeat && (
          <Button
            label={t('send.again')}
            disabled={disabled}
            onPress={() => goToReview(recipientId, typedAmountOf(transfer))}
          />
        )}
        <Button
          kind="second"
          icon="share"
          label={t('receipt.title')}
          busy={receipt.busy}
          disabled={disabled}
          onPress={receipt.run}
        />
      </ButtonRow>
    </>
  );
}
