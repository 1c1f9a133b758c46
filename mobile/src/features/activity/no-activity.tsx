import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Message } from '../../ui/placeholders';
import { useMay } from '../membership/use-account';

export function AddMoneyButton() {
  const { t } = useTranslation();
  return <Button icon="add" label={t('home.addMoney')} onPress={() => router.push('/receive')} />;
}

export function NoActivity() {
  const { t } = useTranslation();
  if (!useMay('view_all')) return <Message icon="card" title={t('home.nothingSpent')} />;
  return (
    <Message icon="wallet" title={t('home.empty')}>
      <AddMoneyButton />
    </Message>
  );
}
