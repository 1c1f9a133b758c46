import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import type { ButtonProps } from '../../ui/button';
import { WriteButton } from '../connection/notices';
import { useConfirm } from './confirmation';

/** Has this device give the PIN, after which the server shows it the person's own details. */
export function GivePinButton(button: Pick<ButtonProps, 'label' | 'kind'>) {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const give = useWrite(() =>
    confirm(t('settings.showDetailsPurpose'), (confirmation) =>
      api.signIn.givePin.call({ confirmation }),
    ),
  );
  return <WriteButton {...button} write={give} onPress={give.run} />;
}
