import { fromUseCase, guarded } from '../../guards';
import { markProvisioned, provisionWallet, revealCard, setCardPin } from './card-secrets';
import { freezeCard, unfreezeCard } from './freeze-card';
import { orderCard, replaceCard } from './order-card';

export const cardRoutes = {
  order: guarded.cards.order.handler(fromUseCase(orderCard)),
  replace: guarded.cards.replace.handler(fromUseCase(replaceCard)),
  freeze: guarded.cards.freeze.handler(fromUseCase(freezeCard)),
  unfreeze: guarded.cards.unfreeze.handler(fromUseCase(unfreezeCard)),
  reveal: guarded.cards.reveal.handler(fromUseCase(revealCard)),
  setPin: guarded.cards.setPin.handler(fromUseCase(setCardPin)),
  provisionWallet: guarded.cards.provisionWallet.handler(fromUseCase(provisionWallet)),
  markProvisioned: guarded.cards.markProvisioned.handler(fromUseCase(markProvisioned)),
};
