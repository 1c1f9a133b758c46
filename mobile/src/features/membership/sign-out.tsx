import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useClient } from '../../api/client';
import { useHasDrafts } from '../../api/drafts';
import { useMe } from '../../api/me';
import { sessionAtom } from '../../api/session';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { Button, type ButtonProps } from '../../ui/button';
import { AskFirstSheet } from '../confirmation/ask-first';

const UNTOLD_KEY = 'sign-out-keys';
const RETRY_MS = 3_000;

/** Signs out on this device at once. If the server cannot be reached now, it is told later. */
export function useSignOut(onSignedOut?: () => unknown) {
  const { api, session } = useClient();
  const { storage } = useDevice();
  const { signOutKey } = useMe();

  async function tellLater() {
    await storage.setItem(UNTOLD_KEY, `${(await storage.getItem(UNTOLD_KEY)) ?? ''} ${signOutKey}`);
  }
  return useWrite(() =>
    api.signIn.signOut
      .call()
      .catch(tellLater)
      // The socket can close before the reply comes, which looks like an expiry.
      .finally(() => Promise.all([session.end('signed_out'), session.forgetEndedToken()]))
      .then(onSignedOut),
  );
}

/** Ends the sessions that this device signed out of while offline, as soon as the server answers. */
export function useFinishSignOuts(): void {
  const api = useApi();
  const { storage } = useDevice();
  const session = useAtomValue(sessionAtom);

  useEffect(() => {
    async function finish() {
      const keys = (await storage.getItem(UNTOLD_KEY))?.match(/\S+/g);
      for (const key of keys ?? []) await api.signIn.signOutByKey.call({ key });
      if (keys) await storage.removeItem(UNTOLD_KEY);
      clearInterval(timer);
    }
    // After a failure the keys stay saved, and the timer tries again.
    const attempt = () => void finish().catch(() => {});
    const timer = setInterval(attempt, RETRY_MS);
    if (!session) attempt();
    return () => clearInterval(timer);
  }, [api, storage, session]);
}

/** Asks first if signing out would lose a draft. */
export function SignOutButton(look: Pick<ButtonProps, 'kind' | 'icon'>) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasDrafts = useHasDrafts();
  const [asking, setAsking] = useState(false);
  const label = t('settings.signOut');
  return (
    <>
      <Button
        {...look}
        label={label}
        busy={signOut.busy}
        onPress={() => (hasDrafts() ? setAsking(true) : signOut.run())}
      />
      {asking && (
        <AskFirstSheet
          label={label}
          question={t('settings.signOutQuestion')}
          consequence={t('settings.signOutLosesDraft')}
          onYes={signOut.run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
