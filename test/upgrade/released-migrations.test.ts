import { spawnSync } from 'node:child_process';
import { appendFileSync, cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('the check accepts a new migration, and names a released one that was edited or removed', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'migrations-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync('server/migrations', folder, { recursive: true });
  const [first, second] = await readdir(folder);
  const check = () =>
    spawnSync(process.execPath, ['--import=tsx', 'dev/check-migrations.ts', folder], {
      encoding: 'utf8',
    });

  writeFileSync(join(folder, '99-later.sql'), 'select 1;');
  expect(check().status).toBe(0);

  appendFileSync(join(folder, first), '\n');
  rmSync(join(folder, second));
  const { status, stderr } = check();
  expect([status, stderr.match(/^\S+(?= was released)/gm)]).toEqual([1, [first, second]]);
});
