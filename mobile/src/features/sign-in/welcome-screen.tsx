import { codeRequest } from '@family/core';
import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { describeFailure } from '../../api/failures';
import { sessionExpiredAtom } from '../../api/session';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { FormText, useCheckedForm } from '../../ui/form';
import { Hero } from '../../ui/hero';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Caption, Text, Title } from '../../ui/text';
import { codeSentToAtom } from './code-sent-to';

const promises = ['receive', 'send'] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const expired = useAtomValue(sessionExpiredAtom);
  const setSentTo = useSetAtom(codeSentToAtom);
  const request = useWrite(async ({ email }: { email: string }) => {
    await api.signIn.requestCode.call({ email });
    setSentTo(email);
    router.push('/sign-in/code');
  });
  const { control, submit } = useCheckedForm(codeRequest, { onValid: request.run });

  return (
    <Screen
      top={
        <Hero sunrise>
          <Text kind="strong" colour="accent">
            {t('appName')}
          </Text>
          <Title kind="amount" colour="onHero">
            {t('signIn.headline')}
          </Title>
        </Hero>
      }
      footer={
        <>
          {request.error && <Notice tone="trouble">{describeFailure(t, request.error)}</Notice>}
          <FormText
            control={control}
            name="email"
            label={t('signIn.email')}
            hint={t('signIn.emailHint')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <Button
            label={t(request.error ? 'actions.tryAgain' : 'actions.continue')}
            busy={request.busy}
            onPress={submit}
          />
        </>
      }
    >
      {expired && <Notice>{t('refusals.session_expired')}</Notice>}
      <Column gap="none">
        {promises.map((icon) => (
          <ListRow
            key={icon}
            badge={{ icon }}
            title={t(`signIn.promises.${icon}.title`)}
            subtitle={t(`signIn.promises.${icon}.text`)}
          />
        ))}
      </Column>
      <Caption>{t('signIn.notABank')}</Caption>
    </Screen>
  );
}
