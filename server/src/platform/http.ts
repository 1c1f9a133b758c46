import { Refused, type Refusal } from '@family/core';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { randomUUID } from 'node:crypto';
import { refusalReply } from './refusal-reply';

export const LARGEST_BODY = 16 * 1024;
const LARGEST_SOCKET_MESSAGE = 1024;

declare module 'fastify' {
  interface FastifyRequest {
    /** The contract's path for it, since Fastify sees all of those as one route. */
    contractPath?: string;
  }
}

export interface Tls {
  cert: Buffer;
  key: Buffer;
}

/** For logs and metrics: without the ids and the query that the caller gave. */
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
    // Fastify's own lines hold the caller's address and the query, which may be a search for a name.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LARGEST_BODY,
    requestTimeout: 120_000,
    trustProxy: trustedProxies,
    // A path that cannot be decoded names nothing.
    frameworkErrors: (_error, _request, reply) => void sendRefusal(reply, { code: 'not_found' }),
  });
  http.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      { route: routeOf(request), status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'Answered',
    );
    // A stopping server would otherwise wait for this caller to hang up.
    if (!http.server.listening) http.server.closeIdleConnections();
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
    options: { maxPayload: LARGEST_SOCKET_MESSAGE },
    // A bad frame is the caller's fault, and must not fill the error log.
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
