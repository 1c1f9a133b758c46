import { DELETION, leave } from '../support/leaving';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { bbva, bdo, spanishBank } from '../support/recipients';

const { world, person, family } = await startApi();

const recent = async (who) =>
  (await who.get('/v1/recent-sends')).items.map(({ recipient, sourceCents, targetMinor }) => [
    recipient.name,
    { sourceCents, targetMinor },
  ]);

async function sendLater(who, amount, recipient) {
  await world.outside.clock.moveBy(1_000);
  return who.send(amount, recipient);
}

test('the last send to each of four recipients is offered as it was typed, newest first', async () => {
  const maria = await person({ balanceCents: 900_00 });
  await sendLater(maria, { sourceCents: 5_00 }, { ...gcash, mobile: '0917 555 0000' });
  await sendLater(maria, { sourceCents: 10_00 }, gcash);
  await sendLater(maria, { sourceCents: 20_00 }, bdo);
  await sendLater(maria, { targetMinor: 30_00 }, spanishBank);
  await sendLater(maria, { sourceCents: 40_00 }, bbva);
  await sendLater(maria, { targetMinor: 10_000_00 }, gcash);

  expect(await recent(maria)).toEqual([
    ['Luzviminda Santos', { targetMinor: 10_000_00 }],
    ['Guadalupe Reyes', { sourceCents: 40_00 }],
    ['Jose Santos', { targetMinor: 30_00 }],
    ['Niño Peña', { sourceCents: 20_00 }],
  ]);
});

test("a cancelled send, a deleted or changed recipient, and a member's send are not offered", async () => {
  const { maria, nanay } = await family({ canSend: true });
  await sendLater(maria, { sourceCents: 10_00 }, gcash);
  const cancelled = await sendLater(maria, { sourceCents: 99_00 }, gcash);
  await maria.post(`/v1/transfers/${cancelled.id}/cancel`);
  const deleted = await maria.send({ sourceCents: 20_00 }, bdo);
  await maria.delete(`/v1/recipients/${deleted.recipientId}`);
  const changed = await maria.send({ targetMinor: 500_00 }, bbva);
  await maria.put(`/v1/recipients/${changed.recipientId}`, {
    ...spanishBank,
    confirmation: { pin: maria.pin },
  });
  await nanay.send({ sourceCents: 7_00 }, gcash);

  expect(await recent(maria)).toEqual([['Luzviminda Santos', { sourceCents: 10_00 }]]);
});

test('a note is optional, cleaned, and at most 140 characters', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const kept = async (note) => {
    const { id } = await maria.send({ sourceCents: 1_00, note });
    return (await maria.get(`/v1/transfers/${id}`)).note;
  };
  expect(await kept(' Matri\u0301cula\n de  Nin\u0303o\u200e ')).toBe('Matrícula de Niño');
  expect([await kept(undefined), await kept(' ')]).toEqual([null, null]);
  expect(await kept('ñ'.repeat(140))).toHaveLength(140);
  await expect(kept('ñ'.repeat(141))).rejects.toThrow('"note":"too_long"');
});

test('a closing payout is not offered', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { recipientId } = await maria.send({ sourceCents: 10_00 }, gcash);
  await world.advance(20);
  const { id: quoteId } = await maria.post(`${DELETION}/quotes`, { recipientId });
  await leave(maria, { quoteId });

  expect(await maria.balance()).toBe(0);
  expect(await recent(maria)).toEqual([['Luzviminda Santos', { sourceCents: 10_00 }]]);
});
