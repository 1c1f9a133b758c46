import {
  destinationKey,
  isCausedByWrongDetails,
  isOpen,
  needsCorrection,
  typedAmountOf,
  type Transfer,
} from '@family/core';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { useMe } from '../../api/me';
import { useDownload } from '../../api/use-download';
import { useWrite } from '../../api/use-write';
import { Button, type ButtonProps } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { openCase } from '../cases/support-links';
import { FailureNotice, OfflineNotice } from '../connection/notices';
import { useRecipient } from '../recipients/use-recipients';
import { goToReview } from './prepared-sends';
import { correctionOf } from './use-correction';

/** The Receipt button, and the best next action: cancel, get help, fix details or send again. */
export function TransferActions({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const download = useDownload();
  const { id, state, userId, accountId } = transfer;
  const me = useMe();
  const membership = me.accounts.find((account) => account.id === accountId);
  const mayCancel = state === 'pending' && (userId === me.id || membership?.role === 'owner');
  const next = useNextStep(transfer, Boolean(membership?.canSend));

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
        {mayCancel && (
          <Button
            kind="danger"
            label={t(cancelling ? 'transfer.cancelling' : 'transfer.cancel')}
            busy={cancelling}
            disabled={disabled}
            onPress={cancel.run}
          />
        )}
        {!mayCancel && next && <Button {...next} disabled={disabled} />}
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

function useNextStep(transfer: Transfer, maySend: boolean): ButtonProps | undefined {
  const { t } = useTranslation();
  const { id, state, delayed, accountId, recipientId, recipient, failureReason } = transfer;
  const saved = useRecipient(recipientId).data;

  if (delayed)
    return {
      label: t('transfer.getHelp'),
      onPress: () => openCase({ transactionId: id, kind: 'not_received' }),
    };
  if (transfer.deliveredAfterRefund) return undefined;
  if (isOpen(state) || transfer.closing || !maySend || saved?.currency !== recipient.currency)
    return undefined;

  const samePlace = destinationKey(saved) === destinationKey(recipient);
  if (samePlace && needsCorrection(failureReason, { nameChanged: saved.name !== recipient.name }))
    // The owner looks after a member's own destination.
    return transfer.isOwnMove ? undefined : correctionOf(t, recipientId);
  if (!samePlace && !isCausedByWrongDetails(failureReason)) return undefined;
  const chosen = { account: accountId, recipientId, currency: recipient.currency };
  return { label: t('send.again'), onPress: () => goToReview(chosen, typedAmountOf(transfer)) };
}
