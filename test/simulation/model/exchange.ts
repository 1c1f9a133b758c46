// The model restates docs/rules.md. Nothing in this folder imports anything from the product.

const MILLION = 1_000_000;

/** Millionths per dollar, in each mode of the rates stand-in. */
const rates = {
  work: { PHP: 56_400_000, MXN: 17_250_000, EUR: 925_926 },
  moved: { PHP: 55_950_000, MXN: 17_110_000, EUR: 918_442 },
};
const leastPayoutMinor = { PHP: 20_00, MXN: 11_00, EUR: 50 };

/** Exact, since no dividend here comes near 2 ** 53. */
function halfEven(dividend, divisor) {
  const rest = dividend % divisor;
  const whole = (dividend - rest) / divisor;
  if (2 * rest === divisor) return whole + (whole % 2);
  return 2 * rest > divisor ? whole + 1 : whole;
}

export function exchange(market, currency) {
  const rate = rates[market][currency];
  const minorFor = (cents) => halfEven(cents * rate, MILLION);
  return {
    minorFor,
    centsFor: (minor) => halfEven(minor * MILLION, rate),
    isPayable: (cents) => minorFor(cents) >= leastPayoutMinor[currency],
  };
}
