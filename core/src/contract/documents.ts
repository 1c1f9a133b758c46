import type { InferType } from 'yup';
import { choice, group, id, line, matching } from './fields';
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

const ofYear = group({ accountId: id(), year: matching(/^2\d{3}$/).required() });
export type YearRequest = InferType<typeof ofYear>;

const named = reply.record({ name: reply.text(), cents: reply.integer() });

/** The opening balance, plus what came in, less what went out, is the closing balance. Lists are largest first. */
const yearSummary = reply.record({
  openingCents: reply.integer(),
  payers: reply.list(named),
  rewardCents: reply.integer(),
  /** From the owner's own bank. */
  addedCents: reply.integer(),
  /** Credits from support and corrections that belong to none of the other figures. */
  otherCents: reply.integer(),
  relatives: reply.list(named),
  /** Recipients whose purpose is not family support, such as a landlord. */
  others: reply.list(named),
  ownCardCents: reply.integer(),
  feeCents: reply.integer(),
  savedCents: reply.integer(),
  closingCents: reply.integer(),
});
export type YearSummary = InferType<typeof yearSummary>;

export const documents = {
  year: route(
    'GET',
    '/v1/accounts/{accountId}/years/{year}',
    'session',
    "A year's income by payer, and what went to each person",
  )
    .input(checked(ofYear))
    .output(stripped(yearSummary)),

  yearSummary: fileRoute(
    'GET',
    '/v1/accounts/{accountId}/years/{year}/summary',
    'session',
    'The same on one page, as a PDF',
  ).input(checked(ofYear)),

  supportRecord: fileRoute(
    'GET',
    '/v1/accounts/{accountId}/years/{year}/support',
    'session',
    'What went to one relative each month, as a PDF',
  ).input(checked(ofYear.shape({ name: line(200).required() }))),

  income: fileRoute(
    'GET',
    '/v1/accounts/{accountId}/years/{year}/income',
    'session',
    "A year's income, as CSV",
  ).input(checked(ofYear)),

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
