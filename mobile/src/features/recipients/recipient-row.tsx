import { displayName, institutionOf, lastFourOf, type RecipientDetails } from '@family/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';

interface RecipientRowProps {
  recipient: RecipientDetails;
  value?: ReactNode;
  control?: ReactNode;
  onPress?: () => void;
}

/** Tells a recipient's accounts apart, as in "GCash · •••• 4567". */
export function destinationLabelOf(t: TFunction, recipient: RecipientDetails): string {
  const where = institutionOf(recipient) ?? t(`currencies.${recipient.currency}.name`);
  return `${where} · ••••\u00A0${lastFourOf(recipient)}`;
}

export function RecipientRow({ recipient, ...row }: RecipientRowProps) {
  const { t } = useTranslation();
  const name = displayName(recipient);

  return (
    <ListRow
      badge={{ initialOf: name, tone: 'notice' }}
      title={name}
      subtitle={destinationLabelOf(t, recipient)}
      {...row}
    />
  );
}
