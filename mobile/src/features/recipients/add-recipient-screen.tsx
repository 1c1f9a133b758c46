import type { Recipient, RecipientFields } from '@family/core';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDraft } from '../../api/drafts';
import { Button } from '../../ui/button';
import { toast } from '../../ui/toasts';
import { RecipientForm } from './recipient-form';
import { useRemember } from './use-recipients';

const commonest = {
  currency: 'PHP',
  payoutType: 'wallet',
  walletProvider: 'gcash',
  country: 'PH',
} as const;

/** The recipient who was just added for the screen underneath, until that screen takes them. */
const addedAtom = atom<Recipient | null>(null);

/** Returns what opens the form. Once it is saved, the person is back here and `onAdded` is called. */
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
  const remember = useRemember();
  const setAdded = useSetAtom(addedAtom);
  // People leave to look a number up, and find the form as they left it.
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
      initial={draft.read() ?? commonest}
      onEdit={keep}
      onSave={add}
      onChooseSaved={proceedWith}
    />
  );
}
