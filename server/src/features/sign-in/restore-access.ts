import { refuse } from '@family/core';
import { lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { randomText } from '../../platform/secrets';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { moveToEmail } from './change-email';
import { storePin } from './pin';
import { startResetHold } from './reset-pin';

/**
 * Restores access for someone whose identity an operator has checked. In case the caller was an
 * impostor, every device is signed out and the 24-hour reset hold begins. Returns the new PIN, if
 * any.
 */
export async function restoreAccess(
  tx: Tx,
  services: Services,
  { userId, email, newPin }: { userId: string; email?: string; newPin?: boolean },
) {
  await lockUser(tx, userId);
  const now = services.clock.now();
  const { numUpdatedRows } = await tx
    .updateTable('users')
    // Unlike the person's own reset, this cannot be undone with an earlier PIN.
    .set({ previousPinHash: null })
    .where((eb) => eb.and({ id: userId, erased: false }))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('not_found');

  const pin = newPin ? randomText('0123456789', 6) : undefined;
  for (const table of ['sessions', 'passkeys'] as const)
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  await startResetHold(tx, userId, now);
  if (email) await moveToEmail(tx, userId, email, now);
  if (pin) await storePin(services, tx, userId, pin);
  await notify(tx, {
    about: 'sign_out',
    id: userId,
    userId,
    notices: [{ kind: 'access_restored', at: now }],
  });
  return pin;
}
