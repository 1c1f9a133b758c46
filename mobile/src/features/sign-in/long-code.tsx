import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { describeFailure, wasRefused } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { useReader } from '../../ui/reader';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { WriteButton } from '../connection/notices';

/** Signs in with a long code, for when someone else has used up the address's six-digit ones. */
export function LongCodeButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const { api, session } = useClient();
  const { language } = useReader();
  const deviceName = useDevice().name;
  const [code, setCode] = useState<string>();
  const ask = useWrite(() =>
    api.signIn.requestCode.call({ email, language, long: true }).then(() => setCode('')),
  );
  const signIn = useWrite(async (typed: string) =>
    session.begin(await api.signIn.createSession.call({ email, code: typed, deviceName })),
  );

  const problem = wasRefused(signIn.error, 'invalid_input')
    ? t('signIn.long.digits')
    : describeFailure(t, signIn.error);

  return (
    <>
      <WriteButton write={ask} kind="second" label={t('signIn.long.ask')} onPress={ask.run} />
      {code !== undefined && (
        <Sheet title={t('signIn.checkEmail')} onClose={() => setCode(undefined)}>
          <Text colour="soft">{t('signIn.long.text')}</Text>
          <TextField
            autoFocus
            label={t('signIn.long.code')}
            inputMode="numeric"
            autoComplete="off"
            value={code}
            onChangeText={(typed) => {
              signIn.clearError();
              setCode(typed);
            }}
            onSubmitEditing={() => signIn.run(code)}
            error={signIn.error ? problem : undefined}
          />
          <Button
            label={t('actions.continue')}
            busy={signIn.busy}
            onPress={() => signIn.run(code)}
          />
          <Button kind="link" label={t('signIn.resend')} busy={ask.busy} onPress={ask.run} />
        </Sheet>
      )}
    </>
  );
}
