import { audit, createLog, openPool, queryBuilder } from '@family/server';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { cutConnections } from '../support/cut-connections';
import { createTally, requireNone } from '../support/long-runs';
import { atOnce, inTurn } from '../support/outcomes';
import { partnerFaults } from '../support/partner-faults';
import { oneOf, untilNone } from './calls';
import { brokenPromises, serversOutOfService, unfinishedWork } from './checks';
import { startCluster } from './cluster';
import { buildServerProcess, serverOn } from './servers';
import { checkSocketsResume } from './sockets';
import { newFamily, spendPayday } from './traffic';

const FAMILIES = 3;
/** A new family takes the oldest one's place this often, before that one reaches its daily limit on sends. */
const FAILURES_PER_FAMILY = 25;

/** Has two servers take traffic while they and their database are killed, and throws at any violation. Returns the tally. */
export async function crash({
  kills,
  databaseKills,
  failovers,
  onFailure = (_name, _count) => {},
}) {
  const program = await buildServerProcess();
  const cluster = await startCluster();
  const db = queryBuilder(openPool(cluster.url, createLog('error'), 2));
  const end = new AbortController();
  const shared = { program, startedAt: Date.now(), onDeath: (error) => end.abort(error) };
  const servers = [serverOn(cluster.url, shared), serverOn(cluster.url, shared)];
  const trial = {
    db,
    cluster,
    servers,
    families: [],
    signal: end.signal,
    tally: createTally(),
    calm: false,
  };
  const { families } = trial;

  try {
    await Promise.all(servers.map((server) => server.start()));
    end.signal.throwIfAborted();
    families.push(...(await inTurn(FAMILIES, () => newFamily(servers[0].url))));
    await Promise.all([
      causeFailures(
        trial,
        spreadOut({ 'server kills': kills, 'database kills': databaseKills, failovers }),
        onFailure,
      ),
      atOnce(FAMILIES, async (place) => {
        while (!trial.calm) await spendPayday(trial, families.at(-1 - place));
      }),
    ]);

    await untilNone(trial, () => unfinishedWork(db));
    const promises = await Promise.all(families.map(brokenPromises.bind(null, db)));
    requireNone([await audit(db), await partnerFaults(db), ...promises].flat());
    await checkSocketsResume(trial, families[0].owner);
    return trial.tally;
  } finally {
    end.abort();
    await Promise.all([...servers.map((server) => server.close()), cluster.remove()]);
    await db.destroy();
  }
}

/** Lists each name so many times, evenly mixed. */
const spreadOut = (counts) =>
  Object.entries(counts)
    .flatMap(([name, length]) =>
      Array.from({ length }, (_, index) => ({ name, at: (index + 0.5) / length })),
    )
    .toSorted((a, b) => a.at - b.at)
    .map(({ name }) => name);

const failures = {
  async 'server kills'({ servers }, count) {
    const victim = servers[count % servers.length];
    await victim.kill();
    await victim.start();
  },
  'database kills': ({ cluster }) => cluster.crash(),
  failovers: ({ cluster }) => cluster.failOver(),
};

async function causeFailures(trial, names, onFailure) {
  const { db, servers, signal, tally } = trial;
  const pause = () => sleep(randomInt(50, 400), null, { signal });
  for (const [index, name] of names.entries()) {
    await pause();
    await cutConnections(db, oneOf([0.3, 1]));
    tally.count('cuts of database connections');
    await pause();
    await failures[name](trial, index);
    tally.count(name);
    onFailure(name, tally.counts[name]);
    await untilNone(trial, () => serversOutOfService(servers, trial.families[0].owner));
    if (index % FAILURES_PER_FAMILY === FAILURES_PER_FAMILY - 1)
      trial.families.push(await newFamily(servers[0].url));
  }
  trial.calm = true;
}
