import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { isLeavingAtom } from '../../api/session';
import { Notice } from '../../ui/notice';

export function LeavingNotice() {
  const { t } = useTranslation();
  const { isLeaving } = useMe();
  const remember = useSetAtom(isLeavingAtom);
  useEffect(() => remember(isLeaving), [remember, isLeaving]);

  const see = { label: t('leaving.seeHow'), onPress: () => router.push('/settings/deletion') };
  return isLeaving && <Notice action={see}>{t('leaving.underWay')}</Notice>;
}
