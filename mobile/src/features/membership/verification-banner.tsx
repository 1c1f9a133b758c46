import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Notice } from '../../ui/notice';

/** What to say about a rejected identity check, and what the person can do next. */
export function useRejection() {
  const { t } = useTranslation();
  const { kycRejection, kycNeeds } = useMe();
  const isIncomplete = kycRejection === 'details_missing';
  return {
    tone: isIncomplete ? 'notice' : 'trouble',
    title: t(isIncomplete ? 'verification.incomplete' : 'verification.rejected'),
    text: t(`verification.fix.${kycRejection ?? 'other'}`),
    action:
      kycRejection === 'refused'
        ? { label: t('help.contact'), onPress: () => router.push('/help/new') }
        : {
            label: t(kycNeeds.length > 0 ? 'actions.continue' : 'actions.tryAgain'),
            onPress: () => router.push('/onboarding'),
          },
  } as const;
}

export function VerificationBanner() {
  const { t } = useTranslation();
  const { kycState, frozenCents } = useMe();
  const { text, ...rejection } = useRejection();

  return (
    <>
      {kycState === 'rejected' ? (
        <Notice {...rejection}>{text}</Notice>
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
