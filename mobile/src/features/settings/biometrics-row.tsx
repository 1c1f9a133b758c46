import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { describeFailure } from '../../api/failures';
import { unsaved } from '../../api/persisted-cache';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { Toggle } from '../../ui/choices';
import { ListRow } from '../../ui/list-row';
import { useMe } from '../account/me';
import { useConfirm } from '../confirmation/confirmation';

export function BiometricsRow() {
  const { t } = useTranslation();
  const { signIn } = useApi();
  const confirm = useConfirm();
  const { hasBiometrics } = useMe();
  const { biometrics } = useDevice();
  const { data: available } = useQuery({
    queryKey: ['biometrics-available'],
    queryFn: () => biometrics?.isAvailable() ?? false,
    ...unsaved,
  });

  async function turnOn() {
    const purpose = t('settings.biometricsPurpose');
    const enrolled = await confirm(purpose, (confirmation) =>
      signIn.enrolBiometrics.call({ confirmation }),
    );
    // If the phone will not keep the secret, the server must not go on expecting it.
    if (enrolled) await biometrics?.keep(enrolled.deviceSecret, purpose).catch(turnOff);
  }

  async function turnOff() {
    await signIn.removeBiometrics.call();
    await biometrics?.forget();
  }

  const change = useWrite((on: boolean) => (on ? turnOn() : turnOff()));
  const usable = available === true || hasBiometrics;
  const about = t(usable ? 'settings.biometricsText' : 'settings.noBiometrics');
  return (
    <ListRow
      badge={{ icon: 'biometrics' }}
      title={t('settings.biometrics')}
      subtitle={change.error ? describeFailure(t, change.error) : about}
      subtitleColour={change.error ? 'trouble' : 'soft'}
      control={
        <Toggle
          label={t('settings.biometrics')}
          on={hasBiometrics}
          disabled={!usable || change.offline}
          onChange={change.run}
        />
      }
    />
  );
}
