import type { Card, PlasticCard } from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { RoundActions } from '../../ui/action-tiles';
import { AskFirstSheet } from '../confirmation/ask-first';
import { FailureNotice } from '../connection/notices';
import { useMembership } from '../membership/use-account';
import { CardDetails, PinSheet, useIssuerPage } from './issuer-page';
import { useConfirmForCard } from './use-confirm-for-card';

export function CardActions({
  card: { id, last4 },
  plastic,
}: {
  card: Card;
  plastic: PlasticCard | null;
}) {
  const { t } = useTranslation();
  const { cards } = useApi();
  const confirm = useConfirmForCard({ last4 });
  const [isReplacing, setIsReplacing] = useState(false);
  const inHand = plastic?.last4 ? plastic : null;
  // The simple view shows one card, which is the plastic once there is one.
  const isPlasticShown = useMembership()?.simpleView && inHand;
  const details = useIssuerPage(isPlasticShown ? inHand : { id, last4 }, 'details');
  const cardWithPin = inHand ?? { id, last4 };
  const pin = useIssuerPage(cardWithPin, 'pin');
  const replace = useWrite(() =>
    confirm(t('card.replaceLost'), (confirmation) => cards.replace.call({ id, confirmation })),
  );

  return (
    <>
      <RoundActions
        disabled={replace.offline}
        actions={[
          details.path
            ? { icon: 'hide', label: t('card.hide'), onPress: details.close }
            : { icon: 'reveal', label: t('card.reveal'), onPress: details.open },
          { icon: 'key', label: t('card.setPin'), onPress: pin.open },
          {
            icon: 'replace',
            label: t('card.replace'),
            onPress: () => (isPlasticShown ? router.push('/plastic') : setIsReplacing(true)),
          },
        ]}
      />
      <FailureNotice error={details.error ?? pin.error ?? replace.error} />
      {details.path && <CardDetails path={details.path} onHide={details.close} />}
      {pin.path && <PinSheet card={cardWithPin} path={pin.path} onClose={pin.close} />}
      {isReplacing && (
        <AskFirstSheet
          label={t('card.replaceLost')}
          question={t('card.replaceQuestion')}
          consequence={t(plastic ? 'card.replaceNotPlastic' : 'card.replaceText')}
          onYes={replace.run}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </>
  );
}
