import { destinationDoubt } from '@family/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

export function Doubt({ about }: { about: Parameters<typeof destinationDoubt>[0] }) {
  const { t } = useTranslation();
  const doubt = destinationDoubt(about);
  return doubt && <Notice>{t(`recipients.doubts.${doubt}`)}</Notice>;
}
