/** An amount without its sign. Lithic signs only some amounts, so the sign means nothing. */
export const absoluteAmountOf = (money: { amount: number } | null) => Math.abs(money?.amount ?? 0);
