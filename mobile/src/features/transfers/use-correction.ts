import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../membership/use-account';

export const correctionOf = (t: TFunction, recipientId: string) => ({
  label: t('recipients.correct'),
  onPress: () => router.push(`/recipients/${recipientId}`),
});

/** The button that edits a recipient. A member's own destination has none, since the owner looks after it. */
export function useCorrection(recipientId: string) {
  const { t } = useTranslation();
  return useAccount().query.data?.spending.ownRecipientId === recipientId
    ? undefined
    : correctionOf(t, recipientId);
}
