import type { TransactionDetail } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { FailureNotice } from '../connection/notices';
import { useMay } from '../membership/use-account';

/** When a bank debit's money will be available, with Cancel while that is possible, or why it came back. */
export function DebitNotice({
  id,
  deposit,
}: {
  id: string;
  deposit: NonNullable<TransactionDetail['deposit']>;
}) {
  const { t } = useTranslation();
  const api = useApi();
  const format = useFormat();
  const mayCancel = useMay('manage') && deposit.cancellable;
  const cancel = useWrite(() => api.banks.cancelDebit.call({ id }));
  const { state, expectedOn, returnReason } = deposit;

  if (returnReason)
    return (
      <Notice tone={returnReason === 'cancelled' ? 'notice' : 'trouble'}>
        {t(`bank.returns.${returnReason}`)}
      </Notice>
    );
  if (state !== 'pending' || !expectedOn) return null;
  return (
    <>
      <Notice
        icon="clock"
        action={
          mayCancel
            ? {
                label: t('bank.cancel'),
                busy: cancel.busy,
                disabled: cancel.offline,
                onPress: cancel.run,
              }
            : undefined
        }
      >
        {t('bank.pending', { day: format.dayOfYear(expectedOn) })}
      </Notice>
      <FailureNotice error={cancel.error} />
    </>
  );
}
