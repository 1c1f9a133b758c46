import type { Schema } from '@orpc/contract';
import {
  object,
  string,
  ValidationError,
  type AnyObjectSchema,
  type InferType,
  type SchemaFieldDescription,
} from 'yup';
import { isFieldProblem, type FieldProblem } from '../translations/field-problem';
import { confirmation, group, id } from './fields';

type Wrapped<Shape extends AnyObjectSchema> = Schema<InferType<Shape>, InferType<Shape>> & {
  /** For the OpenAPI document. */
  shape: Shape;
};

type Checked<Value> = { value: Value } | { problems: Record<string, FieldProblem> };

/** Validates input. Returns the cleaned value without unknown keys, or each field's problem. */
export function check<Shape extends AnyObjectSchema>(
  shape: Shape,
  input: unknown,
): Checked<InferType<Shape>> {
  try {
    return { value: shape.validateSync(input, { abortEarly: false }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = error.inner.map((each) => [each.path ?? '', problemOf(each)] as const);
    return { problems: Object.fromEntries(problems) };
  }
}

function problemOf({ message, type = '' }: ValidationError): FieldProblem {
  if (isFieldProblem(message)) return message;
  return ['required', 'optionality', 'nullable'].includes(type) ? 'required' : 'invalid';
}

/** Wraps `check` as a Standard Schema, which both oRPC routes and the app's forms accept. */
export function checked<Shape extends AnyObjectSchema>(shape: Shape): Wrapped<Shape> {
  return wrap(shape, (input) => {
    const result = check(shape, input);
    if ('value' in result) return result;
    const problems = Object.entries(result.problems);
    return { issues: problems.map(([path, message]) => ({ path: path.split('.'), message })) };
  });
}

/** Removes every key that a reply's schema does not name, so that a secret column cannot leak. */
export function stripped<Shape extends AnyObjectSchema>(shape: Shape): Wrapped<Shape> {
  // Built on first use, because the app loads every route but never strips a reply.
  let strip: ReturnType<typeof knownKeysPicker> | undefined;
  return wrap(shape, (reply) => ({ value: (strip ??= knownKeysPicker(shape.describe()))(reply) }));
}

/** The reply of a route that returns no data: `{}`, so that every reply is JSON. */
export const nothing: Schema<unknown, object> = wrap(object(), () => ({ value: {} }));

/** The reply of a route that returns a file. The body and headers pass through unchanged. */
export const file: Schema<unknown, unknown> = wrap(
  object({ body: string().meta({ jsonSchema: { contentMediaType: '*/*' } }) }),
  (reply) => ({ value: reply ?? {} }),
);

export const byId = checked(group({ id: id() }));
export const byIdConfirmed = checked(group({ id: id(), confirmation }));
export const byAccount = checked(group({ accountId: id() }));

function wrap<Shape extends AnyObjectSchema>(
  shape: Shape,
  validate: Wrapped<Shape>['~standard']['validate'],
): Wrapped<Shape> {
  return { shape, '~standard': { version: 1, vendor: 'family', validate } };
}

type Copier = (value: unknown) => unknown;

/**
 * Builds a function that copies a value with only the keys that the schema names, at every depth.
 * yup's `cast` does the same, but on a page of transactions it is slower than the database query.
 */
function knownKeysPicker(shape: SchemaFieldDescription): Copier {
  if ('fields' in shape) {
    const fields = Object.entries(shape.fields).map(([key, field]) => ({
      key,
      copy: knownKeysPicker(field),
    }));
    return (value) => {
      if (typeof value !== 'object' || value === null) return value;
      const kept: Record<string, unknown> = {};
      for (const { key, copy } of fields) {
        const inner: unknown = Reflect.get(value, key);
        if (inner !== undefined) kept[key] = copy(inner);
      }
      return kept;
    };
  }
  if ('innerType' in shape && shape.innerType && !Array.isArray(shape.innerType)) {
    const copy = knownKeysPicker(shape.innerType);
    return (value) => (Array.isArray(value) ? value.map(copy) : copy(value));
  }
  return (value) => value;
}
