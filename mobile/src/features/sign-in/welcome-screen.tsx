import { codeRequest } from '@family/core';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { wasRefused } from '../../api/failures';
import { isLeavingAtom, sessionExpiredAtom } from '../../api/session';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { FormText, useCheckedForm } from '../../ui/form';
import { Hero, HeroChip } from '../../ui/hero';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useReader } from '../../ui/reader';
import { Screen } from '../../ui/screen';
import { Caption, Text, Title } from '../../ui/text';
import { FailureNotice } from '../connection/notices';
import { LanguagePicker } from '../language/language-picker';
import { PriceLink } from '../recipients/price-link';
import { LongCodeButton } from './long-code';
import { PasskeySignIn } from './passkeys';
import { signInProgressAtom, useAwaitCode } from './progress';

const promises = ['receive', 'rewards', 'send', 'card'] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const { language } = useReader();
  const expired = useAtomValue(sessionExpiredAtom);
  const wasLeaving = useAtomValue(isLeavingAtom);
  const { link, email: awaited } = useAtomValue(signInProgressAtom);
  const invited = link?.startsWith('/invitations/');
  const setSentTo = useAwaitCode();
  // After a restart, reopen the code screen if a code was awaited.
  const resume = useEffectEvent(() => awaited && router.push('/sign-in/code'));
  useEffect(() => void resume(), []);
  function askForCode({ email }: { email: string }) {
    setSentTo(email);
    router.push('/sign-in/code');
  }
  const request = useWrite((to: { email: string }) =>
    api.signIn.requestCode.call({ ...to, language }).then(() => askForCode(to)),
  );
  const form = useCheckedForm(codeRequest, { initial: { email: awaited } });
  const submit = () => form.submit(request.run);

  return (
    <Screen
      hero
      top={
        <Hero sunrise>
          <Text kind="strong" colour="accent">
            {t('appName')}
          </Text>
          <Title kind="amount" colour="onHero">
            {t('signIn.headline')}
          </Title>
          <LanguagePicker>
            {(name, open) => <HeroChip icon="language" label={name} onPress={open} />}
          </LanguagePicker>
        </Hero>
      }
      footer={
        <>
          <FailureNotice error={request.error} />
          {wasRefused(request.error, 'too_many_requests') && (
            <LongCodeButton email={form.getValues('email')} />
          )}
          <Button
            label={t(request.error ? 'actions.tryAgain' : 'actions.continue')}
            busy={request.busy}
            onPress={submit}
          />
        </>
      }
    >
      {expired && (
        <Notice>{t(wasLeaving ? 'leaving.farewell' : 'refusals.session_expired')}</Notice>
      )}
      {invited && (
        <Notice tone="brand" icon="invite">
          {t('invitation.signInFirst')}
        </Notice>
      )}
      <FormText
        control={form.control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Row>
        <Button
          kind="inline"
          label={t('signIn.haveCode')}
          onPress={() => form.submit(askForCode)}
        />
      </Row>
      <PasskeySignIn />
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
      <PriceLink />
      <Caption>{t('signIn.notABank')}</Caption>
    </Screen>
  );
}
