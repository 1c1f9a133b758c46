import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { HeroChip } from '../../ui/hero';
import { useRewards } from './use-rewards';

export function RewardsChip() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useRewards();
  if (!data) return null;
  const label = t('rewards.thisMonth', {
    cents: data.months.at(-1)?.cents ?? 0,
    rate: format.percent(data.rate),
  });
  return <HeroChip icon="rewards" label={label} onPress={() => router.push('/rewards')} />;
}
