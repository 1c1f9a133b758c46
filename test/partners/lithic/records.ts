import { randomUUID } from 'node:crypto';
import { settledCentsOf, transactionUpdated } from './messages';

const PAGE_SIZE = 2;

/** Newest first, as Lithic lists things. */
function page(items, { begin = '', starting_after: last }) {
  const listed = items.filter(({ created }) => created >= begin).toReversed();
  const rest = listed.slice(listed.findIndex(({ token }) => token === last) + 1);
  return { data: rest.slice(0, PAGE_SIZE), has_more: rest.length > PAGE_SIZE };
}

function transactionOf(purchase) {
  const { event_type: _type, ...transaction } = transactionUpdated(purchase);
  return transaction;
}

/** The programme's money at Lithic, its history, and the routes that read them. */
export function fakeRecords(now, webhooks) {
  const purchases = new Map();
  const movements = [];
  const events = [];
  const collections = [];
  const totalBefore = (moment) =>
    movements.reduce((total, { cents, at }) => total + (!moment || at < moment ? cents : 0), 0);
  const heldCents = () =>
    [...purchases.values()].reduce((cents, each) => cents + each.heldCents, 0);
  let uncollectedCents = 0;

  function publish(payload) {
    events.push({
      token: `msg_${randomUUID()}`,
      event_type: payload.event_type,
      created: now(),
      payload,
    });
    return webhooks.emit(payload);
  }

  const lists = {
    '/v1/transactions': (query) => page(Array.from(purchases.values(), transactionOf), query),
    '/v1/events': (query) =>
      page(
        events.filter(({ event_type }) => event_type === query.event_types),
        query,
      ),
    '/v1/funding_events': (query) => page(collections, query),
    '/v1/balances'({ balance_date }) {
      const balance = {
        financial_account_token: randomUUID(),
        financial_account_type: 'ISSUING',
        currency: 'USD',
        total_amount: totalBefore(balance_date),
        pending_amount: heldCents(),
        available_amount: totalBefore(balance_date) - heldCents(),
        last_transaction_token: null,
        last_transaction_event_token: null,
        created: now(),
        updated: now(),
      };
      return { data: [balance], has_more: false };
    },
  };

  return {
    purchases,
    availableCents: () => totalBefore() - heldCents(),

    /** Records a purchase's newest event, and reports it. */
    save(purchase) {
      const event = purchase.events.at(-1);
      purchases.set(purchase.token, purchase);
      movements.push({ cents: -settledCentsOf(event), at: event.created });
      uncollectedCents += settledCentsOf(event);
      return publish(transactionUpdated(purchase));
    },

    /** The body of the reply, if the request is for one of these records. */
    read({ path, query }) {
      const purchase = purchases.get(path.replace('/v1/transactions/', ''));
      return purchase ? transactionOf(purchase) : lists[path]?.(query);
    },

    controls: {
      cashCents: () => totalBefore(),
      /** Changes the programme's balance, as a wire or a fee would. */
      addCash: (cents) => void movements.push({ cents, at: now() }),

      /** Collects for all that has cleared since the last collection. */
      collect() {
        const created = now();
        const day = {
          network_settlement_date: created.slice(0, 10),
          settled_gross_amount: uncollectedCents,
        };
        uncollectedCents = 0;
        collections.push({
          token: randomUUID(),
          collection_resource_type: 'BOOK_TRANSFER',
          collection_tokens: [randomUUID()],
          previous_high_watermark: collections.at(-1)?.created ?? created,
          high_watermark: created,
          network_settlement_summary: [day],
          created,
          updated: created,
        });
        return publish({ event_type: 'funding_event.created', ...collections.at(-1) });
      },
    },
  };
}
