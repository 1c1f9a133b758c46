import type { Plan } from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { wasRefused } from '../../api/failures';
import { newId } from '../../api/new-id';
import { useWrite } from '../../api/use-write';
import { deviceTimeZone, today } from '../../ui/format';
import { Divider } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { WriteButton } from '../connection/notices';
import { useLinkedJar } from '../jars/use-jars';
import { useAccountId } from '../membership/use-account';
import { AutomaticFields, useAuthorizationText } from './automatic-fields';
import { LineFields } from './line-fields';
import { ScheduleFields } from './schedule-fields';
import { usePlanDraft } from './use-plan-draft';
import { useLinesInWords, usePlanInUrl } from './use-plans';

export const NewPlanScreen = () => <PlanForm />;

export function EditPlanScreen() {
  const { query, plan } = usePlanInUrl();
  const { t } = useTranslation();
  return plan ? (
    <PlanForm plan={plan} />
  ) : (
    <MissingRecordScreen title={t('plans.edit')} query={query} />
  );
}

function PlanForm({ plan }: { plan?: Plan }) {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const accountId = useAccountId();
  const draft = usePlanDraft(plan, useLinkedJar('jar').data);
  const [id] = useState(() => plan?.id ?? newId());
  const guard = useUnsavedChangesGuard(draft.edits);
  const maxCents = draft.isAutomatic ? draft.most.stated?.minor : undefined;
  const authorization = useAuthorizationText(maxCents);
  const purpose = [
    maxCents ? t('plans.authorizePurpose', { cents: maxCents }) : t('plans.save'),
    useLinesInWords(draft.lines),
    maxCents && draft.schedule.repeat === 'payday'
      ? t('plans.afterEachPay', { cents: draft.above.stated?.minor ?? 0 })
      : t(`plans.repeats.${draft.schedule.repeat}`),
    maxCents && draft.days[0] === today() && t('plans.firstRunToday'),
    maxCents && draft.isMostTooLow && t('plans.overMost'),
    // The form has these terms too, but they can be below the fold.
    authorization && `\n${authorization}`,
  ]
    .filter(Boolean)
    .join('\n');

  function showLatestIfStale(error: unknown): never {
    if (wasRefused(error, 'changed_elsewhere')) draft.discard();
    throw error;
  }

  const save = useWrite(async () => {
    const fields = draft.read();
    const saved =
      fields &&
      (await confirm(purpose, (confirmation) =>
        api.plans.save.call({
          ...fields,
          id,
          accountId,

          timeZone: deviceTimeZone(),
          confirmation,
        }),
      ).catch(showLatestIfStale));
    if (!saved) return;
    guard.release();
    toast(t('plans.saved'));
    router.back();
  });

  return (
    <Screen
      title={t(plan ? 'plans.edit' : 'plans.add')}
      footer={
        <WriteButton
          write={save}
          label={t(draft.isAutomatic ? 'plans.authorize' : 'plans.save')}
          onPress={save.run}
        />
      }
    >
      <LineFields draft={draft} />
      <Divider />
      <ScheduleFields draft={draft} />
      <AutomaticFields draft={draft} />
      {guard.question}
    </Screen>
  );
}
