import { router } from 'expo-router';
import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { useMe } from '../account/me';

/** Survives sign-out, so that the sign-in screen can explain that the person's data was deleted. */
export const isLeavingAtom = atom(false);

export function LeavingNotice() {
  const { t } = useTranslation();
  const { isLeaving } = useMe();
  const remember = useSetAtom(isLeavingAtom);
  useEffect(() => remember(isLeaving), [remember, isLeaving]);

  const see = { label: t('leaving.seeHow'), onPress: () => router.push('/settings/deletion') };
  return isLeaving && <Notice action={see}>{t('leaving.underWay')}</Notice>;
}
