import * as yup from 'yup';
import { parseSixDigits } from '../input/credentials';
import { parseTimeZone } from '../input/identity';
import { accept, reject, type Parsed } from '../input/parsed';
import { cleanParagraphs, cleanText } from '../input/text';
import { MAX_MINOR } from '../money/currency';
import { countryCodes } from '../translations/countries';
import type { FieldProblem } from '../translations/field-problem';

// The building blocks of request schemas. Each error is a `FieldProblem` code, translated later.

/**
 * Turns off yup's type coercion, which would change input: the number 4719 is not the PIN "004719".
 * It mutates the schema because yup reads this option from the original, not from its clones.
 */
const uncoerced = <Fresh extends yup.Schema>(fresh: Fresh) =>
  fresh.withMutation((same) => same.clone({ coerce: false }));

export const text = () => uncoerced(yup.string()).typeError('invalid');

/** An object schema that drops unknown keys first, since a `constructor` key makes yup throw. */
export const group = <Shape extends yup.ObjectShape>(shape: Shape) =>
  yup
    .object(shape)
    .typeError('invalid')
    .transform((value: unknown, _raw, schema) => {
      if (!value || !schema.isType(value)) return value;
      return Object.fromEntries(
        Object.entries(value).filter(([key]) => Object.hasOwn(schema.fields, key)),
      );
    });

/** A text field that `parse` turns into its canonical form. Blank text counts as absent. */
export function typed(parse: (text: string) => Parsed<FieldProblem>) {
  return text()
    .transform((value: unknown) => {
      if (typeof value !== 'string') return value ?? undefined;
      if (cleanText(value) === '') return undefined;
      const parsed = parse(value);
      return parsed.ok ? parsed.value : value;
    })
    .test((value, { createError }) => {
      const parsed = value === undefined ? undefined : parse(value);
      return !parsed || parsed.ok || createError({ message: parsed.reason });
    });
}

const cleanedBy = (clean: (text: string) => string) => (longest: number) =>
  typed((value) => {
    const cleaned = clean(value);
    return cleaned.length > longest ? reject('too_long') : accept(cleaned);
  });

export const line = cleanedBy(cleanText);

export const paragraphs = cleanedBy(cleanParagraphs);

/** The record's version when an edit began. The edit is refused if it has changed since. */
export const version = () => line(40);

/** One of `values`, matched without regard to upper or lower case. */
export const choice = <Value extends string>(values: readonly Value[]) =>
  typed((value) => {
    const wanted = cleanText(value).toLowerCase();
    const found = values.find((candidate) => candidate.toLowerCase() === wanted);
    return found === undefined ? reject('not_a_choice') : accept(found);
  }).oneOf(values, 'not_a_choice');

export const matching = (pattern: RegExp) =>
  typed((value) => (pattern.test(value) ? accept(value) : reject('invalid')));

export const country = () => choice(countryCodes);

export const timeZone = () => typed(parseTimeZone).required();

export const flag = () => uncoerced(yup.boolean()).typeError('invalid');

export const id = () =>
  typed((value) =>
    /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(value)
      ? accept(value.toLowerCase())
      : reject('invalid'),
  ).required();

export const instant = () =>
  typed((value) => {
    const date = new Date(/^[12]\d{3}-\d\d-\d\dT[\d:.]+(Z|[+-][\d:]+)$/.test(value) ? value : NaN);
    return Number.isNaN(date.getTime()) ? reject('invalid') : accept(date.toISOString());
  });

export const minorUnits = () =>
  uncoerced(yup.number())
    .typeError('not_a_number')
    .integer('too_many_decimals')
    .positive('negative')
    .max(MAX_MINOR, 'too_large');

/** A list of at least one item and at most `most`. */
export const list = <Item>(item: yup.ISchema<Item>, most: number) =>
  yup
    .array(item)
    // One item past the limit is enough to refuse the list, so the rest are not checked.
    .transform((items: unknown) => (Array.isArray(items) ? items.slice(0, most + 1) : items))
    .typeError('invalid')
    .required()
    .min(1, 'required')
    .max(most, 'too_many');

export const base64Url = () => matching(/^[\w-]+={0,2}$/).required();

/** A passkey's answer to a challenge: the credential's id, and the fields of WebAuthn's `response`. */
export const passkeyProof = group({
  id: base64Url(),
  clientDataJSON: base64Url(),
  authenticatorData: base64Url(),
  signature: base64Url(),
});

/** The input of a PIN-guarded route: the PIN, the device secret that biometrics unlock, or a passkey's proof. */
export const confirmation = group({
  pin: typed(parseSixDigits),
  deviceSecret: line(100),
  passkey: passkeyProof.default(undefined).optional(),
});

export type Confirmation = yup.InferType<typeof confirmation>;
