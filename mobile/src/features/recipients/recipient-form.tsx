import {
  corridorOf,
  countryOfDestination,
  DEFAULT_PURPOSE,
  destinationFields,
  destinationKey,
  destinationValuesOf,
  displayName,
  noDestination,
  payoutTypesOf,
  purposesFor,
  readPastedDetails,
  recipientFields,
  type Destination,
  type Recipient,
  type RecipientFields,
} from '@family/core';
import { getStringAsync } from 'expo-clipboard';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldProblemsOf } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { FormCountry, FormSelect, FormText, useCheckedForm } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { SelectField } from '../../ui/select';
import { WriteButton } from '../connection/notices';
import { DestinationFields } from './destination-fields';
import { blankDestination, usePlaces } from './places';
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
  const { control, submit, setValue, getValues, clearErrors } = useCheckedForm(recipientFields, {
    initial,
    saved,
    onEdit,
    problems: fieldProblemsOf(save.error),
  });
  const [currency, payoutType, country, iban, purpose] = useWatch({
    control,
    name: ['currency', 'payoutType', 'country', 'iban', 'purpose'],
  });
  const places = usePlaces();
  const placeIn = (where?: string) =>
    places.find((each) => each.currency === currency && each.country === where);
  const place = placeIn(country) ?? placeIn(countryOfDestination({ currency, iban }));
  const isInNoCountry = corridorOf(currency).countries.length === 0;
  const [pasteFailed, setPasteFailed] = useState(false);

  /** Moves the form to another destination. Numbers typed for another currency are cleared. */
  function fill(to: Destination & { name?: string }, where = countryOfDestination(to)) {
    const edited = { shouldDirty: true };
    const isElsewhere = to.currency !== currency;
    const values = {
      ...blankDestination(to.currency),
      ...(!isElsewhere && destinationValuesOf(getValues())),
      ...to,
    };
    for (const name of destinationFields) setValue(name, values[name] ?? '', edited);
    setValue('currency', to.currency, edited);
    setValue('payoutType', to.payoutType, edited);
    if (to.name) setValue('name', to.name, edited);
    if (isElsewhere) setValue('country', where, edited);
    if (purpose && !purposesFor(to.currency).includes(purpose))
      setValue('purpose', DEFAULT_PURPOSE, edited);
    clearErrors();
  }

  function choosePlace(value: string) {
    const chosen = places.find((each) => each.value === value);
    if (chosen && chosen.currency !== currency)
      fill(blankDestination(chosen.currency), chosen.country);
    else if (chosen?.country) setValue('country', chosen.country, { shouldDirty: true });
  }

  function paste(text: string): boolean {
    const found = readPastedDetails(text, { currency, payoutType });
    const isOffered = found !== null && places.some((each) => each.currency === found.currency);
    // A bank that was picked before may not be the one in the message, so it has to be picked again.
    if (isOffered) fill({ ...noDestination, ...found });
    return isOffered;
  }

  const pasteFromClipboard = () =>
    getStringAsync().then(
      (text) => setPasteFailed(!paste(text)),
      () => setPasteFailed(true),
    );

  const types = payoutTypesOf(currency).map((value) => ({
    value,
    label:
      corridorOf(currency).methods[value]?.rail === 'upi'
        ? t('rails.upi')
        : t(`recipients.payoutTypes.${value}`),
  }));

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
      <SelectField
        label={t('recipients.sendTo')}
        hint={t('recipients.theyReceive', { currency: t(`currencies.${currency}.name`) })}
        options={places}
        value={place?.value}
        onChange={choosePlace}
      />
      <Button
        kind="second"
        icon="copy"
        label={t('recipients.paste')}
        onPress={() => void pasteFromClipboard()}
      />
      {pasteFailed && <Notice>{t('recipients.nothingPasted')}</Notice>}
      {types.length > 1 && (
        <Segmented
          label={t('recipients.payoutType')}
          options={types}
          value={payoutType}
          onChange={(chosen) => fill({ currency, payoutType: chosen })}
        />
      )}
      <DestinationFields control={control} onPaste={paste} />
      <FormText
        control={control}
        name="name"
        label={t('recipients.name')}
        hint={isInNoCountry ? undefined : t('recipients.nameHint')}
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
      {isInNoCountry && (
        <FormCountry control={control} name="country" label={t('recipients.country')} />
      )}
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
