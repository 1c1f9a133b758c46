/** Creates the timeout signal for one request, where a call makes a request for each page. */
export type TimeLimit = () => AbortSignal;

export interface Period {
  since: Date;
  now: Date;
}

export interface StatementRequest {
  /** The previous statement's cursor, or null to read from the beginning. */
  cursor: string | null;
  now: Date;
}

/** The movements in one of our dollar accounts at a partner, since the previous statement. */
export interface CashStatement {
  /**
   * Money in is positive. The reference is our own id for a payout, conversion or settlement, and
   * the partner's id for anything else. A movement with no id is left out, and shows in the balance.
   */
  lines: { reference: string; cents: number }[];
  closingCents: number;
  cursor: string;
  /** Every movement that the partner had told us of by this time is on this or an earlier statement. */
  asOf: Date;
}
