import { differenceInSeconds } from 'date-fns';
import { fastify, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { daysOfFunding } from '../features/books/reports';
import { oldestUnfinished, queuesOf } from '../features/operators/queues';
import { cashDifferences } from '../features/reconciliation/differences';
import { routeOf } from '../platform/http';
import type { Services } from '../services';

/** A second server, for a port that the public cannot reach: metrics, liveness and readiness. */
export function createMonitor(http: FastifyInstance, services: Services): FastifyInstance {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Requests, card decisions among them',
    labelNames: ['route', 'status'],
    registers,
  });
  http.addHook('onResponse', (request, reply, done) => {
    durations.observe(
      { route: routeOf(request), status: reply.statusCode },
      reply.elapsedTime / 1_000,
    );
    done();
  });

  const waiting = new Gauge({
    name: 'operator_queue_length',
    help: 'What waits for an operator',
    labelNames: ['queue'],
    registers,
  });
  async function countQueues() {
    const failingJobs = sql`(select from graphile_worker.jobs where last_error is not null)`;
    for (const [queue, rows] of Object.entries({
      ...queuesOf(services),
      failing_jobs: failingJobs,
    })) {
      const counted = await sql<{ count: number }>`select count(*) from ${rows} as queue`.execute(
        services.db,
      );
      for (const { count } of counted.rows) waiting.set({ queue }, count);
    }
  }

  const oldest = new Gauge({
    name: 'oldest_unfinished_seconds',
    help: 'The age of the oldest unapplied event or open transfer, or the longest that a daily task has not finished',
    labelNames: ['kind'],
    registers,
  });
  async function measureAges() {
    const now = services.clock.now();
    for (const [kind, query] of Object.entries(oldestUnfinished(services))) {
      const { since } = await query.executeTakeFirstOrThrow();
      oldest.set({ kind }, differenceInSeconds(now, since ?? now));
    }
  }

  const funding = new Gauge({
    name: 'funding_days_left',
    help: "How long the platform's cash, or our cash at the card issuer, would last at its recent rate of use",
    labelNames: ['account'],
    registers,
  });
  const differing = new Gauge({
    name: 'cash_difference_cents',
    help: "The sum of the differences between our books and the partners' statements, ignoring their signs",
    registers,
  });
  async function measureCash() {
    const { db, clock } = services;
    for (const { cashAccount: account, days } of await daysOfFunding(db, clock.now()))
      funding.set({ account }, days);
    const { cents } = await cashDifferences(db)
      .clearSelect()
      .select(sql<number>`coalesce(sum(abs(ours_cents - theirs_cents)), 0)::bigint`.as('cents'))
      .executeTakeFirstOrThrow();
    differing.set(cents);
  }

  const monitor = fastify();
  monitor.get('/live', () => ({ live: true }));
  monitor.get('/ready', async (_request, reply) => {
    const ready =
      http.server.listening &&
      (await sql`select 1`.execute(services.db).then(
        () => true,
        () => false,
      ));
    return reply.status(ready ? 200 : 503).send({ ready });
  });
  monitor.get('/metrics', async (_request, reply) => {
    // Serve the other metrics even if the database is down, which is when they matter most.
    await countQueues()
      .then(measureAges)
      .then(measureCash)
      .catch((error: unknown) => {
        services.log.warn({ err: error }, "Could not count the operators' queues");
        for (const gauge of [waiting, oldest, funding]) gauge.reset();
      });
    return reply.type(register.contentType).send(await register.metrics());
  });
  return monitor;
}
