// The model restates docs/rules.md. Nothing in this folder imports anything from the product.

/** Each currency's decimals, its least payout, and its millionths per dollar in each mode of the rates stand-in. */
const currencies = {
  PHP: { decimals: 2, leastMinor: 20_00, work: 56_400_000, moved: 55_950_000 },
  MXN: { decimals: 2, leastMinor: 11_00, work: 17_250_000, moved: 17_110_000 },
  EUR: { decimals: 2, leastMinor: 50, work: 925_926, moved: 918_442 },
  USD: { decimals: 2, leastMinor: 1_00, work: 1_000_000 },
  USDC: { decimals: 6, leastMinor: 10_000, work: 1_000_000 },
  INR: { decimals: 2, leastMinor: 200_00, work: 83_500_000, moved: 82_832_000 },
  GTQ: { decimals: 2, leastMinor: 50_00, work: 7_750_000, moved: 7_688_000 },
  COP: { decimals: 2, leastMinor: 10_000_00, work: 4_100_000_000, moved: 4_067_200_000 },
  GBP: { decimals: 2, leastMinor: 1_00, work: 790_000, moved: 783_680 },
  VND: { decimals: 0, leastMinor: 10_000, work: 25_400_000_000, moved: 25_196_800_000 },
};

/** `amount × times ÷ over`, rounded half-even. */
function scale(amount, times, over) {
  const dividend = BigInt(amount) * times;
  const [whole, twiceTheRest] = [dividend / over, 2n * (dividend % over)];
  if (twiceTheRest === over) return Number(whole + (whole % 2n));
  return Number(twiceTheRest > over ? whole + 1n : whole);
}

/** Null while the rates are down, unless the currency's rate is fixed. */
export function exchange(market, currency) {
  const { decimals, leastMinor, ...rates } = currencies[currency];
  const millionths = rates.moved ? rates[market] : rates.work;
  if (!millionths) return null;
  const [minor, cents] = [BigInt(millionths) * 10n ** BigInt(decimals), 100_000_000n];
  return {
    leastMinor,
    feeCents: currency === 'USD' ? 0 : 1_99,
    minorFor: (amount) => scale(amount, minor, cents),
    centsFor: (amount) => scale(amount, cents, minor),
  };
}

export const feeOf = ({ recipient }) => exchange('work', recipient.currency).feeCents;
