import { addMilliseconds, max, subMinutes } from 'date-fns';
import type { StatementRequest } from '../ports/statements';

/** A partner's figures for the last minute or so can still change. */
const FINAL_AFTER_MINUTES = 2;
const CLOCK_DIFFERENCE_MINUTES = 5;

/** The period for a partner whose statements go by time. Each begins where the last one ended. */
export function statementWindow({ cursor, now }: StatementRequest) {
  const start = new Date(cursor ?? 0);
  // A period cannot be empty, even if the last one was read by a server with a faster clock.
  const end = max([subMinutes(now, FINAL_AFTER_MINUTES), addMilliseconds(start, 1)]);
  return { start, end, cursor: end.toISOString(), asOf: subMinutes(end, CLOCK_DIFFERENCE_MINUTES) };
}
