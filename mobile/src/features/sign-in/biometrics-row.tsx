import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { notPersisted } from '../../api/persisted-cache';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { useConfirm } from '../confirmation/confirmation';
import { WriteToggle } from '../connection/notices';

export function BiometricsRow() {
  const { t } = useTranslation();
  const { signIn } = useApi();
  const confirm = useConfirm();
  const { hasBiometrics } = useMe();
  const { biometrics } = useDevice();
  const { data: available } = useQuery({
    queryKey: ['biometrics-available'],
    queryFn: () => biometrics?.isAvailable() ?? false,
    ...notPersisted,
  });

  async function turnOn() {
    const purpose = t('settings.biometricsPurpose');
    const enrolled = await confirm(purpose, (confirmation) =>
      signIn.enrolBiometrics.call({ confirmation }),
    );
    // If the phone cannot store the secret, remove it from the server too.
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
    <WriteToggle
      write={change}
      on={hasBiometrics}
      disabled={!usable}
      badge={{ icon: 'biometrics' }}
      title={t('settings.biometrics')}
      subtitle={about}
    />
  );
}
