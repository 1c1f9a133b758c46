import {
  COVER_HOURS,
  localMinorOf,
  remainingLimitCents,
  remainingLimitMinor,
  targetMinorFor,
  type LimitRequest,
  type Price,
} from '@family/core';
import { subHours } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database';
import type { LimitRequests } from '../../platform/tables';
import { memberName, type MemberRow } from '../membership/members';
import { allowanceOf, monthOf, type MonthlyAllowance } from '../membership/monthly-spending';

const ANSWER_SHOWN_HOURS = 24;

/** Whether the member has paid at least that amount at that merchant since the decline. */
const wasRetried = sql<boolean>`kind = 'decline' and exists (
  select from transactions
  where account_id = memberships.account_id and user_id = memberships.user_id and type = 'card'
    and occurred_at >= updated_at and amount_cents <= -limit_requests.amount_cents
    and counterparty = reason and transactions.state <> 'declined'
    and seq > (
      select coalesce(max(seq), 0) from transactions as declined
      where account_id = memberships.account_id and user_id = memberships.user_id and type = 'card'
        and occurred_at = updated_at and counterparty = reason and declined.state = 'declined'
    )
)`.as('wasRetried');

const answererName = sql<string | null>`(
  select ${memberName} from memberships join users on users.id = user_id where memberships.id = answered_by
)`.as('answererName');

/** A covered request shows for as long as its cover is open. */
const hasOpenCover = (now: Date) =>
  sql<boolean>`exists (select from gifts where gifts.id = limit_requests.id and expires_at > ${now} and purchase_id is null)`;

/** A request ends with its month, except that a bill can be covered, and then paid, across midnight. */
export const isCurrent = (timeZone: string, now: Date) => sql<boolean>`(
  month = ${monthOf(now, timeZone)} or ${hasOpenCover(now)}
  or (kind = 'decline' and limit_requests.state = 'open' and updated_at > ${subHours(now, COVER_HOURS)})
)`;

/** These members' current limit requests, each with the amount that it would cost the owner now. */
export async function readLimitRequests(
  db: Database,
  members: MemberRow[],
  now: Date,
): Promise<LimitRequest[]> {
  const rows = await db
    .selectFrom('limitRequests')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .selectAll('limitRequests')
    .select([wasRetried, answererName])
    .where((eb) =>
      eb.or(
        members.map(({ id, timeZone }) =>
          eb('membershipId', '=', id).and(isCurrent(timeZone, now)),
        ),
      ),
    )
    .where((eb) =>
      eb.or([
        eb('limitRequests.state', '=', 'open'),
        eb('updatedAt', '>', subHours(now, ANSWER_SHOWN_HOURS)).and(
          'limitRequests.state',
          '<>',
          'covered',
        ),
        hasOpenCover(now),
      ]),
    )
    .orderBy('amountCents', 'desc')
    .orderBy('reason')
    .execute();
  return members.flatMap((member) =>
    showRequests(
      member,
      rows.filter((row) => row.membershipId === member.id && !row.wasRetried),
      now,
    ),
  );
}

type RequestRow = Selectable<LimitRequests> & { answererName: string | null };

const priceOfRequest = (row: RequestRow): Price => ({
  cents: row.amountCents,
  minor: row.originalMinor,
  currency: row.originalCurrency,
});

function showRequests(member: MemberRow, rows: RequestRow[], now: Date): LimitRequest[] {
  const { userId, name, balanceCents } = member;
  const allowance = allowanceOf(member, now);
  if (!userId || allowance.limitCents === null) return [];
  // Money granted for one declined purchase is reserved, and does not reduce other shortfalls.
  const reserved = rows.filter(({ kind, state }) => kind === 'decline' && state === 'granted');

  const left = allowance.local
    ? remainingLimitMinor(allowance.local)
    : remainingLimitCents(allowance);
  // An answer is old news once the same request is open again or covered. So is a grant whose money is spent.
  const isOutdated = ({ state, kind, reason }: RequestRow) =>
    (state === 'granted' && left <= 0) ||
    ((state === 'granted' || state === 'declined') &&
      rows.some(
        (row) =>
          (row.state === 'open' || row.state === 'covered') &&
          row.kind === kind &&
          row.reason === reason,
      ));

  return rows.flatMap((row) => {
    if (isOutdated(row)) return [];
    const others = reserved.filter(({ reason }) => reason !== row.reason);
    const { cents, minor } = amountOf(row, others, allowance);
    const local =
      allowance.local && minor !== undefined ? { minor, currency: allowance.local.currency } : null;
    // Drop a decline whose purchase would now fit within the limit.
    if (cents <= 0 || (local && local.minor <= 0)) return [];
    return {
      ...row,
      userId,
      name,
      answeredBy: row.answererName,
      billCents: row.amountCents,
      amountCents: cents,
      local,
      balanceIsShort: row.amountCents > balanceCents,
      wasAlreadyOver: remainingLimitCents(allowance) < 0 && left < 0,
    };
  });
}

/** The amount granted, requested or still missing, in cents and in the member's currency. */
function amountOf(
  row: RequestRow,
  reserved: RequestRow[],
  allowance: MonthlyAllowance,
): { cents: number; minor?: number } {
  const { local } = allowance;
  const converted = (cents: number) => (local ? targetMinorFor(cents, local) : undefined);
  if (row.grantedCents !== null)
    return { cents: row.grantedCents, minor: row.grantedMinor ?? converted(row.grantedCents) };
  if (row.kind === 'ask' || row.state === 'declined') {
    const isLocal = row.originalCurrency === local?.currency;
    return {
      cents: row.amountCents,
      minor: isLocal ? row.originalMinor : converted(row.amountCents),
    };
  }
  const prices = [row, ...reserved].map(priceOfRequest);
  const cents = prices.reduce((sum, price) => sum + price.cents, -remainingLimitCents(allowance));
  if (!local) return { cents };
  const minor = prices.reduce(
    (sum, price) => sum + localMinorOf(price, local),
    -remainingLimitMinor(local),
  );
  // If the whole price is missing, use its exact cents. Converting could be a cent off.
  const isWholePrice =
    local.isStated && row.originalCurrency === local.currency && minor === row.originalMinor;
  return { cents: isWholePrice ? row.amountCents : cents, minor };
}
