import type { WalletDeclaration } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import { backOff } from '../../platform/due-work';
import { refuseForPartner } from '../../ports/partner-error';
import type { Actor, Services } from '../../services';
import { requireAccess, requireVisible } from '../membership/access';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { depositById } from './deposit-rows';

/** Tells the partner whose wallet a held deposit came from. The partner then releases or returns it. */
export async function declareWallet(
  services: Services,
  actor: Actor,
  { id, origin, name, country }: WalletDeclaration & { id: string },
) {
  const { db, clock, payments, timeLimit } = services;
  const deposit = await requireVisible(db, actor, await depositById(db, id));
  const { accountId, userId, customerId, sender: address, network, needs } = deposit;
  await requireAccess(db, actor, accountId, 'manage');
  if (!needs || !network) return { proofUrl: null };

  await limitRate(services, 'identityChecksPerUser', userId);
  const proofUrl = await payments
    .declareWallet({ customerId, address, network, origin, name, country }, timeLimit())
    .catch(refuseForPartner('partner_unavailable'));

  await db.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    await tx
      .updateTable('deposits')
      .set({ needs: proofUrl ? 'wallet_proof' : null, attempts: 0, dueAt: backOff(clock.now(), 1) })
      // The partner's own report may have come first.
      .where((eb) => eb.and({ id, reportedRevision: deposit.reportedRevision }))
      .execute();
    await notify(tx, { about: 'deposit', id, accountId, userId });
  });
  return { proofUrl };
}
