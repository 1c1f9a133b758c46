import { refuse } from '@family/core';
import { sql } from 'kysely';
import { lockAccount } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Services } from '../../services';
import { setAside } from '../leaving/request-deletion';
import { withOperatorLog, type Operator } from './operator-log';

/**
 * Records that an operator has repaid a closed account's owner, and returns the amount. `reference`
 * names the payment from the platform's account. Without it, the company paid from its own money.
 */
export function recordRepayment(
  services: Services,
  { reference, ...operator }: Operator & { reference?: string },
  accountId: string,
) {
  return withOperatorLog(
    services,
    operator,
    { act: 'record-repayment', subject: accountId },
    async (tx) => {
      const locked = await lockAccount(tx, accountId);
      const now = services.clock.now();
      const account = await tx
        .selectFrom('accounts')
        .selectAll()
        .where('id', '=', accountId)
        .executeTakeFirst();
      if (account?.status !== 'closed') refuse('not_in_that_state');
      if (account.balanceCents > 0)
        await setAside(tx, locked, {
          userId: account.ownerId,
          cents: account.balanceCents,
          now,
        });

      const owed = await tx
        .selectFrom('transactions')
        .select(['refId', 'amountCents'])
        .where('accountId', '=', accountId)
        .where('rail', '=', sql.lit('remainder'))
        .where(sql<boolean>`not exists (select from postings where key = 'repaid:' || ref_id)`)
        .execute();
      await post(
        tx,
        now,
        owed.map(({ refId, amountCents }) => ({
          kind: 'repayment',
          key: `repaid:${refId}`,
          account: null,
          entries: {
            owed_to_former_customers: amountCents,
            [reference ? 'platform_cash' : 'capital']: -amountCents,
          },
          cashReference: reference,
        })),
      );
      return owed.reduce((cents, { amountCents }) => cents - amountCents, 0);
    },
  );
}
