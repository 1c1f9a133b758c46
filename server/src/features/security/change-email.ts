import { refuse } from '@family/core';
import { lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { wordsForUser } from '../../platform/words';
import type { Actor, Caller, Services } from '../../services';
import { notify } from '../notifications/notify';
import { redeemCode, sendCode } from '../sign-in/email-codes';

export async function requestEmailCode(
  services: Services,
  actor: Actor & Caller,
  { email }: { email: string },
) {
  await sendCode(
    services,
    actor,
    { email, purpose: 'email_change' },
    await wordsForUser(services.db, actor.userId),
  );
}

export async function changeEmail(
  services: Services,
  actor: Actor & Caller,
  { email, code }: { email: string; code: string },
) {
  const { userId } = actor;
  await redeemCode(services, actor, { email, code, purpose: 'email_change' });
  await services.db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    // That it is taken is said only now, to someone who has shown that the mailbox is theirs.
    await moveToEmail(tx, userId, email, services.clock.now());
  });
}

/** The user must be locked. */
export async function moveToEmail(tx: Tx, userId: string, email: string, at: Date): Promise<void> {
  if (await tx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
    refuse('email_taken');
  const former = await tx
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await tx.updateTable('users').set({ email }).where('id', '=', userId).execute();
  await notify(tx, {
    about: 'identity',
    id: userId,
    userId,
    notices: [{ kind: 'email_changed', formerEmail: former.email, at }],
  });
}
