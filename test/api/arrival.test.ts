import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { pagesOf, receiptOf } from '../support/documents';
import { bdo } from '../support/recipients';
import { signIn } from '../support/signing-in';
import { getDocumentProxy } from 'unpdf';

// In Manila, the Wednesday before Maundy Thursday and Good Friday.
const { world, url, person } = await startApi('2027-03-24T02:00:00Z');

const receiptText = async (who, transfer) =>
  (await pagesOf(await receiptOf(url, who, transfer)))[0].join('\n');

test("the next business day leaves out the bank holidays of the recipient's country", async () => {
  const maria = await person({ balanceCents: 2_000_00 });
  expect((await maria.send({ targetMinor: 60_000_00 }, bdo)).dateAvailable).toBe('2027-03-29');
});

test('a receipt says how its transfer stands, and a returned one promises no date', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const transfer = await maria.send({ sourceCents: 20_00 });
  const heading = async () => (await receiptText(maria, transfer)).split('\n')[2];

  expect(await heading()).toBe('Pending. Not delivered yet.');
  await world.advance(15);
  expect(await heading()).toBe('Delivered.');
  await maria.post('/dev/payouts/return', { transferId: transfer.id });
  expect(await heading()).toBe('Returned. The recipient does not have this money.');
  expect(await receiptText(maria, transfer)).not.toMatch(/^Date Available/m);
});

test('a receipt is in the language of the device that asks for it', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const transfer = await maria.send({ sourceCents: 20_00 });
  const tablet = await signIn(url, maria.email);
  await maria.put('/v1/me/language', { language: 'en', locale: 'en-US' });
  await tablet.put('/v1/me/language', { language: 'es', locale: 'es-MX' });

  expect(await receiptText(maria, transfer)).toContain('Exchange Rate');
  expect(await receiptText(tablet, transfer)).toContain('Tipo de Cambio');
});

test.for(['王小明', 'やまだ 太郎', '김민준'])('a receipt draws the name %s', async (name) => {
  const maria = await person({ balanceCents: 500_00 });
  const transfer = await maria.send({ sourceCents: 20_00 }, { ...bdo, name });
  expect(await receiptText(maria, transfer)).toContain(name);
});

test('a name in another script does not overlap the country after it', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const transfer = await maria.send({ sourceCents: 20_00 }, { ...bdo, name: '王小明' });
  const pdf = await getDocumentProxy(new Uint8Array((await receiptOf(url, maria, transfer)).bytes));
  const { items } = await (await pdf.getPage(1)).getTextContent();

  const [name, country] = ['王小明', 'Philippines'].map((words) =>
    items.find(({ str }) => str.includes(words)),
  );
  expect(country.transform[4]).toBeCloseTo(name.transform[4] + name.width, 0);
  expect(country.transform[5]).toBeCloseTo(name.transform[5], 0);
});

test('a stalled transfer is marked as delayed, and its sender is told once', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await world.behave({ payouts: 'stall' });
  const { id } = await maria.send({ sourceCents: 20_00 });
  await world.advance(60);
  expect((await maria.get(`/v1/transfers/${id}`)).delayed).toBe(false);

  await world.advance(3 * 24 * 60 * 60);
  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({
    state: 'processing',
    delayed: true,
  });
  expect((await maria.noticeKinds()).filter((kind) => kind === 'transfer_delayed')).toHaveLength(1);
  expect((await maria.quote({ sourceCents: 20_00 })).warnings).toEqual(['earlier_send_delayed']);
});
