import type { Card, CardDetails } from '@family/core';
import { useIsFocused } from 'expo-router';
import { useState, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { RoundActions } from '../../ui/action-tiles';
import { CopyableFact } from '../../ui/copy';
import { CardList } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text, Caption } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useInForeground } from '../../ui/use-in-foreground';
import { AskFirstSheet } from '../confirmation/ask-first';
import { NewPinField } from '../confirmation/new-pin-field';
import { FailureNotice } from '../connection/notices';
import { useConfirmForCard } from './use-confirm-for-card';

export function CardActions({ card: { id, last4 } }: { card: Card }) {
  const { t } = useTranslation();
  const { cards } = useApi();
  const confirm = useConfirmForCard({ last4 });
  const [sheet, setSheet] = useState<'pin' | 'replace'>();
  // Card details are kept only in this component's state, never in the cache.
  const [details, setDetails] = useState<CardDetails>();
  const close = () => setSheet(undefined);
  const hide = () => setDetails(undefined);
  const write = useWrite((act: () => Promise<unknown>) => act());

  const reveal = () =>
    confirm(t('card.revealPurpose'), (confirmation) =>
      cards.reveal.call({ id, confirmation }),
    ).then(setDetails);

  const replace = () =>
    confirm(t('card.replaceLost'), (confirmation) => cards.replace.call({ id, confirmation }));

  async function setPin(cardPin: string) {
    close();
    const done = await confirm(t('card.pinConfirm'), (confirmation) =>
      cards.setPin.call({ id, cardPin, confirmation }),
    );
    if (done) toast(t('card.pinSet'));
  }

  return (
    <>
      <RoundActions
        disabled={write.offline}
        actions={[
          details
            ? { icon: 'hide', label: t('card.hide'), onPress: hide }
            : { icon: 'reveal', label: t('card.reveal'), onPress: () => write.run(reveal) },
          { icon: 'key', label: t('card.setPin'), onPress: () => setSheet('pin') },
          { icon: 'replace', label: t('card.replace'), onPress: () => setSheet('replace') },
        ]}
      />
      <FailureNotice error={write.error} />
      {details && <RevealedDetails details={details} onHide={hide} />}
      {sheet === 'pin' && (
        <Sheet title={t('card.pinPurpose')} onClose={close}>
          <Text colour="soft">{t('card.pinText')}</Text>
          <NewPinField forCard onChosen={(pin) => write.run(() => setPin(pin))} />
        </Sheet>
      )}
      {sheet === 'replace' && (
        <AskFirstSheet
          label={t('card.replaceLost')}
          question={t('card.replaceQuestion')}
          consequence={t('card.replaceText')}
          onYes={() => write.run(replace)}
          onClose={close}
        />
      )}
    </>
  );
}

const SHOWN_MS = 30_000;

function RevealedDetails({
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
