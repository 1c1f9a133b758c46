import { refusal } from './http';

/** The routes by which a platform confirms that it has delivered receipts and statements. */
export function fakeRecords({ accounts, transactions }) {
  const statements = [];
  const routes = {
    'POST /transactions/:id/confirm': ({ id, body }) => [
      200,
      Object.assign(transactions.get(id), body),
    ],

    'POST /internal-accounts/:id/confirm-statement': ({ id, body }) => {
      const monthThere = new Date(body.statementDeliveredAt)
        .toLocaleDateString('en-CA', { timeZone: 'America/Chicago' })
        .slice(0, 7);
      if (monthThere <= body.statementMonth) return refusal(400, 'INVALID_INPUT');
      statements.push({ customerId: accounts.get(id).customerId, ...body });
      return [200, { internalAccountId: id, ...body }];
    },
  };
  return {
    routes,
    statementsOf: ({ id }) => statements.filter(({ customerId }) => customerId === id),
  };
}
