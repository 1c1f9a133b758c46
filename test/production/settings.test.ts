import { databaseUrlOf, settingNames } from '@family/server';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
test('the docs list every setting', async () => {
  const docs = await readFile('docs/deployment.md', 'utf8');
  expect(settingNames.filter((name) => !docs.includes(`\`${name}\``))).toEqual([]);
});

test.each([
  ['postgres://db.example.com/family', 'verify-full'],
  ['postgres:///family?host=db.example.com', 'verify-full'],
  ['postgres://db.example.com/family?sslmode=disable', 'disable'],
  ['postgres://localhost/family', null],
  ['postgres:///family?host=/var/run/postgresql', null],
])('%s is reached with sslmode %s', (DATABASE_URL, mode) => {
  expect(new URL(databaseUrlOf({ DATABASE_URL })).searchParams.get('sslmode')).toBe(mode);
});
