import { invitee, type Invitation } from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { fieldProblemsOf } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { FormCountry, FormText, useCheckedForm } from '../../ui/form';
import { CardList } from '../../ui/layout';
import { ToggleRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { useAccountId } from '../account/use-account';
import { useConfirm } from '../confirmation/confirmation';
import { WriteButton } from '../connection/notices';
import { LimitFields, PermissionFields, useTermsDraft } from './terms-fields';

export function InviteScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const accountId = useAccountId();
  const [simpleView, setSimpleView] = useState(false);

  const invite = useWrite(async (invitation: Invitation) => {
    const purpose = t('family.invitePurpose', { email: invitation.email });
    if (
      !(await confirm(purpose, (confirmation) =>
        api.family.invite.call({ ...invitation, confirmation }),
      ))
    )
      return;
    toast(t('family.invited'));
    router.back();
  });
  const form = useCheckedForm(invitee, { problems: fieldProblemsOf(invite.error) });
  const { control } = form;
  const draft = useTermsDraft(useWatch({ control, name: 'country' }));

  function submit() {
    const terms = draft.read();
    form.submit((who) => terms && invite.run({ ...who, ...terms, simpleView, accountId }));
  }

  return (
    <Screen
      title={t('family.invite')}
      footer={<WriteButton write={invite} label={t('family.sendInvitation')} onPress={submit} />}
    >
      <FormText
        control={control}
        name="email"
        label={t('family.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      <FormText
        control={control}
        name="nickname"
        label={t('recipients.nickname')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormCountry control={control} name="country" label={t('family.country')} />
      <LimitFields draft={draft} />
      <PermissionFields draft={draft} />
      <CardList>
        <ToggleRow
          badge={{ icon: 'simple' }}
          title={t('settings.simpleView')}
          subtitle={t('settings.simpleViewText')}
          on={simpleView}
          onChange={setSimpleView}
        />
      </CardList>
    </Screen>
  );
}
