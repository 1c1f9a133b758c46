import { displayName, MAX_PLAN_SENDS, type Plan } from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { wasRefused } from '../../api/failures';
import { newId } from '../../api/new-id';
import { useWrite } from '../../api/use-write';
import { Button, IconButton } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { deviceTimeZone } from '../../ui/format';
import { CardList, Column, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { StatedAmountField } from '../../ui/stated-amount-field';
import { Caption, Heading } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { WriteButton } from '../connection/notices';
import { useAccountId } from '../membership/use-account';
import { useAddRecipient } from '../recipients/add-recipient-screen';
import { RecipientRow } from '../recipients/recipient-row';
import { useRecipients } from '../recipients/use-recipients';
import { typedAmountFrom } from '../transfers/prepared-sends';
import { ScheduleFields } from './schedule-fields';
import { usePlanDraft, type PlanDraft } from './use-plan-draft';
import { usePlanInUrl, useSendsInWords } from './use-plans';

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
  const draft = usePlanDraft(plan);
  const [id] = useState(() => plan?.id ?? newId());
  const guard = useUnsavedChangesGuard(draft.edits);
  const typed = draft.sends.flatMap(({ recipientId, recipient, amount: { stated } }) =>
    stated ? { recipientId, recipient, ...typedAmountFrom(stated) } : [],
  );
  const purpose = [
    t('plans.save'),
    useSendsInWords(typed),
    t(`plans.repeats.${draft.schedule.repeat}`),
  ].join('\n');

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
      footer={<WriteButton write={save} label={t('plans.save')} onPress={save.run} />}
    >
      <Heading>{t('plans.who')}</Heading>
      {draft.sends.map(({ recipientId, recipient, amount, remove }) => {
        const name = displayName(recipient);
        return (
          <Column key={recipientId} gap="tight">
            <RecipientRow
              recipient={recipient}
              control={
                <IconButton
                  icon="close"
                  colour="soft"
                  label={t('plans.takeOut', { name })}
                  onPress={remove}
                />
              }
            />
            <StatedAmountField label={t('plans.amountFor', { name })} amount={amount} />
          </Column>
        );
      })}
      <AddSomeone draft={draft} />
      {draft.lacksSends && <FieldError>{t('problems.nobody')}</FieldError>}
      <Divider />
      <ScheduleFields draft={draft} />
      <Caption>{t('plans.neverByItself')}</Caption>
      {guard.question}
    </Screen>
  );
}

function AddSomeone({ draft: { sends, add } }: { draft: PlanDraft }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const others = useRecipients().data?.items.filter(
    ({ id }) => !sends.some(({ recipientId }) => recipientId === id),
  );
  const addNew = useAddRecipient((recipient) => {
    if (!sends.some(({ recipientId }) => recipientId === recipient.id)) add(recipient);
  });
  const closeAnd = (act: () => void) => () => {
    setChoosing(false);
    act();
  };

  return (
    <>
      {sends.length < MAX_PLAN_SENDS && (
        <Button
          kind="second"
          icon="add"
          label={t('plans.addSomeone')}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <Sheet title={t('plans.addSomeone')} onClose={() => setChoosing(false)}>
          <CardList>
            {others?.map((recipient) => (
              <RecipientRow
                key={recipient.id}
                recipient={recipient}
                onPress={closeAnd(() => add(recipient))}
              />
            ))}
            <ListRow
              badge={{ icon: 'add' }}
              title={t('plans.someoneNew')}
              onPress={closeAnd(addNew)}
            />
          </CardList>
        </Sheet>
      )}
    </>
  );
}
