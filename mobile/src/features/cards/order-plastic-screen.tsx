import { shippingAddress, type ShippingAddress } from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { fieldProblemsOf } from '../../api/failures';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { FormCountry, useCheckedForm } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { useConfirm } from '../confirmation/confirmation';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { Loaded } from '../connection/loaded';
import { WriteButton } from '../connection/notices';
import { PayingAccount } from '../membership/account-screen';
import { AddressFields } from '../membership/address-fields';
import { useAccount, useAccountId, useMembership } from '../membership/use-account';
import { useOwnMoney } from '../membership/use-own-currency';
import { useTerms } from '../membership/use-terms';

export function OrderPlasticScreen() {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const confirm = useConfirm();
  const accountId = useAccountId();
  const me = useMe();
  const terms = useTerms();
  const fee = useOwnMoney()(terms.data?.feesCents.plasticCard ?? 0);
  const [isEdited, setIsEdited] = useState(false);
  const guard = useUnsavedChangesGuard(isEdited);

  const order = useWrite(async (shipTo: ShippingAddress) => {
    const ordered = await confirm(
      t('plastic.orderPurpose', { fee, street: shipTo.address.line1, city: shipTo.address.city }),
      (confirmation) => api.cards.orderPlastic.call({ ...shipTo, accountId, confirmation }),
    );
    if (!ordered) return;
    await queryClient.refetchQueries({ queryKey: api.accounts.get.key() });
    guard.release();
    router.replace('/plastic');
  });
  const { control, submit } = useCheckedForm(shippingAddress, {
    initial: { country: me.country ?? undefined, address: me.address ?? undefined },
    onEdit: () => setIsEdited(true),
    problems: fieldProblemsOf(order.error),
  });
  const country = useWatch({ control, name: 'country' });
  const { spendableCents = Infinity } = useAccount();
  const isTooDear =
    useMembership()?.simpleView && spendableCents < (terms.data?.feesCents.plasticCard ?? 0);

  return (
    <Screen
      title={t('plastic.title')}
      footer={
        isTooDear ? (
          <Notice>{t('plastic.tooDear', { fee })}</Notice>
        ) : (
          terms.data && (
            <WriteButton
              write={order}
              label={t('plastic.orderFor', { fee })}
              onPress={() => submit(order.run)}
            />
          )
        )
      }
    >
      <Text colour="soft">{t('plastic.about')}</Text>
      <PayingAccount />
      <Heading>{t('plastic.where')}</Heading>
      <Loaded query={terms}>
        {() => (
          <FormCountry control={control} name="country" label={t('onboarding.details.country')} />
        )}
      </Loaded>
      <AddressFields
        control={control}
        pathOf={(part) => `address.${part}` as const}
        country={country}
      />
      {guard.question}
    </Screen>
  );
}
