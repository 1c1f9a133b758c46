import type { Card } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { WriteToggle } from '../connection/notices';
import { useMay } from '../membership/use-account';
import { useConfirmForCard } from './use-confirm-for-card';

/** The switch that freezes a card, for its holder, a deputy or the owner. Unfreezing asks for the PIN. */
export function FreezeRow({ card }: { card: Card }) {
  const { t } = useTranslation();
  const { cards } = useApi();
  const confirm = useConfirmForCard(card);
  const { id, frozenByOwner, frozenByDeputy } = card;
  const frozenByCarer = frozenByOwner || frozenByDeputy;
  const change = useWrite((on: boolean) =>
    on
      ? cards.freeze.call({ id })
      : confirm(t('card.unfreeze'), (confirmation) => cards.unfreeze.call({ id, confirmation })),
  );

  const own = useMe().id === card.userId;
  const frozen = card.state === 'frozen';
  const isOwner = useMay('manage');
  const isLocked = own ? frozenByCarer : frozenByOwner && !isOwner;
  const lockedBy = frozenByOwner ? 'refusals.frozen_by_owner' : 'refusals.frozen_by_deputy';
  const text = frozen && !own && !frozenByCarer ? 'card.frozenByHolder' : 'card.freezeText';
  return (
    <WriteToggle
      write={change}
      on={own ? frozen : frozenByCarer}
      disabled={isLocked}
      badge={{ icon: 'freeze' }}
      title={t('card.freeze')}
      subtitle={t(isLocked ? lockedBy : text)}
    />
  );
}
