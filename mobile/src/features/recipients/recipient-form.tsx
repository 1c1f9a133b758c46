import {
  compact,
  countryOfDestination,
  destinationKey,
  displayName,
  parseIban,
  payoutCurrencies,
  purposesFor,
  recipientFields,
  type PayoutCurrency,
  type Recipient,
  type RecipientFields,
} from '@family/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldProblemsOf } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { Field } from '../../ui/field';
import { FormCountry, FormSelect, FormText, useCheckedForm } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { WriteButton } from '../connection/notices';
import { DestinationFields } from './destination-fields';
import { useRecipients } from './use-recipients';

interface RecipientFormProps {
  title: string;
  action?: ReactNode;
  initial: Partial<RecipientFields>;
  /** The saved recipient that is being edited, kept up to date from the server. */
  editing?: Recipient;
  onEdit?: (fields: Partial<RecipientFields>) => void;
  onSave: (fields: RecipientFields) => Promise<void>;
  /** Called if the person picks an existing recipient with the same account instead. */
  onChooseSaved?: (recipient: Recipient) => void;
  children?: ReactNode;
}

const currencies = payoutCurrencies.map((value) => ({ value, label: value }));

export function RecipientForm({
  title,
  action,
  initial: given,
  editing,
  onEdit,
  onSave,
  onChooseSaved,
  children,
}: RecipientFormProps) {
  const { t } = useTranslation();
  const [opened] = useState(given);
  const saved = useMemo(() => editing && recipientFields.cast(editing), [editing]);
  const initial = saved ?? opened;
  const save = useWrite(onSave);
  const { control, submit, setValue, clearErrors } = useCheckedForm(recipientFields, {
    initial,
    saved,
    onEdit,
    problems: fieldProblemsOf(save.error),
  });
  const [currency, iban = ''] = useWatch({ control, name: ['currency', 'iban'] });

  // The country is set from the account details, until the person picks another.
  const parsed = parseIban(iban);
  const heldIn = countryOfDestination({ currency, iban: parsed.ok ? parsed.value : compact(iban) });
  const heldInAtFirst =
    initial.currency && countryOfDestination({ ...initial, currency: initial.currency });
  const likelyCountry = heldIn === heldInAtFirst ? initial.country : heldIn;
  useEffect(() => setValue('country', likelyCountry), [likelyCountry, setValue]);

  function chooseCurrency(chosen: PayoutCurrency) {
    setValue('currency', chosen, { shouldDirty: true });
    setValue('payoutType', chosen === 'PHP' && initial.payoutType ? initial.payoutType : 'bank', {
      shouldDirty: true,
    });
    clearErrors();
  }

  return (
    <Screen
      title={title}
      action={action}
      footer={
        <>
          {!save.busy && (
            <AlreadySaved control={control} besides={editing} onChoose={onChooseSaved} />
          )}
          <WriteButton write={save} label={t('recipients.save')} onPress={() => submit(save.run)} />
        </>
      }
    >
      <Field label={t('recipients.currency')} hint={t(`recipients.paidTo.${currency}`)}>
        <Segmented
          label={t('recipients.currency')}
          options={currencies}
          value={currency}
          onChange={chooseCurrency}
        />
      </Field>
      <DestinationFields control={control} />
      <FormText
        control={control}
        name="name"
        label={t('recipients.name')}
        hint={t('recipients.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        control={control}
        name="nickname"
        label={t('recipients.nickname')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormCountry control={control} name="country" label={t('recipients.country')} />
      <FormSelect
        control={control}
        name="purpose"
        label={t('recipients.purpose')}
        options={purposesFor(currency).map((value) => ({ value, label: t(`purposes.${value}`) }))}
      />
      {children}
    </Screen>
  );
}

interface AlreadySavedProps {
  control: Control<RecipientFields>;
  besides?: Recipient;
  onChoose?: (recipient: Recipient) => void;
}

/** Warns as soon as the account being typed matches a recipient who is already saved. */
function AlreadySaved({ control, besides, onChoose }: AlreadySavedProps) {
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
