interface NumberMarks {
  decimal: string;
  group: string;
}

const marksByLocale = new Map<string, NumberMarks>();

/** A locale's thousands and decimal marks, read from a sample, as iOS lacks `formatToParts`. */
export function numberMarksOf(locale: string): NumberMarks {
  const known = marksByLocale.get(locale);
  if (known) return known;
  const sample = new Intl.NumberFormat(locale).format(1_234_567.5);
  // Amounts are always written in Latin digits, so other scripts get the English marks.
  const [, group = ',', decimal = '.'] = /(\D)567(\D)5/.exec(sample) ?? [];
  marksByLocale.set(locale, { group, decimal });
  return { group, decimal };
}
