import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const BASE_PATH = '/grid/2025-10-13';

export const newId = (kind) => `${kind}:${randomUUID()}`;

/** Its reason quotes a name, as a real one may, so that tests can see that we never repeat it. */
export const refusal = (status, code, details?) => [
  status,
  { code, reason: 'Refused for Maria Santos Reyes', details },
];

export function page(items, { cursor = '0', limit = '20' }, largestPage) {
  const end = Number(cursor) + Math.min(Number(limit), largestPage);
  const hasMore = end < items.length;
  return [
    200,
    {
      data: items.slice(Number(cursor), end),
      hasMore,
      ...(hasMore && { nextCursor: String(end) }),
    },
  ];
}

/** Serves `routes`, each of which is named like `GET /customers/:id` and returns `[status, body]`. */
export async function serve(routes, { credentials, spec, afterReply }) {
  const requests = [];
  const faults = [];
  const repliesByKey = new Map();

  function answer(request) {
    if (request.headers.authorization !== `Basic ${btoa(credentials)}`)
      return refusal(401, 'UNAUTHORIZED');
    const key = request.headers['idempotency-key'];
    const reply =
      repliesByKey.get(key) ?? routes[request.route]?.(request) ?? refusal(404, 'NOT_FOUND');
    if (key) repliesByKey.set(key, structuredClone(reply));
    return reply;
  }

  async function handle(incoming, response) {
    const request = await read(incoming, Object.keys(routes));
    requests.push(request);
    spec.checkRequest(request);

    const due = faults.findIndex(({ route }) => route === request.route);
    const fault = due < 0 ? undefined : faults.splice(due, 1)[0].fault;
    if (fault === 'hang_after' || fault === 'drop_after') answer(request);
    if (fault === 'drop_after') return void response.destroy();
    if (fault === 'hang' || fault === 'hang_after') return;
    if (fault > 500) return void response.writeHead(fault).end('<h1>The gateway is down</h1>');

    const [status, body] = fault
      ? refusal(
          fault.status ?? fault,
          fault.code ?? (fault === 429 ? 'RATE_LIMITED' : 'INTERNAL_ERROR'),
        )
      : answer(request);
    const text = JSON.stringify(body);
    // The guides give these two for any call, though the OpenAPI file lists them for only some.
    if (!['RATE_LIMITED', 'SCA_SESSION_REQUIRED'].includes(body?.code))
      spec.checkReply(request, { status, body: text && JSON.parse(text) });
    response.writeHead(status, { 'content-type': 'application/json' }).end(text);
    afterReply();
  }

  // Idle connections stay open, since closing one races with its next request.
  const server = createServer(
    { keepAliveTimeout: 0 },
    (incoming, response) => void handle(incoming, response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}${BASE_PATH}`,
    requests,
    /** The next call to `route` gets this status or `{ status, code }`, or will `hang`, or does its work and will then `hang_after` or `drop_after`. */
    failNext: (route, fault) => void faults.push({ route, fault }),
    close() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
}

async function read(incoming, routeNames) {
  const { method, headers } = incoming;
  const url = new URL(incoming.url, 'http://127.0.0.1');
  const path = url.pathname.slice(BASE_PATH.length);
  const id = /\w+:[\w-]+/.exec(path)?.[0];
  const route = routeNames.find((name) => name.replace(':id', id) === `${method} ${path}`);
  const body = await bodyOf(await buffer(incoming), headers['content-type']);
  return { method, path, route, id, headers, query: Object.fromEntries(url.searchParams), body };
}

async function bodyOf(bytes, type) {
  if (!type) return undefined;
  if (type === 'application/json') return JSON.parse(bytes);
  const form = await new Response(bytes, { headers: { 'content-type': type } }).formData();
  const { file, ...fields } = Object.fromEntries(form);
  const base64 = Buffer.from(await file.arrayBuffer()).toString('base64');
  return { ...fields, file: `data:${file.type};base64,${base64}` };
}
