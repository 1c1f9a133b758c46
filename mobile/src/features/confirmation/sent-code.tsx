import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, isWorthRetrying } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { DigitsField } from '../../ui/digits-field';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { FailureNotice } from '../connection/notices';

interface SentCodeProps {
  /** Says where the code went. */
  children: string;
  onCode: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

export function SentCode({ children, onCode, onResend }: SentCodeProps) {
  const { t } = useTranslation();
  const attempt = useWrite(onCode);
  const [code, setCode] = useState('');
  // After a connection or server failure the code may well be right, so it stays in the field.
  const mayRetry = attempt.error !== null && isWorthRetrying(attempt.error);
  const resend = useWrite(async () => {
    await onResend();
    attempt.clearError();
    toast(t('signIn.resent'));
  });
  return (
    <>
      <Text colour="soft">{children}</Text>
      <DigitsField
        label={t('signIn.code')}
        busy={attempt.busy}
        error={attempt.error ? describeFailure(t, attempt.error) : undefined}
        kept={mayRetry}
        onEdit={attempt.clearError}
        onComplete={(digits) => {
          setCode(digits);
          attempt.run(digits);
        }}
      />
      {mayRetry && <Button label={t('actions.tryAgain')} onPress={() => attempt.run(code)} />}
      <FailureNotice error={resend.error} />
      <Button kind="link" label={t('signIn.resend')} busy={resend.busy} onPress={resend.run} />
    </>
  );
}
