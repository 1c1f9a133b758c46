import type { Card } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../confirmation/confirmation';

/** `useConfirm` for an action on one card. The PIN sheet names the card. */
export function useConfirmForCard({ last4 }: Pick<Card, 'last4'>): ReturnType<typeof useConfirm> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (purpose, act) =>
    confirm(last4 ? `${purpose}\n${t('card.endingIn', { last4 })}` : purpose, act);
}
