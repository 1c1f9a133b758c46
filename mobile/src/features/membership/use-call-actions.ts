import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useMe } from '../../api/me';
import type { ButtonProps } from '../../ui/button';
import { useMembership } from './use-account';
import { useMembers } from './use-members';

export const dial = (phone: string) => void Linking.openURL(`tel:${phone}`);

/** For a member: a button to call the owner, and one for each deputy. */
export function useCallActions(): ButtonProps[] {
  const { t } = useTranslation();
  const { id } = useMe();
  const isMember = useMembership()?.role === 'member';
  return (useMembers().data?.items ?? []).flatMap(({ userId, name, nickname, phone }) =>
    isMember && phone && userId !== id
      ? {
          icon: 'call',
          label: t('urgent.call', { name: nickname ?? name.replace(/ .*/, '') }),
          onPress: () => dial(phone),
        }
      : [],
  );
}
