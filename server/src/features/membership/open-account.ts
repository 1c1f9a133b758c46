import type { Tx } from '../../platform/database';

/** Opens the person's own account, unless they have one. */
export async function openAccount(
  tx: Tx,
  opening: { ownerId: string; timeZone: string; createdAt: Date },
) {
  const account = await tx
    .insertInto('accounts')
    .values(opening)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!account) return;

  await tx
    .insertInto('memberships')
    .values({
      accountId: account.id,
      userId: opening.ownerId,
      role: 'owner',
      canSend: true,
      state: 'active',
      createdAt: opening.createdAt,
    })
    .execute();
}
