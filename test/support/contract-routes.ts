import { contract } from '@family/core';

/** Every route of the contract, so that a test of all of them covers a new one unasked. */
export const contractRoutes = Object.values(contract)
  .flatMap((feature) => Object.values(feature))
  .map(({ '~orpc': { route, meta, inputSchema } }) => ({
    name: `${route.method} ${route.path}`,
    method: route.method,
    path: route.path,
    pathWith: (id) =>
      route.path
        .replace(/\{(period|year)\}/, '2027')
        .replace('{rail}', 'ach_wire')
        .replace(/\{\w+\}/g, id),
    guard: meta.guard,
    fields: Object.keys(inputSchema?.shape.fields ?? {}),
  }));
