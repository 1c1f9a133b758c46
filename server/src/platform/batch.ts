import { BATCH_PATH, MAX_BATCHED, refuse } from '@family/core';
import { BatchHandlerPlugin } from '@orpc/server/plugins';
import type { FastifyRequest } from 'fastify';

const MODE_HEADER = 'x-orpc-batch';

/** The plugin for batched requests. It allows only reads, so a batch cannot guess many PINs. */
export const batchedReads = () =>
  new BatchHandlerPlugin({
    maxSize: MAX_BATCHED,
    mapRequestItem: (read) => ({ ...read, method: 'GET', headers: {}, body: undefined }),
  });

/** Validates a batch first, as the plugin hangs on an empty one and gives no refusal codes. */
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
  // The plugin would treat any route with the batch header as a batch.
  if (routeOptions.url !== BATCH_PATH || method !== 'GET')
    return mode === undefined ? null : { [MODE_HEADER]: 'invalid' };
  if (mode === undefined) return { [MODE_HEADER]: 'required' };

  const reads = readsIn(url);
  if (!Array.isArray(reads) || !reads.every(hasUrl)) return { batch: 'invalid' };
  if (reads.length === 0) return { batch: 'required' };
  return reads.length > MAX_BATCHED ? { batch: 'too_many' } : null;
}

function readsIn(url: string): unknown {
  // If the parameter is repeated, the plugin uses the last one.
  const json = new URL(url, 'http://localhost').searchParams.getAll('batch').at(-1);
  try {
    return JSON.parse(json || '[]');
  } catch {
    return refuse('not_json');
  }
}

const hasUrl = (read: { url?: unknown } | null) =>
  typeof read?.url === 'string' && URL.canParse(read.url);
