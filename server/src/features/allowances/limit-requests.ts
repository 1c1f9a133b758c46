import {
  MAX_OPEN_REQUESTS,
  may,
  refuse,
  type LimitRequest,
  type LimitRequestInput,
} from '@family/core';
import { subDays } from 'date-fns';
import { sql, type Insertable } from 'kysely';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { LimitRequests } from '../../platform/tables';
import type { Actor, Services } from '../../services';
import { activeMembers, requireAccess } from '../membership/access';
import { copiedToDeputies } from '../membership/deputies';
import { memberById, memberChanged, memberRows, ownerOf } from '../membership/members';
import { monthOf } from '../membership/monthly-spending';
import { notify, type Change } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { centsOf } from './monthly-limit';
import { readLimitRequests } from './read-limit-requests';

export async function listLimitRequests(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  const viewer = await requireAccess(db, actor, accountId, 'view_own');
  const isOwner = may(viewer, 'manage');
  const whose = may(viewer, 'look_after') ? { role: 'member' as const } : { userId: actor.userId };
  const now = clock.now();
  const members = await memberRows(db, now)
    .where((eb) => eb.and({ accountId, state: 'active', ...(!isOwner && whose) }))
    .execute();
  const requests = await readLimitRequests(db, members, now);

  // Declines can open more requests than we show at once, so show only the largest.
  const open = requests.filter(({ state }) => state === 'open');
  const shown = members.flatMap(({ userId }) =>
    open.filter((request) => request.userId === userId).slice(0, MAX_OPEN_REQUESTS),
  );
  if (isOwner) return { items: shown };
  const isOwn = ({ userId }: LimitRequest) => userId === actor.userId;
  const items = requests.filter(
    (request) => shown.includes(request) || (isOwn(request) && request.state !== 'open'),
  );
  return {
    items: items.map((request) =>
      isOwn(request) ? { ...request, balanceIsShort: false } : request,
    ),
  };
}

export async function askForMore(
  services: Services,
  actor: Actor,
  asking: LimitRequestInput,
): Promise<void> {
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
    if (!replaced && open.length >= MAX_OPEN_REQUESTS)
      refuse({ code: 'too_many_open_requests', most: MAX_OPEN_REQUESTS });

    await upsertLimitRequests([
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
    const asked: Change = {
      ...memberChanged(member),
      notices: [{ kind: 'more_asked', to: owner.id, name, cents, minor, currency, at: now }],
    };
    await notify(tx, ...(await copiedToDeputies(tx, [asked])));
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

export async function deleteOldLimitRequests({ db }: Services, now: Date): Promise<void> {
  await db.deleteFrom('limitRequests').where('updatedAt', '<', subDays(now, 62)).execute();
}

export const deleteLimitRequestsOf = (tx: Tx, membershipId: string) =>
  tx.deleteFrom('limitRequests').where('membershipId', '=', membershipId).execute();

export type NewLimitRequest = Omit<Insertable<LimitRequests>, 'id' | 'state'>;

/**
 * Upserts limit requests. A member has one open request for each merchant or stated reason. The id
 * changes with each update, so an owner cannot grant an amount that they have not seen.
 */
export function upsertLimitRequests(requests: NewLimitRequest[]) {
  const latest = new Map(
    requests.map((request) => [request.membershipId + request.kind + request.reason, request]),
  );
  return sql`
    insert into limit_requests (
      id, state, membership_id, kind, month, amount_cents, original_minor, original_currency, reason, updated_at, card_id
    )
    select gen_random_uuid(), 'open', * from json_to_recordset(${JSON.stringify([...latest.values()])}) as (
      "membershipId" uuid, kind limit_request_kind, month text, "amountCents" bigint,
      "originalMinor" bigint, "originalCurrency" text, reason text, "updatedAt" timestamptz, "cardId" uuid
    )
    on conflict (membership_id, kind, reason) where state = 'open' do update set
      id = excluded.id, month = excluded.month, amount_cents = excluded.amount_cents,
      original_minor = excluded.original_minor, original_currency = excluded.original_currency,
      card_id = excluded.card_id, updated_at = excluded.updated_at`;
}
