import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { useAccount, useMay } from '../account/use-account';
import { OfflineNotice } from '../connection/notices';
import { LimitRequests } from '../family/limit-requests';
import { SupportNotice } from '../help/ways-to-help';
import { DuePlans } from '../plans/due-plans';

/** Whatever needs the person's attention, above the rest of Home. */
export function AccountNotices() {
  const { t } = useTranslation();
  const { query, balanceCents = 0 } = useAccount();
  return (
    <>
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      {query.data?.status === 'frozen' && (
        <SupportNotice kind="frozen_account">{t('refusals.account_frozen')}</SupportNotice>
      )}
      {balanceCents < 0 && <Notice>{t('home.negative', { cents: -balanceCents })}</Notice>}
      <LimitRequests />
      {useMay('send') && <DuePlans />}
    </>
  );
}
