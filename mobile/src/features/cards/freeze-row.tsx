import type { Card } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { WriteToggle } from '../connection/notices';
import { useConfirmForCard } from './use-confirm-for-card';

/** The switch that freezes a card, for its holder or the owner. Unfreezing asks for the PIN. */
export function FreezeRow({ card }: { card: Card }) {
  const { t } = useTranslation();
  const { cards } = useApi();
  const confirm = useConfirmForCard(card);
  const { id, frozenByOwner } = card;
  const change = useWrite((on: boolean) =>
    on
      ? cards.freeze.call({ id })
      : confirm(t('card.unfreeze'), (confirmation) => cards.unfreeze.call({ id, confirmation })),
  );

  const own = useMe().id === card.userId;
  const frozen = card.state === 'frozen';
  const byTheOther = frozen && own === frozenByOwner;
  const whoElse = own ? t('refusals.frozen_by_owner') : t('card.frozenByHolder');
  return (
    <WriteToggle
      write={change}
      on={own ? frozen : frozenByOwner}
      disabled={own && frozenByOwner}
      badge={{ icon: 'freeze' }}
      title={t('card.freeze')}
      subtitle={byTheOther ? whoElse : t('card.freezeText')}
    />
  );
}
