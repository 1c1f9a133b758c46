import {
  plusMonths,
  refuse,
  remainingLimitCents,
  type MemberTerms,
  type Spending,
} from '@family/core';
import { sql, type InferResult, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import { versionOf } from '../../platform/version';
import type { Actor, Services } from '../../services';
import type { Change } from '../notifications/notify';
import { recentRates } from '../rates/recent-rates';
import { ownerKycState, requireAccess } from './access';
import { allowanceOf, currentMonths } from './monthly-spending';

/** A member's display name, for a query that joins `memberships` with `users`. */
export const memberName = sql<string>`coalesce(memberships.nickname, users.legal_name, memberships.invited_email, '')`;

/** The member's copy of the destination that the owner approved, unless either of them has since changed or deleted it. */
const approvedRecipientId = sql<string | null>`(
  select own.id from recipients as own, recipients as linked
  where own.id = own_recipient_id and own.deleted_at is null and own.destination_revision = 0
    and linked.id = linked_recipient_id and linked.deleted_at is null and linked.destination_revision = linked_revision
)`.as('approvedRecipientId');

/** The linked recipient, unless it has been deleted or edited into someone else. */
const currentRecipientId = sql<string | null>`(
  select id from recipients where id = linked_recipient_id and deleted_at is null and name = any(linked_names)
)`.as('currentRecipientId');

/** Keeps a member linked to a recipient whose name has been corrected. */
export const respellLinkedName = (tx: Tx, recipient: { id: string; name: string }, name: string) =>
  tx
    .updateTable('memberships')
    .set({ linkedNames: sql`array_append(array_remove(linked_names, ${name}), ${name})` })
    .where('linkedRecipientId', '=', recipient.id)
    .where(sql<boolean>`${recipient.name} = any(linked_names)`)
    .execute();

/** Selects memberships in any state, with their limits, spending and card. */
export const memberRows = (db: Database, now: Date) =>
  db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('accounts', 'accounts.id', 'memberships.accountId')
    .selectAll('memberships')
    .select((eb) => [
      'users.kycState',
      'users.phone',
      approvedRecipientId,
      currentRecipientId,
      'accounts.status as accountStatus',
      'balanceCents',
      'ownerId',
      ownerKycState,
      memberName.as('name'),
      currentMonths(now),
      recentRates,
      jsonArrayFrom(
        eb
          .selectFrom('cards')
          // Keys inside JSON are not converted from snake case, so each is one word.
          .select([
            'cards.id',
            'kind',
            'last4',
            'cards.state',
            'delivery',
            'walletProvisioned as provisioned',
          ])
          .select(['pinState as pin', 'trackingNumber as tracking', 'expiresOn as expiry'])
          .whereRef('membershipId', '=', 'memberships.id')
          .where('cards.state', '<>', sql.lit('cancelled')),
      ).as('cards'),
    ]);

export type MemberRow = InferResult<ReturnType<typeof memberRows>>[number];

export async function memberById(db: Database, id: string, now: Date): Promise<MemberRow> {
  return (
    (await memberRows(db, now)
      .where('memberships.id', '=', id)
      .modifyEnd(prepared)
      .executeTakeFirst()) ?? refuse('not_found')
  );
}

export function spendingOf(member: MemberRow, now: Date): Spending {
  const { userId, accountId, cards, frozenByOwner, frozenByDeputy } = member;
  const [card, plastic] = ['virtual', 'plastic'].map((wanted) =>
    cards.find(({ kind }) => kind === wanted),
  );
  const allowance = allowanceOf(member, now);

  return {
    ...member,
    ...allowance,
    resetsOn: `${plusMonths(allowance.month, 1)}-01`,
    balanceIsLow:
      allowance.limitCents !== null &&
      Math.max(member.balanceCents, 0) < remainingLimitCents(allowance),
    version: versionOfTerms(member),
    ownRecipientId: member.approvedRecipientId,
    card:
      card && userId
        ? {
            ...card,
            userId,
            accountId,
            frozenByOwner,
            frozenByDeputy,
            walletProvisioned: card.provisioned,
            pinState: card.pin,
            monthSpentCents: allowance.spentCents,
          }
        : null,
    plastic: plastic
      ? {
          ...plastic,
          last4: plastic.state === 'ordered' ? null : plastic.last4,
          pinState: plastic.pin,
          trackingNumber: plastic.tracking,
          expiresOn: plastic.expiry,
        }
      : null,
  };
}

export const versionOfTerms = (terms: MemberTerms & { nickname?: string | null }) =>
  versionOf([
    terms.nickname,
    terms.monthlyLimit?.minor,
    terms.monthlyLimit?.currency,
    terms.canSend,
    terms.visibility,
    (terms.blockedCategories ?? []).toSorted(),
    terms.isDeputy ?? false,
  ]);

export const ownerOf = (db: Database, accountId: string) =>
  db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['users.id', 'legalName as name', 'customerId', 'country'])
    .where('accounts.id', '=', accountId)
    .$narrowType<{ name: NotNull; customerId: NotNull }>()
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

/** The notification that tells a member that the account has been frozen or unfrozen. */
export const freezeNoticeFor = (
  { userId, accountId }: { userId: string; accountId: string },
  { frozen, at }: { frozen: boolean; at: Date },
): Change => ({
  about: 'family',
  id: accountId,
  userId,
  notices: [{ kind: frozen ? 'account_frozen' : 'account_unfrozen', opens: accountId, at }],
});

/** Runs an owner's action on one of their members or invitations, under the account's lock. */
export function withManagedMember<Result>(
  { db, clock }: Services,
  actor: Actor,
  id: string,
  act: (tx: Tx, member: Locked<MemberRow>, now: Date) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    const { accountId } = await memberById(tx, id, clock.now());
    await requireAccess(tx, actor, accountId, 'manage');
    const account = await lockAccount(tx, accountId);
    const now = clock.now();
    const member = await memberById(tx, id, now);
    return member.state === 'removed' ? refuse('not_found') : act(tx, { ...member, account }, now);
  });
}
