import { readFileSync } from 'node:fs';
import { createMonitor } from '@family/server';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { depositEvent, postEvent } from '../support/partners';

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

test('the alert rules name only metrics and queues that the server reports', async () => {
  const metrics = await scrape();
  const names = new Set(captured(rules, /(\w+_\w+)\{/g));
  expect(names.size).toBe(3);
  for (const name of names) expect(metrics).toContain(`# TYPE ${name.replace(/_count$/, '')} `);
  for (const values of captured(rules, /(?:queue|kind)=~?"([^"]+)"/g))
    for (const value of values.split('|')) expect(metrics).toContain(`="${value}"}`);
});

test('the operations guide says what to do about each alert', () => {
  const guide = readFileSync('docs/operations.md', 'utf8');
  expect(captured(guide, /^- \*\*`(\w+)`\.\*\*/gm)).toEqual(captured(rules, /alert: (\w+)/g));
});
