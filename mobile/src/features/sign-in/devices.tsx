import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Heading } from '../../ui/text';
import { useConfirm } from '../confirmation/confirmation';
import { Loaded } from '../connection/loaded';
import { FailureNotice } from '../connection/notices';

export function Devices() {
  const { t } = useTranslation();
  const { security } = useApi();
  const format = useFormat();
  const confirm = useConfirm();
  const devices = useQuery(security.devices.queryOptions());
  const signOut = useWrite(({ id, name }: { id: string; name: string }) =>
    confirm(t('security.signOutDevice', { name }), (confirmation) =>
      security.signOutDevice.call({ id, confirmation }),
    ),
  );
  return (
    <>
      <Heading>{t('security.devices')}</Heading>
      <FailureNotice error={signOut.error} />
      <Loaded query={devices}>
        {({ items }) => (
          <CardList>
            {items.map(({ id, deviceName, current, lastSeenAt }) => {
              const name = deviceName ?? t('security.unnamedDevice');
              return (
                <ListRow
                  key={id}
                  badge={{ icon: 'phone' }}
                  title={name}
                  subtitle={
                    current
                      ? t('security.thisDevice')
                      : t('security.lastUsed', { when: format.moment(lastSeenAt) })
                  }
                  control={
                    !current && (
                      <Button
                        kind="link"
                        label={t('settings.signOut')}
                        disabled={signOut.offline}
                        onPress={() => signOut.run({ id, name })}
                      />
                    )
                  }
                />
              );
            })}
          </CardList>
        )}
      </Loaded>
    </>
  );
}
