import {
  laterDay,
  may,
  monthsThrough,
  normalizeForSearch,
  plusMonths,
  type Overview,
} from '@family/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { startOf } from '../../platform/days';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { monthOf } from '../membership/monthly-spending';
import { totalsByCategory, totalsByFlow, totalsByRelative } from './totals';

const MONTHS_SHOWN = 6;

export async function getOverview(
  { db, clock }: Services,
  actor: Actor,
  { accountId, month: wanted }: { accountId: string; month?: string },
): Promise<Overview> {
  const seesAll = may(await requireAccess(db, actor, accountId, 'view_own'), 'view_all');
  const { timeZone, createdAt } = await db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const [firstMonth, currentMonth] = [monthOf(createdAt, timeZone), monthOf(clock.now(), timeZone)];
  const chosen = wanted ?? currentMonth;

  const scopeOf = (month: string) => ({
    accountId,
    userId: seesAll ? undefined : actor.userId,
    from: startOf(`${month}-01`, timeZone),
    before: startOf(`${plusMonths(month, 1)}-01`, timeZone),
  });
  async function totalsOf(month: string) {
    const scope = scopeOf(month);
    const cents = {
      ...(await totalsByFlow(db, scope)),
      ...(!seesAll && { in: null, saved: null }),
    };
    return { month, from: scope.from.toISOString(), before: scope.before.toISOString(), cents };
  }

  const earlierMonths = monthsThrough(
    laterDay(firstMonth, plusMonths(chosen, 1 - MONTHS_SHOWN)),
    chosen,
  ).slice(0, -1);
  const [totals, earlier, categories, relatives, nicknames] = await Promise.all([
    totalsOf(chosen),
    Promise.all(earlierMonths.map(totalsOf)),
    totalsByCategory(db, scopeOf(chosen)),
    totalsByRelative(db, scopeOf(chosen)),
    readNicknames(db, actor, seesAll ? accountId : null),
  ]);
  return {
    ...totals,
    firstMonth,
    currentMonth,
    recent: [...earlier, totals],
    categories,
    relatives: relatives
      // A member's own purchases are already their `spent`.
      .map((relative) => ({ ...relative, cardCents: seesAll ? relative.cardCents : 0 }))
      .filter(({ cardCents, transferCents }) => cardCents || transferCents)
      .map((relative) => ({
        ...relative,
        nickname: nicknames.get(normalizeForSearch(relative.name)) ?? null,
      }))
      .toSorted((a, b) => b.cardCents + b.transferCents - a.cardCents - a.transferCents),
  };
}

/** The nicknames of the reader's recipients and of the account's members, by normalized full name. */
async function readNicknames(db: Database, { userId }: Actor, accountId: string | null) {
  const { rows } = await sql<{ name: string; nickname: string }>`
    select name, nickname from recipients where owner_id = ${userId} and deleted_at is null and nickname is not null
    union all
    select legal_name, nickname from memberships join users on users.id = user_id
    where account_id = ${accountId} and nickname is not null and legal_name is not null`.execute(
    db,
  );
  return new Map(rows.map(({ name, nickname }) => [normalizeForSearch(name), nickname]));
}
