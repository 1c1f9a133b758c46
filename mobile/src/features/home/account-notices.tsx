import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { SupportNotice } from '../account/support-notice';
import { useAccount } from '../account/use-account';
import { OfflineNotice } from '../connection/notices';
import { LimitRequests } from '../family/limit-requests';

/** Whatever needs the person's attention, above the rest of Home. */
export function AccountNotices() {
  const { t } = useTranslation();
  const { query, balanceCents = 0 } = useAccount();
  return (
    <>
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      {query.data?.status === 'frozen' && (
        <SupportNotice>{t('refusals.account_frozen')}</SupportNotice>
      )}
      {balanceCents < 0 && <Notice>{t('home.negative', { cents: -balanceCents })}</Notice>}
      <LimitRequests />
    </>
  );
}
