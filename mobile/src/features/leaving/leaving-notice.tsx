import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { useMe } from '../account/me';

export function LeavingNotice() {
  const { t } = useTranslation();
  const see = { label: t('leaving.seeHow'), onPress: () => router.push('/settings/deletion') };
  return useMe().isLeaving && <Notice action={see}>{t('leaving.underWay')}</Notice>;
}
