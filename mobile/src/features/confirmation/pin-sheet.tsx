import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeFailure, wasRefused } from '../../api/failures';
import { DigitsField } from '../../ui/digits-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export interface PinRequest {
  purpose: string;
  attempt: (pin: string) => Promise<void>;
  /** For any failure but the PIN's own, which the sheet shows. */
  onFailure: (error: unknown) => void;
  onClose: () => void;
}

export function PinSheet({ purpose, attempt, onFailure, onClose }: PinRequest) {
  const { t } = useTranslation();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: attempt,
    onError(failure) {
      if (!wasRefused(failure, 'pin_wrong', 'pin_locked')) onFailure(failure);
    },
  });
  return (
    // Once the PIN is on its way there is no backing out, so the sheet stays for the answer.
    <Sheet title={t('confirmation.title')} onClose={isPending ? () => {} : onClose}>
      <Text colour="soft">{purpose}</Text>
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
