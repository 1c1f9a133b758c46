import {
  destinationKey,
  displayName,
  recipientFields,
  type Recipient,
  type RecipientFields,
} from '@family/core';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { useRecipients } from './use-recipients';

interface AlreadySavedProps {
  control: Control<RecipientFields>;
  besides?: Recipient;
  onChoose?: (recipient: Recipient) => void;
}

/** Warns as soon as the account being typed matches a recipient who is already saved. */
export function AlreadySaved({ control, besides, onChoose }: AlreadySavedProps) {
  const { t } = useTranslation();
  const others = useRecipients().data?.items.filter(({ id }) => id !== besides?.id);
  // Normalise the number as saving would, even though the rest of the form may still be empty.
  const typed = destinationKey(recipientFields.cast(useWatch({ control }), { assert: false }));
  const same = others?.find((other) => destinationKey(other) === typed);
  if (!same) return null;

  const name = displayName(same);
  const choose = onChoose && {
    label: t('recipients.useSaved', { name }),
    onPress: () => onChoose(same),
  };
  return <Notice action={choose}>{t('recipients.alreadySaved', { name })}</Notice>;
}
