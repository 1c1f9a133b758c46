import { displayName, isDomestic, suggestedMaxCents } from '@family/core';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../ui/facts';
import { today, useFormat } from '../../ui/format';
import { Card, CardList, Column } from '../../ui/layout';
import { ToggleRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { StatedAmountField } from '../../ui/stated-amount-field';
import { Caption, Heading } from '../../ui/text';
import { useTerms } from '../membership/use-terms';
import { FiguresCard } from '../transfers/figures';
import type { PlanDraft } from './use-plan-draft';

const DATES_SHOWN = 3;

/** The choice to let a plan run by itself, with the estimates and terms that its person agrees to. */
export function AutomaticFields({ draft }: { draft: PlanDraft }) {
  const { t } = useTranslation();
  const { isAutomatic, estimate, most } = draft;
  const authorization = useAuthorizationText(most.stated?.minor);

  return (
    <>
      <CardList>
        <ToggleRow
          title={t('plans.sendAutomatically')}
          subtitle={t(isAutomatic ? 'plans.byItself' : 'plans.whileOff')}
          on={isAutomatic}
          onChange={draft.setAutomatic}
        />
      </CardList>
      {isAutomatic && (
        <>
          <StatedAmountField
            label={t('plans.most')}
            hint={estimate && t('plans.mostHint', { cents: estimate.costCents })}
            amount={most}
          />
          {estimate && draft.isMostTooLow && (
            <Notice
              action={{
                label: t('plans.raiseTo', { cents: suggestedMaxCents(estimate.costCents) }),
                onPress: draft.suggestMost,
              }}
            >
              {t('plans.mostTooLow')}
            </Notice>
          )}

          {estimate?.sends
            .filter(({ targetCurrency }) => !isDomestic(targetCurrency))
            .map((send) => (
              <Column key={send.recipientId} gap="tight">
                <Heading>{t('plans.estimateFor', { name: displayName(send.recipient) })}</Heading>
                <FiguresCard of={send} />
              </Column>
            ))}
          <NextDates days={draft.days.slice(0, DATES_SHOWN)} />
          {authorization && <Caption>{authorization}</Caption>}
        </>
      )}
    </>
  );
}

function NextDates({ days }: { days: string[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (days.length === 0) return null;
  return (
    <>
      <Card>
        <Fact label={t('plans.nextDates')} value={days.map(format.shortDay).join(' · ')} />
      </Card>
      {days[0] === today() && <Notice>{t('plans.firstRunToday')}</Notice>}
    </>
  );
}

/** What a person agrees to by letting a plan spend up to `cents` on each run. */
export function useAuthorizationText(cents: number | undefined) {
  const { t } = useTranslation();
  const providerName = useTerms().data?.providerName;
  return cents && providerName ? t('plans.authorization', { providerName, cents }) : null;
}
