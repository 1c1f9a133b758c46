import pRetry from 'p-retry';
import { array, boolean, object, string, type InferType, type Schema } from 'yup';
import { PartnerError } from '../../ports/partner-error';
import type { TimeLimit } from '../../ports/statements';
import { meaningOfError } from './errors';
import { parseJson, parse } from './parse';

export interface GridAccess {
  /** With the API's version, as in `https://…/grid/2025-10-13`. */
  baseUrl: string;
  clientId: string;
  clientSecret: string;
}

type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface Call {
  signal: AbortSignal;
  query?: Record<string, string>;
  body?: object;
  idempotencyKey?: string;
}

interface PagedCall {
  query?: Record<string, string>;
  timeLimit: TimeLimit;
  /** How often to retry a page, so that one failure does not restart a long list. */
  retries?: number;
}

const PAGE_SIZE = '100';

export const paging = object({ hasMore: boolean(), nextCursor: string() }).required();
type Paging = InferType<typeof paging>;

const errorReply = object({
  code: string().matches(/^[A-Z_]+$/),
  details: object({
    externalAccountId: string(),
    errors: array(object({ field: string().required() })),
  }).optional(),
});

/** An error from Grid. It omits Grid's message, which can quote a name or an account number. */
export class GridError extends PartnerError {
  readonly status: number;
  readonly code: string;
  /** For a duplicate-account error, the id of the account that already exists. */
  readonly externalAccountId?: string;

  constructor(route: Route, status: number, reply: unknown) {
    const { code = 'UNKNOWN', details } =
      errorReply.isValidSync(reply, { strict: true }) && reply ? reply : {};
    const fields = details?.errors?.map(({ field }) => field) ?? [];
    // Without its ids, the message is the same for every call that fails in the same way.
    super(
      `Grid answered ${route.replace(/\w+:[\w-]+/g, '{id}')} with ${status} ${code}`,
      meaningOfError(status, code, fields),
    );
    this.status = status;
    this.code = code;
    this.externalAccountId = details?.externalAccountId;
  }
}

/** A `catch` handler that maps listed error codes or statuses to values, and rethrows others. */
export const onError =
  <const Outcome>(outcomes: Record<string, Outcome>) =>
  (error: unknown): Outcome => {
    const outcome =
      error instanceof GridError ? (outcomes[error.code] ?? outcomes[error.status]) : undefined;
    if (outcome === undefined) throw error;
    return outcome;
  };

/** An HTTP client for Grid. It retries only a long list's pages. Callers retry the rest. */
export function gridClient({ baseUrl, clientId, clientSecret }: GridAccess) {
  const root = new URL(baseUrl).href.replace(/\/$/, '');
  const authorization = `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;

  async function send(route: Route, { signal, query, body, idempotencyKey }: Call) {
    const [method, path] = route.split(' ');
    const url = new URL(`${root}${path}`);
    url.search = new URLSearchParams(query).toString();
    const isForm = body instanceof FormData;
    const response = await fetch(url, {
      method,
      signal,
      redirect: 'error',
      headers: {
        authorization,
        ...(body && !isForm && { 'content-type': 'application/json' }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const reply = parseJson(await response.text());
    if (!response.ok) throw new GridError(route, response.status, reply);
    return reply;
  }

  const call = async <Reply>(route: Route, shape: Schema<Reply>, options: Call) =>
    parse(shape, await send(route, options), `reply to ${route}`);

  /** Reads a list page by page, with a time limit for each. */
  async function* pages<Page extends Paging>(
    route: Route,
    shape: Schema<Page>,
    { query, timeLimit, retries = 3 }: PagedCall,
  ) {
    let cursor: string | undefined;
    do {
      const ofPage = { ...query, limit: PAGE_SIZE, ...(cursor && { cursor }) };
      const page: Page = await pRetry(
        () => call(route, shape, { signal: timeLimit(), query: ofPage }),
        { retries },
      );
      // Stopping here would look like the end of the list.
      if (page.hasMore && !page.nextCursor) throw new Error(`Grid gave no cursor for ${route}`);
      yield page;
      cursor = page.hasMore ? page.nextCursor : undefined;
    } while (cursor);
  }

  async function* each<Item>(route: Route, item: Schema<Item>, options: PagedCall) {
    const shape = paging.shape({ data: array(item).required() });
    for await (const { data } of pages(route, shape, options)) yield* data;
  }

  /** Reads the whole of a short list, within one time limit. */
  async function list<Item>(route: Route, item: Schema<Item>, { signal, query }: Call) {
    const items: Item[] = [];
    for await (const found of each(route, item, { query, timeLimit: () => signal, retries: 0 }))
      items.push(found);
    return items;
  }

  return { send, call, pages, each, list };
}

export type GridClient = ReturnType<typeof gridClient>;
