import { may, refuse, roomCents, type Asking, type LimitRequest } from '@family/core';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import { lockAccount } from '../../ledger/locks';
import type { Actor, Services } from '../../services';
import { activeMembers, requireAccess } from '../membership/access';
import { allowanceOf, currentMonths, monthOf } from '../membership/allowance';
import { memberById, memberChanged, memberName, ownerOf } from '../membership/members';
import { raiseLimitRequests } from '../membership/raise-limit-requests';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { centsOf } from './monthly-limit';

const ANSWER_SHOWN_HOURS = 24;

export async function listLimitRequests(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  const isOwner = may(await requireAccess(db, actor, accountId, 'view_own'), 'manage');
  const now = clock.now();
  const rows = await db
    .selectFrom('limitRequests')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('limitRequests')
    .select(
      sql<boolean>`exists (
      select from transactions
      where account_id = ${accountId} and user_id = users.id and type = 'card'
        and occurred_at >= updated_at and amount_cents <= -limit_requests.amount_cents
        and counterparty = reason and state <> 'declined'
    )`.as('wasRetried'),
    )
    .select(
      sql<boolean>`${isOwner} and amount_cents > (select balance_cents from accounts where id = ${accountId})`.as(
        'balanceIsShort',
      ),
    )
    .select([
      'users.id as userId',
      memberName.as('name'),
      'monthlyLimitCents',
      'timeZone',
      currentMonths(now),
    ])
    .where('accountId', '=', accountId)
    .where((eb) =>
      isOwner ? eb('limitRequests.state', '=', 'open') : eb('users.id', '=', actor.userId),
    )
    .orderBy('updatedAt', 'desc')
    .execute();

  const items = rows.flatMap((found): LimitRequest[] => {
    const allowance = allowanceOf(found, now);
    const row = { ...found, wasAlreadyOver: roomCents(allowance) < 0 };
    if (row.state === 'granted' && row.wasRetried) return [];
    if (row.month !== allowance.month || allowance.limitCents === null) return [];
    if (row.state !== 'open') return row.updatedAt > subHours(now, ANSWER_SHOWN_HOURS) ? [row] : [];
    // The shortfall as it is now, so that adding it is enough whatever was spent since.
    const amountCents = row.amountCents - (row.kind === 'decline' ? roomCents(allowance) : 0);
    return amountCents > 0 ? [{ ...row, amountCents }] : [];
  });
  return { items };
}

export async function askForMore(services: Services, actor: Actor, asking: Asking): Promise<void> {
  const { db, clock } = services;
  const { accountId, minor, currency, reason } = asking;
  const { membershipId, role } = await requireAccess(db, actor, accountId, 'view_own');
  const { name, country, timeZone, monthlyLimit } = await memberById(db, membershipId, clock.now());
  if (role === 'owner' || !monthlyLimit) refuse('not_allowed');
  await limitRate(services, 'asksPerUser', actor.userId);
  const cents = await centsOf(services, asking, country);
  if (cents === 0) refuse({ code: 'invalid_input', fields: { minor: 'empty' } });

  await db.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    const member = await requireAccess(tx, actor, accountId, 'view_own');
    const now = clock.now();
    await raiseLimitRequests([
      {
        membershipId,
        kind: 'ask',
        month: monthOf(now, timeZone),
        amountCents: cents,
        originalMinor: minor,
        originalCurrency: currency,
        reason,
        updatedAt: now,
      },
    ]).execute(tx);
    const owner = await ownerOf(tx, accountId);
    await notify(tx, {
      ...memberChanged(member),
      notices: [{ kind: 'more_asked', to: owner.id, name, cents, at: now }],
    });
  });
}

export function dismissLimitRequest({ db }: Services, actor: Actor, { id }: { id: string }) {
  return db.transaction().execute(async (tx) => {
    const member = await activeMembers(tx)
      .where('userId', '=', actor.userId)
      .where(
        'memberships.id',
        '=',
        tx.selectFrom('limitRequests').select('membershipId').where('limitRequests.id', '=', id),
      )
      .executeTakeFirst();
    if (!member) refuse('not_found');
    await tx.deleteFrom('limitRequests').where('id', '=', id).execute();
    await notify(tx, memberChanged(member));
  });
}
