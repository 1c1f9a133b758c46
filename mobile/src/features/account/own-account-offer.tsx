import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { deviceTimeZone } from '../../ui/format';
import { Message } from '../../ui/placeholders';
import { WriteButton } from '../connection/notices';
import { useMe } from './me';
import { useSwitchAccount } from './use-account';

export function OwnAccountOffer({ title }: { title: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const switchTo = useSwitchAccount();
  const hasOne = useMe().accounts.some(({ role }) => role === 'owner');
  const open = useWrite(async () =>
    switchTo((await api.accounts.open.call({ timeZone: deviceTimeZone() })).id),
  );
  return (
    <Message icon="wallet" title={title} text={hasOne ? undefined : t('account.ownText')}>
      <WriteButton
        write={open}
        label={t(hasOne ? 'account.goToOwn' : 'account.openOwn')}
        onPress={open.run}
      />
    </Message>
  );
}
