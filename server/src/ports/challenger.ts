/** The partner's request for a texted code, before it sends a payout or converts a deposit. */
export interface PartnerChallenge {
  /** The `transferId` of the payout, or the `movementId` of the conversion. */
  movementId: string;
  customerId: string;
  /** Which code is awaited, if the partner needs several. We only store it, and pass it back. */
  step: string | null;
}

export type CodeSent = Pick<PartnerChallenge, 'step'> & Partial<LoggedIn>;

/** The customer has logged in at the partner, and need not again until this time. */
export interface LoggedIn {
  loggedInUntil: Date;
}

export type SecurityEvent = 'failed_sign_in' | 'pin_reset';

/** `over` means that the partner is not waiting for a code. `locked` means too many attempts. */
export type ChallengeError = 'over' | 'locked';

export interface Challenger {
  /** Texts the code for a login. `over` means that this customer never needs one. */
  startLogin(customerId: string, signal: AbortSignal): Promise<CodeSent | ChallengeError>;
  finishLogin(
    login: { customerId: string; step: string },
    answer: { code: string; ip: string },
    signal: AbortSignal,
  ): Promise<LoggedIn | 'wrong' | ChallengeError>;
  /** Tells the partner's fraud checks. A PIN reset ends the customer's login and any lockout. */
  reportSecurityEvent(
    report: { customerId: string; event: SecurityEvent; ip: string },
    signal: AbortSignal,
  ): Promise<void>;

  /** Submits a code. A correct one starts the payment, or causes the next code to be sent. */
  answerChallenge(
    challenge: PartnerChallenge,
    answer: { code: string; ip: string },
    signal: AbortSignal,
  ): Promise<'passed' | 'wrong' | CodeSent | ChallengeError>;

  resendChallenge(
    challenge: PartnerChallenge,
    signal: AbortSignal,
  ): Promise<CodeSent | ChallengeError>;
}
