import { array, number, object, string, type InferType } from 'yup';
import type { BankRails } from '../../ports/payments';
import { statementWindow } from '../statement-window';
import type { Accounts } from './accounts';
import { paging, type GridClient } from './client';
import { gridId, objectWithId } from './parse';

const signedAmount = object({ amount: number().required().integer() }).required();
const balanceChanges = paging.shape({
  data: array(object({ transactionId: gridId().optional(), amount: signedAmount })).required(),
  closingBalance: signedAmount,
});
const named = objectWithId.shape({ platformTransactionId: string() });

const referenceOf = ({ id, platformTransactionId }: InferType<typeof named>) =>
  platformTransactionId ?? id;

export function gridStatements(
  { grid, accounts }: { grid: GridClient; accounts: Accounts },
  platformAccountId: string,
): Pick<BankRails, 'readBankStatement'> {
  return {
    async readBankStatement(customerId, request, timeLimit) {
      const accountId = customerId
        ? (await accounts.findHolding(customerId, 'USD', timeLimit()))?.id
        : platformAccountId;
      const { start, end, cursor, asOf } = statementWindow(request);
      if (!accountId) return { lines: [], closingCents: 0, cursor, asOf };
      const query = { startDate: start.toISOString(), endDate: end.toISOString() };

      const centsById = new Map<string, number>();
      let closingCents = 0;
      const route = `GET /internal-accounts/${accountId}/balance-changes` as const;
      for await (const { data, closingBalance } of grid.pages(route, balanceChanges, {
        query,
        timeLimit,
      })) {
        closingCents = closingBalance.amount;
        for (const { transactionId: id, amount } of data)
          if (id) centsById.set(id, (centsById.get(id) ?? 0) + amount.amount);
      }

      // A change names only Grid's id. The period's list gives our own id for most of them.
      const references = new Map<string, string>();
      if (centsById.size > 0) {
        const ofAccount = { ...query, accountIdentifier: accountId };
        for await (const found of grid.each('GET /transactions', named, {
          query: ofAccount,
          timeLimit,
        }))
          references.set(found.id, referenceOf(found));
      }
      const lines = [];
      for (const [id, cents] of centsById) {
        const reference =
          references.get(id) ??
          referenceOf(await grid.call(`GET /transactions/${id}`, named, { signal: timeLimit() }));
        lines.push({ reference, cents });
      }
      return { lines, closingCents, cursor, asOf };
    },
  };
}
