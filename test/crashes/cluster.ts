import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, chown, mkdtemp, rename, rm, symlink } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { runProgram, startProgram } from '../support/postgres-programs';

const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
/** PostgreSQL refuses to run as root. */
const owner =
  process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;

const urlOf = (socketFolder) => `postgres://postgres@localhost:5432/postgres?host=${socketFolder}`;

async function ask(node, query) {
  const client = new Client(urlOf(node.folder)).on('error', () => {});
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}

async function until(what, isSo) {
  for (const deadline = Date.now() + 60_000; !(await isSo().catch(() => false)); await sleep(50))
    if (Date.now() > deadline) throw new Error(`PostgreSQL never ${what}`);
}

const isRunning = ({ child }) => child?.exitCode === null && child.signalCode === null;

/** A killed server cannot start again until the last of its old processes has gone, so this keeps trying. */
const start = (node) =>
  until('started', async () => {
    if (!isRunning(node))
      node.child = startProgram('postgres', ['-D', node.folder, '-k', node.folder, '-p', '5432'], {
        ...owner,
        cwd: node.folder,
        stdio: 'ignore',
      });
    return ask(node, 'select');
  });

/**
 * Sends SIGKILL to the server and to each of its processes. The server is stopped first, so that it starts no more:
 * a survivor could wait for ever on a dead process's lock, and PostgreSQL will not start while one remains.
 */
async function kill({ child }) {
  const exited = once(child, 'exit');
  child.kill('SIGSTOP');
  try {
    execFileSync('pkill', ['-KILL', '-P', String(child.pid)]);
  } finally {
    child.kill('SIGKILL');
  }
  await exited;
}

/**
 * A primary and its synchronous standby, in a temporary folder. They listen only on sockets there. The address is
 * a link to the primary's, which a failover moves as it would a DNS name.
 */
export async function startCluster() {
  // A socket's path must be short, and on macOS the usual temporary folder's is not.
  const root = await mkdtemp('/tmp/family-crash-');
  if (owner) await chown(root, owner.uid, owner.gid);
  const run = (name, args) => runProgram(name, args, { ...owner, cwd: root });
  let made = 0;
  const newNode = () => ({ folder: `${root}/${(made += 1)}`, child: undefined });
  let [primary, standby] = [newNode(), newNode()];

  async function takeOver() {
    await symlink(primary.folder, `${root}/next`);
    await rename(`${root}/next`, `${root}/primary`);
    await run('pg_basebackup', [
      '-d',
      urlOf(primary.folder),
      '-D',
      standby.folder,
      '--write-recovery-conf',
      '--checkpoint=fast',
      '--no-sync',
      '--no-manifest',
    ]);
    await rm(`${standby.folder}/.s.PGSQL.5432.lock`);
    await start(standby);
    await untilReplicated();
  }
  const untilReplicated = () =>
    until(
      'had a standby',
      async () =>
        (
          await ask(
            primary,
            `select from pg_stat_replication where sync_state = 'sync' and state = 'streaming'`,
          )
        ).length,
    );

  async function create() {
    await run('initdb', [
      '-D',
      primary.folder,
      '--username=postgres',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ]);
    await appendFile(
      `${primary.folder}/postgresql.conf`,
      `listen_addresses = ''\nsynchronous_standby_names = '*'\nwal_keep_size = 64MB\nwal_retrieve_retry_interval = 100ms\n`,
    );
    await start(primary);
    await takeOver();
  }

  async function remove() {
    await Promise.all(
      [primary, standby]
        .filter(isRunning)
        .map(({ child }) => child.kill('SIGQUIT') && once(child, 'exit')),
    );
    await rm(root, { recursive: true });
  }

  await create().catch((error) => remove().then(() => Promise.reject(error)));
  return {
    remove,
    url: urlOf(`${root}/primary`),
    async crash() {
      await kill(primary);
      await start(primary);
      await untilReplicated();
    },
    /** The old primary's disk is lost. Commits wait until the new one has a standby of its own. */
    async failOver() {
      await kill(primary);
      await rm(primary.folder, { recursive: true, maxRetries: 5 });
      [primary, standby] = [standby, newNode()];
      await ask(primary, 'select pg_promote()');
      await takeOver();
    },
  };
}
