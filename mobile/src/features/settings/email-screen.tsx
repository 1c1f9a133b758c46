import { codeRequest } from '@family/core';
import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDraft } from '../../api/drafts';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { FormText, useCheckedForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { SentCode } from '../confirmation/sent-code';
import { WriteButton } from '../connection/notices';

const DRAFT = 'new-email';

export function EmailScreen() {
  const { t } = useTranslation();
  const { security } = useApi();
  const draft = useDraft<string>(DRAFT);
  const { control, submit } = useCheckedForm(codeRequest, {
    initial: { email: draft.read() },
    onEdit: ({ email }) => draft.write(email ?? null),
  });
  const request = useWrite(async ({ email }: { email: string }) => {
    await security.requestEmailCode.call({ email });
    draft.write(email);
    router.push('/settings/email-code');
  });

  return (
    <Screen
      title={t('settings.changeEmail')}
      footer={
        <WriteButton
          write={request}
          label={t('actions.continue')}
          onPress={() => submit(request.run)}
        />
      }
    >
      <FormText
        control={control}
        name="email"
        label={t('settings.newEmail')}
        hint={t('settings.newEmailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
    </Screen>
  );
}

export function EmailCodeScreen() {
  const { t } = useTranslation();
  const { security } = useApi();
  const confirm = useConfirm();
  const draft = useDraft<string>(DRAFT);
  const [email] = useState(draft.read);

  // Success is read from the profile, because the reply can be lost after the change was made.
  const isChanged = useMe().email === email;
  useEffect(() => {
    if (!isChanged) return;
    draft.clear();
    toast(t('settings.emailChanged'));
    router.dismissTo('/settings/profile');
  }, [isChanged, draft, t]);

  if (!email) return <Redirect href="/settings/email" />;
  const change = (code: string) =>
    confirm(t('settings.changeEmailTo', { email }), (confirmation) =>
      security.changeEmail.call({ email, code, confirmation }),
    );
  return (
    <Screen title={t('settings.changeEmail')}>
      <SentCode onCode={change} onResend={() => security.requestEmailCode.call({ email })}>
        {t('signIn.sentTo', { email })}
      </SentCode>
    </Screen>
  );
}
