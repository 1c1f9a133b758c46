/** Why money is sent to a recipient. Banks abroad require a reason with each payment. */
export const purposes = [
  'family_support',
  'self',
  'goods_or_services',
  'bills',
  'education',
  'medical',
  'gift',
  'loan',
  'property',
  'tax',
  'travel',
  'salary',
  'donation',
  'other',
] as const;
export type Purpose = (typeof purposes)[number];

export const DEFAULT_PURPOSE = 'family_support';
