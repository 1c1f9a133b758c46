import { useState } from 'react';

/** Form state that stores only the edited fields, so saving never undoes another device's edit. */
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
