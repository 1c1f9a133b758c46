import { BATCH_PATH, contract, MAX_PHOTO_LENGTH, refuse, Refused } from '@family/core';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { ORPCError, ValidationError, type Context, type Router } from '@orpc/server';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  preParsingAsyncHookHandler,
} from 'fastify';
import { batchedReads, refuseMalformedBatch } from './batch';
import { MAX_BODY_BYTES } from './http';
import { openApiDocument } from './openapi';
import { refusalReply } from './refusal-reply';

export function serveApi<RequestContext extends Context>(
  http: FastifyInstance,
  router: Router<typeof contract, RequestContext>,
  contextOf: (request: FastifyRequest) => RequestContext,
  beforePhotos: preParsingAsyncHookHandler,
): void {
  const api = new OpenAPIHandler<Context>(router, {
    plugins: [batchedReads()],
    interceptors: [
      (call) =>
        call
          .next()
          .then((result) => (result.matched ? result : refuse('not_found')))
          .catch((error: unknown) => rethrow(error, call.context.request.log)),
    ],
    clientInterceptors: [
      (call) => {
        const { request } = call.context;
        const { path, outputStructure } = call.procedure['~orpc'].route;
        if (request.routeOptions.url !== BATCH_PATH) request.contractPath = path;
        // A route that returns a file cannot be part of a batch.
        else if (outputStructure === 'detailed') refuse('not_found');
        return call.next();
      },
    ],
  });

  async function handler(request: FastifyRequest, reply: FastifyReply) {
    reply.headers({ 'cache-control': 'no-store', 'x-request-id': request.id });
    refuseMalformedBatch(request);
    await api.handle(request, reply, {
      context: { ...contextOf(request), request },
    });
    return reply;
  }

  http.all('/v1/*', handler);
  for (const [path, photos] of [
    ['/v1/identity', 3],
    ['/v1/identity/additions', 4],
  ] as const)
    http.post(
      path,
      { bodyLimit: photos * MAX_PHOTO_LENGTH + MAX_BODY_BYTES, preParsing: beforePhotos },
      handler,
    );
  http.get(BATCH_PATH, handler);

  let document: ReturnType<typeof openApiDocument> | undefined;
  http.get('/openapi.json', () => (document ??= openApiDocument()));
}

function rethrow(error: unknown, log: FastifyBaseLogger): never {
  if (error instanceof Refused) {
    if (error.cause) log.warn({ err: error.cause }, `Refused with ${error.message}`);
    throw refusalReply(error.refusal);
  }
  if (error instanceof ORPCError && error.code === 'BAD_REQUEST') {
    const issues = error.cause instanceof ValidationError ? error.cause.issues : [];
    const fields = issues.map(
      ({ path = [], message }) => [path.map(String).join('.') || 'body', message] as const,
    );
    throw refusalReply({ code: 'invalid_input', fields: Object.fromEntries(fields) });
  }
  log.error({ err: error }, 'A request failed');
  throw error;
}
