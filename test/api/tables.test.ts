import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';

const { databaseUrl } = await startApi();

test('the table types match the migrations', () => {
  const { status, stdout, stderr } = spawnSync(
    'npx',
    ['--no', '--', 'kysely-codegen', '--verify'],
    {
      cwd: new URL('../../server/', import.meta.url),
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
    },
  );
  expect(stdout + stderr).toContain('Generated types are up-to-date');
  expect(status).toBe(0);
});
