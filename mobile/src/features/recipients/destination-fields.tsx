import {
  bankOfClabe,
  fieldsOf,
  type DestinationField,
  type FieldRule,
  type Institution,
  type RecipientFields,
} from '@family/core';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/field';
import { useBoundField } from '../../ui/form';
import { SelectField } from '../../ui/select';
import { DestinationWarning } from './destination-warning';
import { ScanButton } from './scan-button';

interface Props {
  control: Control<RecipientFields>;
  /** Tries to fill the form from a pasted message or a scanned code. Returns whether it could. */
  onPaste: (text: string) => boolean;
}

/** The fields for the recipient's wallet or bank account, as the corridor table lists them. */
export function DestinationFields({ control, onPaste }: Props) {
  const typed = useWatch({ control });
  const [currency, payoutType] = useWatch({ control, name: ['currency', 'payoutType'] });
  const fields = fieldsOf({ currency, payoutType });
  const valid = fields.flatMap(([name, rule]) => {
    const parsed = 'parse' in rule ? rule.parse(typed[name] ?? '', typed) : undefined;
    return parsed && !parsed.ok ? [] : [[name, parsed?.value ?? typed[name]]];
  });

  return (
    <>
      {fields.map(([name, rule]) => (
        <DestinationInput
          key={`${currency} ${name}`}
          control={control}
          name={name}
          rule={rule}
          onPaste={onPaste}
        />
      ))}
      <DestinationWarning about={Object.fromEntries(valid)} />
    </>
  );
}

/** The best-known banks come first. A short list keeps its own order. */
const optionsOf = (institutions: readonly Institution[]) =>
  [
    ...institutions.filter(({ shortName }) => shortName),
    ...institutions.filter(({ shortName }) => !shortName),
  ].map(({ code, name, shortName = name }) => ({
    value: code,
    label: shortName,
    detail: shortName === name ? undefined : name,
  }));

/** Nobody types this many characters at once. */
const SHORTEST_PASTE = 12;

function DestinationInput({
  control,
  name,
  rule,
  onPaste,
}: Props & { name: DestinationField; rule: FieldRule }) {
  const { t } = useTranslation();
  const { ref, value, onChange, onBlur, error } = useBoundField({ control, name });
  const hints: Partial<Record<DestinationField, string>> = t('recipients.hints', {
    returnObjects: true,
  });
  const bank = name === 'clabe' && bankOfClabe(value);
  const field = {
    label: t(`recipients.fields.${name}`),
    hint: bank ? t('recipients.clabeBank', { bank }) : hints[name],
    value,
    error,
  };

  if ('institutions' in rule)
    return <SelectField {...field} options={optionsOf(rule.institutions)} onChange={onChange} />;
  if ('choices' in rule) {
    const options = rule.choices.map((choice) => ({
      value: choice,
      label: t(`recipients.choices.${choice}`),
    }));
    return <SelectField<string> {...field} options={options} onChange={onChange} />;
  }

  function edit(text: string) {
    const isMessage =
      text.length - value.length >= SHORTEST_PASTE && /[a-z]{2}.*[\s:]|\s.*[a-z]{2}/i.test(text);
    if (!isMessage || !onPaste(text)) onChange(text);
  }
  return (
    <>
      <TextField
        {...field}
        ref={ref}
        onChangeText={edit}
        onBlur={onBlur}
        inputMode={rule.keypad}
        autoCapitalize="none"
        autoComplete="off"
      />
      {name === 'walletAddress' && (
        <ScanButton onScanned={(text) => (text.includes(':') && onPaste(text)) || onChange(text)} />
      )}
    </>
  );
}
