import { refuse } from '@family/core';
import { lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { notify } from '../notifications/notify';
import { activeMembers } from './access';
import { refuseIfDeletionRequested } from './deletion-requests';
import { openInvitationsTo } from './invitations';

interface Opening {
  ownerId: string;
  timeZone: string;
  createdAt: Date;
}

export function openOwnAccount(
  { db, clock }: Services,
  { userId }: Actor,
  { timeZone }: { timeZone: string },
) {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    return (
      (await open(tx, { ownerId: userId, timeZone, createdAt: clock.now() })) ??
      refuse('verification_required')
    );
  });
}

/** Opens an account for someone with no membership or invitation. The user must be locked. */
export async function openAccountIfAlone(tx: Tx, opening: Opening): Promise<void> {
  const { ownerId, createdAt } = opening;
  const belongs =
    (await activeMembers(tx).where('userId', '=', ownerId).executeTakeFirst()) ??
    (await openInvitationsTo(tx, ownerId, createdAt).select('id').executeTakeFirst());
  if (!belongs) await open(tx, opening);
}

/** Opens the account, if the person has submitted their details and accepted the fees. */
async function open(tx: Tx, opening: Opening) {
  const { ownerId: userId, timeZone, createdAt } = opening;
  const existing = await tx
    .selectFrom('accounts')
    .select('id')
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  const { country } = await tx
    .selectFrom('users')
    .select('country')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (existing || !country) return existing;
  await refuseIfDeletionRequested(tx, userId);

  const account = await tx
    .insertInto('accounts')
    .values(opening)
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('memberships')
    .values({
      accountId: account.id,
      userId,
      role: 'owner',
      canSend: true,
      visibility: 'everything',
      state: 'active',
      country,
      timeZone,
      createdAt,
    })
    .execute();
  await notify(tx, { about: 'family', id: account.id, userId });
  return account;
}
