import { checked, countryCodes, describeProblem } from '@family/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, useMemo } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema, InferType } from 'yup';
import { TextField, type FieldProps, type InputProps } from './field';
import { SelectField, type Option } from './select';

interface FormOptions<Values> {
  initial?: DefaultValues<Values>;
  /** The saved record that the form edits. Fields that have not been edited follow it as it changes. */
  saved?: Values;
  /** Called with all the values, as typed, whenever one changes. */
  onEdit?: (values: Partial<Values>) => void;
  /** What the server found wrong, to show beside the fields. */
  problems?: Record<string, string>;
}

/** A form validated by the same schema as on the server. `submit` gives the cleaned values. */
export function useCheckedForm<Shape extends AnyObjectSchema>(
  shape: Shape,
  { initial, saved, onEdit, problems }: FormOptions<InferType<Shape>> = {},
) {
  const form = useForm<InferType<Shape>>({
    resolver: standardSchemaResolver(checked(shape)),
    defaultValues: initial,
    values: saved,
    resetOptions: { keepDirtyValues: true },
  });
  // react-hook-form tracks which fields were edited only if `dirtyFields` is read.
  const edited = saved && form.formState.dirtyFields;
  const { setError }: { setError(this: void, name: string, error: { message: string }): void } =
    form;
  const { subscribe } = form;
  const reportEdit = useEffectEvent((values: InferType<Shape>) => onEdit?.(values));
  useEffect(
    // The form changes its values in place, so each report is a copy.
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && reportEdit(structuredClone(values)),
      }),
    [subscribe],
  );
  useEffect(() => {
    for (const [name, message] of Object.entries(problems ?? {})) setError(name, { message });
  }, [problems, setError]);
  return {
    ...form,
    edited,
    submit: (onValid: (values: InferType<Shape>) => void) =>
      void form.handleSubmit((values) => onValid(values))(),
  };
}

export interface Bound<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** The props of a set of fields that one form has at its top level, and another inside a group. */
export interface NestedFields<Values extends FieldValues, Name> {
  control: Control<Values>;
  pathOf: (name: Name) => FieldPath<Values>;
}

export function useBoundField<Values extends FieldValues>({
  control,
  name,
}: Pick<Bound<Values>, 'control' | 'name'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message;
  const value: string = field.value ?? '';
  return { ...field, value, error: problem && describeProblem(t, problem) };
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & InputProps) {
  const { ref, value, onChange, onBlur, error } = useBoundField({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function FormSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & { options: Option<string>[] }) {
  const { value, onChange, error } = useBoundField({ control, name });
  return <SelectField value={value} onChange={onChange} error={error} {...props} />;
}

export const otherCountryNames: Partial<Record<string, string>> = {
  US: 'USA America',
  GB: 'UK Britain England',
  AE: 'UAE Dubai',
  CI: 'Ivory Coast',
  PH: 'Pilipinas',
  TR: 'Turkey',
};
const likeliest = ['US', 'PH', 'MX'];
const rank = (code: string) =>
  likeliest.includes(code) ? likeliest.indexOf(code) : likeliest.length;

export function FormCountry<Values extends FieldValues>(props: Bound<Values>) {
  const { t } = useTranslation();
  const options = useMemo(() => {
    // One shared collator, because on a phone `localeCompare` creates one for every comparison.
    const alphabet = new Intl.Collator();
    return countryCodes
      .map((code) => ({
        value: code,
        label: t(`countries.${code}`),
        alsoKnownAs: otherCountryNames[code],
      }))
      .sort((a, b) => rank(a.value) - rank(b.value) || alphabet.compare(a.label, b.label));
  }, [t]);
  return <FormSelect options={options} {...props} />;
}
