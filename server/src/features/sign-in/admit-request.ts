import { refuse } from '@family/core';
import type { Actor, Caller, Services } from '../../services';
import { authenticate } from './sessions';

export interface Credentials extends Caller {
  authorization: string | undefined;
  /** The same for every call of one batch, which then share one look at the session. */
  request?: object;
}

const lookUps = new WeakMap<object, Promise<Actor | undefined>>();

/** Without a session, a request counts against the address that it came from. */
export const admitAnyone = ({ meter, settings }: Services, { ip }: Caller) =>
  meter(`address ${ip}`, settings.requestsPerMinute.address);

/** With one it counts against the person, so that nobody on their network can shut them out. */
export async function admitUser(services: Services, credentials: Credentials): Promise<Actor> {
  const [, token] = /^Bearer (.+)$/i.exec(credentials.authorization ?? '') ?? [];
  const { request = {} } = credentials;
  if (token && !lookUps.has(request)) lookUps.set(request, authenticate(services, token));
  const actor = await lookUps.get(request);
  if (!actor) {
    await admitAnyone(services, credentials);
    refuse('session_expired');
  }
  await services.meter(`user ${actor.userId}`, services.settings.requestsPerMinute.user);
  return actor;
}
