import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeFailure, wasRefused } from '../../api/failures';
import { Button } from '../../ui/button';
import { DigitsField } from '../../ui/digits-field';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export interface PinRequest {
  title?: string;
  /** The text that tells the person exactly what the PIN confirms. */
  purpose: string;
  attempt: (pin: string) => Promise<void>;
  /** Called for any failure except a wrong or locked PIN, which the sheet shows itself. */
  onFailure: (error: unknown) => void;
  onClose: () => void;
}

export function PinSheet({ title, purpose, attempt, onFailure, onClose }: PinRequest) {
  const { t } = useTranslation();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: attempt,
    onError(failure) {
      if (!wasRefused(failure, 'pin_wrong', 'pin_locked')) onFailure(failure);
    },
  });
  return (
    // The sheet cannot be closed while the request is in flight.
    <Sheet title={title ?? t('confirmation.title')} onClose={isPending ? () => {} : onClose}>
      <Text colour="soft">{purpose}</Text>
      <Row>
        <Button
          kind="inline"
          label={t('security.forgot')}
          disabled={isPending}
          onPress={() => {
            onClose();
            router.push('/settings/reset-pin');
          }}
        />
      </Row>
      <DigitsField
        secret
        label={t('confirmation.pin')}
        busy={isPending}
        error={error ? describeFailure(t, error) : undefined}
        onEdit={reset}
        onComplete={mutate}
      />
    </Sheet>
  );
}
