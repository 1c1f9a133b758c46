import { number, object, string, ValidationError, type Schema } from 'yup';

/** Such as `Quote:0195…`. Ids go into paths, so nothing else passes for one. */
export const gridId = () =>
  string()
    .required()
    .matches(/^[\w:-]+$/);

export const minorUnits = () => number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER);

export const instant = () => string().datetime({ allowOffset: true });

export const identified = object({ id: gridId() }).required();

/** Its error names the field alone, because yup's own carries the whole value. */
export function parse<Value>(shape: Schema<Value>, value: unknown, what: string): Value {
  const result = attempt(() => shape.validateSync(value, { strict: true }));
  if ('value' in result) return result.value;
  const path = ValidationError.isError(result.error) && result.error.path;
  throw new Error(`Grid's ${what} has an unexpected ${path || 'body'}`);
}

/** Undefined for what is not JSON, because the parser's error quotes the text. Null counts as absent. */
export function jsonIn(text: string): unknown {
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
