import {
  convert,
  destinationKey,
  MIN_SEND_CENTS,
  payoutRailFor,
  positionAfter,
  QUOTE_LIFE_SECONDS,
  refuse,
  sendRefusal,
  warningsFor,
  type Quote,
  type QuoteRequest,
  type TypedAmount,
} from '@family/core';
import { addSeconds, subHours } from 'date-fns';
import type { Actor, Services } from '../../services';
import { findRecipient } from '../recipients/saved-recipients';
import { corridorOf, obstacleTo } from './corridor';
import { readDestinationHistory, resetHoldFor } from './destination-history';
import { asSeenBySender, readSendingPosition } from './sending-position';

/** A quote that cannot be paid is still given, with the reason, so the screen can show both. */
export async function createQuote(
  services: Services,
  actor: Actor,
  request: QuoteRequest,
  { closing = false, after = [] }: { closing?: boolean; after?: Quote[] } = {},
): Promise<Quote> {
  const { db, clock, settings } = services;
  const { accountId, recipientId } = request;
  const feeCents = closing ? 0 : settings.sendFeeCents;

  const typed = typedAmount(request);
  const position = await readSendingPosition(db, actor, {
    accountId,
    feeCents,
    closing,
    now: clock.now(),
  });
  const recipient = await findRecipient(db, actor, recipientId);
  const { rate, minCents } = await corridorOf(services, recipient.currency);

  const now = clock.now();
  const { sourceCents, targetMinor } = convert(typed, rate);
  const quote = await db
    .insertInto('quotes')
    .values({
      userId: actor.userId,
      accountId,
      recipientId,
      destinationKey: destinationKey(recipient),
      sourceCents,
      targetCurrency: recipient.currency,
      targetMinor,
      typedSide: 'sourceCents' in typed ? 'source' : 'target',
      rate,
      feeCents,
      minCents: closing ? minCents : Math.max(minCents, MIN_SEND_CENTS),
      obstacle: await obstacleTo(services, recipient, sourceCents),
      closing,
      rail: payoutRailFor(recipient, targetMinor),
      expiresAt: addSeconds(now, QUOTE_LIFE_SECONDS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  return {
    ...quote,
    recipient,
    expiresAt: quote.expiresAt.toISOString(),
    refusal:
      quote.obstacle ??
      (await resetHoldFor(db, quote, now)) ??
      sendRefusal(sourceCents, {
        ...positionAfter(asSeenBySender(position), after),
        minCents: quote.minCents,
        // The rewards that a closing payout includes join the balance only as it is sent.
        ...(closing && { balanceCents: sourceCents }),
      }),
    warnings: warningsFor(recipient, targetMinor, await readDestinationHistory(db, quote, now)),
  };
}

export function typedAmount({
  sourceCents,
  targetMinor,
}: Pick<QuoteRequest, 'sourceCents' | 'targetMinor'>): TypedAmount {
  if (sourceCents && !targetMinor) return { sourceCents };
  if (targetMinor && !sourceCents) return { targetMinor };
  return refuse({ code: 'invalid_input', fields: { sourceCents: 'one_amount' } });
}

/** An open screen makes two quotes a minute. Unused ones are kept a day, to be called expired. */
export async function discardUnusedQuotes({ db }: Services, now: Date): Promise<void> {
  await db
    .deleteFrom('quotes')
    .where((eb) => eb.not(eb.ref('used')))
    .where('expiresAt', '<', subHours(now, 24))
    .execute();
}
