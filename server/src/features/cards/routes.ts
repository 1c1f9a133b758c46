import { fromUseCase, guarded } from '../../guards';
import { markProvisioned, openCardPage, provisionWallet, unblockCardPin } from './card-secrets';
import { freezeCard, unfreezeCard } from './freeze-card';
import { orderCard, replaceCard } from './order-card';
import {
  activatePlasticCard,
  getMailing,
  orderPlasticCard,
  reportPlasticCardLost,
} from './plastic-card';
import { approvePurchase, listApprovals, refusePurchase } from './purchase-approvals';

export const cardRoutes = {
  order: guarded.cards.order.handler(fromUseCase(orderCard)),
  replace: guarded.cards.replace.handler(fromUseCase(replaceCard)),
  freeze: guarded.cards.freeze.handler(fromUseCase(freezeCard)),
  unfreeze: guarded.cards.unfreeze.handler(fromUseCase(unfreezeCard)),
  orderPlastic: guarded.cards.orderPlastic.handler(fromUseCase(orderPlasticCard)),
  mailing: guarded.cards.mailing.handler(fromUseCase(getMailing)),
  activate: guarded.cards.activate.handler(fromUseCase(activatePlasticCard)),
  reportLost: guarded.cards.reportLost.handler(fromUseCase(reportPlasticCardLost)),
  openPage: guarded.cards.openPage.handler(fromUseCase(openCardPage)),
  unblockPin: guarded.cards.unblockPin.handler(fromUseCase(unblockCardPin)),
  approvals: guarded.cards.approvals.handler(fromUseCase(listApprovals)),
  approve: guarded.cards.approve.handler(fromUseCase(approvePurchase)),
  refuse: guarded.cards.refuse.handler(fromUseCase(refusePurchase)),
  provisionWallet: guarded.cards.provisionWallet.handler(fromUseCase(provisionWallet)),
  markProvisioned: guarded.cards.markProvisioned.handler(fromUseCase(markProvisioned)),
};
