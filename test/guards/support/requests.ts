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

const headersFor = ({ token }, type = 'application/json') => ({
  'content-type': type,
  ...(token && { authorization: `Bearer ${token}` }),
});

/** Sends a body exactly as given. A reply that is not JSON comes back as text. */
export async function send(url, who, { method, path, body, type }) {
  const response = await fetch(url + path, {
    method,
    body,
    duplex: 'half',
    headers: headersFor(who, type),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}

/** `send` without a socket: half the work, and no hanging up can overtake the refusal of a large body. */
export async function inject({ http }, who, { method, path, body }) {
  const reply = await http.inject({ method, url: path, body, headers: headersFor(who) });
  const isJson = reply.headers['content-type']?.includes('json');
  return { status: reply.statusCode, body: isJson ? reply.json() : reply.body };
}

/** Neither a success nor one of our refusals. */
export const isSurprise = ({ status, body }) =>
  status !== 200 && status !== refusalStatus[body.code];
