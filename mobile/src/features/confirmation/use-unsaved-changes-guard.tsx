import { useFocusEffect, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { AskFirstSheet } from './ask-first';

/** An emptied field is the same as one that was never touched. */
function filledIn(values: unknown): unknown[] {
  if (values === undefined || values === null || values === '') return [];
  return typeof values === 'object' ? Object.values(values).flatMap(filledIn) : [values];
}

/** Asks before leaving the screen, if a form's `values` have changed since it opened. */
export function useUnsavedChangesGuard(values: unknown) {
  const { t } = useTranslation();
  const { watchBack } = useDevice();
  const navigation = useNavigation();
  const path = usePathname();
  const typed = JSON.stringify(filledIn(values));
  const [atFirst] = useState(typed);
  const isChanged = typed !== atFirst;
  const [leave, setLeave] = useState<() => void>();
  // A ref, not state, because the screen may be left before it rerenders.
  const released = useRef(false);

  usePreventRemove(isChanged, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (released.current) proceed();
    else setLeave(() => proceed);
  });

  // The router learns of the browser's Back too late to stop it, so it is intercepted separately.
  useFocusEffect(
    useCallback(
      () =>
        watchBack?.((destination) => {
          // When the app itself returns to this screen, the router also moves the browser's history
          // back. Allow that.
          if (!isChanged || released.current || destination === path) return false;
          setLeave(() => navigation.goBack);
          return true;
        }),
      [isChanged, navigation, path, watchBack],
    ),
  );

  function release() {
    released.current = true;
  }

  return {
    /** The confirmation dialog, which the screen must render. */
    question: leave && (
      <AskFirstSheet
        {...t('actions.discard', { returnObjects: true })}
        onYes={() => {
          release();
          leave();
        }}
        onClose={() => setLeave(undefined)}
      />
    ),
    /** Lets the screen be left without asking, as after a save. */
    release,
  };
}
