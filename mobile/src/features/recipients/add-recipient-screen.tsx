import type { RecipientFields } from '@family/core';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { toast } from '../../ui/toasts';
import { RecipientForm } from './recipient-form';
import { useRemember } from './use-recipients';

const commonest = {
  currency: 'PHP',
  payoutType: 'wallet',
  walletProvider: 'gcash',
  country: 'PH',
} as const;

// People leave to look a number up, and find the form as they left it.
const draftKey = ['recipient-draft'];

export function AddRecipientScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { then } = useLocalSearchParams();
  const remember = useRemember();

  async function add(fields: RecipientFields) {
    const recipient = await api.recipients.create.call(fields);
    remember(recipient);
    queryClient.removeQueries({ queryKey: draftKey });
    toast(t('recipients.saved'));
    if (then === 'back') router.back();
    else router.replace(`/send/${recipient.id}`);
  }
  return (
    <RecipientForm
      title={t('recipients.add')}
      initial={queryClient.getQueryData(draftKey) ?? commonest}
      onEdit={(fields) => queryClient.setQueryData(draftKey, fields)}
      onSave={add}
    />
  );
}
