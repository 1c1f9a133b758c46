import type { InferType } from 'yup';
import { caseKinds } from '../rules/cases';
import { dispute } from './activity';
import { choice, group, id, minorUnits, paragraphs } from './fields';
import { route } from './route';
import { byId, checked, stripped } from './schema';
import * as reply from './reply-fields';

const words = () => paragraphs(1_000);

export const caseReplyFields = group({ text: words().required() });

export const caseFields = group({
  kind: choice(caseKinds).required(),
  message: words().when('kind', ([kind], message) =>
    kind === 'other' ? message.required() : message,
  ),
});

const caseRequest = caseFields.shape({
  accountId: id(),
  transactionId: id().optional(),
  /** For a card purchase: how much of it is disputed. By default, all of it. */
  disputedCents: minorUnits(),
});

const helpCase = reply.record({
  id: reply.id(),
  reference: reply.text(),
  kind: reply.oneOf(caseKinds),
  transactionId: reply.id().nullable(),
  /** The reported transaction's counterparty and amount, as they were when the case was opened. */
  counterparty: reply.text().nullable(),
  amountCents: reply.integer().nullable(),
  /** The whole conversation, oldest first. */
  messages: reply.list(
    reply.record({
      id: reply.id(),
      fromSupport: reply.flag(),
      text: reply.text(),
      sentAt: reply.instant(),
    }),
  ),
  /** The message that the person wrote when they opened the case. */
  message: reply.text().nullable(),
  /** True if opening this case cancelled the transfer that it is about. */
  cancelledTransfer: reply.flag(),
  /** A case is open whenever the person, not support, wrote last. */
  state: reply.oneOf(['open', 'answered']),
  openedAt: reply.instant(),
  /** The deadline for support's answer. */
  dueOn: reply.text(),
  /** Support's latest message. */
  answer: reply.text().nullable(),
  creditCents: reply.integer(),
  answeredAt: reply.instant().nullable(),
  dispute: dispute.nullable(),
});

export type CaseRequest = InferType<typeof caseRequest>;

export type Case = InferType<typeof helpCase>;

export const cases = {
  open: route('POST', '/v1/cases', 'session', 'Report a problem, or write to support')
    .input(checked(caseRequest))
    .output(stripped(helpCase)),
  reply: route(
    'POST',
    '/v1/cases/{id}/messages',
    'session',
    'Write to support again. An id sent twice adds one message',
  )
    .input(checked(caseReplyFields.shape({ id: id(), messageId: id() })))
    .output(stripped(helpCase)),

  list: route('GET', '/v1/cases', 'session', 'Your newest 100 cases').output(
    stripped(reply.record({ items: reply.list(helpCase) })),
  ),
  get: route('GET', '/v1/cases/{id}', 'session', 'One case').input(byId).output(stripped(helpCase)),
};
