import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDownload } from '../../api/use-download';
import { useWrite } from '../../api/use-write';
import { WriteButton } from '../connection/notices';

export function DepositReceiptButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const download = useDownload();
  const receipt = useWrite(() =>
    download((options) => api.documents.depositReceipt.call({ id }, options)),
  );
  return (
    <WriteButton
      kind="second"
      icon="share"
      write={receipt}
      label={t('receipt.title')}
      onPress={receipt.run}
    />
  );
}
