import {
  convert,
  destinationKey,
  payoutRailFor,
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
import { readDestinationHistory } from './destination-history';
import { asSeenBySender, readSendingPosition } from './sending-position';

/** A quote that cannot be paid is still given, with the reason, so the screen can show both. */
export async function createQuote(
  services: Services,
  actor: Actor,
  request: QuoteRequest,
): Promise<Quote> {
  const { db, clock, rates, settings, timeLimit } = services;
  const { accountId, recipientId } = request;
  const feeCents = settings.sendFeeCents;

  const typed = typedAmount(request);
  const position = await readSendingPosition(db, actor, { accountId, feeCents, now: clock.now() });
  const recipient = await findRecipient(db, actor, recipientId);
  const rate = await rates
    .getRate('USD', recipient.currency, timeLimit())
    .catch((cause: unknown) => refuse('rates_unavailable', { cause }));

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
      rate,
      feeCents,
      rail: payoutRailFor(recipient, targetMinor),
      expiresAt: addSeconds(now, QUOTE_LIFE_SECONDS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  return {
    ...quote,
    recipient,
    expiresAt: quote.expiresAt.toISOString(),
    refusal: sendRefusal(sourceCents, asSeenBySender(position)),
    warnings: warningsFor(recipient, targetMinor, await readDestinationHistory(db, quote, now)),
  };
}

function typedAmount({ sourceCents, targetMinor }: QuoteRequest): TypedAmount {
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
