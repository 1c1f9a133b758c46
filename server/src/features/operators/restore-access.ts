import { refuse } from '@family/core';
import { lockUser } from '../../ledger/locks';
import { randomText } from '../../platform/secrets';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { moveToEmail } from '../security/change-email';
import { startResetHold } from '../security/reset-pin';
import { storePin } from '../sign-in/pin';
import { onTheRecord, type Operator } from './on-the-record';

/**
 * Restores access for someone whose identity the operator has checked. In case the caller was an
 * impostor, every device is signed out and the 24-hour reset hold begins. Returns the new PIN, if
 * any.
 */
export function restoreAccess(
  services: Services,
  by: Operator,
  { userId, email, newPin }: { userId: string; email?: string; newPin?: boolean },
) {
  return onTheRecord(
    services,
    by,
    {
      act: 'restore-access',
      subject: [userId, email && 'email', newPin && 'pin'].filter(Boolean).join(' '),
    },
    async (tx) => {
      await lockUser(tx, userId);
      const now = services.clock.now();
      const user = await tx
        .selectFrom('users')
        .select('erased')
        .where('id', '=', userId)
        .executeTakeFirst();
      if (!user || user.erased) refuse('not_found');

      const pin = newPin ? randomText('0123456789', 6) : undefined;
      await tx.deleteFrom('sessions').where('userId', '=', userId).execute();
      await startResetHold(tx, userId, now);
      // Unlike the person's own reset, this cannot be undone with an earlier PIN.
      await tx
        .updateTable('users')
        .set({ previousPinHash: null })
        .where('id', '=', userId)
        .execute();
      if (email) await moveToEmail(tx, userId, email, now);
      if (pin) await storePin(services, tx, userId, pin);
      await notify(tx, {
        about: 'sign_out',
        id: userId,
        userId,
        notices: [{ kind: 'access_restored', at: now }],
      });
      return pin;
    },
  );
}
