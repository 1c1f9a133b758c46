import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HeroChip } from '../../ui/hero';
import { Notice } from '../../ui/notice';
import { useAccount, useMay } from '../membership/use-account';
import { useOwnMoney } from '../membership/use-own-currency';

export function SavingsChip() {
  const { t } = useTranslation();
  const cents = useAccount().query.data?.savedCents;
  return cents ? (
    <HeroChip icon="jar" label={t('jars.saved', { cents })} onPress={() => router.push('/jars')} />
  ) : null;
}

/** Explains a balance below zero, and offers to cover it from a jar if there are savings. */
export function NegativeBalanceNotice({ owedCents }: { owedCents: number }) {
  const { t } = useTranslation();
  const hasSavings = Boolean(useAccount().query.data?.savedCents);
  const cover = { label: t('jars.cover'), onPress: () => router.push('/jars') };
  return (
    <Notice action={useMay('manage') && hasSavings ? cover : undefined}>
      {t('home.negative', { amount: useOwnMoney()(owedCents) })}
    </Notice>
  );
}
