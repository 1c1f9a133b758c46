import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { IdentityEvent } from '../../ports/partner-events';
import { activeMembers } from '../membership/access';
import { memberChanged } from '../membership/members';
import { notify } from '../notifications/notify';

/** Returns whether the event matched an attempt of ours. A verdict stands until a newer one. */
export async function applyIdentityEvent(
  tx: Tx,
  clock: Clock,
  { attemptId, revision, rejection }: Omit<IdentityEvent, 'type'>,
): Promise<boolean> {
  const user = await tx
    .selectFrom('users')
    .select(['id', 'kycState', 'kycRevision'])
    .where('kycAttemptId', '=', attemptId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return false;
  const isNews =
    user.kycState === 'pending' ? revision >= user.kycRevision : revision > user.kycRevision;
  if (!isNews) return true;

  const kycState = rejection ? 'rejected' : 'approved';
  await tx
    .updateTable('users')
    .set({ kycState, kycRejection: rejection, kycRevision: revision })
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
  return true;
}
