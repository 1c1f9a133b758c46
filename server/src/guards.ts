import { check, contract, field, refuse } from '@family/core';
import { implement } from '@orpc/server';
import {
  authenticateRequest,
  limitAnonymousRequest,
  type Credentials,
} from './features/sign-in/authenticate-request';
import { checkDeviceSecret } from './features/sign-in/biometrics';
import { checkPasskey } from './features/sign-in/passkeys';
import { checkPin, hasPin, resetHoldOf } from './features/sign-in/pin';
import type { Actor, Caller, Services } from './services';

interface RequestContext extends Credentials {
  services: Services;
}

const routes = implement(contract).$context<RequestContext>();

/** For implementing the routes that the contract declares public, and no others. */
export const unguarded = routes.use(async ({ context, procedure, next }) => {
  if (procedure['~orpc'].meta.guard !== 'public') throw new Error('This route needs its guard');
  const who: Caller = { ip: context.ip };
  await limitAnonymousRequest(context.services, who);
  return next({ context: { who } });
});

/** The base of all other routes. It checks the session, and the PIN if the contract says so. */
export const guarded = routes.use(async ({ context, procedure, next }, input) => {
  const { services } = context;
  const actor = { ...(await authenticateRequest(services, context)), ip: context.ip };
  const { guard, decidesResetHold } = procedure['~orpc'].meta;
  const isRequired =
    guard === 'pin' || (guard === 'pin_if_set' && (await hasPin(services.db, actor)));
  const isConfirmed =
    (isRequired || guard === 'session_or_pin') && (await confirm(services, actor, input));
  if (isRequired && !isConfirmed) refuse('confirmation_required');
  if (isConfirmed) {
    const hold = decidesResetHold
      ? null
      : await resetHoldOf(services.db, actor.userId, services.clock.now());
    if (hold) refuse(hold);
  }
  return next({ context: { who: { ...actor, isConfirmed } } });
});

const confirmed = field.group({ confirmation: field.confirmation });

/** Returns whether the request has a confirmation, and refuses a wrong one. */
async function confirm(services: Services, actor: Actor & Caller, input: unknown) {
  const checked = check(confirmed, input);
  if ('problems' in checked) refuse({ code: 'invalid_input', fields: checked.problems });
  const { pin, deviceSecret, passkey } = checked.value.confirmation;
  if (pin) await checkPin(services, actor, pin);
  else if (deviceSecret) await checkDeviceSecret(services, actor, deviceSecret);
  else if (passkey) await checkPasskey(services, actor, passkey);
  return Boolean(pin ?? deviceSecret ?? passkey);
}

/** Turns a use case into a route handler. */
export const fromUseCase =
  <Who, Input, Reply>(useCase: (services: Services, who: Who, input: Input) => Reply) =>
  ({ context, input }: { context: { services: Services; who: Who }; input: Input }) =>
    useCase(context.services, context.who, input);
