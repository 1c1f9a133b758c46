import { randomUUID } from 'node:crypto';
import { refuse, type DeletionRequest } from '@family/core';
import { sql } from 'kysely';
import { lockAccount, lockAccounts, lockUser, type LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { postTransactions } from '../activity/post-transactions';
import { cancelCardsOf } from '../cards/order-card';
import { endMembership } from '../family/end-membership';
import { deleteInvitationsOf } from '../family/invite';
import { emptyJars } from '../jars/move-money';
import { deletionRequestOf, withdrawDeletionRequest } from '../membership/deletion-requests';
import { memberRows } from '../membership/members';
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
  const payableCents = leaveRemainder ? await highestPayoutMinimumCents(services, userId) : 0;

  await services.db.transaction().execute(async (tx) => {
    const accounts = await lockUserAndAccounts(tx, userId);
    if (await findOwnTransfer(tx, actor, transferId)) return;
    const isRepeat = await deletionRequestOf(tx, userId);
    const now = services.clock.now();
    const account = await ownAccountOf(tx, userId, now);
    if (account) {
      const { id: accountId, leftCents, rewards } = account;
      if (account.status === 'frozen') refuse('account_frozen');
      if (leftCents < 0) refuse({ code: 'balance_owed', owedCents: -leftCents });
      await rewards.pay(tx);
      await emptyJars(tx, await lockAccount(tx, accountId), { userId, now });

      if (leftCents > 0 && quoteId) {
        await requireWholeBalance(tx, { id: quoteId, userId }, leftCents);
        const order = { lines: [{ id: transferId, quoteId }], closing: true };
        await sendQuotes(tx, services.clock, actor, order);
      } else if (leftCents > 0) {
        if (leftCents >= payableCents) refuse({ code: 'withdraw_first', leftCents });
        await setAside(tx, await lockAccount(tx, accountId), { userId, cents: leftCents, now });
      }
    }

    await deletePlansOf(tx, { userId });
    for (const each of accounts) await withdrawFrom(tx, each, userId, now);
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

/** Moves an account's money to `owed_to_former_customers`, for an operator to pay out. */
export function setAside(
  tx: Tx,
  account: LockedAccount,
  { userId, cents, now }: { userId: string; cents: number; now: Date },
) {
  const refId = randomUUID();
  return postTransactions(tx, now, [
    {
      kind: 'remainder',
      key: `remainder:${refId}`,
      account,
      rows: [
        {
          accountId: account.id,
          userId,
          refId,
          type: 'send',
          rail: 'remainder',
          counterparty: '',
          amountCents: -cents,
          state: 'posted',
        },
      ],
      entries: { owed_to_former_customers: cents },
    },
  ]);
}

/** Locks a user, and every account that they belong to or once belonged to. */
export async function lockUserAndAccounts(tx: Tx, userId: string): Promise<LockedAccount[]> {
  await lockUser(tx, userId);
  return lockAccounts(tx, sql`id in ${accountsOf(tx, userId)}`);
}

/** Ends a person's membership of an account. For its owner, ends its members, invitations and cards. */
async function withdrawFrom(tx: Tx, account: LockedAccount, userId: string, now: Date) {
  const members = await memberRows(tx, now)
    .where('accountId', '=', account.id)
    .where('state', '=', 'active')
    .execute();
  const own = members.find((member) => member.userId === userId);
  if (!own) return;
  if (own.role === 'member')
    return endMembership(tx, { ...own, account }, { why: 'member_left', now });

  for (const member of members)
    if (member !== own)
      await endMembership(tx, { ...member, account }, { why: 'account_closing', now });
  await deleteInvitationsOf(tx, account.id);
  await cancelCardsOf(tx, account, own.id, now);
}
