import { randomUUID } from 'node:crypto';
import { refuse, type DeletionRequest } from '@family/core';
import { lockAccount, lockUser } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { cancelCardOf } from '../cards/order-card';
import { endMembership } from '../family/end-membership';
import { deleteInvitationsOf } from '../family/invite';
import { activeMembers } from '../membership/access';
import { deletionRequestOf, withdrawDeletionRequest } from '../membership/deletion-requests';
import { memberById, memberRows } from '../membership/members';
import { notify } from '../notifications/notify';
import { deletePlansOf } from '../plans/manage-plan';
import { stopIfPending } from '../transfers/cancel-transfer';
import { createQuote } from '../transfers/create-quote';
import { findOwnTransfer, sendQuotes } from '../transfers/create-transfer';
import { highestPayoutMinimumCents, openClosingPayoutOf, ownAccountOf } from './deletion-status';
import { accountsOf } from './erase';

export async function quoteClosingPayout(
  services: Services,
  actor: Actor,
  { recipientId }: { recipientId: string },
) {
  const account = await ownAccountOf(services.db, actor.userId, services.clock.now());
  if (!account || account.leftCents <= 0) refuse('not_found');
  return createQuote(services, actor, {
    accountId: account.id,
    recipientId,
    sourceCents: account.leftCents,
    closing: true,
  });
}

/** Empties the account and requests deletion atomically. Call it again if more money arrives. */
export async function requestDeletion(
  services: Services,
  actor: Actor,
  { quoteId, transferId = randomUUID(), leaveRemainder }: DeletionRequest,
) {
  const { userId } = actor;
  const payableCents = leaveRemainder ? await highestPayoutMinimumCents(services) : 0;

  await services.db.transaction().execute(async (tx) => {
    await lockUserAndAccounts(tx, userId);
    if (await findOwnTransfer(tx, actor, transferId)) return;
    const isRepeat = await deletionRequestOf(tx, userId);
    const now = services.clock.now();
    const account = await ownAccountOf(tx, userId, now);
    if (account) {
      const { id: accountId, leftCents, rewards } = account;
      if (account.status === 'frozen') refuse('account_frozen');
      if (leftCents < 0) refuse({ code: 'balance_owed', owedCents: -leftCents });
      await rewards.pay(tx);

      if (leftCents > 0 && quoteId) {
        await requireWholeBalance(tx, { id: quoteId, userId }, leftCents);
        const order = { lines: [{ id: transferId, quoteId }], closing: true };
        await sendQuotes(tx, services.clock, actor, order);
      } else if (leftCents > 0) {
        if (leftCents >= payableCents) refuse({ code: 'withdraw_first', leftCents });
        await setAside(tx, { accountId, userId, cents: leftCents, now });
      }
    }

    await endAllMemberships(tx, userId, now);
    const { id } = await tx
      .insertInto('deletionRequests')
      .values({ userId, state: 'requested', requestedAt: now, dueAt: now })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet({ dueAt: now, askedToWithdraw: false }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await notify(tx, {
      about: 'identity',
      id,
      userId,
      notices: isRepeat ? [] : [{ kind: 'deletion_requested', at: now }],
    });
  });
}

/** A closing payout's quote is out of date once the balance has moved, up or down. */
async function requireWholeBalance(tx: Tx, which: { id: string; userId: string }, cents: number) {
  const quote = await tx
    .selectFrom('quotes')
    .select('sourceCents')
    .where((eb) => eb.and({ ...which, closing: true }))
    .executeTakeFirst();
  if (quote?.sourceCents !== cents) refuse(quote ? 'quote_expired' : 'not_found');
}

/** Withdraws a deletion request, and cancels the closing payout if it is still pending. */
export function keepAccount({ db, clock }: Services, { userId }: Actor) {
  return db.transaction().execute(async (tx) => {
    await lockUserAndAccounts(tx, userId);
    const request = await deletionRequestOf(tx, userId);
    if (!request) return;
    if (request.state !== 'requested') refuse('already_closed');

    const payout = await openClosingPayoutOf(tx, userId);
    if (payout) await stopIfPending(tx, payout, clock.now());
    await withdrawDeletionRequest(tx, userId, clock.now());
  });
}

/** Moves an account's money to `owed_to_customers`, for an operator to pay out another way. */
export function setAside(
  tx: Tx,
  { cents, now, ...whose }: { accountId: string; userId: string; cents: number; now: Date },
) {
  const refId = randomUUID();
  return post(tx, now, [
    {
      key: `remainder:${refId}`,
      rows: [
        {
          ...whose,
          refId,
          type: 'send',
          rail: 'remainder',
          counterparty: '',
          amountCents: -cents,
          state: 'posted',
        },
      ],
      books: { owed_to_customers: cents },
    },
  ]);
}

const membershipsOf = (tx: Tx, userId: string) =>
  activeMembers(tx).where('userId', '=', userId).orderBy('accountId').execute();

export async function lockUserAndAccounts(tx: Tx, userId: string): Promise<void> {
  await lockUser(tx, userId);
  const accounts = await accountsOf(tx, userId).distinct().orderBy('accountId').execute();
  for (const { accountId } of accounts) await lockAccount(tx, accountId);
}

/** Ends a person's memberships, and the members, invitations and cards of their own account. */
async function endAllMemberships(tx: Tx, userId: string, now: Date): Promise<void> {
  await deletePlansOf(tx, { userId });
  for (const { membershipId, accountId, role } of await membershipsOf(tx, userId)) {
    if (role === 'member') {
      await endMembership(tx, await memberById(tx, membershipId, now), { why: 'member_left', now });
      continue;
    }
    const members = await memberRows(tx, now)
      .where('accountId', '=', accountId)
      .where('role', '=', 'member')
      .where('state', '=', 'active')
      .execute();
    for (const member of members) await endMembership(tx, member, { why: 'account_closing', now });
    await deleteInvitationsOf(tx, accountId);
    await cancelCardOf(tx, membershipId, now);
  }
}
