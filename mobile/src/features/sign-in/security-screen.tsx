import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { NoAnswer } from '../../api/failures';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { CardList } from '../../ui/layout';
import { LinkRow, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { NewPinField } from '../confirmation/new-pin-field';
import { FailureNotice, OfflineNotice } from '../connection/notices';
import { AppLockRow } from './app-lock';
import { BiometricsRow } from './biometrics-row';
import { Devices } from './devices';
import { PasskeyList } from './passkeys';
import { ResetHoldNotice } from './reset-hold-notice';

export function SecurityScreen() {
  const { t } = useTranslation();
  const { security, signIn } = useApi();
  const confirm = useConfirm();
  const { hasPasskeys } = useMe();
  const [choosing, setChoosing] = useState(false);
  const change = useWrite(async (newPin: string) => {
    setChoosing(false);
    const done = await confirm(t('security.changePinPurpose'), (confirmation) =>
      security.changePin.call({ newPin, confirmation }).catch((error: unknown) => {
        // After a lost reply, find out whether the PIN changed by trying the new one.
        if (!(error instanceof NoAnswer)) throw error;
        return signIn.givePin
          .call({ confirmation: { pin: newPin } })
          .catch(() => Promise.reject(error));
      }),
    );
    if (done) toast(t(hasPasskeys ? 'passkeys.stillWork' : 'security.pinChanged'));
  });

  return (
    <Screen title={t('settings.security')}>
      <OfflineNotice />
      <ResetHoldNotice />
      <FailureNotice error={change.error} />
      <CardList>
        <ListRow
          badge={{ icon: 'key' }}
          title={t('security.changePin')}
          onPress={change.offline ? undefined : () => setChoosing(true)}
        />
        <LinkRow
          to="/settings/reset-pin"
          badge={{ icon: 'replace' }}
          title={t('security.forgot')}
        />
        <BiometricsRow />
      </CardList>
      <AppLockRow />
      <PasskeyList />
      <Devices />
      {choosing && (
        <Sheet title={t('security.changePin')} onClose={() => setChoosing(false)}>
          <NewPinField onChosen={change.run} />
        </Sheet>
      )}
    </Screen>
  );
}
