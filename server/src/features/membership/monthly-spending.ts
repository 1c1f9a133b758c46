import { TZDate } from '@date-fns/tz';
import { localAllowanceOf, type MonthSoFar, type StatedAmount } from '@family/core';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import { dayOf } from '../../platform/days';
import { localRateOf, type RecentRates } from '../rates/recent-rates';

/** The month at that moment in that time zone, as `YYYY-MM`. */
export const monthOf = (now: Date, timeZone: string) => dayOf(now, timeZone).slice(0, 7);

export function nextMonthStart(now: Date, timeZone: string): TZDate {
  const there = new TZDate(now, timeZone);
  return new TZDate(there.getFullYear(), there.getMonth() + 1, 1, timeZone);
}

type MonthTotals = Omit<MonthSoFar, 'monthlyLimit' | 'monthlyLimitCents'>;

/** The data that `allowanceOf` needs about a member. */
export interface AllowanceFacts {
  monthlyLimit: StatedAmount | null;
  monthlyLimitCents: number | null;
  country: string;
  timeZone: string;
  months: (MonthTotals & { month: string })[] | null;
  rates: RecentRates;
}

/** What a deputy has given in a month. A cover counts in full while it is open, and then for what it paid. */
const givenCents = (now: Date) => sql`case when not has_given then 0 else (
    select coalesce(sum(case
      when max_cents is null then cents
      when purchase_id is not null then least(max_cents, covered_cents, greatest(held_cents + cleared_cents - refunded_cents - credited_cents, 0))
      when expires_at > ${now} then max_cents
    end), 0)
    from gifts left join purchases on purchases.id = purchase_id
    where giver_id = member_months.membership_id and giver_month = member_months.month
  ) end`;

/**
 * A member's monthly totals, as a column for a query on `memberships`. It covers the current month
 * in every time zone, and the months in `others`. Spending under an earlier membership of the same
 * account is included, so that a new invitation does not reset the limit.
 */
export const currentMonths = (now: Date, others: { month: string }[] = []) =>
  sql<AllowanceFacts['months']>`(
    select json_agg(json_build_object(
      'month', month, 'spentCents', spent_cents + ${givenCents(now)}, 'spentRoundingMicros', spent_rounding_micros,
      'extraCents', case when same.id = memberships.id then extra_cents else 0 end,
      'extraRoundingMicros', case when same.id = memberships.id then extra_rounding_micros else 0 end
    ))
    from memberships as same join member_months on membership_id = same.id
    where same.account_id = memberships.account_id and same.user_id = memberships.user_id
      and (month >= ${subHours(now, 24).toISOString().slice(0, 7)} or month = any(${others.map(({ month }) => month)}))
  )`.as('months');

export function allowanceOf(
  member: AllowanceFacts,
  now: Date,
  month = monthOf(now, member.timeZone),
) {
  const { monthlyLimit, monthlyLimitCents } = member;
  const rows = member.months?.filter((row) => row.month === month) ?? [];
  const total = (key: keyof MonthTotals) => rows.reduce((sum, row) => sum + row[key], 0);
  const soFar = {
    monthlyLimit,
    monthlyLimitCents,
    spentCents: total('spentCents'),
    spentRoundingMicros: total('spentRoundingMicros'),
    extraCents: total('extraCents'),
    extraRoundingMicros: total('extraRoundingMicros'),
  };
  const rate = localRateOf(member);
  return {
    month,
    spentCents: soFar.spentCents,
    spentRoundingMicros: soFar.spentRoundingMicros,
    extraCents: soFar.extraCents,
    limitCents: monthlyLimitCents === null ? null : monthlyLimitCents + soFar.extraCents,
    local: rate && localAllowanceOf(soFar, rate),
  };
}

export type MonthlyAllowance = ReturnType<typeof allowanceOf>;
