import type { Confirmation } from '@family/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { wasRefused, describeFailure } from '../../api/failures';
import { useMe } from '../../api/me';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { DigitsField } from '../../ui/digits-field';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const AskForPin = createContext<(request: PinRequest | null) => void>(() => {});

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<PinRequest | null>(null);
  return (
    <AskForPin value={setRequest}>
      {children}
      {request && <PinSheet {...request} />}
    </AskForPin>
  );
}

/** Shows the PIN sheet until `attempt` succeeds, or the screen that opened it unmounts. */
export function useAskForPin() {
  const show = use(AskForPin);
  const backOut = useRef<() => void>(undefined);
  useEffect(() => () => backOut.current?.(), []);

  return <Result,>(
    words: Pick<PinRequest, 'title' | 'purpose'>,
    attempt: (pin: string) => Promise<Result>,
  ) =>
    new Promise<Result | undefined>((resolve, reject) => {
      const onClose = () => resolve(undefined);
      async function tryPin(pin: string) {
        // Do not cancel on unmount now: the request's success may be what unmounts us.
        backOut.current = undefined;
        await attempt(pin)
          .then(resolve)
          .finally(() => (backOut.current = onClose));
      }
      backOut.current = onClose;
      show({ ...words, attempt: tryPin, onFailure: reject, onClose });
    }).finally(() => show(null));
}

/**
 * Gets the confirmation that a PIN-guarded route needs: by biometrics if they are set up and work,
 * and otherwise by PIN. Resolves to the result of `act`, or to undefined if the person cancels.
 */
export function useConfirm() {
  const api = useApi();
  const askForPin = useAskForPin();
  const { biometrics } = useDevice();
  const { hasPin, hasBiometrics } = useMe();

  return async <Result,>(purpose: string, act: (confirmation: Confirmation) => Promise<Result>) => {
    if (!hasPin) return act({});
    const deviceSecret =
      hasBiometrics && (await biometrics?.release(purpose).catch(() => undefined));
    // The phone has dropped the secret, so Settings should offer to enrol again.
    if (deviceSecret === null) await api.signIn.removeBiometrics.call();
    try {
      if (deviceSecret) return await act({ deviceSecret });
    } catch (error) {
      if (!wasRefused(error, 'biometrics_unknown')) throw error;
    }

    return askForPin({ purpose }, (pin) => act({ pin }));
  };
}

interface PinRequest {
  title?: string;
  /** The text that tells the person exactly what the PIN confirms. */
  purpose: string;
  attempt: (pin: string) => Promise<void>;
  /** Called for any failure except a wrong or locked PIN, which the sheet shows itself. */
  onFailure: (error: unknown) => void;
  onClose: () => void;
}

function PinSheet({ title, purpose, attempt, onFailure, onClose }: PinRequest) {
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
