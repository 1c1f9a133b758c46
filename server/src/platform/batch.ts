import { BATCH_PATH, MOST_BATCHED, refuse } from '@family/core';
import { BatchHandlerPlugin } from '@orpc/server/plugins';
import type { FastifyRequest } from 'fastify';

const MODE_HEADER = 'x-orpc-batch';

/** Each call passes its own guard. None can write, so a batch cannot hold many guesses at a PIN. */
export const batchedReads = () =>
  new BatchHandlerPlugin({
    maxSize: MOST_BATCHED,
    mapRequestItem: (read) => ({ ...read, method: 'GET', headers: {}, body: undefined }),
  });

/** The plugin's own refusals have no code, and it would wait for ever on an empty batch. */
export function refuseMalformedBatch(request: FastifyRequest): void {
  const fields = problemOf(request);
  if (fields) refuse({ code: 'invalid_input', fields });
}

function problemOf({
  method,
  url,
  headers,
  routeOptions,
}: FastifyRequest): Record<string, string> | null {
  const mode = headers[MODE_HEADER];
  // The plugin goes by the header alone, whatever the route.
  if (routeOptions.url !== BATCH_PATH || method !== 'GET')
    return mode === undefined ? null : { [MODE_HEADER]: 'invalid' };
  if (mode === undefined) return { [MODE_HEADER]: 'required' };

  const reads = readsIn(url);
  if (!Array.isArray(reads) || !reads.every(hasUrl)) return { batch: 'invalid' };
  if (reads.length === 0) return { batch: 'required' };
  return reads.length > MOST_BATCHED ? { batch: 'too_many' } : null;
}

function readsIn(url: string): unknown {
  // Of several, the plugin takes the last.
  const json = new URL(url, 'http://localhost').searchParams.getAll('batch').at(-1);
  try {
    return JSON.parse(json || '[]');
  } catch {
    return refuse('not_json');
  }
}

const hasUrl = (read: { url?: unknown } | null) =>
  typeof read?.url === 'string' && URL.canParse(read.url);
