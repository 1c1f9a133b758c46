import type { InferType } from 'yup';
import { categories } from '../rules/categories';
import { group, id, matching } from './fields';
import { route } from './route';
import { checked, stripped } from './schema';
import * as reply from './reply-fields';

/** Every row that moved money counts toward exactly one of these. A refund counts toward what it undoes. */
export const flows = ['in', 'sent', 'spent', 'saved'] as const;
export type Flow = (typeof flows)[number];

const month = reply.record({
  month: reply.text(),
  /** When the month begins and ends, in the time zone of the account's statements. */
  from: reply.instant(),
  before: reply.instant(),
  /** `in` less the other three is the change in the balance. `sent` includes fees. */
  cents: reply.record({
    in: reply.integer().nullable(),
    sent: reply.integer(),
    spent: reply.integer(),
    saved: reply.integer().nullable(),
  }),
});

const monthOverview = month.shape({
  firstMonth: reply.text(),
  currentMonth: reply.text(),
  /** Up to six months that end with this one, oldest first. */
  recent: reply.list(month),
  /** `spent`, by category. Largest first. */
  categories: reply.list(
    reply.record({ category: reply.oneOf(categories), cents: reply.integer() }),
  ),
  /** What each member spent and each recipient was sent, without fees and less refunds. Largest first. */
  relatives: reply.list(
    reply.record({
      name: reply.text(),
      nickname: reply.text().nullable(),
      cardCents: reply.integer(),
      transferCents: reply.integer(),
    }),
  ),
});

export type Overview = InferType<typeof monthOverview>;

export const overview = {
  overview: route(
    'GET',
    '/v1/accounts/{accountId}/overview',
    'session',
    "A month's totals. A member who does not see everything gets only their own, with `in` and `saved` null",
  )
    .input(checked(group({ accountId: id(), month: matching(/^2\d{3}-(0[1-9]|1[0-2])$/) })))
    .output(stripped(monthOverview)),
};
