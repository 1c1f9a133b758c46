import {
  convert,
  destinationKey,
  MIN_SEND_CENTS,
  payoutRailFor,
  QUOTE_LIFE_SECONDS,
  rateAfterFees,
  refuse,
  refuseAs,
  sourceCentsFor,
  targetMinorFor,
  warningsFor,
  type PayoutCurrency,
  type Quote,
  type QuoteRequest,
  type TypedAmount,
} from '@family/core';
import { addSeconds, subHours } from 'date-fns';
import type { Actor, Services } from '../../services';
import { findRecipient, versionOfRecipient } from '../recipients/saved-recipients';
import { checkRecipient } from './check-recipient';
import { readDestinationHistory } from './destination-history';
import { withoutHiddenBalance, readSendContext, refusalsOf } from './send-context';

type SendRequest = Omit<QuoteRequest, 'accountId'>;

export async function createQuote(
  services: Services,
  actor: Actor,
  { accountId, closing, ...send }: QuoteRequest & { closing?: boolean },
): Promise<Quote> {
  const [quote] = await createQuotes(services, actor, { accountId, closing, sends: [send] });
  return quote ?? refuse('not_found');
}

/** Creates quotes for sends that go together. One that cannot be paid includes the reason. */
export async function createQuotes(
  services: Services,
  actor: Actor,
  {
    accountId,
    sends,
    closing = false,
  }: { accountId: string; sends: SendRequest[]; closing?: boolean },
): Promise<Quote[]> {
  const { db, clock, settings } = services;
  const terms = { accountId, closing, feeCents: closing ? 0 : settings.sendFeeCents };
  const context = withoutHiddenBalance(
    await readSendContext(db, actor, { ...terms, now: clock.now() }),
  );
  // Skip the balance check: a closing payout includes rewards that are not yet in the balance.
  if (closing) context.balanceCents = Infinity;

  const quotes = [];
  for (const send of sends) quotes.push(await storeQuote(services, actor, send, terms));
  const now = clock.now();
  const refusals = await refusalsOf(db, quotes, context, now);

  return Promise.all(
    quotes.map(async (quote, index) => {
      const history = await readDestinationHistory(db, actor, quote, now);
      return {
        ...quote,
        expiresAt: quote.expiresAt.toISOString(),
        refusal: refusals[index] ?? null,
        warnings: warningsFor(quote.recipient, quote.targetMinor, history),
        addedOnDevice: history.addedElsewhere ? quote.recipient.addedOnDevice : null,
      };
    }),
  );
}

async function storeQuote(
  services: Services,
  actor: Actor,
  send: SendRequest,
  terms: { accountId: string; closing: boolean; feeCents: number },
) {
  const typed = typedAmount(send);
  const recipient = await findRecipient(services.db, actor, send.recipientId);
  if (send.targetCurrency && send.targetCurrency !== recipient.currency) refuse('currency_changed');
  const { marketRate, fees, minCents } = await corridorOf(services, recipient.currency);
  const rate = rateAfterFees(marketRate, typed, fees);
  const { sourceCents, targetMinor } = convert(typed, rate);
  const {
    nameCheck,
    nameAtBank = null,
    takesInstant,
    accepted,
    obstacle,
  } = await checkRecipient(services, recipient, { ...terms, sourceCents });

  const quote = await services.db
    .insertInto('quotes')
    .values({
      ...terms,
      userId: actor.userId,
      recipientId: recipient.id,
      recipientVersion: versionOfRecipient(recipient),
      destinationKey: destinationKey(recipient),
      sourceCents,
      targetCurrency: recipient.currency,
      targetMinor,
      typedSide: 'sourceCents' in typed ? 'source' : 'target',
      rate,
      minCents: terms.closing ? minCents : Math.max(minCents, MIN_SEND_CENTS),
      rail: payoutRailFor(recipient, targetMinor, takesInstant),
      purpose: recipient.purpose,
      nameAccepted: accepted,
      partnerFeeCents: Math.min(fees.fixedCents, fees.ourFeeCents),
      expiresAt: addSeconds(services.clock.now(), QUOTE_LIFE_SECONDS),
      obstacle,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...quote, recipient, nameCheck, nameAtBank, takesInstant };
}

export function typedAmount({
  sourceCents,
  targetMinor,
}: Pick<QuoteRequest, 'sourceCents' | 'targetMinor'>): TypedAmount {
  if (sourceCents && !targetMinor) return { sourceCents };
  if (targetMinor && !sourceCents) return { targetMinor };
  return refuse({ code: 'invalid_input', fields: { sourceCents: 'one_amount' } });
}

/** Deletes unused quotes after a day. Until then, a late confirmation gets `quote_expired`. */
export async function discardUnusedQuotes({ db }: Services, now: Date): Promise<void> {
  await db
    .deleteFrom('quotes')
    .where((eb) => eb.not(eb.ref('used')))
    .where('expiresAt', '<', subHours(now, 24))
    .execute();
}

/** The live rate to a currency, the fees for sending it, and the partner's smallest payout, in cents. */
export async function corridorOf(
  { rates, payments, settings, timeLimit }: Services,
  currency: PayoutCurrency,
) {
  const [marketRate, { minMinor, ...partnerFees }] = await Promise.all([
    rates.getRate('USD', currency, timeLimit()),
    payments.getCorridor(currency, timeLimit()),
  ]).catch(refuseAs('rates_unavailable'));
  const fees = { ...partnerFees, ourFeeCents: settings.sendFeeCents };
  const rate = rateAfterFees(marketRate, { targetMinor: minMinor }, fees);
  const nearest = sourceCentsFor(minMinor, rate);
  return {
    marketRate,
    fees,
    minCents: targetMinorFor(nearest, rate) < minMinor ? nearest + 1 : nearest,
  };
}
