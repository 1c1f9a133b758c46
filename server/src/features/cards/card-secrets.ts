import { refuse, type CardPagePurpose, type WalletChallenge } from '@family/core';
import { addMinutes } from 'date-fns';
import { wordsForDevice } from '../../platform/words';
import { refuseForPartner } from '../../ports/partner-error';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { cardById, changeCard, saveCard, virtualCardIn, type CardRow } from './card-rows';

// These call the card issuer during the request, not in a job, as card secrets are never stored.

/** A session for the issuer's fields lasts at most this long. */
const SESSION_MINUTES = 10;

export async function openCardPage(
  services: Services,
  actor: Actor,
  { id, purpose }: { id: string; purpose: CardPagePurpose },
) {
  const { db, clock, payments, settings } = services;
  const page = { purpose, origin: settings.serverUrl ?? settings.appUrl };
  const session = await askIssuer(services, actor, id, (card, signal) =>
    payments.openCardSession(card, page, signal),
  );
  // In case the issuer's webhook about the new PIN is lost.
  if (purpose === 'pin')
    await db
      .updateTable('cards')
      .set({ dueAt: addMinutes(clock.now(), SESSION_MINUTES) })
      .where('id', '=', id)
      .where('dueAt', 'is', null)
      .execute();
  const { language } = await wordsForDevice(db, actor);
  return { path: `/card-page/${purpose}?language=${language}#${encodeURIComponent(session)}` };
}

export async function unblockCardPin(
  services: Services,
  actor: Actor,
  { id }: { id: string },
): Promise<void> {
  await askIssuer(services, actor, id, (card, signal) =>
    services.payments.unblockPin(card, signal),
  );
  await changeCard(services, actor, id, (tx, card, now) =>
    saveCard(tx, { ...card, pinState: 'set' }, now),
  );
}

export const provisionWallet = (
  services: Services,
  actor: Actor,
  { id, challenge }: { id: string; challenge: WalletChallenge },
) =>
  askIssuer(services, actor, id, (card, signal) =>
    services.payments.provisionWallet(card, challenge, signal),
  );

export const markProvisioned = (services: Services, actor: Actor, { id }: { id: string }) =>
  changeCard(services, actor, id, (tx, card, now) => {
    requireUsableByHolder(card, actor);
    return saveCard(tx, { ...card, walletProvisioned: true }, now);
  }).then(virtualCardIn);

/** Returns the issuer's id for a card. Refuses unless it is usable and the actor holds it. */
function requireUsableByHolder(card: CardRow, actor: Actor): string {
  if (card.userId !== actor.userId) refuse('not_allowed');
  if (card.state === 'cancelled') refuse('card_cancelled');
  return (card.state !== 'ordered' && card.partnerCardId) || refuse('card_not_ready');
}

async function askIssuer<Answer>(
  { db, timeLimit }: Services,
  actor: Actor,
  id: string,
  ask: (card: string, signal: AbortSignal) => Promise<Answer>,
) {
  const card = await requireVisible(db, actor, await cardById(db, id).executeTakeFirst());
  const partnerCardId = requireUsableByHolder(card, actor);
  return ask(partnerCardId, timeLimit()).catch(refuseForPartner('issuer_unavailable'));
}
