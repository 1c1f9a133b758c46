import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { refuse, typedAmountOf, type Occurrence } from '@family/core';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { recipientsOf } from '../recipients/saved-recipients';
import { createQuotes } from '../transfers/create-quote';
import { sendQuotes } from '../transfers/create-transfer';
import { showTransfer, transferRows } from '../transfers/transfer-rows';
import { openOccurrence, type OpenOccurrence, type PlanRecord } from './occurrences';
import { findPlan, settleOccurrence, showPlan, withLockedPlan } from './plan-rows';

/** All of a plan's sends, or only the undelivered ones if the occurrence repeats those. */
const sendsOf = (plan: PlanRecord, { onlyTo }: OpenOccurrence) =>
  plan.sends.filter(({ recipientId }) => onlyTo?.includes(recipientId) ?? true);

export async function quotePlan(
  services: Services,
  actor: Actor,
  { id, occurrenceId }: Occurrence,
) {
  const { db, clock } = services;
  const now = clock.now();
  const plan = await findPlan(db, { id, userId: actor.userId }, now);
  const open = openOccurrence(plan, now);
  if (open.id !== occurrenceId) refuse('occurrence_over');
  if (showPlan(plan, await recipientsOf(db, actor), now).lostRecipient) refuse('plan_changed');

  const sends = sendsOf(plan, open).map((send) => ({ ...send, targetCurrency: send.currency }));
  return { items: await createQuotes(services, actor, { accountId: plan.accountId, sends }) };
}

/** Sends a plan's occurrence in one transaction, so that either all its sends are made or none. */
export function sendPlan(
  services: Services,
  actor: Actor,
  {
    id,
    occurrenceId,
    quoteIds,
    transferId = randomUUID(),
  }: Occurrence & { quoteIds: string[]; transferId?: string },
) {
  return withLockedPlan(services, actor, id, async (tx, plan, now) => {
    const open = openOccurrence(plan, now);
    if (open.id !== occurrenceId) return sentEarlier(tx, actor, occurrenceId);

    const quotes = await tx
      .selectFrom('quotes')
      .selectAll()
      .where('id', 'in', quoteIds)
      .where('userId', '=', actor.userId)
      .where('accountId', '=', plan.accountId)
      .execute();
    const quoted = quotes.map((quote) => ({
      recipientId: quote.recipientId,
      currency: quote.targetCurrency,
      ...typedAmountOf(quote),
    }));
    if (
      quotes.length < quoteIds.length ||
      !isDeepStrictEqual(new Set(quoted), new Set(sendsOf(plan, open)))
    )
      refuse('plan_changed');

    const lines = quoteIds.map((quoteId, index) => ({
      id: index === 0 ? transferId : randomUUID(),
      quoteId,
    }));
    const items = await sendQuotes(tx, services.clock, actor, { lines, occurrenceId });
    await settleOccurrence(tx, plan, 'sent', now);
    return { items };
  });
}

async function sentEarlier(tx: Tx, actor: Actor, occurrenceId: string) {
  const rows = await transferRows(tx)
    .where('occurrenceId', '=', occurrenceId)
    .where('transfers.userId', '=', actor.userId)
    .execute();
  return rows.length > 0 ? { items: rows.map(showTransfer) } : refuse('occurrence_over');
}
