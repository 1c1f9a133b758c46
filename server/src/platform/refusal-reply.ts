import { describeProblem, describeRefusal, refusalStatus, type Refusal } from '@family/core';
import { ORPCError } from '@orpc/server';
import { t } from './words';

/** A refusal's HTTP reply: a stable `code`, its `data`, and an English message for developers. */
export function refusalReply(refusal: Refusal) {
  const fields = refusal.code === 'invalid_input' ? Object.entries(refusal.fields) : [];
  const problems = fields.map(([path, problem]) => `${path}: ${describeProblem(t, problem)}`);
  return new ORPCError(refusal.code, {
    status: refusalStatus[refusal.code],
    message: [describeRefusal(t, refusal), ...problems].join(' '),
    data: refusal,
  });
}
