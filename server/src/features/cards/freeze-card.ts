import { refuse } from '@family/core';
import type { Actor, Services } from '../../services';
import { reportToOwner, requireCarer } from '../membership/deputies';
import { memberById } from '../membership/members';
import { notify } from '../notifications/notify';
import { changeCard, currentCardsOf, saveCard, virtualCardIn, type CardRow } from './card-rows';

/** The holder, the deputies and the owner each have a separate freeze. Each covers both of the holder's cards. */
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
        if (card.frozenByDeputy && !frozen) refuse('frozen_by_deputy');
        return saveAll({ frozenByHolder: frozen });
      }
      const member = await memberById(tx, card.membershipId, now);
      const carer = await requireCarer(tx, actor, member, now);
      const isOwner = carer.role === 'owner';
      if (!isOwner && !frozen && card.frozenByOwner) refuse('frozen_by_owner');
      const freezes = {
        frozenByOwner: isOwner ? frozen : card.frozenByOwner,
        frozenByDeputy: frozen && !isOwner,
      };
      await tx
        .updateTable('memberships')
        .set(freezes)
        .where('id', '=', card.membershipId)
        .execute();
      if ((card.frozenByOwner || card.frozenByDeputy) !== frozen) {
        await reportToOwner(
          tx,
          { carer, member },
          { kind: frozen ? 'deputy_froze' : 'deputy_unfroze', at: now },
        );
        const { name } = carer;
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
