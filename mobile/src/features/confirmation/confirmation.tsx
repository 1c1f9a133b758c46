import type { Confirmation } from '@family/core';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useApi } from '../../api/client';
import { wasRefused } from '../../api/failures';
import { useMe } from '../../api/me';
import { useDevice } from '../../device/device';
import { PinSheet, type PinRequest } from './pin-sheet';

const AskForPin = createContext({ show(_request: PinRequest) {}, hide: () => Promise.resolve() });

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<PinRequest | null>(null);
  const [controls] = useState(() => ({
    show: setRequest,
    async hide() {
      // iOS can freeze if a system sheet opens while ours is closing.
      if (Platform.OS === 'ios')
        await new Promise<void>((onGone) => setRequest((shown) => shown && { ...shown, onGone }));
      setRequest(null);
    },
  }));
  return (
    <AskForPin value={controls}>
      {children}
      {request && <PinSheet {...request} />}
    </AskForPin>
  );
}

/** Shows the PIN sheet until `attempt` succeeds, or the screen that opened it unmounts. */
export function useAskForPin() {
  const sheet = use(AskForPin);
  const backOut = useRef<() => void>(undefined);
  useEffect(() => () => backOut.current?.(), []);

  return <Result,>(
    options: Pick<PinRequest, 'title' | 'purpose' | 'takesPasskey'>,
    act: (confirmation: Confirmation) => Promise<Result>,
  ) =>
    new Promise<Result | undefined>((resolve, reject) => {
      const onClose = () => resolve(undefined);
      async function attempt(confirmation: Confirmation) {
        // Do not cancel on unmount now: the request's success may be what unmounts us.
        backOut.current = undefined;
        await act(confirmation)
          .then(resolve)
          .finally(() => (backOut.current = onClose));
      }
      backOut.current = onClose;
      sheet.show({ ...options, attempt, onFailure: reject, onClose });
    }).finally(sheet.hide);
}

/**
 * Gets the confirmation that a PIN-guarded route needs: by biometrics if they are set up and work,
 * and otherwise by PIN or passkey. Resolves to the result of `act`, or to undefined if the person cancels.
 */
export function useConfirm() {
  const api = useApi();
  const askForPin = useAskForPin();
  const { biometrics } = useDevice();
  const { hasPin, hasBiometrics, hasPasskeys } = useMe();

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

    return askForPin({ purpose, takesPasskey: hasPasskeys }, act);
  };
}

/** Gets a confirmation for later, so that the PIN sheet has closed when one of the system's own sheets opens. */
export function useConfirmFirst(confirm: ReturnType<typeof useConfirm>) {
  const { signIn } = useApi();
  return (purpose: string) =>
    confirm(purpose, async (confirmation) => {
      // A passkey's proof works only once, so it is not tried ahead.
      if (!confirmation.passkey) await signIn.givePin.call({ confirmation });
      return confirmation;
    });
}

/** Makes a confirmation good for a second request. A passkey's proof works only once, so the device is asked again. */
export function useRepeatConfirmation() {
  const api = useApi();
  const { passkeys } = useDevice();
  return async (confirmation: Confirmation) => {
    if (!confirmation.passkey) return confirmation;
    const passkey = await passkeys?.prove(await api.passkeys.challenge.call());
    return passkey && { passkey };
  };
}
