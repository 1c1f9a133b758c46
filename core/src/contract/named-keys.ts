import type { SchemaFieldDescription } from 'yup';

type Copier = (value: unknown) => unknown;

/**
 * Builds a function that copies a value with only the keys that the schema names, at every depth.
 * yup's `cast` does the same, but on a page of transactions it is slower than the database query.
 */
export function namedKeysOf(shape: SchemaFieldDescription): Copier {
  if ('fields' in shape) {
    const fields = Object.entries(shape.fields).map(([key, field]) => ({
      key,
      copy: namedKeysOf(field),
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
    const copy = namedKeysOf(shape.innerType);
    return (value) => (Array.isArray(value) ? value.map(copy) : copy(value));
  }
  return (value) => value;
}
