import { describeProblem, describeRefusal, refusalStatus, type Refusal } from '@family/core';
import { ORPCError } from '@orpc/server';
import { t } from './words';

/** A refusal as it travels: a stable `code`, its `data`, and English for whoever reads it raw. */
export function refusalReply(refusal: Refusal) {
  const fields = refusal.code === 'invalid_input' ? Object.entries(refusal.fields) : [];
  const problems = fields.map(([path, problem]) => `${path}: ${describeProblem(t, problem)}`);
  return new ORPCError(refusal.code, {
    status: refusalStatus[refusal.code],
    message: [describeRefusal(t, refusal), ...problems].join(' '),
    data: refusal,
  });
}
