import { refuse, type Me } from '@family/core';
import type { Actor, Services } from '../../services';
import { activeMembers } from '../membership/access';

export async function getMe({ db }: Services, actor: Actor): Promise<Me> {
  const [user, memberships] = await Promise.all([
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select([
        'users.id',
        'email',
        'kycState',
        'kycRejection',
        'legalName',
        'dob',
        'country',
        'address',
      ])
      .select(['pinHash', 'deviceSecretHash'])
      .where('sessions.id', '=', actor.sessionId)
      .executeTakeFirst(),
    activeMembers(db).where('userId', '=', actor.userId).orderBy('memberships.createdAt').execute(),
  ]);
  const { pinHash, deviceSecretHash, ...shown } = user ?? refuse('session_expired');
  return {
    ...shown,
    hasPin: pinHash !== null,
    hasBiometrics: deviceSecretHash !== null,
    accounts: memberships.map(({ accountId, role }) => ({ id: accountId, role })),
  };
}
