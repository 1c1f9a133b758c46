import { TZDate } from '@date-fns/tz';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import { dayOf } from '../../platform/days';

/** `YYYY-MM`, where the member is. */
export const monthOf = (now: Date, timeZone: string) => dayOf(now, timeZone).slice(0, 7);

export function nextMonthStart(now: Date, timeZone: string): TZDate {
  const there = new TZDate(now, timeZone);
  return new TZDate(there.getFullYear(), there.getMonth() + 1, 1, timeZone);
}

interface MonthRow {
  month: string;
  spentCents: number;
  extraCents: number;
}

export interface Limited {
  monthlyLimitCents: number | null;
  timeZone: string;
  months: MonthRow[] | null;
}

/** To select beside `memberships`: the one or two months that it is now somewhere on Earth, and any others. */
export const currentMonths = (now: Date, others: { month: string }[] = []) =>
  sql<MonthRow[] | null>`(
    select json_agg(json_build_object('month', month, 'spentCents', spent_cents, 'extraCents', extra_cents))
    from member_months
    where membership_id = memberships.id
      and (month >= ${subHours(now, 24).toISOString().slice(0, 7)} or month = any(${others.map(({ month }) => month)}))
  )`.as('months');

export function allowanceOf(member: Limited, now: Date, month = monthOf(now, member.timeZone)) {
  const { spentCents = 0, extraCents = 0 } =
    member.months?.find((each) => each.month === month) ?? {};
  const limitCents =
    member.monthlyLimitCents === null ? null : member.monthlyLimitCents + extraCents;
  return { month, spentCents, limitCents };
}
