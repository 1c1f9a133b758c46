import { by, guarded } from '../sign-in/guards';
import { markProvisioned, provisionWallet, revealCard, setCardPin } from './card-secrets';
import { freezeCard, unfreezeCard } from './freeze-card';
import { orderCard, replaceCard } from './order-card';

export const cardRoutes = {
  order: guarded.cards.order.handler(by(orderCard)),
  replace: guarded.cards.replace.handler(by(replaceCard)),
  freeze: guarded.cards.freeze.handler(by(freezeCard)),
  unfreeze: guarded.cards.unfreeze.handler(by(unfreezeCard)),
  reveal: guarded.cards.reveal.handler(by(revealCard)),
  setPin: guarded.cards.setPin.handler(by(setCardPin)),
  provisionWallet: guarded.cards.provisionWallet.handler(by(provisionWallet)),
  markProvisioned: guarded.cards.markProvisioned.handler(by(markProvisioned)),
};
