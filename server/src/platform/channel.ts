import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { answeringWithin } from './database';

// Carries short messages from a commit to every server process, by PostgreSQL's NOTIFY.

const CHANNEL = 'changes';
const RECONNECT_MS = 1_000;

/** NOTIFY fails its transaction at 8,000 bytes, so each message carries only a few small items. */
const ITEMS_PER_MESSAGE = 40;

/** The query that sends items, as JSON lists, when its transaction commits. */
export function publishStatement(items: object[]) {
  const messages = [];
  for (let from = 0; from < items.length; from += ITEMS_PER_MESSAGE)
    messages.push(JSON.stringify(items.slice(from, from + ITEMS_PER_MESSAGE)));
  return sql`select count(pg_notify(${CHANNEL}, message)) from unnest(${messages}::text[]) as message`;
}

interface Subscriber {
  onMessage: (message: string) => void;
  /** The connection was lost and is back. Messages may have been missed. */
  onGap: () => void;
}

/** Listens for messages. Resolves, once connected, to a function that stops listening. */
export async function subscribe(
  url: string,
  subscriber: Subscriber,
  { log, timeLimitMs }: { log: FastifyBaseLogger; timeLimitMs: number },
) {
  let stopped = false;
  let client: Client;

  async function connect() {
    client = new Client({ connectionString: url, ...answeringWithin(timeLimitMs) });
    client.on('error', (error) => log.warn({ err: error }, 'Lost the change channel'));
    client.on('notification', ({ payload = '' }) => subscriber.onMessage(payload));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // A connection that has died silently looks like a quiet one, until a query on it times out.
    const probe = setInterval(() => void client.query('select').catch(() => {}), timeLimitMs / 4);
    client.once('end', () => {
      clearInterval(probe);
      void reconnect();
    });
  }

  async function reconnect(): Promise<void> {
    await sleep(RECONNECT_MS, null, { ref: false });
    if (!stopped) await connect().then(subscriber.onGap, reconnect);
  }

  await connect();
  return async () => {
    stopped = true;
    await client.end();
  };
}
