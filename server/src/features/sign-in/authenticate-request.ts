import { refuse } from '@family/core';
import type { Actor, Caller, Services } from '../../services';
import { limitRate } from './limit-rate';
import { authenticate } from './sessions';

export interface Credentials extends Caller {
  authorization: string | undefined;
  /** Identifies the HTTP request, so that the calls in one batch are authenticated and counted once. */
  request?: object;
}

const actorsByRequest = new WeakMap<object, Promise<Actor>>();

/** Applies the rate limit for requests without a session, which is counted per IP address. */
export async function limitAnonymousRequest(services: Services, caller: Caller): Promise<void> {
  await limitRate(services, 'requestsPerCaller', caller);
}

/** Authenticates a request, and rate-limits per user so that a shared network locks nobody out. */
export function authenticateRequest(services: Services, credentials: Credentials): Promise<Actor> {
  const { request = {} } = credentials;
  const actor = actorsByRequest.get(request) ?? findActor(services, credentials);
  actorsByRequest.set(request, actor);
  return actor;
}

async function findActor(services: Services, credentials: Credentials): Promise<Actor> {
  const [, token] = /^Bearer (.+)$/i.exec(credentials.authorization ?? '') ?? [];
  const actor = token && (await authenticate(services, token));
  if (!actor) {
    await limitAnonymousRequest(services, credentials);
    refuse('session_expired');
  }
  await limitRate(services, 'requestsPerUser', actor.userId);
  return actor;
}
