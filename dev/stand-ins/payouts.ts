import {
  formatDestinationNumber,
  institutionOf,
  type FailureReason,
  type PayoutState,
} from '@family/core';
import type { BankRails, PayoutStatus } from '@family/server';
import { addSeconds } from 'date-fns';
import { misbehave } from './behaviour';
import { lockCash, moveCash } from './cash';
import { sendCode } from './codes';
import { customerById } from './customers';
import { DELAY_SECONDS, type Surroundings } from './surroundings';
import { emit } from './webhooks';

const PARTNER_QUOTE_SECONDS = 120;
const CHALLENGE_SECONDS = 300;

export const payoutIdOf = (transferId: string) => `payout-${transferId}`;

const bankReferenceOf = (transferId: string, state: PayoutStatus['state']) =>
  state === 'completed'
    ? `SAMPLE${transferId.replaceAll('-', '').slice(-14).toUpperCase()}`
    : undefined;

export function payoutCalls(
  outside: Surroundings,
): Pick<BankRails, `${'prepare' | 'create' | 'get'}Payout`> {
  const { store, clock, behaviour } = outside;

  return {
    async preparePayout(
      { transferId, customerId, sourceCents, targetCurrency, targetMinor, reference },
      recipient,
      signal,
    ) {
      await misbehave(behaviour.payouts, signal);
      const paidTo = [
        recipient.name,
        institutionOf(recipient),
        formatDestinationNumber(recipient),
        reference,
      ];
      await store
        .insertInto('outside.payouts')
        .values({
          transferId,
          account: customerId,
          changedAt: clock.now(),
          paidTo: paidTo.filter(Boolean).join(' · '),
          currency: targetCurrency,
          amountMinor: targetMinor,
          costCents: sourceCents,
          state: 'unstarted',
          dueAt: addSeconds(clock.now(), PARTNER_QUOTE_SECONDS),
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return statusOfPayout(outside, transferId);
    },

    async createPayout({ transferId, customerId }, _recipient, signal) {
      const mode = behaviour.payouts;
      await misbehave(mode === 'hang_before' ? 'hang' : mode, signal);
      const { inEu, phone } = await customerById(outside, customerId);
      if (inEu) await challenge(outside, transferId, phone);
      else if (!(await movePayout(outside, transferId, { from: 'unstarted', to: 'pending' })))
        return { state: 'unfunded' };
      if (mode === 'hang_after') await misbehave('hang', signal);
      return statusOfPayout(outside, transferId);
    },

    async getPayout(transferId, signal) {
      await misbehave(behaviour.payouts, signal);
      return statusOfPayout(outside, transferId);
    },
  };
}

export async function statusOfPayout(
  { store }: Surroundings,
  transferId: string,
): Promise<PayoutStatus> {
  const payout = await store
    .selectFrom('outside.payouts')
    .selectAll()
    .where('transferId', '=', transferId)
    .executeTakeFirst();
  if (!payout) return { state: 'unstarted' };
  const { state, reason, costCents, dueAt } = payout;
  return {
    state,
    reason: reason ?? undefined,
    partnerTransactionId: payoutIdOf(transferId),
    costCents,
    bankReference: bankReferenceOf(transferId, state),
    ...(state === 'unstarted' && dueAt && { expiresAt: dueAt }),
  };
}

async function challenge(outside: Surroundings, transferId: string, phone: string): Promise<void> {
  const { numUpdatedRows } = await outside.store
    .updateTable('outside.payouts')
    .set({ state: 'challenged', dueAt: addSeconds(outside.clock.now(), CHALLENGE_SECONDS) })
    .where((eb) => eb.and({ transferId, state: 'unstarted' }))
    .executeTakeFirst();
  if (numUpdatedRows) await sendCode(outside, transferId, phone);
}

/** Finishes the payouts that were started, and gives up on those whose quote has run out. */
export async function settleDuePayouts(outside: Surroundings): Promise<void> {
  const { store, clock, behaviour } = outside;
  const due = await store
    .selectFrom('outside.payouts')
    .selectAll()
    .where('dueAt', '<=', clock.now())
    .execute();
  for (const { transferId, state: from } of due) {
    if (from === 'unstarted')
      await movePayout(outside, transferId, { from, to: 'failed', reason: 'not_started' });
    else if (from === 'challenged')
      await movePayout(outside, transferId, { from, to: 'failed', reason: 'not_authorized' });
    else if (behaviour.payouts === 'refuse')
      await movePayout(outside, transferId, { from, to: 'failed', reason: 'account_not_found' });
    else if (behaviour.payouts !== 'stall')
      await movePayout(outside, transferId, { from, to: 'completed' });
  }
}

/** The recipient's bank sends a delivered payout back. */
export async function returnPayout(outside: Surroundings, transferId: string): Promise<void> {
  await movePayout(outside, transferId, {
    from: 'completed',
    to: 'returned',
    reason: 'account_closed',
  });
}

const takesCash = (state: PayoutStatus['state']) =>
  Number(state === 'pending' || state === 'completed');

/** Moves a payout that is in the state `from`. Returns false if there is too little cash to start it. */
export function movePayout(
  { store, clock }: Surroundings,
  transferId: string,
  { from, to, reason }: { from: PayoutStatus['state']; to: PayoutState; reason?: FailureReason },
) {
  return store.transaction().execute(async (tx) => {
    const payout = await tx
      .selectFrom('outside.payouts')
      .selectAll()
      .where('transferId', '=', transferId)
      .forUpdate()
      .executeTakeFirst();
    if (payout?.state !== from) return true;
    const { account, costCents } = payout;
    const cents = (takesCash(from) - takesCash(to)) * costCents;
    if (to === 'pending' && (await lockCash(tx, account)) < costCents) return false;

    await moveCash(tx, { account, reference: transferId, cents });
    const changedAt = clock.now();
    await tx
      .updateTable('outside.payouts')
      .set({
        state: to,
        reason,
        changedAt,
        dueAt: to === 'pending' ? addSeconds(changedAt, DELAY_SECONDS) : null,
      })
      .where('transferId', '=', transferId)
      .execute();
    await emit(tx, 'payments', {
      type: `payout.${to}`,
      transferId,
      reason,
      partnerTransactionId: payoutIdOf(transferId),
      bankReference: bankReferenceOf(transferId, to),
    });
    return true;
  });
}
