import { refuse } from '@family/core';
import { lockUser } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { wordsForDevice } from '../../platform/words';
import type { Actor, Caller, Services } from '../../services';
import { scheduleCustomerUpdates } from '../customers/schedule-updates';
import { readdressInvitations } from '../membership/invitations';
import { notify } from '../notifications/notify';
import { redeemCode, sendCode } from './email-codes';

export async function requestEmailCode(
  services: Services,
  actor: Actor & Caller,
  { email }: { email: string },
) {
  await sendCode(
    services,
    actor,
    { email, purpose: 'email_change' },
    await wordsForDevice(services.db, actor),
  );
}

export async function changeEmail(
  services: Services,
  actor: Actor & Caller,
  { email, code }: { email: string; code: string },
) {
  const { userId } = actor;
  // The address is already changed, so this is a retry whose code has been used.
  if ((await emailOf(services.db, userId)) === email) return;
  await redeemCode(services, actor, { email, code, purpose: 'email_change' });
  await services.db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    // Reveal that the address is taken only now, to someone who has proved that they own it.
    await moveToEmail(tx, userId, email, services.clock.now());
  });
}

/** Changes a user's email address, and moves their invitations to it. The user must be locked. */
export async function moveToEmail(tx: Tx, userId: string, email: string, at: Date): Promise<void> {
  if (await tx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
    refuse('email_taken');
  const formerEmail = await emailOf(tx, userId);
  await readdressInvitations(tx, userId, email);
  await tx.updateTable('users').set({ email }).where('id', '=', userId).execute();
  await scheduleCustomerUpdates(tx, [userId], at);
  await notify(tx, {
    about: 'identity',
    id: userId,
    userId,
    notices: [{ kind: 'email_changed', formerEmail, at }],
  });
}

export async function emailOf(db: Database, userId: string): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.email;
}
