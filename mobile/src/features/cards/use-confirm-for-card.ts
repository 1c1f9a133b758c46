import type { Card, PlasticCard } from '@family/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../confirmation/confirmation';

export type NamedCard = Pick<Card, 'last4'> | PlasticCard;

/** Tells a person's two cards apart. It is null until the card has a number. */
export const cardName = (t: TFunction, card: NamedCard) =>
  card.last4 && t('delivery' in card ? 'plastic.endingIn' : 'card.endingIn', { last4: card.last4 });

/** `useConfirm` for an action on one card. The PIN sheet names the card. */
export function useConfirmForCard(card: NamedCard): ReturnType<typeof useConfirm> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const name = cardName(t, card);
  return (purpose, act) => confirm(name ? `${purpose}\n${name}` : purpose, act);
}
