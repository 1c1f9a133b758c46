import {
  destinationKey,
  MAX_SEND_CENTS,
  methodOf,
  MIN_SEND_CENTS,
  payoutRailFor,
  QUOTE_LIFE_SECONDS,
  refuse,
  warningsFor,
  type Quote,
  type QuoteRequest,
} from '@family/core';
import { addSeconds, subHours } from 'date-fns';
import { hashDestinationKey } from '../../platform/secrets';
import type { Actor, Principal, Services } from '../../services';
import { findRecipient, versionOfRecipient } from '../recipients/saved-recipients';
import { checkRecipient } from './check-recipient';
import { readDestinationHistory } from './destination-history';
import { pricingOf, typedAmount } from './prices';
import { readSendContext, refusalsOf, withoutHiddenBalance } from './send-context';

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
    savingCents = 0,
  }: { accountId: string; sends: SendRequest[]; closing?: boolean; savingCents?: number },
): Promise<Quote[]> {
  const { db, clock } = services;
  const terms = { accountId, closing };
  const context = withoutHiddenBalance(
    await readSendContext(db, actor, {
      ...terms,
      recipientIds: sends.map(({ recipientId }) => recipientId),
      now: clock.now(),
    }),
  );
  // Skip the balance check: a closing payout includes rewards that are not yet in the balance.
  if (closing) context.balanceCents = Infinity;
  context.balanceCents -= savingCents;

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

export async function storeQuote(
  services: Services,
  actor: Principal,
  send: SendRequest,
  terms: { accountId: string; closing: boolean },
) {
  const typed = typedAmount(send);
  const recipient = await findRecipient(services.db, actor, send.recipientId);
  if (send.targetCurrency && send.targetCurrency !== recipient.currency) refuse('currency_changed');
  const pricing = await pricingOf(services, recipient.currency);
  const price = pricing.price(typed);
  const { sourceCents, targetMinor } = price;
  // Amounts on both sides of the corridor's minimum can round to the same cents, so the target decides.
  const minCents =
    targetMinor >= pricing.minMinor
      ? Math.min(pricing.minCents, sourceCents)
      : Math.max(pricing.minCents, sourceCents + 1);
  const isTooLarge = targetMinor > (methodOf(recipient).maxMinor ?? Infinity);
  const maxCents = Math.min(
    pricing.maxCentsTo(recipient),
    terms.closing ? Infinity : MAX_SEND_CENTS,
  );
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
      destinationKey: hashDestinationKey(services.hash, destinationKey(recipient)),
      ...price,
      feeCents: terms.closing ? 0 : pricing.feeCents,
      targetCurrency: recipient.currency,
      typedSide: 'sourceCents' in typed ? 'source' : 'target',
      minCents: terms.closing ? minCents : Math.max(minCents, MIN_SEND_CENTS),
      rail: payoutRailFor(recipient, targetMinor, takesInstant),
      purpose: recipient.purpose,
      nameAccepted: accepted,

      expiresAt: addSeconds(services.clock.now(), QUOTE_LIFE_SECONDS),
      obstacle: obstacle ?? (isTooLarge ? { code: 'amount_too_large', maxCents } : null),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...quote, recipient, message: recipient.message, nameCheck, nameAtBank, takesInstant };
}

/** Deletes unused quotes after a day. Until then, a late confirmation gets `quote_expired`. */
export async function discardUnusedQuotes({ db }: Services, now: Date): Promise<void> {
  await db
    .deleteFrom('quotes')
    .where((eb) => eb.not(eb.ref('used')))
    .where('expiresAt', '<', subHours(now, 24))
    .execute();
}
