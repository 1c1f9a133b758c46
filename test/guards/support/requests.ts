import { refusalStatus } from '@family/core';

const placeholder = /\{(\w+)\}/g;

export const pathFields = ({ path }) => Array.from(path.matchAll(placeholder), ([, name]) => name);

/** Spreads a route's input over its path and its query or body. */
export function requestFor(route, input) {
  const { method } = route;
  const path = route.path.replace(placeholder, (_whole, name) => input[name]);
  const rest = Object.entries(input).filter(([name]) => !pathFields(route).includes(name));
  return method === 'GET'
    ? { method, path: `${path}?${new URLSearchParams(rest)}` }
    : { method, path, body: JSON.stringify(Object.fromEntries(rest)) };
}

/** Sends a body exactly as given. A reply that is not JSON comes back as text. */
export async function send(url, { token }, { method, path, body, type = 'application/json' }) {
  const response = await fetch(url + path, {
    method,
    body,
    duplex: 'half',
    headers: { 'content-type': type, ...(token && { authorization: `Bearer ${token}` }) },
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}

/** Neither a success nor one of our refusals. */
export const isSurprise = ({ status, body }) =>
  status !== 200 && status !== refusalStatus[body.code];
