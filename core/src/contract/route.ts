import { oc, type HTTPMethod, type HTTPPath } from '@orpc/contract';

/** What a caller must show: nothing, a session, or a session and the PIN or biometrics. */
export type Guard = 'public' | 'session' | 'pin';

/** A route names its guard here, and the server applies it before any handler runs. */
export const route = (method: HTTPMethod, path: HTTPPath, guard: Guard, summary: string) =>
  oc.$meta({ guard }).route({
    method,
    path,
    summary,
    spec: (operation) => ({ ...operation, security: guard === 'public' ? [] : [{ session: [] }] }),
  });
