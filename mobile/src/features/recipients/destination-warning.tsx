import { destinationWarning } from '@family/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

export function DestinationWarning({ about }: { about: Parameters<typeof destinationWarning>[0] }) {
  const { t } = useTranslation();
  const doubt = destinationWarning(about);
  return doubt && <Notice>{t(`recipients.doubts.${doubt}`)}</Notice>;
}
