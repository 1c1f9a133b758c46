import * as fc from 'fast-check';

// Each value is JSON text, since JSON.stringify can write neither 1e999 nor thousands of levels.

const asJson = (values) => values.map((value) => JSON.stringify(value));

const nested = fc.oneof(
  fc.constantFrom(2, 100, 7_000).map((depth) => `${'['.repeat(depth)}1${']'.repeat(depth)}`),
  fc.constantFrom(2, 100, 2_400).map((depth) => `[${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}]`),
);

const ofType = {
  string: asJson(fc.string({ minLength: 1 })),
  number: asJson(fc.integer()),
  boolean: asJson(fc.boolean()),
  object: fc.constantFrom('{}', '{"toString":1}', '{"constructor":1,"pin":{},"line1":[]}'),
};

const badNumber = fc.oneof(
  asJson(fc.integer({ max: -1 })),
  asJson(fc.nat().map((whole) => whole + 0.5)),
  asJson(fc.double({ min: 2 ** 53, max: Number.MAX_VALUE, noNaN: true })),
  fc.constantFrom('1e999', '-1e999', '9223372036854775808'),
);

/** What no field that takes `good` may take. */
export const wrongFor = (good) =>
  fc.oneof(
    nested,
    // A list may be empty, as a plan's quotes are if it only saves.
    fc.constantFrom(Array.isArray(good) ? '{}' : '[]', '[null]', '[{"toString":1}]'),
    ...Object.entries(ofType).flatMap(([type, values]) => (type === typeof good ? [] : [values])),
    { arbitrary: badNumber, weight: typeof good === 'number' ? 6 : 1 },
  );

const unseen = fc.constantFrom('\u0000', '\uD800', '\uDFFF', '\u001B', '\u009B', '\u202E');

/** What a field may refuse, or may take once it is cleaned. Null can stand for absent. */
export const doubtfulFor = (good) =>
  asJson(
    fc.oneof(
      fc.constant(null),
      {
        weight: 3,
        arbitrary: fc
          .tuple(unseen, unseen)
          .map((ends) => ends.join(typeof good === 'string' ? good : 'a')),
      },
      fc.string({ unit: 'binary', maxLength: 8 }),
    ),
  );

/** Every field of an input, at any depth. */
export const placesIn = (input, within = []) =>
  Object.entries(input).flatMap(([key, good]) => {
    const path = [...within, key];
    return [{ path, good }, ...(typeof good === 'object' ? placesIn(good, path) : [])];
  });

export function replaced(input, [key, ...deeper], value) {
  const inner = deeper.length > 0 ? replaced(input[key], deeper, value) : value;
  return Object.assign(structuredClone(input), { [key]: inner });
}
