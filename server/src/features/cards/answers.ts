import type { PurchaseAnswer } from '@family/core';
import type { AuthorizationRequest, PurchaseEvent } from '../../ports/partner-events';
import type { Purchase } from './purchases';

// Matches the card issuer's authorization requests with our answers and with its later reports.

const countOf = (requestId: string, ids: string[]) => ids.filter((id) => id === requestId).length;

export const earlierAnswerTo = (
  { requestId, messageId }: AuthorizationRequest,
  purchase?: Purchase,
) =>
  purchase?.answers.find(
    (answer) => answer.requestId === requestId && answer.messageId === messageId,
  );

/** A new request's position, counting from one, among the purchase's requests that share its id. */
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

/** The approved amount that the issuer's latest report does not cover yet. It stays held. */
export function unreportedCents(answers: PurchaseAnswer[], report: PurchaseEvent): number {
  // A second request with the same id may have been only a retry, which no report will ever list.
  // So we stop holding its amount once the issuer holds nothing for the purchase.
  const mayStillCome = ({ ordinal = 1 }: PurchaseAnswer) => ordinal === 1 || report.heldCents > 0;
  // A partial approval is a purchase's first request, so every report covers it, perhaps under another id.
  const isCovered = (answer: PurchaseAnswer) =>
    answer.isPartial || isReported(answer, report.requestIds);
  return answers
    .filter((answer) => !answer.reason && !isCovered(answer) && mayStillCome(answer))
    .reduce((cents, answer) => cents + answer.amountCents, 0);
}
