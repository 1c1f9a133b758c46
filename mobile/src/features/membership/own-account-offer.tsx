import { notifyManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { deviceTimeZone } from '../../ui/format';
import { Message } from '../../ui/placeholders';
import { WriteButton } from '../connection/notices';
import { useSwitchAccount } from './use-account';

export function OwnAccountOffer({ title }: { title: string }) {
  const { t } = useTranslation();
  const { api, refresh } = useClient();
  const switchTo = useSwitchAccount();
  const hasOne = useMe().accounts.some(({ role }) => role === 'owner');
  const open = useWrite(async () => {
    const { id } = await api.accounts.open.call({ timeZone: deviceTimeZone() });
    // Screens must know of the new account before we switch to it. They get refreshed data one tick
    // after the refresh ends.
    await refresh();
    notifyManager.schedule(() => switchTo(id));
  });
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
