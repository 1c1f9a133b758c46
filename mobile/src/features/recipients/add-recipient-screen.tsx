import { DEFAULT_PURPOSE, type Recipient, type RecipientFields } from '@family/core';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDraft } from '../../api/drafts';
import { Button } from '../../ui/button';
import { toast } from '../../ui/toasts';
import { RecipientForm } from './recipient-form';
import { useCacheRecipient } from './use-recipients';

const commonest = {
  currency: 'PHP',
  payoutType: 'wallet',
  walletProvider: 'gcash',
  country: 'PH',
} as const;

/** Passes a newly added recipient back to the screen that opened the form. */
const addedAtom = atom<Recipient | null>(null);

/** Returns a function that opens the recipient form. `onAdded` is called after it is saved. */
export function useAddRecipient(onAdded: (recipient: Recipient) => void) {
  const [added, setAdded] = useAtom(addedAtom);
  const focused = useIsFocused();
  const take = useEffectEvent(onAdded);
  useEffect(() => {
    if (!added || !focused) return;
    setAdded(null);
    take(added);
  }, [added, focused, setAdded]);
  return () => router.push('/recipients/new?then=back');
}

const hasText = ({
  name,
  nickname,
  mobile,
  accountNumber,
  clabe,
  iban,
}: Partial<RecipientFields>) => [name, nickname, mobile, accountNumber, clabe, iban].some(Boolean);

export function AddRecipientScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const { then } = useLocalSearchParams();
  const remember = useCacheRecipient();
  const setAdded = useSetAtom(addedAtom);
  // The form is saved as a draft, because people leave it to look up a number.
  const draft = useDraft<Partial<RecipientFields>>('recipient');
  const [hasDraft, setHasDraft] = useState(draft.read() !== undefined);
  const [clearings, setClearings] = useState(0);

  function keep(fields: Partial<RecipientFields>) {
    draft.write(hasText(fields) ? fields : null);
    setHasDraft(hasText(fields));
  }

  function clear() {
    keep({});
    setClearings(clearings + 1);
  }

  function proceedWith(recipient: Recipient) {
    draft.clear();
    if (then !== 'back') return router.replace(`/send/${recipient.id}`);
    setAdded(recipient);
    router.back();
  }

  async function add(fields: RecipientFields) {
    const recipient = await api.recipients.create.call(fields);
    remember(recipient);
    toast(t('recipients.saved'));
    proceedWith(recipient);
  }

  return (
    <RecipientForm
      key={clearings}
      title={t('recipients.add')}
      action={hasDraft && <Button kind="link" label={t('recipients.clear')} onPress={clear} />}
      initial={{ purpose: DEFAULT_PURPOSE, ...(draft.read() ?? commonest) }}
      onEdit={keep}
      onSave={add}
      onChooseSaved={proceedWith}
    />
  );
}
