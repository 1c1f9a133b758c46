export const categories = [
  'groceries',
  'health',
  'eating_out',
  'transport',
  'travel',
  'bills',
  'education',
  'cash',
  'gambling',
  'money_transfer',
  'shopping',
  'other',
] as const;
export type Category = (typeof categories)[number];

/** Merchant category codes (ISO 18245), singly or as ranges. The first category in the list above that has a code wins. */
// prettier-ignore
const codes: Record<Category, (number | [first: number, last: number])[]> = {
  groceries: [5300, 5411, 5422, 5441, 5451, 5462, 5499],
  health: [4119, 5047, 5122, 5912, 5975, 5976, [8011, 8099]],
  eating_out: [[5811, 5814]],
  transport: [[4111, 4131], 4784, 4789, 5541, 5542, 5552, 7523],
  travel: [[3000, 3999], 4411, 4511, 4582, 4722, 7011, 7512],
  bills: [4812, 4814, 4816, 4899, 4900, 6300, 6513, 9311, 9399],
  education: [[8211, 8299], 8351],
  cash: [6010, 6011],
  gambling: [[7800, 7802], 7995, 9406],
  money_transfer: [4829, 6050, 6051, [6529, 6540]],
  shopping: [[5200, 5999]],
  other: [],
};

const categoryByCode = new Map(
  [...categories].reverse().flatMap((category) =>
    codes[category].flatMap((listed) => {
      const [first, last] = typeof listed === 'number' ? [listed, listed] : listed;
      return Array.from(
        { length: last - first + 1 },
        (_, index) => [String(first + index), category] as const,
      );
    }),
  ),
);

export const categoryOf = (mcc = ''): Category => categoryByCode.get(mcc) ?? 'other';

/** The kinds of spending that an owner can block for a member. */
export const blockableCategories = ['gambling', 'cash', 'online', 'money_transfer'] as const;
export type BlockableCategory = (typeof blockableCategories)[number];
