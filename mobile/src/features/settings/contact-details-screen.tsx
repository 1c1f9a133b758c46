import { contactDetails, formatPhone, type ContactDetails } from '@family/core';
import { Redirect, router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { fieldProblemsOf } from '../../api/failures';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { useCheckedForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { WriteButton } from '../connection/notices';
import { AddressFields, PhoneField } from '../membership/address-fields';

export function ContactDetailsScreen() {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const confirm = useConfirm();
  const { country, address, phone } = useMe();

  const [isEdited, setIsEdited] = useState(false);
  const guard = useUnsavedChangesGuard(isEdited);
  const save = useWrite(async (details: ContactDetails) => {
    const me = await confirm(t('settings.changeContactDetails'), (confirmation) =>
      api.identity.changeContactDetails.call({ ...details, confirmation }),
    );
    if (!me) return;
    queryClient.setQueryData(api.identity.me.queryKey(), me);
    guard.release();
    toast(t('settings.contactDetailsSaved'));
    router.dismissTo('/settings/profile');
  });
  // Fields that are not edited here follow a change made on another device.
  const saved = useMemo(
    () => (country && address ? { country, address, phone: formatPhone(phone ?? '') } : undefined),
    [country, address, phone],
  );
  const { control, submit } = useCheckedForm(contactDetails, {
    initial: saved,
    saved,
    onEdit: () => setIsEdited(true),
    problems: fieldProblemsOf(save.error),
  });

  if (!country || !address) return <Redirect href="/settings/profile" />;
  return (
    <Screen
      title={t('settings.contactDetails')}
      footer={
        <WriteButton
          write={save}
          label={t('settings.saveContactDetails')}
          onPress={() => submit(save.run)}
        />
      }
    >
      <PhoneField control={control} name="phone" />
      <Heading>{t('onboarding.details.address')}</Heading>
      <AddressFields
        control={control}
        pathOf={(part) => `address.${part}` as const}
        country={country}
      />
      <Caption>{t('problems.country_changed')}</Caption>
      {guard.question}
    </Screen>
  );
}
