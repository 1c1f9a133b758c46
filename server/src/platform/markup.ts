import escapeHtml from 'escape-html';

/** A template tag that escapes each value. A list is markup that has been escaped already. */
export const markup = (parts: TemplateStringsArray, ...values: (string | string[])[]) =>
  String.raw(
    parts,
    ...values.map((value) => (Array.isArray(value) ? value.join('') : escapeHtml(value))),
  );
