import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useMe } from '../../api/me';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { Cover } from '../../ui/cover';
import { CardList } from '../../ui/layout';
import { ToggleRow } from '../../ui/list-row';
import { Message } from '../../ui/placeholders';
import { useSignOut } from '../membership/sign-out';

const queryKey = ['app-lock'];

/** Long enough to fetch a code from the mail app. */
const GRACE_MS = 60_000;

/** The wall clock can be set back, and the steady one stops while the phone sleeps, so both are read. */
const readClocks = () => [Date.now(), performance.now()];
const isRecent = (then: number[]) =>
  readClocks().every((now, index) => Math.abs(now - (then[index] ?? 0)) < GRACE_MS);

// True during the unlock prompt, which Android reports as if the person had left the app.
let prompting = false;

function useAppLock() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { storage, screenLock } = useDevice();
  const key = `app-lock:${useMe().id}`;
  const query = useQuery({
    queryKey,
    queryFn: async () => ({
      possible: (await screenLock?.isSet()) ?? false,
      on: (await storage.getItem(key)) !== null,
    }),
    meta: { notPersisted: true, selfTimed: true },
  });

  // If we cannot read whether the app lock is on, assume that it is.
  const data = query.isError ? { possible: true, on: true } : query.data;

  async function unlock() {
    if (prompting || !screenLock) return false;
    prompting = true;
    return screenLock.unlock(t('security.unlock')).finally(() => (prompting = false));
  }

  async function turn(on: boolean) {
    if (!(await unlock())) return;
    await (on ? storage.setItem(key, 'on') : storage.removeItem(key));
    queryClient.setQueryData(queryKey, { possible: true, on });
  }
  return { known: data !== undefined || !screenLock, ...data, unlock, turn };
}

export function AppLockRow() {
  const { t } = useTranslation();
  const { possible, on = false, turn } = useAppLock();
  if (!possible) return null;
  return (
    <CardList>
      <ToggleRow
        badge={{ icon: 'lock' }}
        title={t('security.appLock')}
        subtitle={t('security.appLockText')}
        on={on}
        onChange={(wanted) => void turn(wanted)}
      />
    </CardList>
  );
}

/** Hides the app at start-up and after time in the background, until the person unlocks it. */
export function AppLock() {
  const { known, possible, on, unlock } = useAppLock();
  return known ? <Lock enabled={Boolean(possible && on)} unlock={unlock} /> : <Cover>{null}</Cover>;
}

function Lock({ enabled, unlock }: { enabled: boolean; unlock: () => Promise<boolean> }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [locked, setLocked] = useState(enabled);
  const [glimpsed, setGlimpsed] = useState(false);
  const leftAt = useRef<number[]>(undefined);
  const { hideFromRecents } = useDevice();
  const prompt = () => void unlock().then((passed) => passed && setLocked(false));

  const follow = useEffectEvent((state: string) => {
    // iOS takes the app switcher's snapshot in the `inactive` state, before `background`.
    setGlimpsed(enabled && state !== 'active');
    if (!enabled || prompting) return;

    if (state === 'background') leftAt.current ??= readClocks();
    if (state !== 'active' || !leftAt.current) return;
    const needsUnlocking = locked || !isRecent(leftAt.current);
    leftAt.current = undefined;
    if (!needsUnlocking) return;
    setLocked(true);
    prompt();
  });

  useEffect(() => {
    if (!enabled) return;
    void hideFromRecents?.(true);
    return () => void hideFromRecents?.(false);
  }, [enabled, hideFromRecents]);
  const start = useEffectEvent(() => enabled && prompt());
  useEffect(() => {
    start();
    const watch = AppState.addEventListener('change', (state) => follow(state));
    return () => watch.remove();
  }, []);

  if (!locked) return glimpsed && <Cover>{null}</Cover>;
  return (
    <Cover>
      <Message icon="lock" title={t('security.locked')}>
        <Button label={t('security.unlock')} onPress={prompt} />
        <Button kind="link" label={t('settings.signOut')} onPress={signOut.run} />
      </Message>
    </Cover>
  );
}
