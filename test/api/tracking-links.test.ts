import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { bbva } from '../support/recipients';

const { world, url, person } = await startApi();

async function tracked(recipient?) {
  const maria = await person({ balanceCents: 500_00 });
  const { id } = await maria.send({ sourceCents: 100_00, note: 'Secret' }, recipient);
  const path = `/v1/transfers/${id}/tracking-link`;
  const link = await maria.post(path);
  async function open(query = '?language=en', headers = {}) {
    const response = await fetch(url + new URL(link.url).pathname + query, { headers });
    const html = await response.text();
    return {
      response,
      html,
      text: html
        .replace(/^[^]*<\/style>/, '')
        .replaceAll(/(<[^>]*>|\s)+/g, ' ')
        .trim(),
    };
  }
  return { maria, id, path, link, open };
}

test('the page shows five facts, needs nothing else to load, and follows the transfer', async () => {
  const { maria, id, open } = await tracked();
  const { response, html, text } = await open();
  expect(text).toBe(
    'Family Account Maria sent you ₱5,640.00 Being sent To the account ending in 4567 Expected by March 10, 2027 Check again You never have to pay, or give a code, to receive this money. Español Filipino Tiếng Việt',
  );
  expect(html).not.toMatch(/<script|src=|https?:/);
  expect(html.length).toBeLessThan(3_000);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });

  await world.advance(15);
  expect((await open()).text).toContain(
    'Delivered To the account ending in 4567 Arrived on March 10, 2027',
  );
  await maria.post('/dev/payouts/return', { transferId: id });
  expect((await open()).text).toContain(
    'Sent back To the account ending in 4567 The money went back to Maria.',
  );
});

test("it is in the browser's language, or else in that of the recipient's country", async () => {
  const { open } = await tracked(bbva);
  expect((await open('', { 'accept-language': 'en-US,en;q=0.9' })).text).toContain(
    'Maria te envió MX$1,725.00',
  );
  expect((await open('?language=constructor', { 'accept-language': 'tl-PH' })).text).toContain(
    'Nagpadala sa iyo si Maria',
  );
  expect((await open('', { 'accept-language': 'vi-VN,en;q=0.5' })).text).toContain(
    'Maria đã gửi cho bạn',
  );
});

test('a name stays text', async () => {
  const { maria, open } = await tracked();
  await world.services.db
    .updateTable('users')
    .set({ legalName: '<b>"Ma&ria' })
    .where('id', '=', maria.userId)
    .execute();
  expect((await open()).html).toContain('&lt;b&gt;&quot;Ma&amp;ria sent you');
});

test('asking again gives the same link, and switching it off ends it for good', async () => {
  const { maria, path, link, open } = await tracked();
  expect(await maria.post(path)).toEqual(link);
  await maria.delete(path);
  expect((await maria.post(path)).url).not.toBe(link.url);
  const { response, text } = await open();
  expect([response.status, text.includes('Maria')]).toEqual([404, false]);
});

test('a link lasts 30 days', async () => {
  const { open } = await tracked();
  await world.outside.clock.moveBy(30 * 86_400_000 - 1);
  expect((await open()).response.status).toBe(200);
  await world.outside.clock.moveBy(1);
  expect((await open()).response.status).toBe(404);
});
