import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi, useClient } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Heading } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useAskForPin, useConfirm, useConfirmFirst } from '../confirmation/confirmation';
import { FailureNotice } from '../connection/notices';

export function PasskeySignIn() {
  const { t } = useTranslation();
  const { api, session } = useClient();
  const { passkeys, name } = useDevice();
  const signIn = useWrite(async () => {
    const passkey = await passkeys?.prove(await api.passkeys.signInChallenge.call());
    if (passkey)
      await session.begin(await api.passkeys.createSession.call({ passkey, deviceName: name }));
  });
  if (!passkeys) return null;

  return (
    <>
      <FailureNotice error={signIn.error} />
      <Button
        kind="second"
        icon="key"
        label={t('passkeys.signIn')}
        busy={signIn.busy}
        onPress={signIn.run}
      />
    </>
  );
}

export function PasskeyList() {
  const { t } = useTranslation();
  const api = useApi().passkeys;
  const [me, format, confirm] = [useMe(), useFormat(), useConfirm()];
  const { passkeys, name } = useDevice();
  const items = useQuery(api.list.queryOptions()).data?.items ?? [];
  const askForPin = useAskForPin();
  const checkFirst = useConfirmFirst((purpose, act) => askForPin({ purpose }, act));

  const add = useWrite(async () => {
    const confirmation = await checkFirst(t('passkeys.add'));
    const credential = confirmation && (await passkeys?.create(await api.challenge.call(), me));
    if (!credential) return;
    if (credential === 'exists') return toast(t('passkeys.exists'), 'info');
    await api.add.call({ credential, deviceName: name, confirmation });
    toast(t('passkeys.added'));
  });
  const remove = useWrite(({ id, createdAt }: { id: string; createdAt: string }) =>
    confirm(t('passkeys.removePurpose', { day: format.moment(createdAt) }), (confirmation) =>
      api.remove.call({ id, confirmation }),
    ),
  );
  if (!passkeys && items.length === 0) return null;

  return (
    <>
      <Heading>{t('passkeys.title')}</Heading>
      <FailureNotice error={add.error ?? remove.error} />
      <CardList>
        {items.map(({ id, deviceName, createdAt }) => (
          <ListRow
            key={id}
            badge={{ icon: 'key' }}
            title={deviceName ?? t('security.unnamedDevice')}
            subtitle={t('passkeys.addedOn', { day: format.date(createdAt) })}
            control={
              <Button
                kind="link"
                label={t('passkeys.remove')}
                disabled={remove.offline}
                onPress={() => remove.run({ id, createdAt })}
              />
            }
          />
        ))}
        {passkeys && (
          <ListRow
            badge={{ icon: 'add' }}
            title={t('passkeys.add')}
            subtitle={t('passkeys.about')}
            onPress={add.offline ? undefined : add.run}
          />
        )}
      </CardList>
    </>
  );
}
