// Fails if a migration that was part of a release has been edited or removed.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const [folder = 'server/migrations'] = process.argv.slice(2);

const checksumOf = (path: string) =>
  existsSync(path) && createHash('sha256').update(readFileSync(path)).digest('hex');

for (const line of readFileSync(join(folder, 'released.sha256'), 'utf8').trim().split('\n')) {
  const [checksum, name = ''] = line.split(/\s+/);
  if (checksumOf(join(folder, name)) === checksum) continue;
  console.error(
    `${name} was released, so it must not change. Restore it, and add a new migration.`,
  );
  process.exitCode = 1;
}
