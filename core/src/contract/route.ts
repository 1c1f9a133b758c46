import { oc, type HTTPMethod, type HTTPPath } from '@orpc/contract';
import { file } from './schema';

/**
 * What a caller must show: nothing, a session, or a session and the PIN or biometrics. `pin_if_set`
 * lets through someone who has yet to choose a PIN, and so has no money to lose.
 */
export type Guard = 'public' | 'session' | 'pin' | 'pin_if_set';

interface RouteRules {
  guard: Guard;
  /** After a PIN reset every guarded route is shut for a day, unless it decides that for itself. */
  decidesResetHold?: boolean;
}

/** A route names its guard here, and the server applies it before any handler runs. */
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
