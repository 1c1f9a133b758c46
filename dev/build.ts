import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { expo } from './expo';

// Exports the production app for iOS, Android and the web into mobile/dist. The source maps list
// every module in each bundle, which is how a test shows that no stand-in is among them.
const exporting = expo('mobile', ['export', '--source-maps', 'external', ...process.argv.slice(2)]);
const [code] = await once(exporting, 'exit');
if (code !== 0) process.exit(1);

// So that the web app starts without a network. It keeps the shell only, never a reply of the API.
const dist = fileURLToPath(new URL('../mobile/dist', import.meta.url));
await generateSW({
  swDest: `${dist}/service-worker.js`,
  globDirectory: dist,
  globPatterns: ['index.html', '_expo/static/js/web/*.js', 'assets/**/Inter_*.ttf'],
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(v1|health|openapi|\.well-known)\b/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
// The server sends these to browsers that take them.
for (const name of await readdir(dist, { recursive: true })) {
  if (/\.js$|Inter_.*\.ttf$/.test(name))
    await writeFile(
      `${dist}/${name}.gz`,
      gzipSync(await readFile(`${dist}/${name}`), { level: 9 }),
    );
}

console.log('Exported the app to mobile/dist.');
