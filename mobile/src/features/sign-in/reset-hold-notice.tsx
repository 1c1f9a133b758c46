import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { Notice } from '../../ui/notice';
import { toast } from '../../ui/toasts';
import { useAskForPin } from '../confirmation/confirmation';
import { FailureNotice } from '../connection/notices';

export function ResetHoldNotice() {
  const { t } = useTranslation();
  const api = useApi();
  const { pinReset } = useMe();
  const askForPin = useAskForPin();
  const undo = useWrite(async () => {
    const words = { title: t('security.oldPin'), purpose: t('security.undoPurpose') };
    if (await askForPin(words, ({ pin: oldPin = '' }) => api.security.undoReset.call({ oldPin })))
      toast(t('security.undone'));
  });
  if (!pinReset) return null;
  const action = { label: t('security.undo'), disabled: undo.offline, onPress: undo.run };
  return (
    <>
      <Notice
        icon="shield"
        title={t('security.holdTitle')}
        action={pinReset.canUndo ? action : undefined}
      >
        {t('security.holdText', { until: pinReset.until })}
      </Notice>
      <FailureNotice error={undo.error} />
    </>
  );
}
