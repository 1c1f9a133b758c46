import {
  destinationKey,
  everydayName,
  recipientFields,
  type Recipient,
  type RecipientFields,
} from '@family/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { toast } from '../../ui/toasts';
import { AskFirstButton } from '../confirmation/ask-first';
import { useConfirm } from '../confirmation/confirmation';
import { useTypingGuard } from '../confirmation/use-typing-guard';
import { AbsentScreen } from '../connection/absent-screen';
import { RecipientForm } from './recipient-form';
import { useRecipient, useRemember } from './use-recipients';

export function EditRecipientScreen() {
  const { t } = useTranslation();
  const query = useRecipient(useLocalSearchParams<{ id: string }>().id);
  return query.data ? (
    <EditRecipient recipient={query.data} />
  ) : (
    <AbsentScreen title={t('recipients.edit')} query={query} />
  );
}

function EditRecipient({ recipient }: { recipient: Recipient }) {
  const { t } = useTranslation();
  const { recipients } = useApi();
  const confirm = useConfirm();
  const remember = useRemember();
  const { id } = recipient;
  const name = everydayName(recipient);
  const [typed, setTyped] = useState<Partial<RecipientFields>>(() =>
    recipientFields.cast(recipient),
  );
  const guard = useTypingGuard(typed);

  function leave(outcome: string) {
    guard.release();
    toast(outcome);
    router.back();
  }

  async function save(fields: RecipientFields) {
    const saved =
      destinationKey(fields) === destinationKey(recipient)
        ? await recipients.rename.call({ ...fields, id })
        : await confirm(t('recipients.confirmChange', { name }), (confirmation) =>
            recipients.replace.call({ ...fields, id, confirmation }),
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
    <RecipientForm title={t('recipients.edit')} initial={typed} onEdit={setTyped} onSave={save}>
      <AskFirstButton
        icon="delete"
        label={t('recipients.delete')}
        question={t('recipients.deleteQuestion', { name })}
        consequence={t('recipients.deleteConsequence')}
        act={remove}
      />
      {guard.question}
    </RecipientForm>
  );
}
