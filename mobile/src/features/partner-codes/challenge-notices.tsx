import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';

export function ChallengeNotices() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMe().challenges.map(({ id, about, minor, currency, counterparty }) => (
    <Notice
      key={id}
      icon="clock"
      action={{ label: t('challenge.enter'), onPress: () => router.push(`/challenges/${id}`) }}
    >
      {t(`challenge.waiting.${about}`, {
        amount: format.money(minor, currency),
        name: counterparty,
      })}
    </Notice>
  ));
}
