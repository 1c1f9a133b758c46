import {
  localCurrencyOf,
  plusMonths,
  refuse,
  type PayoutCurrency,
  type Rate,
  type Spending,
} from '@family/core';
import { sql, type InferResult, type NotNull } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database';
import type { Change } from '../notifications/notify';
import { allowanceOf, currentMonths } from './allowance';

/** What the family calls a member, given `memberships` joined with `users`. */
export const memberName = sql<string>`coalesce(memberships.nickname, users.legal_name, memberships.invited_email, '')`;

/** Memberships in any state, each with all that is shown of it. */
export const memberRows = (db: Database, now: Date) =>
  db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select((eb) => [
      'users.kycState',
      memberName.as('name'),
      currentMonths(now),
      sql<
        Record<PayoutCurrency, Rate | null>
      >`(select json_object_agg(id, rate::text) from recent_rates)`.as('rates'),
      jsonObjectFrom(
        eb
          .selectFrom('cards')
          .select(['cards.id', 'last4', 'cards.state', 'walletProvisioned as provisioned'])
          .whereRef('membershipId', '=', 'memberships.id')
          .where('cards.state', '<>', sql.lit('cancelled')),
      ).as('card'),
    ]);

export type MemberRow = InferResult<ReturnType<typeof memberRows>>[number];

export async function memberById(db: Database, id: string, now: Date): Promise<MemberRow> {
  return (
    (await memberRows(db, now).where('memberships.id', '=', id).executeTakeFirst()) ??
    refuse('not_found')
  );
}

export function spendingOf(member: MemberRow, now: Date): Spending {
  const { userId, accountId, card, frozenByOwner } = member;
  const allowance = allowanceOf(member, now);
  const currency = localCurrencyOf(member.country);
  const rate = currency && member.rates[currency];
  return {
    ...member,
    ...allowance,
    resetsOn: `${plusMonths(allowance.month, 1)}-01`,
    local: currency && rate ? { currency, rate } : null,
    card:
      card && userId
        ? {
            ...card,
            userId,
            accountId,
            frozenByOwner,
            walletProvisioned: card.provisioned,
            monthSpentCents: allowance.spentCents,
          }
        : null,
  };
}

export const ownerOf = (db: Database, accountId: string) =>
  db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['users.id', 'legalName as name'])
    .where('accounts.id', '=', accountId)
    .$narrowType<{ name: NotNull }>()
    .executeTakeFirstOrThrow();

export const memberChanged = (member: {
  membershipId: string;
  userId: string;
  accountId: string;
}): Change => ({
  about: 'member',
  id: member.membershipId,
  userId: member.userId,
  accountId: member.accountId,
});
