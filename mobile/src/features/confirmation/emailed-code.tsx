import { useTranslation } from 'react-i18next';
import { SentCode, type SentCodeProps } from './sent-code';

export function EmailedCode({
  email,
  ...code
}: { email: string } & Omit<SentCodeProps, 'children'>) {
  const { t } = useTranslation();
  return <SentCode {...code}>{t('signIn.sentTo', { email })}</SentCode>;
}
