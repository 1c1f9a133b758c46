import {
  destinationKey,
  displayName,
  formatDestinationNumber,
  institutionOf,
  recipientFields,
  type Recipient,
  type RecipientFields,
} from '@family/core';
import { hashKey } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { toast } from '../../ui/toasts';
import { AskFirstButton } from '../confirmation/ask-first';
import { useConfirm } from '../confirmation/confirmation';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { isKnownKind, NeedsNewerApp } from './needs-newer-app';
import { RecipientForm } from './recipient-form';
import { useCacheRecipient, useRecipient } from './use-recipients';

export function EditRecipientScreen() {
  const { t } = useTranslation();
  const query = useRecipient(useLocalSearchParams<{ id: string }>().id);
  if (query.data && !isKnownKind(query.data)) return <NeedsNewerApp title={t('recipients.edit')} />;
  return query.data ? (
    <EditRecipient recipient={query.data} />
  ) : (
    <MissingRecordScreen title={t('recipients.edit')} query={query} />
  );
}

function EditRecipient({ recipient }: { recipient: Recipient }) {
  const { t } = useTranslation();
  const { recipients } = useApi();
  const confirm = useConfirm();
  const remember = useCacheRecipient();
  const { id, version, planCount } = recipient;
  const name = displayName(recipient);
  const [isEdited, setIsEdited] = useState(false);
  const guard = useUnsavedChangesGuard(isEdited);
  const fields = recipientFields.cast(recipient);
  const noteEdit = (typed: Partial<RecipientFields>) =>
    setIsEdited(hashKey([recipientFields.cast(typed, { assert: false })]) !== hashKey([fields]));

  function leave(outcome: string) {
    guard.release();
    toast(outcome);
    router.back();
  }

  async function save(edited: RecipientFields) {
    const account = [institutionOf(edited), formatDestinationNumber(edited)]
      .filter(Boolean)
      .join(' ');
    const saved =
      destinationKey(edited) === destinationKey(recipient)
        ? await recipients.rename.call({ ...edited, id, version })
        : await confirm(t('recipients.confirmChange', { name, account }), (confirmation) =>
            recipients.replace.call({ ...edited, id, version, confirmation }),
          );
    if (!saved) return;
    remember(saved);
    leave(t('recipients.saved'));
  }

  async function remove() {
    await recipients.remove.call({ id });
    leave(t('recipients.deleted'));
  }

  return (
    <RecipientForm
      title={t('recipients.edit')}
      initial={fields}
      editing={recipient}
      onEdit={noteEdit}
      onSave={save}
    >
      <AskFirstButton
        icon="delete"
        label={t('recipients.delete')}
        question={t('recipients.deleteQuestion', { name })}
        consequence={[
          t('recipients.deleteConsequence'),
          ...(planCount > 0 ? [t('recipients.deleteStopsPlans', { name })] : []),
        ].join(' ')}
        act={remove}
      />
      {guard.question}
    </RecipientForm>
  );
}
