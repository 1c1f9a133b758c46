import { refuse, typedAmountOf, type Occurrence, type Quote, type Transfer } from '@family/core';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { savedBy } from '../recipients/saved-recipients';
import { createQuote } from '../transfers/create-quote';
import { sendQuote } from '../transfers/create-transfer';
import { showTransfer, transferRows } from '../transfers/transfer-rows';
import { findPlan, showPlan, updatePlan, withLockedPlan } from './plan-rows';
import { settled } from './timing';

export async function quotePlan(
  services: Services,
  actor: Actor,
  { id, occurrenceId }: Occurrence,
) {
  const { db } = services;
  const plan = showPlan(await findPlan(db, actor, id), await savedBy(db, actor).execute());
  if (plan.occurrenceId !== occurrenceId) refuse('occurrence_over');
  if (plan.lostRecipient) refuse('plan_changed');

  const items: Quote[] = [];
  for (const send of plan.sends) {
    items.push(
      await createQuote(services, actor, { ...send, accountId: plan.accountId }, { after: items }),
    );
  }
  return { items };
}

/** One transaction, so a refusal of any send undoes those before it. */
export function sendPlan(
  services: Services,
  actor: Actor,
  { id, occurrenceId, quoteIds }: Occurrence & { quoteIds: string[] },
) {
  return withLockedPlan(services, actor, id, async (tx, plan, now) => {
    if (plan.occurrenceId !== occurrenceId) return sentEarlier(tx, actor, occurrenceId);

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
    if (quotes.length < quoteIds.length || !isDeepStrictEqual(new Set(quoted), new Set(plan.sends)))
      refuse('plan_changed');

    const items: Transfer[] = [];
    for (const quoteId of quoteIds)
      items.push(
        await sendQuote(tx, services.clock, actor, { id: randomUUID(), quoteId, occurrenceId }),
      );

    await updatePlan(tx, plan, settled(plan, now));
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
