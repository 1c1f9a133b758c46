import { describeNotice, refuse } from '@family/core';
import { lockUser } from '../../ledger/locks';
import { enqueue } from '../../platform/jobs';
import { t } from '../../platform/words';
import type { Actor, Caller, Services } from '../../services';
import { notify } from '../notifications/notify';
import { redeemCode, sendCode } from '../sign-in/email-codes';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailOldAddress: { userId: string };
    }
  }
}

export const requestEmailCode = (
  services: Services,
  caller: Caller,
  { email }: { email: string },
) => sendCode(services, caller, { email, purpose: 'email_change' });

export async function changeEmail(
  services: Services,
  actor: Actor & Caller,
  { email, code }: { email: string; code: string },
) {
  const { userId } = actor;
  await redeemCode(services, actor, { email, code, purpose: 'email_change' });
  await services.db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    // Said only now, to someone who has shown that the mailbox is theirs.
    if (await tx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
      refuse('email_taken');
    await tx
      .updateTable('users')
      .set((eb) => ({ email, previousEmail: eb.ref('email') }))
      .where('id', '=', userId)
      .execute();
    await enqueue(tx, 'mailOldAddress', { userId });
    await notify(tx, {
      about: 'identity',
      id: userId,
      userId,
      notices: [{ kind: 'email_changed', at: services.clock.now() }],
    });
  });
}

export async function mailOldAddress({ db, mail }: Services, { userId }: { userId: string }) {
  const { previousEmail } = await db
    .selectFrom('users')
    .select('previousEmail')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (previousEmail)
    await mail.send({
      to: previousEmail,
      ...describeNotice(t, { kind: 'email_changed', values: {} }),
    });
}
