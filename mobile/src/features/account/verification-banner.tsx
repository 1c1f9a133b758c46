import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { useMe } from './me';

export function VerificationBanner() {
  const { t } = useTranslation();
  const { kycRejection } = useMe();
  return kycRejection ? (
    <Notice
      tone="trouble"
      title={t('verification.rejected')}
      action={{ label: t('actions.tryAgain'), onPress: () => router.push('/onboarding/details') }}
    >
      {t(`verification.fix.${kycRejection}`)}
    </Notice>
  ) : (
    <Notice icon="clock" title={t('refusals.verification_pending')}>
      {t('verification.pendingText')}
    </Notice>
  );
}
