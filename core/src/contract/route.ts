import { oc, type HTTPMethod, type HTTPPath } from '@orpc/contract';
import { file } from './schema';

/**
 * The authentication that a route requires: none, a session, or a session plus the PIN or
 * biometrics. `pin_if_set` also admits someone who has not chosen a PIN yet, and so has no money to
 * lose. `session_or_pin` checks a confirmation if there is one, and its use case says when it needs one.
 */
export type Guard = 'public' | 'session' | 'session_or_pin' | 'pin' | 'pin_if_set';

interface RouteRules {
  guard: Guard;
  /** If set, the route is not refused automatically in the 24 hours after a PIN reset. */
  decidesResetHold?: boolean;
}

/** Declares a route. The server applies its guard before the handler runs. */
export const route = (method: HTTPMethod, path: HTTPPath, guard: Guard, summary: string) =>
  oc.$meta<RouteRules>({ guard }).route({
    method,
    path,
    summary,
    spec: (operation) => ({ ...operation, security: guard === 'public' ? [] : [{ session: [] }] }),
  });

/** A route whose reply is a file, with headers of its own. */
export const fileRoute = (...declared: Parameters<typeof route>) =>
  route(...declared)
    .route({ outputStructure: 'detailed' })
    .output(file);
