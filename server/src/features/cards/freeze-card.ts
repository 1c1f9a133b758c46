import { refuse } from '@family/core';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { ownerOf } from '../membership/members';
import { notify } from '../notifications/notify';
import { changeCard, currentCardsOf, saveCard, virtualCardIn, type CardRow } from './card-rows';

/** The holder and the owner each have a separate freeze. Each covers both of the holder's cards. */
const setFrozen =
  (frozen: boolean) =>
  (services: Services, actor: Actor, { id }: { id: string }) =>
    changeCard(services, actor, id, async (tx, card, now) => {
      // The card may have been replaced since the owner last loaded it.
      async function saveAll(changes?: Partial<CardRow>) {
        for (const each of await currentCardsOf(tx, card.membershipId))
          await saveCard(tx, { ...each, ...changes, account: card.account }, now);
      }

      if (card.userId === actor.userId) {
        if (card.state === 'cancelled') refuse('card_cancelled');
        if (card.frozenByOwner && !frozen) refuse('frozen_by_owner');
        return saveAll({ frozenByHolder: frozen });
      }
      await requireAccess(tx, actor, card.accountId, 'manage');
      await tx
        .updateTable('memberships')
        .set({ frozenByOwner: frozen })
        .where('id', '=', card.membershipId)
        .execute();
      if (card.frozenByOwner !== frozen) {
        const { name } = await ownerOf(tx, card.accountId);
        const notice = {
          kind: frozen ? 'card_frozen' : 'card_unfrozen',
          name,
          names: actor.userId,
          at: now,
        } as const;
        await notify(tx, {
          about: 'card',
          id,
          userId: card.userId,
          accountId: card.accountId,
          notices: [notice],
        });
      }
      return saveAll();
    }).then(virtualCardIn);

export const freezeCard = setFrozen(true);
export const unfreezeCard = setFrozen(false);
