import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { lockAccount } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Database } from '../../platform/database';
import type { Services } from '../../services';
import { cashDifferences } from './differences';

// When a bank debit is returned, the partner takes back only what the family's account still holds,
// and we owe it the rest. Only its statement says how much it took.

const shortReturns = (db: Database) =>
  cashDifferences(db)
    .innerJoin('deposits', 'deposits.partnerDepositId', 'unmatchedCash.reference')
    .clearSelect()
    .select([
      'deposits.id',
      'accountId',
      'partnerDepositId',
      sql<number>`theirs_cents - ours_cents`.as('cents'),
    ])
    .where('rail', '=', 'bank_debit')
    .where('state', '=', 'reversed')
    .where('creditedCents', '=', 0)
    .whereRef('theirsCents', '>', 'oursCents');

export async function bookReturnShortfalls({ db, clock }: Services): Promise<void> {
  for (const { id, accountId } of await shortReturns(db).execute()) {
    await db.transaction().execute(async (tx) => {
      const account = await lockAccount(tx, accountId);
      const short = await shortReturns(tx).where('deposits.id', '=', id).executeTakeFirst();
      if (!short) return;
      await post(tx, clock.now(), [
        {
          kind: 'return_shortfall',
          key: `return-shortfall:${id}:${randomUUID()}`,
          account,
          entries: { family_cash: -short.cents, owed_to_bank: short.cents },
          cashReference: short.partnerDepositId,
        },
      ]);
    });
  }
}
