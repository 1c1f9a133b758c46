import { codeRequest } from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { FormText, useCheckedForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { SentCode } from '../confirmation/sent-code';
import { useTypingGuard } from '../confirmation/use-typing-guard';
import { WriteButton } from '../connection/notices';

export function EmailScreen() {
  const { t } = useTranslation();
  const { security } = useApi();
  const confirm = useConfirm();
  const [email, setEmail] = useState<string>();
  const { control, submit } = useCheckedForm(codeRequest);
  const guard = useTypingGuard(useWatch({ control }));
  const request = useWrite((to: { email: string }) =>
    security.requestEmailCode.call(to).then(() => setEmail(to.email)),
  );

  if (!email) {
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
        {guard.question}
      </Screen>
    );
  }

  const change = async (code: string) => {
    const changed = await confirm(t('settings.changeEmail'), (confirmation) =>
      security.changeEmail.call({ email, code, confirmation }),
    );
    if (!changed) return;
    guard.release();
    toast(t('settings.emailChanged'));
    router.back();
  };
  return (
    <Screen title={t('settings.changeEmail')}>
      <SentCode onCode={change} onResend={() => security.requestEmailCode.call({ email })}>
        {t('signIn.sentTo', { email })}
      </SentCode>
      {guard.question}
    </Screen>
  );
}
