import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { WriteToggle } from '../connection/notices';

export function SimpleViewRow({ accountId, on }: { accountId: string; on: boolean }) {
  const { t } = useTranslation();
  const api = useApi();
  const change = useWrite((wanted: boolean) =>
    api.family.setSimpleView.call({ accountId, on: wanted }),
  );
  return (
    <WriteToggle
      write={change}
      on={on}
      badge={{ icon: 'simple' }}
      title={t('settings.simpleView')}
      subtitle={t('settings.simpleViewText')}
    />
  );
}
