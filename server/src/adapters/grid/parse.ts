import { number, object, string, ValidationError, type Schema } from 'yup';

/** A Grid id, such as `Quote:0195…`. The pattern is strict because ids are put into URL paths. */
export const gridId = () =>
  string()
    .required()
    .matches(/^[\w:-]+$/);

export const minorUnits = () => number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER);

export const instant = () => string().datetime({ allowOffset: true });

/** A link that the app will open. */
export const webPage = () =>
  string()
    .required()
    .matches(/^https:\/\//);

export const objectWithId = object({ id: gridId() }).required();

/** Validates Grid's reply. The error names only the field, as yup's may hold personal data. */
export function parse<Value>(shape: Schema<Value>, value: unknown, what: string): Value {
  const result = attempt(() => shape.validateSync(value, { strict: true }));
  if ('value' in result) return result.value;
  const path = ValidationError.isError(result.error) && result.error.path;
  throw new Error(`Grid's ${what} has an unexpected ${path || 'body'}`);
}

/** Parses JSON, dropping nulls. Invalid JSON gives undefined, as the error would quote it. */
export function parseJson(text: string): unknown {
  const result = attempt((): unknown =>
    JSON.parse(text, (_key, value: unknown) => value ?? undefined),
  );
  return 'value' in result ? result.value : undefined;
}

function attempt<Value>(work: () => Value): { value: Value } | { error: unknown } {
  try {
    return { value: work() };
  } catch (error) {
    return { error };
  }
}
