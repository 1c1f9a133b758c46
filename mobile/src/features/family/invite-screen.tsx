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
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { WriteButton } from '../connection/notices';
import { useAccountId } from '../membership/use-account';
import { useDescribeTerms } from './describe-terms';
import { LimitFields, PermissionFields, SimpleViewRow, useTermsDraft } from './terms-fields';

export function InviteScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const accountId = useAccountId();
  const describeTerms = useDescribeTerms();
  const [simpleView, setSimpleView] = useState(false);
  const invite = useWrite((act: () => Promise<void>) => act());
  const form = useCheckedForm(invitee, { problems: fieldProblemsOf(invite.error) });
  const { control } = form;
  const typed = useWatch({ control });
  const draft = useTermsDraft(typed.country);
  const guard = useUnsavedChangesGuard([typed, draft.edits, simpleView]);

  async function send(invitation: Invitation) {
    const granted = describeTerms(invitation, ['monthlyLimit', 'canSend', 'visibility']);
    const purpose = `${t('family.invitePurpose', { email: invitation.email })}\n${granted}`;
    const sent = await confirm(purpose, (confirmation) =>
      api.family.invite.call({ ...invitation, confirmation }),
    );
    if (!sent) return;
    guard.release();
    toast(t('family.invited'));
    router.back();
  }

  function submit() {
    const terms = draft.read();
    form.submit(
      (who) => terms && invite.run(() => send({ ...who, ...terms, simpleView, accountId })),
    );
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
        <SimpleViewRow on={simpleView} onChange={setSimpleView} />
      </CardList>
      {guard.question}
    </Screen>
  );
}
