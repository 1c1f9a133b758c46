import {
  walletDeclaration,
  walletOrigins,
  type DepositNeed,
  type WalletDeclaration,
} from '@family/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { FormCountry, FormSelect, FormText, useCheckedForm } from '../../ui/form';
import { Card } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { useConfirm } from '../confirmation/confirmation';
import { WriteButton } from '../connection/notices';

/** Asks the owner whose wallet a held deposit came from, or to prove that it is theirs. */
export function WalletDeclarationForm({ id, needs }: { id: string; needs: DepositNeed }) {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const [proofUrl, setProofUrl] = useState<string | null>();
  const { control, submit } = useCheckedForm(walletDeclaration, {
    initial: needs === 'wallet_proof' ? { origin: 'own_wallet' } : {},
  });
  const origin = useWatch({ control, name: 'origin' });
  const declare = useWrite(async (declaration: WalletDeclaration) => {
    const reply = await confirm(t('walletDeclaration.purpose'), (confirmation) =>
      api.receiving.declareWallet.call({ ...declaration, id, confirmation }),
    );
    setProofUrl(reply?.proofUrl);
  });

  return (
    <Card>
      <Heading>{t(`walletDeclaration.${needs}.title`)}</Heading>
      <Text colour="soft">{t(`walletDeclaration.${needs}.why`)}</Text>
      {needs === 'declaration' && (
        <FormSelect
          control={control}
          name="origin"
          label={t('walletDeclaration.origin')}
          options={walletOrigins.map((value) => ({
            value,
            label: t(`walletDeclaration.origins.${value}`),
          }))}
        />
      )}
      {(origin === 'exchange' || origin === 'someone_else') && (
        <FormText
          control={control}
          name="name"
          label={t(`walletDeclaration.names.${origin}`)}
          autoCapitalize="words"
        />
      )}
      {origin === 'someone_else' && (
        <FormCountry control={control} name="country" label={t('walletDeclaration.country')} />
      )}
      {proofUrl ? (
        <Button
          icon="external"
          label={t('walletDeclaration.open')}
          onPress={() => void Linking.openURL(proofUrl)}
        />
      ) : (
        <WriteButton
          write={declare}
          label={t('actions.continue')}
          onPress={() => submit(declare.run)}
        />
      )}
    </Card>
  );
}
