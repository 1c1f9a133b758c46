import type Lithic from 'lithic';
import type { CursorPage } from 'lithic/core/pagination';
import pRetry from 'p-retry';
import type { CardIssuer } from '../../ports/card-issuer';
import type { CollectionEvent } from '../../ports/partner-events';
import type { CashStatement, TimeLimit } from '../../ports/statements';
import { statementWindow } from '../statement-window';
import type { LithicClient } from './client';
import { purchaseEventOf, settledCentsOf } from './transactions';

const PAGE_SIZE = 100;

type ReadPage<Item extends { token: string }> = (
  lithic: Lithic,
  paging: { page_size: number; starting_after?: string },
  options: { signal: AbortSignal },
) => Promise<CursorPage<Item>>;

/** Reads a list page by page. The SDK's own paging would put all the pages under one time limit. */
async function* each<Item extends { token: string }>(
  { call }: LithicClient,
  timeLimit: TimeLimit,
  read: ReadPage<Item>,
) {
  let last: string | undefined;
  do {
    const paging = { page_size: PAGE_SIZE, starting_after: last };
    const { data, has_more } = await pRetry(
      () => call((lithic) => read(lithic, paging, { signal: timeLimit() })),
      // So that one failure does not restart a long list.
      { retries: 3 },
    );
    yield* data;
    last = has_more ? data.at(-1)?.token : undefined;
  } while (last);
}

/** The transactions that began or changed since a moment. An older one can come more than once. */
async function* transactionsSince(
  client: LithicClient,
  since: Date,
  timeLimit: TimeLimit,
): AsyncIterable<Lithic.Transaction> {
  const begin = since.toISOString();
  yield* each(client, timeLimit, ({ transactions }, paging, options) =>
    transactions.list({ begin, ...paging }, options),
  );

  // That list goes by when a transaction began. Later clearings and refunds are in Lithic's events.
  const updates = each(client, timeLimit, ({ events }, paging, options) =>
    events.list(
      { begin, event_types: ['card_transaction.updated'], with_content: true, ...paging },
      options,
    ),
  );
  for await (const { event_type, payload } of updates) {
    const message = client.parseWebhook(Buffer.from(JSON.stringify({ ...payload, event_type })));
    if (message.event_type === 'card_transaction.updated' && new Date(message.created) < since)
      yield message;
  }
}

export const collectionEventOf = ({
  token,
  network_settlement_summary,
}: Lithic.FundingEvent): CollectionEvent => ({
  type: 'issuer.collected',
  collectionId: token,
  cents: network_settlement_summary.reduce((cents, day) => cents + day.settled_gross_amount, 0),
});

/** Reads Lithic's records, for reconciliation. */
export const lithicHistory = (
  client: LithicClient,
): Pick<CardIssuer, 'listCardEvents' | 'readIssuerStatement'> => ({
  async *listCardEvents({ since }, timeLimit) {
    for await (const transaction of transactionsSince(client, since, timeLimit)) {
      yield transaction.events?.length
        ? purchaseEventOf(transaction)
        : { type: 'anomaly', what: 'unreadable', partnerTransactionId: transaction.token };
    }
    // The SDK's type lacks `begin`, which Lithic's OpenAPI file has.
    const filter = { begin: since.toISOString() };
    const collections = each(client, timeLimit, ({ fundingEvents }, paging, options) =>
      fundingEvents.list({ ...filter, ...paging }, options),
    );
    for await (const collection of collections) yield collectionEventOf(collection);
  },

  async readIssuerStatement(request, timeLimit) {
    const { start, end, cursor, asOf } = statementWindow(request);
    const linesByEvent = new Map<string, CashStatement['lines'][number]>();
    for await (const { token: reference, events = [] } of transactionsSince(
      client,
      start,
      timeLimit,
    )) {
      for (const event of events) {
        const at = new Date(event.created);
        const cents = settledCentsOf(event);
        if (cents !== 0 && at >= start && at < end)
          linesByEvent.set(event.token, { reference, cents });
      }
    }

    // A collection can move money between the programme's accounts, so we take their total.
    const { data: balances } = await client.call((lithic) =>
      lithic.balances.list({ balance_date: end.toISOString() }, { signal: timeLimit() }),
    );
    const closingCents = balances.reduce((cents, { total_amount }) => cents + total_amount, 0);
    return { lines: [...linesByEvent.values()], closingCents, cursor, asOf };
  },
});
