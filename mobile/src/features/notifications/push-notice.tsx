import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { Notice } from '../../ui/notice';
import { usePushRegistration } from './use-push';

/** Offers to turn on push notifications, on a phone where they are off. */
export function PushNotice() {
  const { t } = useTranslation();
  const { push, openSettings } = useDevice();
  const registration = usePushRegistration();
  const turnOn = useWrite(async () => {
    // Once the person has denied permission, the system will not ask again, so open its settings.
    if (await push?.getToken({ ask: true })) await registration.refetch();
    else await openSettings?.();
  });
  const failed = turnOn.error !== null || registration.isError;
  if (!push || turnOn.offline || (registration.data !== false && !failed)) return null;
  return (
    <Notice tone="brand" icon="bell" action={{ label: t('inbox.turnOn'), onPress: turnOn.run }}>
      {t(failed ? 'inbox.pushFailed' : 'inbox.pushOff')}
    </Notice>
  );
}
