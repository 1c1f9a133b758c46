import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Notice } from '../../ui/notice';

export function VerificationBanner() {
  const { t } = useTranslation();
  const { kycState, kycRejection, frozenCents } = useMe();
  return (
    <>
      {kycState === 'rejected' ? (
        <Notice
          tone="trouble"
          title={t('verification.rejected')}
          action={{ label: t('actions.tryAgain'), onPress: () => router.push('/onboarding') }}
        >
          {t(`verification.fix.${kycRejection ?? 'other'}`)}
        </Notice>
      ) : (
        <Notice icon="clock" title={t('refusals.verification_pending')}>
          {t('verification.pendingText')}
        </Notice>
      )}
      {frozenCents !== null && (
        <Notice
          icon="shield"
          title={t('verification.moneyTitle', { cents: frozenCents })}
          action={{
            label: t('help.contact'),
            onPress: () => router.push('/help/new?kind=frozen_account'),
          }}
        >
          {t('verification.moneyText')}
        </Notice>
      )}
    </>
  );
}
