import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';

/** Every module in a platform's bundles, by its path from the repository's root. */
async function modulesOf(platform) {
  const folder = new URL(
    `../../mobile/dist/${platform === 'web' ? 'web' : 'phones'}/_expo/static/js/${platform}/`,
    import.meta.url,
  );
  const maps = (await readdir(folder)).filter((file) => file.endsWith('.map'));
  const read = await Promise.all(maps.map((file) => readFile(new URL(file, folder), 'utf8')));
  return read.flatMap((map) => JSON.parse(map).sources);
}

test.each(['ios', 'android', 'web'])(
  'the %s bundle holds nothing from dev/, test/ or server/',
  async (platform) => {
    const modules = await modulesOf(platform);
    expect(modules).toContain('/mobile/src/root.tsx');
    expect(modules).toContain('/core/src/rules/send.ts');
    expect(modules.filter((path) => /^\/(dev|test|server|bench)\//.test(path))).toEqual([]);
  },
);
