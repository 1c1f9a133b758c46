import type { Schema } from '@orpc/contract';
import { object, string, ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { isFieldProblem, type FieldProblem } from '../translations/field-problem';
import { confirmation, group, id } from './fields';
import { namedKeysOf } from './named-keys';

type Wrapped<Shape extends AnyObjectSchema> = Schema<InferType<Shape>, InferType<Shape>> & {
  /** For the OpenAPI document. */
  shape: Shape;
};

type Checked<Value> = { value: Value } | { problems: Record<string, FieldProblem> };

/** Cleans what was sent and drops unknown keys, or names each field's problem. */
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

/** `check` as a Standard Schema, which both a route and a form can take. */
export function checked<Shape extends AnyObjectSchema>(shape: Shape): Wrapped<Shape> {
  return wrap(shape, (input) => {
    const result = check(shape, input);
    if ('value' in result) return result;
    const problems = Object.entries(result.problems);
    return { issues: problems.map(([path, message]) => ({ path: path.split('.'), message })) };
  });
}

/** A reply loses every key that its shape does not name, so a selected hash cannot leak. */
export function stripped<Shape extends AnyObjectSchema>(shape: Shape): Wrapped<Shape> {
  // Not until it is needed, since the app loads every route and strips no reply.
  let strip: ReturnType<typeof namedKeysOf> | undefined;
  return wrap(shape, (reply) => ({ value: (strip ??= namedKeysOf(shape.describe()))(reply) }));
}

/** A route with nothing to say replies `{}`, so that every reply is JSON. */
export const nothing: Schema<unknown, object> = wrap(object(), () => ({ value: {} }));

/** A file passes as it is, with its headers. */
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
