/** Lithic signs some amounts and not others, so a sign never decides which way money moves. */
export const sizeOf = (money: { amount: number } | null) => Math.abs(money?.amount ?? 0);
