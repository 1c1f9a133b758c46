import { formatWholeMoney, localMinorOf } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { HeroAmount } from '../../ui/hero';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Caption, Text } from '../../ui/text';
import { useAccount, useMembership } from '../account/use-account';

/** For a member with a limit, what they can spend and until when. For others, the balance if they see it. */
export function LeadingFigure() {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, simpleView } = useMembership() ?? {};
  const { query, balanceCents, spendableCents } = useAccount();
  const spending = query.data?.spending;

  if (
    role === 'owner' ||
    !spending ||
    spending.limitCents === null ||
    spendableCents === undefined
  ) {
    const onlySpent = query.data?.balanceCents === null;
    const cents = onlySpent ? spending?.spentCents : balanceCents;
    return (
      <Column gap="none" accessible>
        <Caption colour="onHeroSoft">
          {t(onlySpent ? 'home.spentThisMonth' : 'home.balance')}
        </Caption>
        <HeroAmount>{cents === undefined ? '…' : format.money(cents)}</HeroAmount>
      </Column>
    );
  }

  const { local, monthlyLimit, limitCents } = spending;
  const until = { day: format.dayOfYear(spending.resetsOn), cents: spendableCents };
  const amount = local
    ? formatWholeMoney(localMinorOf(spendableCents, local.rate, monthlyLimit), {
        currency: local.currency,
        locale: format.locale,
      })
    : format.money(spendableCents);
  const kind = simpleView ? 'large' : 'body';
  return (
    <>
      <Column gap="none" accessible>
        <Text kind={kind} colour="onHeroSoft">
          {t(local ? 'home.canSpendAbout' : 'home.canSpend')}
        </Text>
        <HeroAmount giant={simpleView}>{amount}</HeroAmount>
        <Text kind={kind} colour="onHeroSoft">
          {t(local ? 'home.untilWithDollars' : 'home.until', until)}
        </Text>
      </Column>
      <ProgressBar onHero done={spendableCents} of={limitCents} />
      {balanceCents !== undefined && !simpleView && (
        <Caption colour="onHeroSoft">{t('home.familyBalance', { cents: balanceCents })}</Caption>
      )}
    </>
  );
}
