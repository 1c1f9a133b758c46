import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Message } from '../../ui/placeholders';
import { TabScreen, TabTitle } from '../../ui/screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <TabScreen top={<TabTitle>{t('appName')}</TabTitle>}>
      <Message
        icon="alert"
        tone="trouble"
        title={t('connection.crashed')}
        text={t('connection.crashedText')}
      >
        <Button label={t('actions.tryAgain')} onPress={() => void retry()} />
      </Message>
    </TabScreen>
  );
}
