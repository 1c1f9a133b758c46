import {
  accountStatusFor,
  DAILY_CAP_HOURS,
  displayName,
  maxSourceCents,
  may,
  refuse,
  sendRefusals,
  type MemberAccess,
  type SendContext,
} from '@family/core';
import { addHours, subHours } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database';
import type { Quotes } from '../../platform/tables';
import type { Actor, Principal, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { memberById } from '../membership/members';
import { allowanceOf } from '../membership/monthly-spending';
import { findRecipient, type SavedRecipient } from '../recipients/saved-recipients';
import { resetHoldForDestination } from './destination-history';
import { pricingOf } from './prices';
import { unrefundedTransfersOf } from './transfer-rows';

interface Sending {
  accountId: string;

  recipientIds: string[];
  closing?: boolean;
  now: Date;
}

/** Reads the balance and limits that decide a send. Refuses anyone who may not send to these recipients. */
export async function readSendContext(
  db: Database,
  actor: Principal,
  { accountId, recipientIds, closing, now }: Sending,
) {
  const access = await requireAccess(db, actor, accountId, 'view_own');
  const member = await memberById(db, access.membershipId, now);
  const isOwnMove = recipientIds.length === 1 && recipientIds[0] === member.approvedRecipientId;
  if (!may(access, 'send') && !isOwnMove) refuse('not_allowed');
  const { sentCents, oldest } = await unrefundedTransfersOf(db, actor.userId)
    .select(sql<number>`coalesce(sum(source_cents), 0)::bigint`.as('sentCents'))
    .select(sql<Date | null>`min(created_at)`.as('oldest'))
    .where('createdAt', '>', subHours(now, DAILY_CAP_HOURS))
    .where('closing', '=', false)
    .executeTakeFirstOrThrow();
  return {
    status: accountStatusFor(member),
    balanceCents: member.balanceCents,
    member: access,
    isOwnMove,
    allowance: allowanceOf(member, now),
    closing,
    sentCents,
    freesAt: addHours(oldest ?? now, DAILY_CAP_HOURS),
  };
}

export type QuotedSend = Selectable<Quotes> & { recipient: SavedRecipient };

/** Why each of these quotes cannot be paid together with the others, or null where it can. */
export async function refusalsOf(
  db: Database,
  quotes: QuotedSend[],
  context: SendContext,
  now: Date,
) {
  const sends = [];
  for (const quote of quotes) {
    const obstacle = quote.obstacle ?? (await resetHoldForDestination(db, quote, now));
    sends.push({ ...quote, obstacle, recipientName: displayName(quote.recipient) });
  }
  return sendRefusals(sends, context);
}

/** Skips the balance check for a member who may not see it, as quotes would reveal it. */
export const withoutHiddenBalance = (
  context: SendContext & { member: MemberAccess },
): SendContext =>
  may(context.member, 'view_balance') ? context : { ...context, balanceCents: Infinity };

export async function getMaximumSend(
  services: Services,
  actor: Actor,
  { accountId, recipientId }: { accountId: string; recipientId?: string },
) {
  const { db, clock, settings } = services;
  const context = withoutHiddenBalance(
    await readSendContext(db, actor, {
      accountId,
      recipientIds: recipientId ? [recipientId] : [],
      now: clock.now(),
    }),
  );
  if (!recipientId)
    return { sourceCents: maxSourceCents({ ...context, feeCents: settings.sendFeeCents }) };

  const recipient = await findRecipient(db, actor, recipientId);
  const pricing = await pricingOf(services, recipient.currency);
  const sourceCents = maxSourceCents({
    ...context,
    feeCents: pricing.feeCents,
    maxCents: pricing.maxCentsTo(recipient),
  });
  if (sourceCents === null || sourceCents < pricing.minCents) return { sourceCents: null };

  const targetMinor = pricing.maxMinorFor(sourceCents);
  return targetMinor >= pricing.minMinor
    ? { sourceCents, targetMinor, minTargetMinor: pricing.minTargetMinor() }
    : { sourceCents: null };
}
