import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { buildServer } from './build-server';
import { expo } from './expo';

// Builds the server into server/dist, and the app for iOS, Android and the web into mobile/dist. The
// app's source maps list every module in each bundle, which is how a test shows that no stand-in is among them.

const { values: flags } = parseArgs({
  options: { 'web-only': { type: 'boolean' }, 'no-bytecode': { type: 'boolean' } },
});

async function exportTo(folder: string, args: string[], env = {}): Promise<boolean> {
  const [code] = await once(
    expo(
      'mobile',
      ['export', '--source-maps', 'external', '--output-dir', `dist/${folder}`, ...args],
      { env },
    ),
    'exit',
  );
  return code === 0;
}

// Expo calls this experimental, and it takes a minute a platform. So it is for the web alone, where
// the bundle is downloaded and where the journeys try it.
const treeShaking = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };
const unfinished = flags['no-bytecode'] ? ['--no-bytecode', '--no-minify'] : [];

await buildServer();
const exported = await Promise.all([
  exportTo('web', ['-p', 'web'], treeShaking),
  flags['web-only'] ?? exportTo('phones', ['-p', 'ios', '-p', 'android', ...unfinished]),
]);
if (exported.includes(false)) process.exit(1);

// So that the web app starts without a network. It keeps the shell only, never a reply of the API.
const dist = fileURLToPath(new URL('../mobile/dist/web', import.meta.url));
await generateSW({
  swDest: `${dist}/service-worker.js`,
  globDirectory: dist,
  globPatterns: ['index.html', '_expo/static/js/web/*.js', 'assets/**/Inter_*.ttf'],
  globIgnores: [],
  // Their names change with their content, so the copies that the page has just downloaded will do.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: '/index.html',
  // The server answers these itself. They include the tracking page and the card issuer's frame.
  navigateFallbackDenylist: [/^\/(v1|health|openapi|t|card-page|\.well-known)\b/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
// The server sends these to browsers that take them.
const names = (await readdir(dist, { recursive: true })).filter((name) =>
  /\.js$|Inter_.*\.ttf$/.test(name),
);
await Promise.all(
  names.map(async (name) => {
    const plain = await readFile(`${dist}/${name}`);
    await writeFile(`${dist}/${name}.gz`, await promisify(gzip)(plain, { level: 9 }));
    await writeFile(`${dist}/${name}.br`, await promisify(brotliCompress)(plain));
  }),
);

console.log('Built server/dist and mobile/dist.');
