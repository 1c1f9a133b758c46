import { may, MOST_OPEN_REQUESTS, refuse, type Asking } from '@family/core';
import { subDays } from 'date-fns';
import { lockAccount } from '../../ledger/locks';
import type { Actor, Services } from '../../services';
import { activeMembers, requireAccess } from '../membership/access';
import { monthOf } from '../membership/allowance';
import { memberById, memberChanged, memberRows, ownerOf } from '../membership/members';
import { raiseLimitRequests } from '../membership/raise-limit-requests';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { centsOf } from './monthly-limit';
import { readLimitRequests } from './read-limit-requests';

export async function listLimitRequests(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  const isOwner = may(await requireAccess(db, actor, accountId, 'view_own'), 'manage');
  const now = clock.now();
  const members = await memberRows(db, now)
    .where((eb) =>
      eb.and({ accountId, state: 'active', ...(!isOwner && { userId: actor.userId }) }),
    )
    .execute();
  const requests = await readLimitRequests(db, members, now);

  // Declined purchases can exceed the cap on open requests. Show the largest, and the rest as those
  // are answered.
  const open = requests.filter(({ state }) => state === 'open');
  const shown = members.flatMap(({ userId }) =>
    open.filter((request) => request.userId === userId).slice(0, MOST_OPEN_REQUESTS),
  );
  if (isOwner) return { items: shown };
  const own = requests.filter((request) => request.state !== 'open' || shown.includes(request));
  return { items: own.map((request) => ({ ...request, balanceIsShort: false })) };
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
    const requests = await readLimitRequests(tx, [await memberById(tx, membershipId, now)], now);
    const open = requests.filter(({ state }) => state === 'open');
    const replaced = open.find((request) => request.kind === 'ask' && request.reason === reason);
    // An identical open request means that this is a retry.
    if (replaced?.originalMinor === minor && replaced.originalCurrency === currency) return;
    if (!replaced && open.length >= MOST_OPEN_REQUESTS)
      refuse({ code: 'too_many_open_requests', most: MOST_OPEN_REQUESTS });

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

/** Deletes old limit requests, which apply only to the month when they were made. */
export async function forgetOldLimitRequests({ db }: Services, now: Date): Promise<void> {
  await db.deleteFrom('limitRequests').where('updatedAt', '<', subDays(now, 62)).execute();
}
