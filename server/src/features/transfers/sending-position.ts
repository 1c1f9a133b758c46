import {
  DAILY_CAP_HOURS,
  maxSourceCents,
  may,
  type SendingPosition,
  type Standing,
} from '@family/core';
import { addHours, subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { allowanceOf } from '../membership/allowance';
import { memberById } from '../membership/members';
import { standingSends } from './transfer-rows';

/** Reads what the send rule needs, having refused whoever may not send from this account. */
export async function readSendingPosition(
  db: Database,
  actor: Actor,
  {
    accountId,
    feeCents,
    closing,
    now,
  }: { accountId: string; feeCents: number; closing?: boolean; now: Date },
) {
  const member = await requireAccess(db, actor, accountId, 'send');
  const usual = allowanceOf(await memberById(db, member.membershipId, now), now);
  const allowance = closing ? { ...usual, limitCents: null } : usual;
  const account = await db
    .selectFrom('accounts')
    .select(['status', 'balanceCents'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const { sentCents, oldest } = await standingSends(db, actor.userId)
    .select(sql<number>`coalesce(sum(source_cents), 0)::bigint`.as('sentCents'))
    .select(sql<Date | null>`min(created_at)`.as('oldest'))
    .where('createdAt', '>', subHours(now, DAILY_CAP_HOURS))
    .executeTakeFirstOrThrow();
  return {
    ...account,
    member,
    allowance,
    feeCents,
    sentCents,
    freesAt: addHours(oldest ?? now, DAILY_CAP_HOURS),
  };
}

/** Quotes cost nothing to try, so to someone who may not see the balance they must not betray it. */
export const asSeenBySender = (
  position: SendingPosition & { member: Standing },
): SendingPosition =>
  may(position.member, 'view_balance') ? position : { ...position, balanceCents: Infinity };

export async function getMaximumSend(
  { db, clock, settings }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  const position = await readSendingPosition(db, actor, {
    accountId,
    feeCents: settings.sendFeeCents,
    now: clock.now(),
  });
  return { sourceCents: maxSourceCents(asSeenBySender(position)) };
}
