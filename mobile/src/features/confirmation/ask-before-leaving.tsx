import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AskFirstSheet } from './ask-first';

/** For a form with typing that going back would lose. */
export function AskBeforeLeaving({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leave, setLeave] = useState<() => void>();
  usePreventRemove(when, ({ data }) => setLeave(() => () => navigation.dispatch(data.action)));
  return (
    leave && (
      <AskFirstSheet
        {...t('actions.discard', { returnObjects: true })}
        onYes={leave}
        onClose={() => setLeave(undefined)}
      />
    )
  );
}
