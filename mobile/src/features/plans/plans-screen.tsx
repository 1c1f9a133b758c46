import type { Plan } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { Pill } from '../../ui/badge';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { CardList, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { useLinesInWords, usePlans } from './use-plans';

export function PlansScreen() {
  const { t } = useTranslation();
  const plans = usePlans();
  const online = useOnline();
  return (
    <Screen
      title={t('plans.title')}
      footer={
        <Button
          icon="add"
          label={t('plans.add')}
          disabled={!online}
          onPress={() => router.push('/plans/new')}
        />
      }
    >
      <OfflineNotice updatedAt={plans.dataUpdatedAt} />
      <Loaded query={plans}>
        {({ items }) =>
          items.length === 0 ? (
            <Message icon="plan" title={t('plans.addText')} text={t('plans.about')} />
          ) : (
            <CardList>
              {items.map((plan) => (
                <PlanRow key={plan.id} plan={plan} />
              ))}
            </CardList>
          )
        }
      </Loaded>
    </Screen>
  );
}

function PlanRow({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, state, repeat, dueOn } = plan;
  return (
    <ListRow
      badge={{ icon: 'plan' }}
      title={useLinesInWords(plan) || t('plans.plan')}
      subtitle={[
        t(`plans.repeats.${repeat}`),
        t(plan.automatic ? 'plans.automatic' : 'plans.youConfirm'),
      ].join(' · ')}
      below={
        <Row spread>
          {dueOn && <Caption>{format.dayOfYear(dueOn)}</Caption>}
          {state !== 'waiting' && (
            <Pill tone={state === 'due' ? 'notice' : 'brand'}>{t(`plans.states.${state}`)}</Pill>
          )}
        </Row>
      }
      onPress={() => router.push(`/plans/${id}`)}
    />
  );
}
