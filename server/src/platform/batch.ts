import { MOST_BATCHED, refuse } from '@family/core';
import { BatchHandlerPlugin } from '@orpc/server/plugins';
import type { FastifyRequest } from 'fastify';

/** Each call passes its own guard. None can write, so a batch cannot hold many guesses at a PIN. */
export const batchedReads = () =>
  new BatchHandlerPlugin({
    maxSize: MOST_BATCHED,
    mapRequestItem: (read) => ({ ...read, method: 'GET', headers: {}, body: undefined }),
  });

/** The plugin would wait for ever for an empty batch's first reply. */
export function refuseEmptyBatch({ method, url, headers }: FastifyRequest): void {
  if (headers['x-orpc-batch'] === undefined) return;
  const calls = new URL(url, 'http://localhost').searchParams.getAll('batch').at(-1);
  if (method !== 'GET' || !calls?.includes('{'))
    refuse({ code: 'invalid_input', fields: { batch: 'required' } });
}
