import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import type { ButtonProps } from '../../ui/button';
import { WriteButton } from '../connection/notices';
import { useConfirm } from './confirmation';

/** Asks for the PIN once, so that the server shows this device the person's private details. */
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
