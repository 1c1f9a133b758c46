import { fork } from 'node:child_process';
import { once } from 'node:events';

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

function loadProcess(databaseUrl, { startedAt, onDeath }) {
  const child = fork(
    new URL('server-process.ts', import.meta.url),
    [databaseUrl, String(startedAt)],
    {
      execArgv: ['--import', 'tsx'],
    },
  );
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
