import type { InferType } from 'yup';
import { caseKinds } from '../rules/help';
import { choice, group, id, line } from './fields';
import * as reply from './reply-fields';
import { route } from './route';
import { byId, checked, stripped } from './schema';

export const caseFields = group({
  kind: choice(caseKinds).required(),
  message: line(1_000).when('kind', ([kind], message) =>
    kind === 'other' ? message.required() : message,
  ),
});

const caseRequest = caseFields.shape({ accountId: id(), transactionId: id().optional() });

const helpCase = reply.record({
  id: reply.id(),
  reference: reply.text(),
  kind: reply.oneOf(caseKinds),
  transactionId: reply.id().nullable(),
  /** The transaction's, as they were when it was reported. */
  counterparty: reply.text().nullable(),
  amountCents: reply.integer().nullable(),
  message: reply.text().nullable(),
  state: reply.oneOf(['open', 'answered']),
  openedAt: reply.instant(),
  /** The day by which we answer. */
  dueOn: reply.text(),
  answer: reply.text().nullable(),
  creditCents: reply.integer(),
  answeredAt: reply.instant().nullable(),
});

export type CaseRequest = InferType<typeof caseRequest>;
export type Case = InferType<typeof helpCase>;

export const cases = {
  open: route('POST', '/v1/cases', 'session', 'Report a problem, or write to support')
    .input(checked(caseRequest))
    .output(stripped(helpCase)),
  list: route('GET', '/v1/cases', 'session', 'Your newest 100 cases').output(
    stripped(reply.record({ items: reply.list(helpCase) })),
  ),
  get: route('GET', '/v1/cases/{id}', 'session', 'One case').input(byId).output(stripped(helpCase)),
};
