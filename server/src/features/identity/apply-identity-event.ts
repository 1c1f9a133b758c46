import { isVerified } from '@family/core';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { IdentityEvent } from '../../ports/partner-events';
import { scheduleCustomerUpdates } from '../customers/schedule-updates';
import { activeMembers } from '../membership/access';
import { freezeNoticeFor, memberById, memberChanged, ownerOf } from '../membership/members';
import { notify } from '../notifications/notify';

/** Applies an identity verdict, unless we have a newer one. False if it matches no attempt. */
export async function applyIdentityEvent(
  tx: Tx,
  clock: Clock,
  { attemptId, revision, rejection, needs = [], comment }: Omit<IdentityEvent, 'type'>,
): Promise<boolean> {
  const user = await tx
    .selectFrom('users')
    .select(['id', 'erased', 'kycState', 'kycRejection', 'kycRevision'])
    .where('kycAttemptId', '=', attemptId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return false;
  const isNews =
    user.kycState === 'pending' ? revision >= user.kycRevision : revision > user.kycRevision;
  if (!isNews || user.erased) return true;

  const kycState = rejection ? 'rejected' : 'approved';
  await tx
    .updateTable('users')
    .set({
      kycState,
      kycRejection: rejection,
      kycRevision: revision,
      kycNeeds: needs,
      kycComment: comment ?? null,
    })
    .where('id', '=', user.id)
    .execute();
  if (kycState === user.kycState && rejection === user.kycRejection) {
    await notify(tx, { about: 'identity', id: user.id, userId: user.id });
    return true;
  }

  const memberships = await activeMembers(tx).where('userId', '=', user.id).execute();
  await notify(
    tx,
    {
      about: 'identity',
      id: user.id,
      userId: user.id,
      notices: [
        {
          kind: rejection === 'details_missing' ? 'identity_incomplete' : `identity_${kycState}`,
          at: clock.now(),
        },
      ],
    },
    ...memberships.map(memberChanged),
  );
  if (kycState === user.kycState) return true;

  await scheduleForCardHolders(tx, user.id, clock.now());
  for (const membership of memberships) await notifyFamily(tx, membership, clock.now());
  return true;
}

/** A verdict freezes or unfreezes the person's own cards, and those on the account that they own. */
async function scheduleForCardHolders(tx: Tx, userId: string, now: Date): Promise<void> {
  const affected = await tx
    .selectFrom('memberships as own')
    .innerJoin('memberships as other', 'other.accountId', 'own.accountId')
    .innerJoin('cards', 'cards.membershipId', 'other.id')
    .select('cards.userId')
    .where('own.userId', '=', userId)
    .where((eb) => eb.or({ 'own.role': 'owner', 'other.userId': userId }))
    .execute();
  await scheduleCustomerUpdates(
    tx,
    affected.map((card) => card.userId),
    now,
  );
}

/** Tells members if their account freezes or unfreezes, and the owner if a member is rejected. */
async function notifyFamily(
  tx: Tx,
  { membershipId }: { membershipId: string },
  at: Date,
): Promise<void> {
  const { id, accountId, userId, role, kycState, accountStatus, name } = await memberById(
    tx,
    membershipId,
    at,
  );
  const isApproved = isVerified(kycState);
  if (role === 'member' && userId && !isApproved) {
    const owner = await ownerOf(tx, accountId);
    await notify(tx, {
      about: 'member',
      id,
      userId,
      accountId,
      notices: [{ kind: 'member_not_verified', to: owner.id, name, at }],
    });
  }
  if (role === 'owner' && accountStatus === 'active') {
    const members = await activeMembers(tx)
      .where((eb) => eb.and({ accountId, role: 'member' }))
      .execute();
    await notify(
      tx,
      ...members.map((member) => freezeNoticeFor(member, { frozen: !isApproved, at })),
    );
  }
}
