import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '../../ui/notice';
import { useTerms } from './use-terms';

/** Something that only support can put right. */
export function SupportNotice({
  children,
  reference,
}: {
  children: string;
  reference?: string | null;
}) {
  const { t } = useTranslation();
  const email = useTerms().data?.supportEmail;
  // The address is in the label, for a phone without a mail app.
  const write = () =>
    void Linking.openURL(`mailto:${email}?subject=${encodeURIComponent(reference ?? '')}`).catch(
      () => {},
    );
  return (
    <Notice action={email ? { label: t('account.writeTo', { email }), onPress: write } : undefined}>
      {children}
    </Notice>
  );
}
