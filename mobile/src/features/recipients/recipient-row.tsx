import { displayName, institutionOf, lastFourOf, type RecipientDetails } from '@family/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';

interface RecipientRowProps {
  recipient: RecipientDetails;
  value?: ReactNode;
  control?: ReactNode;
  onPress?: () => void;
}

export function RecipientRow({ recipient, ...row }: RecipientRowProps) {
  const { t } = useTranslation();
  const name = displayName(recipient);
  const where = institutionOf(recipient) ?? t(`currencies.${recipient.currency}.name`);
  return (
    <ListRow
      badge={{ initialOf: name, tone: 'notice' }}
      title={name}
      subtitle={`${where} · ••••\u00A0${lastFourOf(recipient)}`}
      {...row}
    />
  );
}
