import type { PurchaseAnswer } from '@family/core';
import type { AuthorizationRequest, PurchaseEvent } from '../../ports/partner-events';
import type { Purchase } from './purchases';

// Matches the card issuer's requests with our answers, and with the issuer's later reports.

const countOf = (requestId: string, ids: string[]) => ids.filter((id) => id === requestId).length;

/** Our earlier answer, if this is the same request again. */
export const earlierAnswerTo = (
  { requestId, messageId }: AuthorizationRequest,
  purchase?: Purchase,
) =>
  purchase?.answers.find(
    (answer) => answer.requestId === requestId && answer.messageId === messageId,
  );

/** Which of a purchase's requests with this id a new request is, counting from one. */
export function ordinalOf(
  { requestId }: AuthorizationRequest,
  { answers, reportedRequests }: Purchase,
): number {
  const last = answers.findLast((answer) => answer.requestId === requestId);
  // The issuer also reports requests that it declined without asking us.
  return last ? Math.max(last.ordinal ?? 1, countOf(requestId, reportedRequests)) + 1 : 1;
}

export const isReported = ({ requestId, ordinal = 1 }: PurchaseAnswer, reportedIds: string[]) =>
  ordinal <= countOf(requestId, reportedIds);

/** What we approved that a report does not yet account for, and that therefore stays held. */
export function unreportedCents(answers: PurchaseAnswer[], report: PurchaseEvent): number {
  // A second request with the same id may only have been a retry, which no report will ever list.
  // So its hold ends with the purchase's.
  const mayStillCome = ({ ordinal = 1 }: PurchaseAnswer) => ordinal === 1 || report.heldCents > 0;
  return answers
    .filter(
      (answer) => !answer.reason && !isReported(answer, report.requestIds) && mayStillCome(answer),
    )
    .reduce((cents, answer) => cents + answer.amountCents, 0);
}
