import type { Caller, Services } from '../../services';
import { redeemCode } from './email-codes';
import { startSession } from './sessions';

export async function signIn(
  services: Services,
  caller: Caller,
  given: { email: string; code: string },
) {
  await redeemCode(services, caller, given);
  return startSession(services, given.email);
}
