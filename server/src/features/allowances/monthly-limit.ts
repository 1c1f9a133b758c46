import {
  localCurrencyOf,
  lowersLimit,
  refuse,
  refuseAs,
  sourceCentsFor,
  type StatedAmount,
} from '@family/core';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import type { Services } from '../../services';
import { ownerOf, type MemberRow } from '../membership/members';
import { monthOf, nextMonthStart } from '../membership/monthly-spending';
import { notify } from '../notifications/notify';

/** Converts an amount to cents at the live rate. It calls the partner, so hold no lock. */
export async function centsOf(
  { rates, timeLimit }: Services,
  { minor, currency }: StatedAmount,
  country: string,
): Promise<number> {
  if (currency === 'USD') return minor;
  if (currency !== localCurrencyOf(country))
    refuse({ code: 'invalid_input', fields: { currency: 'not_a_choice' } });
  const rate = await rates
    .getRate('USD', currency, timeLimit())
    .catch(refuseAs('rates_unavailable'));
  return sourceCentsFor(minor, { currency, rate });
}

/** A limit in another currency is converted again when the member's next month begins. */
export function nextConversion(
  member: { monthlyLimit: StatedAmount | null; timeZone: string },
  now: Date,
): Date | null {
  const isLocal = member.monthlyLimit && member.monthlyLimit.currency !== 'USD';
  return isLocal ? new Date(nextMonthStart(now, member.timeZone)) : null;
}

/** Converts limits in other currencies to dollars each month. Without a rate, it retries later. */
export function convertDueLimits(services: Services): Promise<void> {
  const { db } = services;
  return forEachDue(services, 'memberships', async (id) => {
    const member = await db
      .selectFrom('memberships')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    // An expired invitation may have been deleted since it fell due.
    if (!member) return;
    const { monthlyLimit, country, userId, accountId } = member;
    const monthlyLimitCents =
      monthlyLimit &&
      (await centsOf(services, monthlyLimit, country).catch(
        warnOf(services.log, 'Could not convert a limit', { membershipId: id }),
      ));
    if (monthlyLimitCents === null) return;

    await db.transaction().execute(async (tx) => {
      await lockAccount(tx, accountId);
      await tx
        .updateTable('memberships')
        .set({ monthlyLimitCents, dueAt: nextConversion(member, services.clock.now()) })
        .where('id', '=', id)
        // Skip the update if the owner changed the limit while we were fetching the rate.
        .where('monthlyLimit', '=', monthlyLimit)
        .where('state', '<>', 'removed')
        .execute();
      if (userId) await notify(tx, { about: 'member', id, userId, accountId });
    });
  });
}

/** Saves a member's new limit, and notifies them. */
export async function changeLimit(
  tx: Tx,
  member: Locked<MemberRow>,
  limit: Pick<MemberRow, 'monthlyLimit' | 'monthlyLimitCents' | 'dueAt'>,
  now: Date,
) {
  const { id, userId, accountId } = member;
  await tx.updateTable('memberships').set(limit).where('id', '=', id).execute();

  // Lowering a limit also removes this month's extra, granted requests and old declines.
  if (lowersLimit(member, limit)) {
    await tx
      .updateTable('memberMonths')
      .set({ extraCents: 0, extraRoundingMicros: 0 })
      .where('membershipId', '=', id)
      .where('month', '=', monthOf(now, member.timeZone))
      .execute();
    await tx
      .deleteFrom('limitRequests')
      .where('membershipId', '=', id)
      .where((eb) => eb.or({ kind: 'decline', state: 'granted' }))
      .execute();
  }

  if (!userId || member.role === 'owner') return;
  const owner = await ownerOf(tx, accountId);
  await notify(tx, {
    about: 'member',
    id,
    userId,
    accountId,
    notices: [{ kind: 'limit_changed', name: owner.name, names: owner.id, at: now }],
  });
}
