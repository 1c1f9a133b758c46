import type { InferType } from 'yup';
import { choice, group, id, matching } from './fields';
import { receivingRails } from './receiving';
import { fileRoute, route } from './route';
import { byAccount, byId, checked, stripped } from './schema';
import * as reply from './reply-fields';

const statementRequest = group({
  id: id(),
  /** `YYYY-MM` or `YYYY`. */
  period: matching(/^2\d{3}(-(0[1-9]|1[0-2]))?$/).required(),
  format: choice(['pdf', 'csv']),
});

export type StatementRequest = InferType<typeof statementRequest>;

const statementIndex = reply.record({
  /** Every month since the account opened, as `YYYY-MM`, from the current one backwards. */
  months: reply.list(reply.text()),
  previousMonth: reply.text(),
  previousMonthFeeCents: reply.integer(),
  yearFeeCents: reply.integer(),
});

export const documents = {
  statements: route(
    'GET',
    '/v1/accounts/{accountId}/statements',
    'session',
    'The months there are, and the fee totals',
  )
    .input(byAccount)
    .output(stripped(statementIndex)),
  statement: fileRoute(
    'GET',
    '/v1/accounts/{id}/statements/{period}',
    'session',
    "A month's or a year's statement",
  ).input(checked(statementRequest)),
  receipt: fileRoute(
    'GET',
    '/v1/transfers/{id}/receipt',
    'session',
    "A transfer's receipt, as a PDF",
  ).input(byId),

  accountLetter: fileRoute(
    'GET',
    '/v1/accounts/{accountId}/receiving-details/{rail}/letter',
    'session',
    "A rail's receiving details, as a PDF for an employer or a client",
  ).input(checked(group({ accountId: id(), rail: choice(receivingRails).required() }))),

  depositReceipt: fileRoute(
    'GET',
    '/v1/deposits/{id}/receipt',
    'session',
    "A deposit's receipt, as a PDF",
  ).input(byId),
};
