import { formatWholeMoney, remainingLimitMinor, targetMinorFor, type Account } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { HeroAmount } from '../../ui/hero';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Caption, Text } from '../../ui/text';
import { useAccount, useMembership } from '../membership/use-account';
import { useOwnMoney } from '../membership/use-own-currency';

/** The large figure on Home: what a member with a limit can spend, or otherwise the balance. */
export function MainFigure() {
  const { t } = useTranslation();
  const money = useOwnMoney();
  const { query, balanceCents } = useAccount();
  const spending = query.data?.spending;
  const role = useMembership()?.role;
  if (role === 'member' && query.data && spending?.limitCents !== null)
    return <AllowanceFigure account={query.data} />;

  const onlySpent = query.data?.balanceCents === null;
  const cents = onlySpent ? spending?.spentCents : balanceCents;
  return (
    <Column gap="none">
      <Row spread>
        <Caption colour="onHeroSoft">
          {t(onlySpent ? 'home.spentThisMonth' : 'home.balance')}
        </Caption>
        {role === 'owner' && (
          <Button
            kind="inlineOnHero"
            label={t('bank.title')}
            onPress={() => router.push('/bank')}
          />
        )}
      </Row>
      <HeroAmount>{cents === undefined ? '…' : money(cents)}</HeroAmount>
    </Column>
  );
}

/** Shows "You can spend" only for an amount that would really be approved. */
function AllowanceFigure({ account: { spending, status } }: { account: Account }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { simpleView, ownerName = '' } = useMembership() ?? {};
  const { balanceCents, spendableCents } = useAccount();
  const kind = simpleView ? 'large' : 'body';

  if (spendableCents === undefined) {
    return (
      <Column gap="tight" accessible>
        <Text kind="title" colour="onHero">
          {t('home.balanceIsLow')}
        </Text>
        <Text colour="onHeroSoft">{t('home.balanceIsLowText', { name: ownerName })}</Text>
      </Column>
    );
  }

  const { local, limitCents, balanceIsLow, card } = spending;
  const until = { day: format.dayOfYear(spending.resetsOn), cents: spendableCents };
  const amount = local
    ? formatWholeMoney(
        balanceIsLow
          ? targetMinorFor(spendableCents, local)
          : Math.max(remainingLimitMinor(local), 0),
        { currency: local.currency, locale: format.locale },
      )
    : format.money(spendableCents);
  const canSpend = local ? 'home.canSpendAbout' : 'home.canSpend';
  return (
    <>
      <Column gap="none" accessible>
        <Text kind={kind} colour="onHeroSoft">
          {t(status !== 'active' || card?.state !== 'active' ? 'home.leftWhileFrozen' : canSpend)}
        </Text>
        <HeroAmount giant={simpleView}>{amount}</HeroAmount>
        <Text kind={kind} colour="onHeroSoft">
          {t(local && !simpleView ? 'home.untilWithDollars' : 'home.until', until)}
        </Text>
      </Column>
      <ProgressBar onHero done={spendableCents} of={limitCents ?? spendableCents} />
      {balanceCents !== undefined && !simpleView && (
        <Caption colour="onHeroSoft">{t('home.familyBalance', { cents: balanceCents })}</Caption>
      )}
    </>
  );
}
