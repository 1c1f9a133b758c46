import type { Confirmation } from '@family/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { describeFailure, wasRefused } from '../../api/failures';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { DigitsField } from '../../ui/digits-field';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { FailureNotice } from '../connection/notices';

export interface PinRequest {
  title?: string;
  /** The text that tells the person exactly what the PIN confirms. */
  purpose: string;
  takesPasskey?: boolean;
  attempt: (confirmation: Confirmation) => Promise<void>;
  /** Called for any failure except a refused PIN or passkey, which the sheet shows itself. */
  onFailure: (error: unknown) => void;
  onClose: () => void;
  onGone?: () => void;
}

export function PinSheet({
  title,
  purpose,
  takesPasskey,
  attempt,
  onFailure,
  onClose,
  onGone,
}: PinRequest) {
  const { t } = useTranslation();
  const api = useApi();
  const { passkeys } = useDevice();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: attempt,
    onError(failure) {
      if (!wasRefused(failure, 'pin_wrong', 'pin_locked', 'passkey_unknown')) onFailure(failure);
    },
  });
  const prove = useMutation({
    mutationFn: async () => passkeys?.prove(await api.passkeys.challenge.call()),
  });
  const askDevice = () =>
    prove.mutate(undefined, { onSuccess: (passkey) => passkey && mutate({ passkey }) });

  return (
    // The sheet cannot be closed while the request is in flight.
    <Sheet
      title={title ?? t('confirmation.title')}
      onClose={isPending ? () => {} : onClose}
      onGone={onGone}
    >
      <Text colour="soft">{purpose}</Text>
      <FailureNotice error={prove.error} />
      {takesPasskey && passkeys && (
        <Button
          kind="second"
          icon="key"
          label={t('passkeys.use')}
          busy={prove.isPending}
          disabled={isPending}
          onPress={askDevice}
        />
      )}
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
        onComplete={(pin) => mutate({ pin })}
      />
    </Sheet>
  );
}
