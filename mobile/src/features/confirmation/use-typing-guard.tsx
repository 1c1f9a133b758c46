import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AskFirstSheet } from './ask-first';

/** An emptied field is the same as one that was never touched. */
function filledIn(values: unknown): unknown[] {
  if (values === undefined || values === null || values === '') return [];
  return typeof values === 'object' ? Object.values(values).flatMap(filledIn) : [values];
}

/** Asks before the screen is left, once a form's `values` differ from those that it opened with. */
export function useTypingGuard(values: unknown) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typed = JSON.stringify(filledIn(values));
  const [atFirst] = useState(typed);
  const [leave, setLeave] = useState<() => void>();
  // Not state, since the screen may be left before it is drawn again.
  const released = useRef(false);

  usePreventRemove(typed !== atFirst, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (released.current) proceed();
    else setLeave(() => proceed);
  });

  return {
    /** For the screen to draw. */
    question: leave && (
      <AskFirstSheet
        {...t('actions.discard', { returnObjects: true })}
        onYes={leave}
        onClose={() => setLeave(undefined)}
      />
    ),
    /** For when there is nothing left to lose, as after a save. */
    release: () => {
      released.current = true;
    },
  };
}
