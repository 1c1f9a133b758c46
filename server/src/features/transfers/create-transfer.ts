import {
  destinationKey,
  detailsOfRecipient,
  refuse,
  sendRefusal,
  type Transfer,
} from '@family/core';
import { addSeconds } from 'date-fns';
import { lockAccount, lockUser } from '../../ledger/locks';
import { post } from '../../ledger/post';
import { referenceOf } from '../../ledger/reference';
import type { Tx } from '../../platform/database';
import { enqueue } from '../../platform/jobs';
import { timelineWith } from '../../platform/timeline';
import type { Clock } from '../../ports/clock';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { notify } from '../notifications/notify';
import { savedBy } from '../recipients/saved-recipients';
import { resetHoldFor } from './destination-history';
import { debit } from './postings';
import { readSendingPosition } from './sending-position';
import { showTransfer, transferById } from './transfer-rows';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailReceipt: { id: string };
    }
  }
}

interface Order {
  id: string;
  quoteId: string;
  note?: string;

  occurrenceId?: string;

  closing?: boolean;
}

/** Long enough to see a mistake and tap Cancel. */
const DISPATCH_DELAY_SECONDS = 10;

export function createTransfer(
  { db, clock }: Services,
  actor: Actor,
  { id, quoteId, note }: Order,
): Promise<Transfer> {
  const { userId } = actor;
  return db.transaction().execute(async (tx) => {
    // The daily cap spans accounts, so the user is locked too. That also covers their quotes.
    await lockUser(tx, userId);
    const known = await transferById(tx, id)
      .where('transfers.userId', '=', userId)
      .executeTakeFirst();
    if (known) return showTransfer(await requireVisible(tx, actor, known));
    return sendQuote(tx, clock, actor, { id, quoteId, note });
  });
}

/** Makes a transfer of a quote, and debits it. The user must be locked. */
export async function sendQuote(
  tx: Tx,
  clock: Clock,
  actor: Actor,
  { id, quoteId, note, occurrenceId, closing = false }: Order,
): Promise<Transfer> {
  const { userId } = actor;
  const quote =
    (await tx
      .selectFrom('quotes')
      .selectAll()
      .where((eb) => eb.and({ id: quoteId, userId, closing }))
      .executeTakeFirst()) ?? refuse('not_found');
  const { accountId, recipientId, feeCents, minCents } = quote;
  await lockAccount(tx, accountId);
  const now = clock.now();

  if (quote.used) refuse('quote_used');
  if (now > quote.expiresAt) refuse('quote_expired');
  const recipient = await savedBy(tx, actor).where('id', '=', recipientId).executeTakeFirst();
  if (!recipient || destinationKey(recipient) !== quote.destinationKey) refuse('recipient_changed');
  const position = await readSendingPosition(tx, actor, { accountId, feeCents, closing, now });
  const refusal =
    quote.obstacle ??
    (await resetHoldFor(tx, quote, now)) ??
    sendRefusal(quote.sourceCents, { ...position, minCents });
  if (refusal) refuse(refusal);

  const inserted = await tx
    .insertInto('transfers')
    .values({
      id,
      accountId,
      userId,
      recipientId,
      quoteId,
      membershipId: position.member.membershipId,
      month: position.allowance.month,
      recipient: detailsOfRecipient(recipient),
      destinationKey: quote.destinationKey,
      reference: referenceOf(id),
      note,
      occurrenceId,
      state: 'pending',
      timeline: timelineWith([], 'pending', now),
      dueAt: addSeconds(now, DISPATCH_DELAY_SECONDS),
      createdAt: now,
      updatedAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  // The caller chose the id, and it may not be that of anything else that rows refer to.
  const taken = await tx
    .selectFrom('transactions')
    .select('id')
    .where((eb) => eb.or({ id, refId: id }))
    .executeTakeFirst();
  if (!inserted || taken) refuse({ code: 'invalid_input', fields: { id: 'id_taken' } });
  await tx.updateTable('quotes').set({ used: true }).where('id', '=', quoteId).execute();

  const transfer = await transferById(tx, id).executeTakeFirstOrThrow();
  await post(tx, now, [debit(transfer, position.allowance.limitCents)]);
  await enqueue(tx, 'mailReceipt', { id });
  await notify(tx, { about: 'transfer', id, accountId, userId });
  return showTransfer(transfer);
}
