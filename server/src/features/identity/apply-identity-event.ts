import { isVerified } from '@family/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { IdentityEvent } from '../../ports/partner-events';
import { activeMembers } from '../membership/access';
import { freezeNoticeFor, memberById, memberChanged, ownerOf } from '../membership/members';
import { notify } from '../notifications/notify';

/** Applies an identity verdict, unless we have a newer one. False if it matches no attempt. */
export async function applyIdentityEvent(
  tx: Tx,
  clock: Clock,
  { attemptId, revision, rejection }: Omit<IdentityEvent, 'type'>,
): Promise<boolean> {
  const user = await tx
    .selectFrom('users')
    .select(['id', 'kycState', 'kycRejection', 'kycRevision'])
    .where('kycAttemptId', '=', attemptId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return false;
  const isNews =
    user.kycState === 'pending' ? revision >= user.kycRevision : revision > user.kycRevision;
  if (!isNews) return true;

  const kycState = rejection ? 'rejected' : 'approved';
  // The partner can follow a specific rejection with a generic one. Keep the specific reason.
  const repeatsRejection = user.kycState === 'rejected' && rejection === 'other';
  const kycRejection = repeatsRejection ? user.kycRejection : rejection;
  await tx
    .updateTable('users')
    .set({ kycState, kycRejection, kycRevision: revision })
    .$if(!rejection, (update) => update.set({ application: sql`application - 'phone'` }))
    .where('id', '=', user.id)
    .execute();
  if (kycState === user.kycState) return true;

  const memberships = await activeMembers(tx).where('userId', '=', user.id).execute();
  await notify(
    tx,
    {
      about: 'identity',
      id: user.id,
      userId: user.id,
      notices: [{ kind: `identity_${kycState}`, at: clock.now() }],
    },
    ...memberships.map(memberChanged),
  );
  for (const membership of memberships) await notifyFamily(tx, membership, clock.now());
  return true;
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
