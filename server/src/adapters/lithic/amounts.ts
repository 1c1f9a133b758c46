/**
 * An amount without its sign. Lithic signs only some amounts, so the sign cannot give the
 * direction.
 */
export const absoluteAmountOf = (money: { amount: number } | null) => Math.abs(money?.amount ?? 0);
