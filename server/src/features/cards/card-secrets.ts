import { refuse, type WalletChallenge } from '@family/core';
import { refuseForPartner } from '../../ports/partner-error';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { cardById, changeCard, saveCard, type CardRow } from './card-rows';

// These call the card issuer during the request, not in a job, as card secrets are never stored.

export const revealCard = (services: Services, actor: Actor, { id }: { id: string }) =>
  askIssuer(services, actor, id, (card, signal) => services.payments.revealCard(card, signal));

export const setCardPin = (
  services: Services,
  actor: Actor,
  { id, cardPin }: { id: string; cardPin: string },
) =>
  askIssuer(services, actor, id, (card, signal) =>
    services.payments.setCardPin(card, cardPin, signal),
  );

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
  });

/** Returns the issuer's id for a card. Refuses unless it is usable and the actor holds it. */
function requireUsableByHolder(card: CardRow, actor: Actor): string {
  if (card.userId !== actor.userId) refuse('not_allowed');
  if (card.state === 'cancelled') refuse('card_cancelled');
  return card.partnerCardId ?? refuse('card_not_ready');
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
