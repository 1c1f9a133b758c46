import type { CardDetails } from '@family/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { CopyableFact } from '../../ui/copy';
import { CardList } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { useInForeground } from '../../ui/use-in-foreground';

const SHOWN_MS = 30_000;

export function RevealedDetails({
  details: { number, expiry, cvv },
  onHide,
}: {
  details: CardDetails;
  onHide: () => void;
}) {
  const { t } = useTranslation();
  const { shieldScreen } = useDevice();
  const focused = useIsFocused();
  const foreground = useInForeground();
  const hide = useEffectEvent(onHide);

  useEffect(() => {
    const timer = setTimeout(() => hide(), focused ? SHOWN_MS : 0);
    return () => clearTimeout(timer);
  }, [focused]);

  useEffect(() => {
    void shieldScreen?.(true);
    return () => void shieldScreen?.(false);
  }, [shieldScreen]);

  // Stay mounted while hidden, so screenshots stay blocked and the details return with the app.
  if (!foreground) return null;
  return (
    <>
      <CardList>
        <CopyableFact
          label={t('card.number')}
          value={number}
          shown={number.replace(/\d{4}(?=\d)/g, '$& ')}
        />
        <CopyableFact label={t('card.expiry')} value={expiry} shown={expiry} />
        <CopyableFact label={t('card.cvv')} value={cvv} shown={cvv} />
      </CardList>
      <Caption align="center">{t('card.hidesSoon')}</Caption>
    </>
  );
}
