import {
  compact,
  countryOfDestination,
  parseIban,
  payoutCurrencies,
  recipientFields,
  type PayoutCurrency,
  type RecipientFields,
} from '@family/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldProblemsOf } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { Segmented } from '../../ui/segmented';
import { Field } from '../../ui/field';
import { FormCountry, FormText, useCheckedForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { WriteButton } from '../connection/notices';
import { DestinationFields } from './destination-fields';

interface RecipientFormProps {
  title: string;
  initial: Partial<RecipientFields>;
  onEdit?: (fields: Partial<RecipientFields>) => void;
  onSave: (fields: RecipientFields) => Promise<void>;
  children?: ReactNode;
}

const currencies = payoutCurrencies.map((value) => ({ value, label: value }));

export function RecipientForm({
  title,
  initial: given,
  onEdit,
  onSave,
  children,
}: RecipientFormProps) {
  const { t } = useTranslation();
  const [initial] = useState(given);
  const save = useWrite(onSave);
  const { control, submit, setValue, clearErrors, subscribe } = useCheckedForm(recipientFields, {
    initial,
    problems: fieldProblemsOf(save.error),
  });
  const [currency, iban = ''] = useWatch({ control, name: ['currency', 'iban'] });

  // The country follows the account, until the person picks another.
  const parsed = parseIban(iban);
  const heldIn = countryOfDestination({ currency, iban: parsed.ok ? parsed.value : compact(iban) });
  const heldInAtFirst =
    initial.currency && countryOfDestination({ ...initial, currency: initial.currency });
  const likelyCountry = heldIn === heldInAtFirst ? initial.country : heldIn;
  useEffect(() => setValue('country', likelyCountry), [likelyCountry, setValue]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && onEdit?.({ ...values }),
      }),
    [subscribe, onEdit],
  );

  function chooseCurrency(chosen: PayoutCurrency) {
    setValue('currency', chosen);
    setValue('payoutType', chosen === 'PHP' && initial.payoutType ? initial.payoutType : 'bank');
    clearErrors();
  }

  return (
    <Screen
      title={title}
      footer={
        <WriteButton write={save} label={t('recipients.save')} onPress={() => submit(save.run)} />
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
      {children}
    </Screen>
  );
}
