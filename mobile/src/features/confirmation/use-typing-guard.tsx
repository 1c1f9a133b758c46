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

/** Asks before the screen is left, once a form's `values` differ from those that it opened with. */
export function useTypingGuard(values: unknown) {
  const { t } = useTranslation();
  const { watchBack } = useDevice();
  const navigation = useNavigation();
  const path = usePathname();
  const typed = JSON.stringify(filledIn(values));
  const [atFirst] = useState(typed);
  const isChanged = typed !== atFirst;
  const [leave, setLeave] = useState<() => void>();
  // Not state, since the screen may be left before it is drawn again.
  const released = useRef(false);

  usePreventRemove(isChanged, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (released.current) proceed();
    else setLeave(() => proceed);
  });

  // The router hears of a browser's Back only once it has happened.
  useFocusEffect(
    useCallback(
      () =>
        watchBack?.((destination) => {
          // After the app returns to this screen, the router steps the browser's history back to it.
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
    /** For the screen to draw. */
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
    /** For when there is nothing left to lose, as after a save. */
    release,
  };
}
