import { refuse, type FailureReason, type PlainRefusalCode, type Refusal } from '@family/core';

/**
 * What a partner's error means for its caller:
 * - `final`: the same request will always be refused.
 * - `retry`: it may succeed later, and may even have taken effect.
 * - `needs_user`: the customer must do something first.
 * - `needs_operator`: our settings, funding or agreement with the partner must change first.
 */
export type ErrorKind = 'final' | 'retry' | 'needs_user' | 'needs_operator';

export interface ErrorMeaning {
  kind: ErrorKind;
  /** How to explain it if it ends a transfer. */
  reason?: FailureReason;
  /** How to refuse a request that it ends, if there is more to say than its kind does. */
  refusal?: Refusal;
}

/** An error that a partner replied with. Any other error, such as a timeout, counts as `retry`. */
export class PartnerError extends Error {
  readonly meaning: ErrorMeaning;

  constructor(message: string, meaning: ErrorMeaning) {
    super(message);
    this.meaning = meaning;
  }
}

export const meaningOf = (error: unknown): ErrorMeaning =>
  error instanceof PartnerError ? error.meaning : { kind: 'retry' };

/** Whether repeating the request is useless, whatever we or an operator do. */
export const isRefusedForGood = (error: unknown) =>
  ['final', 'needs_user'].includes(meaningOf(error).kind);

/** A `catch` handler that refuses a request in the way that fits a partner's error. */
export const refuseForPartner =
  (ifUnavailable: PlainRefusalCode, ifRefused: PlainRefusalCode = 'partner_refused') =>
  (cause: unknown) => {
    const { kind, refusal } = meaningOf(cause);
    const byKind = {
      final: ifRefused,
      retry: ifUnavailable,
      needs_user: ifRefused,
      needs_operator: 'problem_on_our_side',
    } as const;
    return refuse(refusal ?? byKind[kind], { cause });
  };
