import type { CardPagePurpose } from '@family/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useClient } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { PageFrame } from '../../ui/page-frame';
import { Sheet } from '../../ui/sheet';
import { Caption, Text } from '../../ui/text';
import { useInForeground } from '../../ui/use-in-foreground';
import { cardName, useConfirmForCard, type NamedCard } from './use-confirm-for-card';

/** Opens the page in which the card's issuer shows its details or takes its PIN. The page's address is never cached. */
export function useIssuerPage(card: NamedCard & { id: string }, purpose: CardPagePurpose) {
  const { t } = useTranslation();
  const { cards } = useApi();
  const confirm = useConfirmForCard(card);
  const [path, setPath] = useState<string>();
  const { run, error } = useWrite(async () => {
    const opened = await confirm(
      t(purpose === 'pin' ? 'card.pinConfirm' : 'card.revealPurpose'),
      (confirmation) => cards.openPage.call({ id: card.id, purpose, confirmation }),
    );
    setPath(opened?.path);
  });
  return { path, error, open: run, close: () => setPath(undefined) };
}

function IssuerPage({
  path,
  title,
  ...frame
}: {
  path: string;
  title: string;
  height: number;
  hidden?: boolean;
}) {
  const { WebPage } = useDevice();
  return (
    <PageFrame {...frame}>
      <WebPage url={useClient().apiUrl + path} title={title} />
    </PageFrame>
  );
}

export function PinSheet({
  card,
  path,
  onClose,
}: {
  card: NamedCard;
  path: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('card.pinPurpose')} onClose={onClose}>
      <Text kind="strong">{cardName(t, card)}</Text>
      <Text colour="soft">{t('card.pinText')}</Text>
      <IssuerPage path={path} title={t('card.pinPurpose')} height={230} />
    </Sheet>
  );
}

const SHOWN_MS = 30_000;

export function CardDetails({ path, onHide }: { path: string; onHide: () => void }) {
  const { t } = useTranslation();
  const { shieldScreen } = useDevice();
  const focused = useIsFocused();
  const hide = useEffectEvent(onHide);

  useEffect(() => {
    const timer = setTimeout(() => hide(), focused ? SHOWN_MS : 0);
    return () => clearTimeout(timer);
  }, [focused]);

  useEffect(() => {
    void shieldScreen?.(true);
    return () => void shieldScreen?.(false);
  }, [shieldScreen]);

  return (
    <>
      <IssuerPage path={path} title={t('card.details')} height={236} hidden={!useInForeground()} />
      <Caption align="center">{t('card.hidesSoon')}</Caption>
    </>
  );
}
