import { isVerified } from '@family/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Message } from '../../ui/placeholders';
import { TabScreen, TabTitle } from '../../ui/screen';
import { OwnAccountOffer } from './own-account-offer';
import { useMay, useMembership } from './use-account';
import { VerificationBanner } from './verification-banner';

/** Wraps a tab: resets it when the account or access changes, and explains a refusal. */
export function AccountTab({
  title,
  needs = 'view_own',
  children,
}: {
  title: string;
  needs?: 'view_own' | 'send';
  children: ReactNode;
}) {
  const { id, visibility } = useMembership() ?? {};
  return useMay(needs) ? (
    <Fragment key={`${id} ${visibility}`}>{children}</Fragment>
  ) : (
    <TabScreen top={<TabTitle>{title}</TabTitle>}>
      <NoAccess />
    </TabScreen>
  );
}

export function NoAccess() {
  const { t } = useTranslation();
  const { kycState, accounts } = useMe();
  if (!isVerified(kycState)) return <VerificationBanner />;
  if (accounts.length === 0) return <OwnAccountOffer title={t('account.none')} />;
  return (
    <Message icon="card" title={t('account.maySpendOnly')} text={t('account.maySpendOnlyText')} />
  );
}
