import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { LinkRow, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';
import { useMay } from '../membership/use-account';

const questions = ['declined', 'lost', 'pin', 'late', 'notMine', 'cash'] as const;

/** These are part of the app, so they can be read offline. */
export function CommonQuestions() {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(typeof questions)[number]>();
  const hasCardTab = useMay('view_own');
  const closingFirst = (navigate: () => void) => () => {
    setOpen(undefined);
    navigate();
  };
  return (
    <>
      <Heading>{t('urgent.common')}</Heading>
      <CardList>
        {questions.map((key) => (
          <ListRow key={key} title={t(`questions.${key}.question`)} onPress={() => setOpen(key)} />
        ))}
        <LinkRow to="/settings/your-money" title={t('yourMoney.title')} />
      </CardList>
      {open && (
        <Sheet title={t(`questions.${open}.question`)} onClose={() => setOpen(undefined)}>
          <Text>{t(`questions.${open}.answer`)}</Text>
          {hasCardTab && (open === 'pin' || open === 'lost') && (
            <Button
              kind="second"
              label={t('home.myCard')}
              onPress={closingFirst(() => router.dismissTo('/card'))}
            />
          )}
          {open === 'pin' && (
            <Button
              kind="second"
              label={t('questions.pin.reset')}
              onPress={closingFirst(() => router.push('/settings/reset-pin'))}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
