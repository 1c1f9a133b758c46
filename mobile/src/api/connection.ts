import {
  APP_VERSION_HEADER,
  BATCH_PATH,
  contract,
  isRefusal,
  MAX_BATCHED,
  refusalStatus,
  refuse,
  Refused,
} from '@family/core';
import { createORPCClient, ORPCError } from '@orpc/client';
import { BatchLinkPlugin } from '@orpc/client/plugins';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { atom, useAtomValue } from 'jotai';
import type { SavedFile } from '../device/device';
import { NoAnswer, Offline, wasRefused } from './failures';
import { sessionAtom, type Store } from './session';

const PROBE_LIMIT_MS = 4_000;
const CALL_LIMIT_MS = 12_000;
const FILE_LIMIT_MS = 90_000;

/** Proxies commonly limit a URL to 8 KB. */
const MAX_URL_LENGTH = 6_000;

/** Whether our server answered the last request. The device's own network status is often wrong. */
const onlineAtom = atom(true);

export const useOnline = () => useAtomValue(onlineAtom);

export const isOutdatedAtom = atom(false);

async function withTimeLimit<Result>(ms: number, work: (signal: AbortSignal) => Promise<Result>) {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), ms);
  // On Android, aborting does not interrupt a response body that has begun to arrive.
  const timedOut = new Promise<never>((_resolve, reject) =>
    limit.signal.addEventListener('abort', () => reject(new Error('Timed out'))),
  );
  return Promise.race([work(limit.signal), timedOut]).finally(() => clearTimeout(timer));
}

export interface CallContext {
  /** For a route whose reply is a file. */
  onFile?: (file: SavedFile) => void;
}

/** Creates the typed API client. A failed call throws `Refused`, `Offline` or `NoAnswer`. */
export function connect(
  { apiUrl, appVersion }: { apiUrl: string; appVersion?: string },
  store: Store,
  onSessionExpired: () => void,
) {
  async function probe(): Promise<boolean> {
    const answer = await withTimeLimit(PROBE_LIMIT_MS, (signal) =>
      fetch(`${apiUrl}/health`, { signal }),
    ).catch(() => null);
    store.set(onlineAtom, answer?.ok ?? false);
    return store.get(onlineAtom);
  }

  function failureOf(error: unknown): Error {
    if (error instanceof Offline || error instanceof Refused) return error;
    // A 502, 503 or 504 comes from a proxy, and means that our server is unreachable.
    store.set(onlineAtom, error instanceof ORPCError && error.status <= 500);
    if (!(error instanceof ORPCError) || error.status >= 500)
      return new NoAnswer('No answer', { cause: error });

    return new Refused(isRefusal(error.data) ? error.data : { code: 'unknown' });
  }

  const link = new OpenAPILink<CallContext>(contract, {
    url: apiUrl,
    // Reads are batched into one request, because HTTP/1.1 allows only a few connections at once.
    plugins: [
      new BatchLinkPlugin({
        url: apiUrl + BATCH_PATH,
        groups: [
          {
            condition: ({ request, context }) => request.method === 'GET' && !context.onFile,
            context: {},
          },
        ],
        mode: 'buffered',
        maxSize: MAX_BATCHED,
        maxUrlLength: MAX_URL_LENGTH,
      }),
    ],
    headers() {
      const session = store.get(sessionAtom);
      return {
        [APP_VERSION_HEADER]: appVersion,
        ...(session && { authorization: `Bearer ${session.token}` }),
      };
    },
    async fetch(request, _init, { context }) {
      // A write is never queued for later: while offline, it fails at once.
      if (request.method !== 'GET' && !store.get(onlineAtom) && !(await probe()))
        throw new Offline();
      const response = await fetch(request);
      // Checked here, because it can be the answer to a whole batch.
      if (response.status === refusalStatus.app_outdated) {
        store.set(isOutdatedAtom, true);
        refuse('app_outdated');
      }
      if (!context.onFile || !response.ok) return response;
      const [, name = ''] =
        /filename="(.+)"/.exec(response.headers.get('content-disposition') ?? '') ?? [];
      const [type = ''] = response.headers.get('content-type')?.split(';') ?? [];
      context.onFile({ name, type, bytes: await response.arrayBuffer() });
      return new Response();
    },
    interceptors: [
      async (call) => {
        const session = store.get(sessionAtom);
        const limit =
          call.context.onFile || ['identity.submit', 'identity.add'].includes(call.path.join('.'))
            ? FILE_LIMIT_MS
            : CALL_LIMIT_MS;
        try {
          const reply = await withTimeLimit(limit, (signal) => call.next({ ...call, signal }));
          store.set(onlineAtom, true);
          return reply;
        } catch (error) {
          const failure = failureOf(error);
          const stillThatSession = session !== null && session === store.get(sessionAtom);
          if (stillThatSession && wasRefused(failure, 'session_expired')) onSessionExpired();
          throw failure;
        }
      },
    ],
  });

  return {
    probe,
    calls: createORPCClient<ContractRouterClient<typeof contract, CallContext>>(link),
  };
}
