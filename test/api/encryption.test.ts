import { sampleSettings } from '@family/dev';
import { encryptedColumns, proofCodeOf } from '@family/server';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { linkBank } from '../support/banks';
import { actingAs, gcash } from '../support/callers';
import { jobsTried } from '../support/notices';
import { operatorOf } from '../support/operator';
import { outcome } from '../support/outcomes';
import { resetPin } from '../support/security';
import { testWorld } from '../support/test-world';

const { world, databaseUrl, person } = await startApi();
const { db } = world.services;

test('every encrypted column is listed, and refuses a plain value', async () => {
  const { rows } =
    await sql`select replace(table_name || '.' || column_name, '_', '') as name from information_schema.columns where domain_name = 'encrypted'`.execute(
      db,
    );
  const listed = Object.entries(encryptedColumns).flatMap(([table, columns]) =>
    columns.map((column) => `${table}.${column}`.toLowerCase()),
  );
  expect(new Set(rows.map(({ name }) => name))).toEqual(new Set(listed));

  await person();
  await expect(sql`update users set dob = '1988-04-12'`.execute(db)).rejects.toThrow(
    'encrypted_check',
  );
});

test('a value that was tampered with is not read', () => {
  const { cipher } = world.services;
  const stored = cipher.encrypt('1988-04-12');
  stored[stored.length - 2] ^= 1;
  expect(() => cipher.decrypt(stored)).toThrow('unable to authenticate');
  expect(() => cipher.decrypt(Buffer.from('\0encrypt\0\0\0\0j"2000-01-01"'))).toThrow(
    'another SECRET',
  );
});

async function restartedWith(settings) {
  const restarted = await testWorld({
    databaseUrl,
    settings,
    stoppedAt: new Date('2027-03-10T12:00:00Z'),
  });
  onTestFinished(() => restarted.close());
  return restarted;
}

// This one is last, because the file's own server cannot read the database afterwards.
test('both secrets can be replaced without losing a session, a PIN or a detail', async () => {
  const before = await person({ balanceCents: 100_00 });
  const { id: recipientId } = await before.post('/v1/recipients', gcash);
  const { body: bank } = await linkBank(before);
  await jobsTried(world);
  await world.stopJobs();

  const next = { secret: 'another secret', encryptionKey: 'another key' };
  const during = await restartedWith({
    ...next,
    fallbackSecret: sampleSettings.secret,
    fallbackEncryptionKey: sampleSettings.encryptionKey,
  });
  await actingAs(await during.listen(), before).post(`/v1/banks/${bank.id}/proof`, {
    code: proofCodeOf(world.services, bank.id),
  });
  expect(await operatorOf(during).act('reencrypt')).toMatch(/^Re-encrypted [1-9]\d+ values/);
  expect(await operatorOf(during).act('reencrypt')).toBe('Re-encrypted 0 values.');

  const url = await (await restartedWith(next)).listen();
  const maria = actingAs(url, before);
  const quote = await maria.post('/v1/quotes', {
    accountId: maria.accountId,
    recipientId,
    sourceCents: 10_00,
  });
  expect((await maria.post('/v1/transfers', maria.order(quote))).recipient.mobile).toBe(
    '+639175554567',
  );
  expect(outcome(await resetPin(url, maria))).toBe('ok');
  await expect(db.selectFrom('users').select('pinHash').execute()).rejects.toThrow(
    'another SECRET or ENCRYPTION_KEY',
  );
});
