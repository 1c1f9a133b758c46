import { sampleIdentity } from '@family/dev';
import { startSession } from '@family/server';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { caller, gcash } from '../support/callers';
import { receiptOf, statementOf } from '../support/documents';
import { catchUp, listenAs, openSocket } from '../support/live-socket';
import { atOnce, inTurn, outcome, tally } from '../support/outcomes';
import { planFields, savePlan } from '../support/plans';
import { NEW_PIN, resetPin, tryPin } from '../support/security';
import { signIn } from '../support/signing-in';

const { world, url, person } = await startApi();
const { db, hash } = world.services;

/** Without its code, since an address gets only twenty of those a day. */
const anotherDevice = async ({ email }) =>
  caller(url, (await startSession(world.services, email)).token);

test('a person keeps twenty sessions, and the idlest that never gave the PIN ends first', async () => {
  const maria = await person();
  const idlest = await anotherDevice(maria);
  await world.advance(1);
  await atOnce(25, () => anotherDevice(maria));

  expect((await maria.get('/v1/sessions')).items).toHaveLength(20);
  expect(outcome(await idlest.try('GET', '/v1/me'))).toBe('session_expired');
});

test('whoever reset the PIN cannot push out the device that could undo it', async () => {
  const maria = await person();
  await resetPin(url, await signIn(url, maria.email));
  await world.advance(1);
  await inTurn(21, async () => tryPin(await anotherDevice(maria), NEW_PIN));
  expect(outcome(await maria.try('DELETE', '/v1/me/pin-reset', { oldPin: maria.pin }))).toBe('ok');
});

test('a session gets ten sockets, which an eleventh does not disturb', async () => {
  const maria = await person();
  const [first] = await atOnce(10, () => listenAs(url, maria));
  const eleventh = await openSocket(url, JSON.stringify({ token: maria.token }));
  expect(await eleventh.closeCode).toBe(1008);
  await catchUp(maria, first);
});

test('a person has their identity sent for checking ten times an hour', async () => {
  const applicant = await signIn(url);
  const submit = () => applicant.try('POST', '/v1/identity', sampleIdentity);
  await world.behave({ identity: 'fail' });
  expect(tally(await inTurn(12, submit))).toEqual({
    verification_unavailable: 10,
    too_many_requests: 2,
  });

  await world.behave({ identity: 'approve' });
  await world.outside.clock.moveBy(3_600_000);
  expect(outcome(await submit())).toBe('ok');
});

const saveRelative = (who, index) =>
  who.try('POST', '/v1/recipients', { ...gcash, nickname: `Cousin ${index}` });

test('a person saves 200 recipients, and deleting one makes room', async () => {
  const maria = await person();
  const { id } = (await saveRelative(maria, 0)).body;
  const first = await db
    .selectFrom('recipients')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('recipients')
    .values(Array.from({ length: 197 }, () => ({ ...first, id: crypto.randomUUID() })))
    .execute();

  expect(tally(await atOnce(4, (index) => saveRelative(maria, index + 1)))).toEqual({
    ok: 2,
    too_many_recipients: 2,
  });
  expect((await maria.get('/v1/recipients')).items).toHaveLength(200);
  await maria.delete(`/v1/recipients/${id}`);
  expect(outcome(await saveRelative(maria, 5))).toBe('ok');
});

test('a plan holds ten sends', async () => {
  const maria = await person();
  const relatives = await inTurn(11, (index) => saveRelative(maria, index));
  const sends = relatives.map(({ body }) => ({ recipientId: body.id, sourceCents: 5_00 }));
  const fields = await planFields(maria, { sends });

  expect((await savePlan(maria, fields)).body.data.fields).toEqual({ sends: 'too_many' });
  expect((await savePlan(maria, { ...fields, sends: sends.slice(1) })).body.sends).toHaveLength(10);
});

test('a person gets 120 statements and receipts an hour, counted together', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const transfer = await maria.send({ sourceCents: 5_00 });
  const statement = () => statementOf(url, maria, '2027-03', 'csv');
  const receipt = () => receiptOf(url, maria, transfer);
  await receipt();
  // As if 118 more had been drawn, which would take seconds.
  await db
    .updateTable('rateLimits')
    .set((count) => ({ uses: count('uses', '+', 118) }))
    .where('key', '=', hash('documentsPerUser', maria.userId))
    .execute();
  await statement();

  await expect(statement()).rejects.toThrow('too_many_requests');
  await world.outside.clock.moveBy(3_600_000 - 1);
  await expect(receipt()).rejects.toThrow('too_many_requests');
  await world.outside.clock.moveBy(1);
  expect((await statement()).name).toBe('statement-2027-03.csv');
});

test("a person has thirty attempts an hour at a partner's codes", async () => {
  const applicant = await signIn(url);
  await applicant.post('/v1/identity', sampleIdentity);
  const guess = () =>
    applicant.try('POST', '/v1/identity/contacts', { contact: 'email', code: '583016' });
  expect(tally(await atOnce(31, guess))).toEqual({ code_wrong: 30, too_many_requests: 1 });
});

test('a person can replace a card ten times a day, and export twenty times an hour', async () => {
  const maria = await person();
  const replacements = await inTurn(11, async () =>
    maria.confirm(`/v1/cards/${(await maria.spending()).card.id}/replace`),
  );
  expect(tally(replacements)).toEqual({ ok: 10, too_many_requests: 1 });
  expect(tally(await inTurn(21, () => maria.confirm('/v1/me/export')))).toEqual({
    ok: 20,
    too_many_requests: 1,
  });
});

test('of a list that is far too long, only the first items are checked', async () => {
  const maria = await person();
  const { body } = await savePlan(
    maria,
    await planFields(maria, { sends: Array.from({ length: 5_000 }, () => ({})) }),
  );
  expect(body.data.fields.sends).toBe('too_many');
  expect(JSON.stringify(body).length).toBeLessThan(4_000);
});
