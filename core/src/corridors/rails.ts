/** How soon money arrives on each payment network that we send by. */
const speeds = {
  instapay: 'instant',
  pesonet: 'business_day',
  spei: 'instant',
  sepa: 'instant',
  sepa_standard: 'business_day',
  /** RTP or FedNow. */
  us_instant: 'instant',
  /** Same Day ACH, which every U.S. bank must take. */
  ach: 'business_day',
  usdc: 'minutes',
  faster_payments: 'instant',
  upi: 'instant',
  neft: 'business_day',
  mobile_money: 'instant',
  bank_transfer: 'two_business_days',
} as const;

export type PayoutRail = keyof typeof speeds;

export const payoutRails = Object.keys(speeds).filter((rail): rail is PayoutRail => rail in speeds);

export const arrivalBy = (rail: PayoutRail) => speeds[rail];

/** Zero for a network that also runs at night and on holidays. */
export const businessDaysOf = (rail: PayoutRail) =>
  ({ instant: 0, minutes: 0, business_day: 1, two_business_days: 2 })[speeds[rail]];
