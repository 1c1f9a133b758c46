import { Refused, type Refusal } from '@family/core';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { randomUUID } from 'node:crypto';
import { refusalReply } from './refusal-reply';

export const MAX_BODY_BYTES = 16 * 1024;
/** `closeTimeout` is how long a socket has to answer when we close it. The default is 30 seconds. */
const socketOptions = { maxPayload: 1024, closeTimeout: 1_000 };
/** Shutdown waits this long for requests. It outlasts a call to a partner, but not a caller who has stalled. */
const SHUTDOWN_GRACE_MS = 9_000;

declare module 'fastify' {
  interface FastifyRequest {
    /** The route's path in the contract. Fastify itself sees all the contract's routes as one. */
    contractPath?: string;
  }
}

export interface Tls {
  cert: Buffer;
  key: Buffer;
}

/** A request's route pattern, for logs and metrics. It has none of the caller's ids or query. */
export const routeOf = ({ method, contractPath, routeOptions }: FastifyRequest) =>
  `${method} ${contractPath ?? routeOptions.url ?? 'unknown'}`;

export async function createHttp(
  log: FastifyBaseLogger,
  { appUrl, trustedProxies, tls }: { appUrl: string; trustedProxies?: string[]; tls?: Tls },
): Promise<FastifyInstance> {
  const http = fastify({
    https: tls ?? null,
    loggerInstance: log,
    genReqId: () => randomUUID(),
    // Fastify's own request log would include the IP address, and any name in the query.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: trustedProxies,
    // A URL that cannot be decoded gets `not_found`.
    frameworkErrors: (_error, _request, reply) => void sendRefusal(reply, { code: 'not_found' }),
  });
  http.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      { route: routeOf(request), status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'Answered',
    );
    // During shutdown, close idle connections instead of waiting for callers to do so.
    if (!http.server.listening) http.server.closeIdleConnections();
    done();
  });

  http.addHook('preClose', (done) => {
    setTimeout(() => http.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    done();
  });

  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  // Many clients label every request as JSON, even one with no body.
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  await http.register(cors, {
    origin: [appUrl],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 7_200,
  });
  await http.register(websocket, {
    options: socketOptions,
    // A malformed WebSocket frame is the caller's fault, and must not fill the error log.
    errorHandler(error, socket, request) {
      request.log.info({ err: error }, 'Dropped a socket');
      socket.terminate();
    },
  });

  http.setNotFoundHandler((_request, reply) => sendRefusal(reply, { code: 'not_found' }));
  http.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = error.statusCode ?? 500;
    if (error instanceof Refused) return sendRefusal(reply, error.refusal);
    if (status === 413) return sendRefusal(reply, { code: 'too_large' });
    if (status < 500) return sendRefusal(reply, { code: 'not_json' });
    request.log.error({ err: error }, 'A request failed');
    return reply.status(500).send({ code: 'INTERNAL_SERVER_ERROR' });
  });
  return http;
}

function sendRefusal(reply: FastifyReply, refusal: Refusal) {
  const answer = refusalReply(refusal);
  return reply.status(answer.status).send(answer.toJSON());
}
