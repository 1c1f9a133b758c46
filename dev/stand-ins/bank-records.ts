import { payoutStates, type FailureReason } from '@family/core';
import type { BankRails, PartnerEvent, PayoutStatus } from '@family/server';
import { misbehave } from './behaviour';
import { readStatement } from './cash';
import { payoutIdOf } from './payouts';
import type { Surroundings } from './surroundings';

/** The bank partner's answers about its past transactions and its balances. */
export const bankRecords = ({
  store,
  behaviour,
}: Surroundings): Pick<BankRails, 'findPayment' | 'listBankChanges' | 'readBankStatement'> => ({
  async findPayment(reference, signal) {
    await misbehave(behaviour.payouts, signal);
    const deposit = await store
      .selectFrom('outside.deposits')
      .select('event')
      .where('id', '=', reference)
      .executeTakeFirst();
    if (deposit) return deposit.event;
    const payout = await store
      .selectFrom('outside.payouts')
      .selectAll()
      .where('transferId', '=', reference)
      .executeTakeFirst();
    return (payout && payoutEventOf(payout)) ?? null;
  },

  async *listBankChanges({ since }, timeLimit) {
    await misbehave(behaviour.payouts, timeLimit());
    const deposits = store
      .selectFrom('outside.deposits')
      .select('event')
      .where('changedAt', '>=', since);
    for (const { event } of await deposits.orderBy('seq').execute())
      yield { customerId: event.customerId, event };
    const payouts = store.selectFrom('outside.payouts').selectAll().where('changedAt', '>=', since);
    for (const payout of await payouts.orderBy('seq').execute())
      yield { customerId: payout.account, event: payoutEventOf(payout) };
  },

  async readBankStatement(customerId, request, timeLimit) {
    await misbehave(behaviour.payouts, timeLimit());
    return readStatement(store, customerId ?? 'platform', request);
  },
});

function payoutEventOf(
  payout: Pick<PayoutStatus, 'state'> & { transferId: string; reason: FailureReason | null },
): PartnerEvent | undefined {
  const state = payoutStates.find((each) => each === payout.state);
  return (
    state && {
      type: `payout.${state}`,
      transferId: payout.transferId,
      partnerTransactionId: payoutIdOf(payout.transferId),
      reason: payout.reason ?? undefined,
    }
  );
}
