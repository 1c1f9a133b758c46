import type { Plan } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Button, IconButton } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Card, CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';
import { AskFirstButton } from '../confirmation/ask-first';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { FailureNotice, OfflineNotice, WriteToggle } from '../connection/notices';
import { RecipientRow } from '../recipients/recipient-row';
import { statedAmountOf } from '../transfers/prepared-sends';
import {
  costsTooMuch,
  openLinesOf,
  reviewPlan,
  useLinesInWords,
  usePlanInUrl,
  useRestart,
  useUndoSkip,
} from './use-plans';
import { useWaitingReason } from './waiting-reason';

export function PlanScreen() {
  const { query, plan } = usePlanInUrl();
  const { t } = useTranslation();
  return plan ? (
    <OnePlan plan={plan} />
  ) : (
    <MissingRecordScreen title={t('plans.plan')} query={query} />
  );
}

function OnePlan({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plans } = useApi();
  const { id, state, dueOn, aboveCents, lostRecipient } = plan;

  const owed = useLinesInWords(openLinesOf(plan));
  const reason = useWaitingReason(plan);
  const restart = useRestart(plan);
  const isRetry = plan.undelivered.length > 0;
  const automaticText =
    plan.runsByItself || state === 'paused' ? 'plans.byItself' : 'plans.asksOnce';
  const skipLabel = t(state === 'due' ? 'plans.skip' : 'plans.skipNext');
  const pause = useWrite((on: boolean) =>
    on
      ? plans.pause.call({ id, on })
      : restart((confirmation) => plans.pause.call({ id, on, confirmation })),
  );

  return (
    <Screen
      title={t('plans.plan')}
      action={
        <IconButton
          icon="edit"
          label={t('plans.edit')}
          onPress={() => router.push(`/plans/${id}/edit`)}
        />
      }
      footer={
        <>
          <OfflineNotice />
          {dueOn && state !== 'due' && !isRetry && (
            <Caption align="center">{t('plans.insteadOf', { day: dueOn })}</Caption>
          )}
          <Button
            label={t(state === 'due' || isRetry ? 'plans.review' : 'plans.sendNow')}
            disabled={pause.offline || lostRecipient}
            onPress={() => reviewPlan(plan)}
          />
        </>
      }
    >
      {lostRecipient && <Notice>{t('plans.lostRecipient')}</Notice>}
      {reason && <Notice title={t('plans.notSentYet')}>{reason}</Notice>}
      {costsTooMuch(plan) && (
        <Notice
          action={{ label: t('plans.changeMost'), onPress: () => router.push(`/plans/${id}/edit`) }}
        >
          {t('plans.overMost')}
        </Notice>
      )}
      {isRetry && <Notice title={t('plans.undelivered')}>{owed}</Notice>}
      <CardList>
        {plan.sends.map((send) => {
          const { minor, currency } = statedAmountOf(send);
          return (
            <RecipientRow
              key={send.recipientId}
              recipient={send.recipient}
              value={
                <Text kind="strong" figures>
                  {format.money(minor, currency)}
                </Text>
              }
            />
          );
        })}
        {plan.savings.map(({ jarId, jarName, amountCents }) => (
          <ListRow
            key={jarId}
            badge={{ icon: 'jar' }}
            title={jarName}
            subtitle={t('jars.one')}
            value={
              <Text kind="strong" figures>
                {format.money(amountCents)}
              </Text>
            }
          />
        ))}
      </CardList>
      <Card>
        <Fact label={t('plans.when')} value={t(`plans.repeats.${plan.repeat}`)} />
        {aboveCents !== null && <Fact label={t('plans.above')} value={format.money(aboveCents)} />}
        {dueOn && !isRetry && (
          <Fact
            label={t(state === 'due' ? 'plans.states.due' : 'plans.next')}
            value={format.weekday(dueOn)}
          />
        )}
        {plan.costCents !== null && !isRetry && (
          <Fact label={t('plans.costToday')} value={format.money(plan.costCents)} />
        )}
        {plan.automatic && (
          <Fact label={t('plans.most')} value={format.money(plan.automatic.maxCents)} />
        )}
        <Caption>{t(plan.automatic ? automaticText : 'plans.notByItself')}</Caption>
      </Card>
      <CardList>
        <WriteToggle
          write={pause}
          on={state === 'paused'}
          title={t('plans.pause')}
          subtitle={t('plans.pauseText')}
        />
      </CardList>
      <History plan={plan} />
      {(dueOn ?? plan.runsByItself) && (
        <AskFirstButton
          // The key closes the dialog if another device sends or skips this occurrence first.
          key={plan.occurrenceId}
          kind="second"
          label={isRetry ? t('plans.skipRetry') : skipLabel}
          question={
            dueOn
              ? t('plans.skipQuestion', { day: format.dayOfYear(dueOn) })
              : t('plans.skipPayQuestion')
          }
          consequence={t(plan.automatic ? 'plans.skipRun' : 'plans.skipConsequence')}
          act={() => plans.skip.call({ id, occurrenceId: plan.occurrenceId })}
        />
      )}
      <AskFirstButton
        icon="delete"
        label={t('plans.delete')}
        question={t('plans.deleteQuestion')}
        consequence={t('plans.deleteConsequence')}
        act={() => plans.remove.call({ id }).then(() => router.back())}
      />
    </Screen>
  );
}

const SHOWN_OCCURRENCES = 6;

function History({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { skipped, undo } = useUndoSkip(plan);
  if (plan.history.length === 0) return null;
  return (
    <Card>
      <Heading>{t('plans.history')}</Heading>
      {plan.history.slice(0, SHOWN_OCCURRENCES).map(({ id, dueOn, outcome }) => (
        <Fact
          key={id}
          label={t('plans.dueOn', { day: format.dayOfYear(dueOn) })}
          value={t(`plans.outcomes.${outcome}`)}
        />
      ))}
      <FailureNotice error={undo.error} />
      {skipped && (
        <Button
          kind="second"
          icon="undo"
          label={t('plans.undoSkip')}
          busy={undo.busy}
          disabled={undo.offline}
          onPress={undo.run}
        />
      )}
    </Card>
  );
}
