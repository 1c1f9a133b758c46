import type { DeclineReason } from '@family/core';
import { createHash } from 'node:crypto';
import { customerById, customerIdOf } from './customers';
import type { Store } from './store';
import type { Surroundings } from './surroundings';
import { emit } from './webhooks';

// What the issuer does with a card by itself: it posts plastic, counts wrong PINs, and lets cards expire.

export const PIN_TRIES = 3;

/** The number begins with 9999, as no real card's does. */
export function detailsOf(card: string) {
  const digits = String(BigInt(`0x${createHash('sha256').update(card).digest('hex')}`));
  return { number: `9999${digits.slice(-12)}`, cvv: digits.slice(1, 4) };
}

export const cardAtIssuer = (store: Store, card: string) =>
  store.selectFrom('outside.cards').selectAll().where('id', '=', card);

export async function issuersReasonToDecline(
  { store, clock }: Surroundings,
  cardId: string,
  mistake?: DeclineReason,
) {
  const card = await cardAtIssuer(store, cardId).executeTakeFirst();
  if (card && card.expiresOn < clock.now().toISOString().slice(0, 10)) return 'expired';
  if (!card || mistake !== 'wrong_pin') return mistake;
  if (card.wrongPins >= PIN_TRIES) return 'pin_blocked';

  await store
    .updateTable('outside.cards')
    .set({ wrongPins: card.wrongPins + 1 })
    .where('id', '=', cardId)
    .execute();
  await emit(store, 'payments', { type: 'card.changed', cardId });
  return mistake;
}

/** The envelope is an email in the sandbox's inbox. */
export async function shipDueCards(outside: Surroundings): Promise<void> {
  const { store, clock } = outside;
  const due = await store
    .updateTable('outside.cards')
    .set({ shipsAt: null })
    .where('shipsAt', '<=', clock.now())
    .returningAll()
    .execute();
  for (const { id: cardId, holderId } of due) {
    const { email: to } = await customerById(
      outside,
      customerIdOf(holderId?.replace('holder-', '') ?? ''),
    );
    const { number } = detailsOf(cardId);
    const envelope = {
      to,
      subject: `In the post: your card, ending in ${number.slice(-4)}`,
      text: 'This stands in for the envelope.',
    };
    await store.insertInto('outside.mail').values(envelope).execute();
    await emit(store, 'payments', {
      type: 'card.changed',
      cardId,
      shipment: { trackingNumber: detailsOf(`parcel:${cardId}`).number },
    });
  }
}
