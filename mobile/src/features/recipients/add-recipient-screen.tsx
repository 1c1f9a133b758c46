import type { RecipientFields } from '@family/core';
import { router } from 'expo-router';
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

export function AddRecipientScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const remember = useRemember();

  async function add(fields: RecipientFields) {
    const recipient = await api.recipients.create.call(fields);
    remember(recipient);
    toast(t('recipients.saved'));
    router.replace(`/send/${recipient.id}`);
  }
  return <RecipientForm title={t('recipients.add')} initial={commonest} onSave={add} />;
}
