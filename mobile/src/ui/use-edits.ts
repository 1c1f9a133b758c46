import { useState } from 'react';

/**
 * A form over a saved record. Only what the person edits is kept here, so every other value follows
 * the record, and a change made on another device is never undone by saving.
 */
export function useEdits<Values extends object>(saved: Values) {
  const [edits, setEdits] = useState<Partial<Values>>({});
  const values: Values = { ...saved, ...edits };
  return {
    values,
    edits,
    discard: () => setEdits({}),
    edit: (change: Partial<Values>) => setEdits((earlier) => ({ ...earlier, ...change })),
  };
}
