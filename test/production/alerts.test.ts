import { readFileSync } from 'node:fs';
import { createMonitor } from '@family/server';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { cashOf, depositEvent, postEvent } from '../support/partners';

const { world, url, person } = await startApi();
const monitor = createMonitor({ addHook() {} }, world.services);
const scrape = async () => (await monitor.inject('/metrics')).body;

const rules = readFileSync('server/alerts.yml', 'utf8');
const captured = (text, pattern) => Array.from(text.matchAll(pattern), ([, found]) => found);

test('the metrics give the age of the oldest unapplied event and open transfer', async () => {
  expect(await scrape()).toContain('oldest_unfinished_seconds{kind="transfer"} 0\n');
  const maria = await person({ balanceCents: 50_00 });
  await world.behave({ payouts: 'stall' });
  await maria.send({ sourceCents: 10_00 });
  await world.advance(60);
  await postEvent(url, depositEvent({ userId: 'nobody' }));
  await world.advance(30);

  const metrics = await scrape();
  expect(metrics).toContain('oldest_unfinished_seconds{kind="transfer"} 90\n');
  expect(metrics).toContain('oldest_unfinished_seconds{kind="partner_event"} 30\n');
});

const valueOf = async (name) =>
  Number((await scrape()).split(`\n${name} `)[1].split('\n')[0].replace('Inf', 'Infinity'));

test('the metrics give the differences, and how long the funding would last', async () => {
  expect(await valueOf('funding_days_left{account="issuer"}')).toBe(Infinity);

  // The issuer starts with $10 million, so spending $2 million a day leaves four days.
  const maria = await person({ balanceCents: 2_000_000_00 });
  await maria.buy(2_000_000_00, { forced: true });
  expect(await valueOf('funding_days_left{account="issuer"}')).toBe(4);
  await maria.post('/dev/cash/issuer-funding', { amountCents: await cashOf(world, 'platform') });
  expect(await valueOf('funding_days_left{account="platform"}')).toBe(0);

  await maria.post('/dev/cash/plant', { cashAccount: 'platform', amountCents: 2 });
  await maria.post('/dev/cash/plant', { cashAccount: 'issuer', amountCents: -5 });
  await maria.post('/dev/reconcile');
  expect(await valueOf('operator_queue_length{queue="differences"}')).toBe(2);
  expect(await valueOf('cash_difference_cents')).toBe(7);
  expect(await valueOf('oldest_unfinished_seconds{kind="daily_task"}')).toBe(90);
});

test('the alert rules name only metrics and queues that the server reports', async () => {
  const metrics = await scrape();
  const names = new Set(captured(rules, /(\w+_\w+)\{/g));
  expect(names.size).toBe(4);
  for (const name of names) expect(metrics).toContain(`# TYPE ${name.replace(/_count$/, '')} `);
  for (const values of captured(rules, /(?:queue|kind|account)=~?"([^"]+)"/g))
    for (const value of values.split('|')) expect(metrics).toContain(`="${value}"}`);
});

test('the operations guide says what to do about each alert', () => {
  const guide = readFileSync('docs/operations.md', 'utf8');
  expect(captured(guide, /^- \*\*`(\w+)`\.\*\*/gm)).toEqual(captured(rules, /alert: (\w+)/g));
});
