import { fixedRateOf, type Jar, type JarDirection } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/headline';
import { Card, CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { useMay } from '../membership/use-account';
import { GoalProgress } from './goal-progress';
import { useLinkedJar } from './use-jars';

export function JarScreen() {
  const { t } = useTranslation();
  const query = useLinkedJar();
  return query.data ? (
    <JarDetails jar={query.data} />
  ) : (
    <MissingRecordScreen title={t('jars.one')} query={query} />
  );
}

function JarDetails({ jar }: { jar: Jar }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwner = useMay('manage');
  const { id, goal, goalOn, progress } = jar;
  const move = (direction: JarDirection) =>
    router.push({ pathname: '/jars/[id]/move', params: { id, direction } });

  return (
    <Screen
      title={t('jars.one')}
      action={
        isOwner && (
          <IconButton
            icon="edit"
            label={t('jars.edit')}
            onPress={() => router.push(`/jars/${id}/edit`)}
          />
        )
      }
      footer={
        isOwner && (
          <ButtonRow>
            <Button label={t('jars.move.in')} onPress={() => move('in')} />
            <Button
              kind="second"
              label={t('jars.move.out')}
              disabled={jar.balanceCents === 0}
              onPress={() => move('out')}
            />
          </ButtonRow>
        )
      }
    >
      <Headline icon="jar" tone="brand" amount={format.money(jar.balanceCents)}>
        {jar.name}
      </Headline>
      {progress?.shortCents === 0 && (
        <Notice tone="good" icon="check">
          {t('jars.reached')}
        </Notice>
      )}
      {goal && (
        <>
          <GoalProgress jar={jar} />
          <Card>
            {progress ? (
              <Fact label={t('jars.short')} value={format.money(progress.shortCents)} />
            ) : (
              <Fact label={t('jars.goalAmount')} value={format.money(goal.minor, goal.currency)} />
            )}
            {goalOn && <Fact label={t('jars.by')} value={format.calendarMonth(goalOn)} />}
            {progress?.monthlyCents ? (
              <Fact
                strong
                label={t('jars.eachMonth')}
                value={format.money(progress.monthlyCents)}
              />
            ) : null}
          </Card>
          {progress && !fixedRateOf(goal.currency) && <Caption>{t('jars.atTodaysRate')}</Caption>}
        </>
      )}
      {isOwner && (
        <CardList>
          {!goal && (
            <LinkRow to={`/jars/${id}/edit`} badge={{ icon: 'edit' }} title={t('jars.setGoal')} />
          )}
          <LinkRow
            to={`/plans/new?jar=${id}`}
            badge={{ icon: 'plan' }}
            title={t('jars.fillByPlan')}
          />
        </CardList>
      )}
      <Caption>{t('jars.about')}</Caption>
    </Screen>
  );
}
