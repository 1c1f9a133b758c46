/** The partner's demand for a texted code, before it makes one payout or sweep. */
export interface PartnerChallenge {
  /** The `transferId` of the payout, or the `movementId` of the sweep. */
  movementId: string;
  customerId: string;
  /** As the last `CodeSent` gave it. Null at first. */
  step: string | null;
}

export type CodeSent = Pick<PartnerChallenge, 'step'>;

/** `over`: the partner is not waiting for a code, or no longer. */
export type ChallengeSetback = 'over' | 'locked';

export interface Challenger {
  /** A right code either starts the movement or brings the next code. */
  answerChallenge(
    challenge: PartnerChallenge,
    answer: { code: string; ip: string },
    signal: AbortSignal,
  ): Promise<'passed' | 'wrong' | CodeSent | ChallengeSetback>;

  resendChallenge(
    challenge: PartnerChallenge,
    signal: AbortSignal,
  ): Promise<CodeSent | ChallengeSetback>;
}
