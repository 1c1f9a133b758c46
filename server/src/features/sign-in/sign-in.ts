import type { Caller, Services } from '../../services';
import { redeemCode, sendCode } from './email-codes';
import { startSession } from './sessions';

export const requestSignInCode = (
  services: Services,
  caller: Caller,
  { email }: { email: string },
) => sendCode(services, caller, { email, purpose: 'sign_in' });

export async function signIn(
  services: Services,
  caller: Caller,
  given: { email: string; code: string; deviceName?: string },
) {
  await redeemCode(services, caller, { ...given, purpose: 'sign_in' });
  return startSession(services, given.email, given.deviceName);
}
