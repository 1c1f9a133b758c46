import { isUndecided } from '@family/core';
import type Lithic from 'lithic';
import type { CardIssuer, DisputeOutcome } from '../../ports/card-issuer';
import type { LithicClient } from './client';

const reasons = {
  not_mine: 'FRAUD_OTHER',
  not_received: 'GOODS_SERVICES_NOT_RECEIVED',
  wrong_amount: 'INCORRECT_AMOUNT',
} as const;

function outcomeOf({ status, resolution_reason }: Lithic.Dispute): DisputeOutcome {
  if (status === 'CASE_WON') return 'won';
  if (status === 'PENDING_CUSTOMER') return 'stalled';
  if (status !== 'CASE_CLOSED') return 'filed';
  return resolution_reason?.startsWith('REFUNDED') ? 'refunded' : 'lost';
}

export function disputeCalls({
  call,
}: LithicClient): Pick<CardIssuer, 'fileDispute' | 'withdrawDispute'> {
  async function find(purchaseId: string, signal: AbortSignal) {
    const { data } = await call(({ disputes }) =>
      disputes.list({ transaction_tokens: [purchaseId] }, { signal }),
    );
    return data.find(({ transaction_token }) => transaction_token === purchaseId);
  }

  return {
    async fileDispute({ purchaseId, cents, kind, isCash, note, openedAt }, signal) {
      const claim = {
        transaction_token: purchaseId,
        amount: cents,
        reason: isCash && kind !== 'not_mine' ? 'ATM_CASH_MISDISPENSE' : reasons[kind],
        customer_filed_date: openedAt.toISOString(),
        customer_note: note ?? undefined,
      } as const;
      // Filing has no idempotency key, so we look for an earlier one first.
      return outcomeOf(
        (await find(purchaseId, signal)) ??
          (await call(({ disputes }) => disputes.create(claim, { signal }))),
      );
    },

    async withdrawDispute(purchaseId, signal) {
      const found = await find(purchaseId, signal);
      if (found && isUndecided({ state: outcomeOf(found) }))
        await call(({ disputes }) => disputes.delete(found.token, { signal }));
    },
  };
}
