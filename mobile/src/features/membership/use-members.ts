import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useAccountId } from './use-account';

/** The account's members, with the signed-in person's name replaced by "You". */
export function useMembers() {
  const { t } = useTranslation();
  const me = useMe();
  return useQuery(
    useApi().family.list.queryOptions({
      input: { accountId: useAccountId() },
      select: ({ items, former }) => ({
        former,
        items: items.map((member) =>
          member.userId === me.id ? { ...member, name: t('family.you') } : member,
        ),
      }),
    }),
  );
}
