import { detailsOfRecipient, isLargeClosingPayout, refuse, type Transfer } from '@family/core';
import type { Insertable } from 'kysely';
import { lockAccount, lockUser, type Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { enqueue } from '../../platform/jobs';
import type { Transfers } from '../../platform/tables';
import { timelineWith } from '../../platform/timeline';
import type { Clock } from '../../ports/clock';
import type { Actor, Principal, Services } from '../../services';
import { saveNote } from '../activity/notes';
import { postTransactions } from '../activity/post-transactions';
import { referenceOf } from '../activity/reference';
import { requireVisible } from '../membership/access';
import { rememberMessage } from '../recipients/save-recipient';
import { recipientById, versionOfRecipient } from '../recipients/saved-recipients';
import { leavesAt } from './arrival';
import { announceTransfer } from './move-transfer';
import { debit } from './postings';
import { readSendContext, refusalsOf, type QuotedSend } from './send-context';
import { showTransfer, transferById, type TransferRow } from './transfer-rows';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      /** The receipt is written in the language of the session that sent the transfer. */
      mailReceipt: { id: string; sessionId?: string };
    }
  }
}

/** One send to make. `id` becomes the transfer's id. */
interface OrderLine {
  id: string;
  quoteId: string;
  note?: string;
  /** If left out, the recipient's last message is sent again. */
  message?: string;
}

interface Order {
  lines: OrderLine[];
  occurrenceId?: string;
  closing?: boolean;
}

export function createTransfer(
  { db, clock }: Services,
  actor: Actor,
  line: OrderLine,
): Promise<Transfer> {
  return db.transaction().execute(async (tx) => {
    // Lock the user, as the daily cap spans all their accounts. This also guards their quotes.
    await lockUser(tx, actor.userId);
    const known = await findOwnTransfer(tx, actor, line.id);
    if (known) return showTransfer(await requireVisible(tx, actor, known));
    const [transfer] = await sendQuotes(tx, clock, actor, { lines: [line] });
    return transfer ?? refuse('not_found');
  });
}

export const findOwnTransfer = (db: Database, { userId }: Actor, id: string) =>
  transferById(db, id).where('transfers.userId', '=', userId).executeTakeFirst();

/** Makes and debits a transfer for each quote, all from one account. The user must be locked. */
export async function sendQuotes(
  tx: Tx,
  clock: Clock,
  actor: Principal,
  { lines, occurrenceId, closing = false }: Order,
): Promise<Transfer[]> {
  const sends = [];
  for (const line of lines)
    sends.push({
      ...line,
      quote: await lockQuote(tx, clock, actor, { id: line.quoteId, closing }),
    });
  const quotes = sends.map(({ quote }) => quote);
  const { accountId } = quotes[0] ?? refuse('not_found');

  const now = clock.now();
  const context = await readSendContext(tx, actor, {
    accountId,
    recipientIds: quotes.map(({ recipientId }) => recipientId),
    closing,
    now,
  });
  const refusal = (await refusalsOf(tx, quotes, context, now)).find(Boolean);
  if (refusal) refuse(refusal);

  const { member, allowance, isOwnMove } = context;

  const transfers = [];
  for (const { id, note, message, quote } of sends) {
    const counted = { membershipId: member.membershipId, month: allowance.month };
    if (note) await saveNote(tx, { paymentId: id, userId: actor.userId, note });
    const transfer = await insertTransfer(tx, quote, {
      id,
      message:
        message === undefined
          ? quote.recipient.message
          : await rememberMessage(tx, quote.recipient, message),
      occurrenceId,
      isOwnMove,
      ...counted,

      createdAt: now,
    });
    const limitCents = closing ? null : allowance.limitCents;
    await postTransactions(tx, now, [debit({ ...transfer, account: quote.account }, limitCents)]);
    await enqueue(tx, 'mailReceipt', { id, sessionId: actor.sessionId });
    await announceTransfer(tx, transfer, {
      at: now,
      toSender: isLargeClosingPayout(transfer) ? 'closing_payout_waiting' : undefined,
      toOwner: 'member_sent',
    });
    transfers.push(showTransfer(transfer));
  }
  return transfers;
}

/** Locks a quote's account, and returns the quote if it can still be used as it was shown. */
async function lockQuote(
  tx: Tx,
  clock: Clock,
  actor: Principal,
  which: { id: string; closing: boolean },
): Promise<Locked<QuotedSend>> {
  const quote =
    (await tx
      .selectFrom('quotes')
      .selectAll()
      .where((eb) => eb.and({ ...which, userId: actor.userId }))
      .executeTakeFirst()) ?? refuse('not_found');
  const account = await lockAccount(tx, quote.accountId);
  if (quote.used) refuse('quote_used');
  if (clock.now() > quote.expiresAt) refuse('quote_expired');
  const recipient = await recipientById(tx, actor, quote.recipientId);
  if (!recipient || versionOfRecipient(recipient) !== quote.recipientVersion)
    refuse('recipient_changed');
  return { ...quote, recipient, account };
}

async function insertTransfer(
  tx: Tx,
  quote: QuotedSend,
  own: Pick<
    Insertable<Transfers>,
    'id' | 'message' | 'occurrenceId' | 'isOwnMove' | 'membershipId' | 'month' | 'createdAt'
  >,
): Promise<TransferRow> {
  const { id, createdAt } = own;
  const inserted = await tx
    .insertInto('transfers')
    .values({
      ...own,
      accountId: quote.accountId,
      userId: quote.userId,
      recipientId: quote.recipientId,
      quoteId: quote.id,
      recipient: detailsOfRecipient(quote.recipient),
      destinationKey: quote.destinationKey,
      reference: referenceOf(id),
      state: 'pending',
      timeline: timelineWith([], 'pending', createdAt),
      dueAt: leavesAt({ ...quote, createdAt }),
      updatedAt: createdAt,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  // The caller chose the id, so check that no transaction or case already uses it.
  const taken = await tx
    .selectFrom('transactions')
    .select('id')
    .where((eb) => eb.or({ id, refId: id }))
    .unionAll(tx.selectFrom('cases').select('id').where('id', '=', id))
    .executeTakeFirst();
  if (!inserted || taken) refuse({ code: 'invalid_input', fields: { id: 'id_taken' } });

  await tx
    .updateTable('quotes')
    .set({ used: true, recipientVersion: null })
    .where('id', '=', quote.id)
    .execute();
  return transferById(tx, id).executeTakeFirstOrThrow();
}
