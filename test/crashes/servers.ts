import { build } from 'esbuild';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/**
 * A place for one server process, with a `url` only while that is listening. Loading the code takes
 * seconds, so each process's successor does it beforehand.
 */
export function serverOn(databaseUrl, options) {
  let current;
  let next = loadProcess(databaseUrl, options);

  const server = {
    url: undefined,
    async start() {
      [current, next] = [next, loadProcess(databaseUrl, options)];
      server.url = await current.listen();
    },
    async kill() {
      server.url = undefined;
      await current?.kill();
    },
    close: () => Promise.all([server.kill(), next.kill()]),
  };
  return server;
}

/** Compiles `server-process.ts` once, since every kill loads it again. Returns the file. */
export async function buildServerProcess() {
  const outfile = fileURLToPath(
    new URL('../../server/.crash-test/server-process.js', import.meta.url),
  );
  await build({
    absWorkingDir: fileURLToPath(new URL('../..', import.meta.url)),
    entryPoints: ['test/crashes/server-process.ts'],
    // The server finds its migrations one folder above its program.
    outfile,
    bundle: true,
    // These read files of their own.
    external: ['esbuild', 'fontkit', 'graphile-worker', 'pdfkit'],
    banner: {
      js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
    },
    mainFields: ['module', 'main'],
    minifyWhitespace: true,
    platform: 'node',
    format: 'esm',
  });
  return outfile;
}

function loadProcess(databaseUrl, { program, startedAt, onDeath }) {
  const child = fork(program, [databaseUrl, String(startedAt)], { execArgv: [] });
  const exited = once(child, 'exit').then(([code]) => {
    if (!child.killed) onDeath(new Error(`A server died by itself, with code ${code}`));
    return [];
  });
  const nextMessage = () => Promise.race([once(child, 'message'), exited]);
  const loaded = nextMessage();

  return {
    async listen() {
      await loaded;
      if (child.connected) child.send('start');
      const [url] = await nextMessage();
      return url;
    },
    kill() {
      child.kill('SIGKILL');
      return exited;
    },
  };
}
