import {
  DEFAULT_PURPOSE,
  destinationKey,
  isDomestic,
  recipientFields,
  type Recipient,
  type RecipientFields,
} from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDraft } from '../../api/drafts';
import { Button } from '../../ui/button';
import { toast } from '../../ui/toasts';
import { ChoosePlace } from './choose-place';
import { blankDestination, type Place } from './places';
import { RecipientForm } from './recipient-form';
import { useCacheRecipient } from './use-recipients';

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
  walletProvider: _wallet,
  documentType: _document,
  ...typed
}: Partial<RecipientFields>) => Boolean(typed.name || typed.nickname || destinationKey(typed));

const fieldsFor = ({
  currency,
  country,
}: Pick<Place, 'currency' | 'country'>): Partial<RecipientFields> => ({
  ...recipientFields.cast(blankDestination(currency), { assert: false }),
  country,
  // Dollars mostly go to a landlord, who must not count as a relative in the year's summary.
  ...(isDomestic(currency) && { purpose: 'bills' }),
});

export function AddRecipientScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const { then, own } = useLocalSearchParams();
  const remember = useCacheRecipient();
  const name = useQuery(api.identity.me.queryOptions()).data?.legalName ?? undefined;
  const setAdded = useSetAtom(addedAtom);
  // The form is saved as a draft, because people leave it to look up a number.
  const draft = useDraft<Partial<RecipientFields>>('recipient');
  const [hasDraft, setHasDraft] = useState(draft.read() !== undefined);
  const [initial, setInitial] = useState<Partial<RecipientFields> | undefined>(
    own && draft.read()?.purpose !== 'self'
      ? { ...fieldsFor({ currency: 'USD', country: 'US' }), name, purpose: 'self' }
      : draft.read(),
  );

  function keep(fields: Partial<RecipientFields>) {
    draft.write(hasText(fields) ? fields : null);
    setHasDraft(hasText(fields));
  }

  function clear() {
    keep({});
    setInitial(undefined);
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

  if (!initial) return <ChoosePlace onChoose={(place) => setInitial(fieldsFor(place))} />;
  return (
    <RecipientForm
      title={t('recipients.add')}
      action={hasDraft && <Button kind="link" label={t('recipients.clear')} onPress={clear} />}
      initial={{ purpose: DEFAULT_PURPOSE, ...initial }}
      onEdit={keep}
      onSave={add}
      onChooseSaved={proceedWith}
    />
  );
}
