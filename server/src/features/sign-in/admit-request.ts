import { refuse } from '@family/core';
import type { Actor, Caller, Services } from '../../services';
import { authenticate } from './sessions';

export interface Credentials extends Caller {
  authorization: string | undefined;
  /**
   * Identifies the HTTP request, so that all the calls in one batch share a single session lookup.
   */
  request?: object;
}

const lookUps = new WeakMap<object, Promise<Actor | undefined>>();

/** Applies the rate limit for requests without a session, which is counted per IP address. */
export const admitAnyone = ({ meter, settings }: Services, { ip }: Caller) =>
  meter(`address ${ip}`, settings.requestsPerMinute.address);

/**
 * Authenticates a request, and applies the rate limit per user, so that others on the same network
 * cannot lock them out.
 */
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
