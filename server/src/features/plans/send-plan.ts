import {
  costRefusal,
  refuse,
  sumOfSavings,
  sumOfTotals,
  typedAmountOf,
  type Occurrence,
  type PlannedSend,
} from '@family/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Locked } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { Actor, Principal, Services } from '../../services';
import { fillJars } from '../jars/move-money';
import { createQuotes } from '../transfers/create-quote';
import { sendQuotes } from '../transfers/create-transfer';
import { typedAmount } from '../transfers/prices';
import { readSendContext } from '../transfers/send-context';
import { showTransfer, transferRows } from '../transfers/transfer-rows';
import { openOccurrence, type PlanRecord } from './occurrences';
import { linesOf, needsEditing } from './plan-lines';
import { findPlan, settleOccurrence, withOwnPlan } from './plan-rows';

export async function quotePlan(
  services: Services,
  actor: Actor,
  { id, occurrenceId }: Occurrence,
) {
  const now = services.clock.now();
  const plan = await findPlan(services.db, { id, userId: actor.userId }, now);
  const open = openOccurrence(plan, now);
  if (open.id !== occurrenceId) refuse('occurrence_over');
  if (needsEditing(plan)) refuse('plan_changed');

  const { sends, savings } = linesOf(plan, open);
  const quotes = await createQuotes(services, actor, {
    accountId: plan.accountId,
    sends: sends.map(quoteRequestOf),
    savingCents: sumOfSavings(savings),
  });
  return {
    items: quotes.map((quote, index) => ({
      ...quote,
      message: sends[index]?.message ?? quote.message,
    })),
  };
}

export const quoteRequestOf = (send: PlannedSend) => ({
  recipientId: send.recipientId,
  targetCurrency: send.currency,
  ...typedAmount(send),
});

interface Order {
  quoteIds: string[];
  transferId?: string;
}

export function sendPlan(
  services: Services,
  actor: Actor,
  { id, occurrenceId, ...order }: Occurrence & Order,
) {
  return withOwnPlan(services, actor, id, async (tx, plan, now) =>
    openOccurrence(plan, now).id === occurrenceId
      ? sendOccurrence(tx, services.clock, actor, { ...order, plan, now })
      : sentEarlier(tx, plan, occurrenceId),
  );
}

/** Makes all the sends and savings of a plan's open occurrence, or refuses and makes none. */
export async function sendOccurrence(
  tx: Tx,
  clock: Clock,
  actor: Principal,
  {
    plan,
    quoteIds,
    transferId = randomUUID(),
    maxCents,
    now,
  }: Order & { plan: Locked<PlanRecord>; maxCents?: number; now: Date },
) {
  const { account, userId } = plan;
  const open = openOccurrence(plan, now);
  const occurrenceId = open.id;
  const { sends, savings } = linesOf(plan, open);
  const quotes = await tx
    .selectFrom('quotes')
    .selectAll()
    .where('id', '=', sql<string>`any(${quoteIds})`)
    .where((eb) => eb.and({ userId, accountId: account.id }))
    .execute();
  const quoted = quotes.map(({ recipientId, targetCurrency, ...quote }) => ({
    recipientId,
    targetCurrency,
    ...typedAmountOf(quote),
  }));
  if (needsEditing(plan)) refuse('recipient_changed');
  if (
    quotes.length < quoteIds.length ||
    !isDeepStrictEqual(new Set(quoted), new Set(sends.map(quoteRequestOf)))
  )
    refuse('plan_changed');

  const savedCents = sumOfSavings(savings);
  const costCents = sumOfTotals(quotes) + savedCents;
  const tooCostly = maxCents !== undefined && costRefusal(costCents, { maxCents });
  if (tooCostly) refuse(tooCostly);

  const lines = quoteIds.map((quoteId, index) => {
    const { recipientId } = quotes.find(({ id }) => id === quoteId) ?? {};
    const { message } = sends.find((send) => send.recipientId === recipientId) ?? {};
    return { id: index === 0 ? transferId : randomUUID(), quoteId, message };
  });
  const items = lines.length > 0 ? await sendQuotes(tx, clock, actor, { lines, occurrenceId }) : [];

  if (savedCents > 0) {
    const { status, balanceCents } = await readSendContext(tx, actor, {
      accountId: account.id,
      recipientIds: [],
      now,
    });
    if (status !== 'active') refuse('account_frozen');
    const feeCents = quotes.reduce((cents, quote) => cents + quote.feeCents, 0);
    if (savedCents > balanceCents) refuse({ code: 'insufficient_balance', feeCents });
    await fillJars(tx, account, savings, { userId, occurrenceId, now: clock.now() });
  }
  await settleOccurrence(tx, plan, { outcome: 'sent', maxCents, savedCents }, now);
  return { items, costCents };
}

async function sentEarlier(tx: Tx, { userId, history }: PlanRecord, occurrenceId: string) {
  const rows = await transferRows(tx)
    .where('occurrenceId', '=', occurrenceId)
    .where('transfers.userId', '=', userId)
    .orderBy(sql`(select seq from transactions where transactions.id = transfers.id)`)
    .execute();
  const wasSent =
    rows.length > 0 || history.some(({ id, outcome }) => id === occurrenceId && outcome === 'sent');
  return wasSent ? { items: rows.map(showTransfer) } : refuse('occurrence_over');
}
