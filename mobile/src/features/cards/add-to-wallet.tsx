import type { Card } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Caption, Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useConfirmFirst } from '../confirmation/confirmation';
import { FailureNotice } from '../connection/notices';
import { useConfirmForCard } from './use-confirm-for-card';

export function AddToWallet({
  card: { id, walletProvisioned },
  last4,
}: {
  card: Card;
  last4: string;
}) {
  const { t } = useTranslation();
  const { cards } = useApi();
  const { wallet } = useDevice();
  const confirm = useConfirmFirst(useConfirmForCard({ last4 }));
  const holderName = useMe().legalName ?? '';
  const [explaining, setExplaining] = useState(false);

  const add = useWrite(async () => {
    if (!wallet || !(await wallet.isAvailable())) return setExplaining(true);
    const confirmation = await confirm(t('card.addToWallet'));
    const added =
      confirmation &&
      (await wallet.add({ last4, holderName }, (challenge) =>
        cards.provisionWallet.call({ id, challenge, confirmation }),
      ));
    if (!added) return;
    await cards.markProvisioned.call({ id });
    toast(t('card.addedToWallet'));
  });

  return (
    <>
      <FailureNotice error={add.error} />
      <Button
        kind={walletProvisioned ? 'second' : 'main'}
        icon="wallet"
        label={t('card.addToWallet')}
        busy={add.busy}
        disabled={add.offline}
        onPress={add.run}
      />
      {walletProvisioned && <Caption align="center">{t('card.inAWallet')}</Caption>}
      {explaining && (
        <Sheet title={t('card.byHand')} onClose={() => setExplaining(false)}>
          <Text>{t('card.byHandText')}</Text>
        </Sheet>
      )}
    </>
  );
}
