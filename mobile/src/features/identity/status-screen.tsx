import { isVerified } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { OfflineNotice } from '../connection/notices';
import { useMembership } from '../membership/use-account';
import { useRejection, VerificationBanner } from '../membership/verification-banner';
import { PushNotice } from '../notifications/push-notice';

export function StatusScreen() {
  const { t } = useTranslation();
  const { kycState, kycComment } = useMe();
  const { action, ...rejection } = useRejection();
  const approved = isVerified(kycState);
  const membership = useMembership();

  const footer =
    kycState === 'rejected' ? (
      <Button {...action} />
    ) : (
      <Button
        kind={approved ? 'main' : 'second'}
        label={t('verification.goHome')}
        onPress={() => router.dismissTo('/')}
      />
    );
  return (
    <Screen title={t('verification.title')} footer={footer}>
      <OfflineNotice />
      <PushNotice />
      <Column fill centred>
        {kycState === 'none' && <VerificationBanner />}
        {approved && (
          <Message
            icon="check"
            tone="good"
            title={t('verification.approved')}
            text={
              membership &&
              t(`verification.approvedText.${membership.role}`, { name: membership.ownerName })
            }
          />
        )}
        {kycState === 'pending' && (
          <Message
            icon="clock"
            tone="notice"
            title={t('refusals.verification_pending')}
            text={t('verification.pendingText')}
          />
        )}
        {kycState === 'rejected' && <Message icon="alert" {...rejection} />}
      </Column>
      {kycComment && <Notice title={t('verification.reviewerSays')}>{kycComment}</Notice>}
    </Screen>
  );
}
