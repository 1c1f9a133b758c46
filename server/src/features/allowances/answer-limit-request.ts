import { microsAbove, refuse, roundingMicrosOf, targetMinorFor } from '@family/core';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { ownerOf, withManagedMember, type MemberRow } from '../membership/members';
import { monthOf } from '../membership/monthly-spending';
import { notify } from '../notifications/notify';
import { localRateOf } from '../rates/recent-rates';
import { raiseMonth } from './give-extra';
import { readLimitRequests } from './read-limit-requests';

/** Grants a limit request for the `amountCents` that the owner saw, or declines if absent. */
export async function answerLimitRequest(
  services: Services,
  actor: Actor,
  { id, amountCents }: { id: string; amountCents?: number },
) {
  const found = await services.db
    .selectFrom('limitRequests')
    .select('membershipId')
    .where('id', '=', id)
    .executeTakeFirst();
  const { membershipId } = found ?? refuse('not_found');
  const state = amountCents ? 'granted' : 'declined';

  await withManagedMember(services, actor, membershipId, async (tx, member, now) => {
    const { userId, accountId, timeZone } = member;
    const request = await tx
      .selectFrom('limitRequests')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (request?.state === state) return;
    const month = monthOf(now, timeZone);
    if (request?.state !== 'open' || request.month !== month || !userId) refuse('request_answered');

    const granted = amountCents
      ? await addExtra(tx, member, { id, amountCents, month, now })
      : undefined;
    await tx
      .updateTable('limitRequests')
      .set({ state, grantedCents: amountCents, grantedMinor: granted?.minor, updatedAt: now })
      .where('id', '=', id)
      .execute();

    const { name } = await ownerOf(tx, accountId);
    const notice = {
      kind: `more_${state}`,
      name,
      names: actor.userId,
      cents: amountCents,
      ...granted,
      at: now,
    } as const;
    const notices = userId === actor.userId ? [] : [notice];
    await notify(tx, { about: 'member', id: membershipId, userId, accountId, notices });
  });
}

/** Adds to a member's limit for one month. Returns the amount in their own currency, if they have one. */
async function addExtra(
  tx: Tx,
  member: MemberRow,
  { id, amountCents, month, now }: { id: string; amountCents: number; month: string; now: Date },
) {
  const local = localRateOf(member);
  const shown = (await readLimitRequests(tx, [member], now)).find((request) => request.id === id);
  const asShown = shown?.amountCents === amountCents ? shown.local : null;
  const granted =
    local && (asShown ?? { minor: targetMinorFor(amountCents, local), currency: local.currency });
  // A shortfall is worked out from several rounded amounts, so its rounding can exceed a cent.
  const roundingMicros =
    local && granted && shown?.kind === 'decline'
      ? microsAbove(amountCents, granted.minor, local)
      : granted && roundingMicrosOf({ cents: amountCents, ...granted }, local);

  await raiseMonth(tx, {
    membershipId: member.id,
    month,
    extraCents: amountCents,
    extraRoundingMicros: roundingMicros ?? 0,
  });
  return granted;
}
