import { proofOfIdentity, type ProofOfIdentity } from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { BirthDateField } from '../../ui/birth-date-field';
import { Bullets } from '../../ui/bullets';
import { Button } from '../../ui/button';
import { FormText, useCheckedForm } from '../../ui/form';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { NewPinField } from '../confirmation/new-pin-field';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { FailureNotice, WriteButton } from '../connection/notices';

export function ResetPinScreen() {
  const { t } = useTranslation();
  const { security } = useApi();
  const { email, kycState, frozenCents, accounts } = useMe();
  // A PIN reset starts no 24-hour hold for a rejected applicant who has no money or membership.
  const mayBeHeld =
    kycState !== 'rejected' ||
    frozenCents !== null ||
    accounts.some(({ role }) => role === 'member');
  const [codeSent, setCodeSent] = useState(false);
  const [proof, setProof] = useState<ProofOfIdentity>();
  const { control, submit } = useCheckedForm(proofOfIdentity);
  const guard = useUnsavedChangesGuard(useWatch({ control }));

  const sendCode = useWrite(() =>
    security.requestResetCode
      .call()
      .then(() => (codeSent ? toast(t('signIn.resent')) : setCodeSent(true))),
  );
  const reset = useWrite(async (given: ProofOfIdentity & { newPin: string }) => {
    setProof(undefined);
    await security.resetPin.call(given);
    guard.release();
    toast(t('security.pinChanged'));
    router.back();
  });

  if (!codeSent) {
    return (
      <Screen
        title={t('security.reset')}
        footer={
          <WriteButton write={sendCode} label={t('security.sendCode')} onPress={sendCode.run} />
        }
      >
        <Text>
          {t(kycState === 'rejected' ? 'security.resetAfterRejection' : 'security.resetText')}
        </Text>
        {mayBeHeld && (
          <Card>
            <Heading>{t('security.holdList')}</Heading>
            <Bullets items={t('security.holdItems').split('\n')} />
            <Text colour="soft">{t('security.holdSpares')}</Text>
          </Card>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('security.reset')}
      footer={
        <WriteButton
          write={reset}
          label={t('onboarding.pin.title')}
          onPress={() => submit(setProof)}
        />
      }
    >
      <FormText
        control={control}
        name="code"
        label={t('signIn.code')}
        hint={t('signIn.sentTo', { email })}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormText
        control={control}
        name="documentNumber"
        label={t('onboarding.document.number')}
        autoComplete="off"
        autoCapitalize="characters"
      />
      <BirthDateField control={control} name="dob" label={t('onboarding.details.dob')} />
      <FailureNotice error={sendCode.error} />
      <Button kind="link" label={t('signIn.resend')} busy={sendCode.busy} onPress={sendCode.run} />
      {proof && (
        <Sheet title={t('onboarding.pin.title')} onClose={() => setProof(undefined)}>
          <NewPinField onChosen={(newPin) => reset.run({ ...proof, newPin })} />
        </Sheet>
      )}
      {guard.question}
    </Screen>
  );
}
