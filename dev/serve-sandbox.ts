import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';

const file = (name: string) => fileURLToPath(new URL(`sandbox/${name}`, import.meta.url));

/** The page at `/`: the app in two phone frames, and the outside world beside it. */
export async function serveSandbox(http: FastifyInstance, appUrl: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [file('main.tsx')],
    bundle: true,
    minify: true,
    write: false,
    jsx: 'automatic',
    define: { APP_URL: JSON.stringify(appUrl) },
  });
  const page = {
    '/': ['text/html', await readFile(file('index.html'))],
    '/sandbox.css': ['text/css', await readFile(file('sandbox.css'))],
    '/sandbox.js': ['text/javascript', outputFiles[0]?.text],
  } as const;
  // A frame that loaded before the bundler listens would show the browser's error page for good.
  http.get('/app', async (request, reply) => {
    while (!request.socket.destroyed && !(await fetch(`${appUrl}/status`).catch(() => null)))
      await sleep(300);
    return reply.redirect(appUrl);
  });
  for (const [path, [type, body]] of Object.entries(page)) {
    http.get(path, (_request, reply) => reply.type(`${type}; charset=utf-8`).send(body));
  }
}
