import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { audit, createLog, openPool, queryBuilder } from '@family/server';
import { cutConnections } from '../support/cut-connections';
import { createTally, requireNone } from '../support/long-runs';
import { inTurn } from '../support/outcomes';
import { partnerFaults } from '../support/partner-faults';
import { throwawayDatabase } from '../support/test-world';
import { oneOf, untilNone } from './calls';
import { brokenPromises, unfinishedWork } from './checks';
import { serverOn } from './servers';
import { checkSocketsResume } from './sockets';
import { newFamily, spendPayday } from './traffic';

const FAMILIES = 3;
const CUTS_PER_KILL = 2;

/** Has two servers take traffic while they are killed, and throws at any violation. Returns the tally. */
export async function crash({ kills, onKill = (_count) => {} }) {
  const database = await throwawayDatabase();
  const db = queryBuilder(openPool(database.url, createLog('error'), 2));
  const end = new AbortController();
  const shared = { startedAt: Date.now(), onDeath: (error) => end.abort(error) };
  const servers = [serverOn(database.url, shared), serverOn(database.url, shared)];
  const trial = { db, servers, signal: end.signal, tally: createTally(), calm: false };

  try {
    await Promise.all(servers.map((server) => server.start()));
    end.signal.throwIfAborted();
    const families = await inTurn(FAMILIES, () => newFamily(servers[0].url));
    await Promise.all([
      wreck(trial, kills, onKill),
      ...families.map((family) => keepSpending(trial, family)),
    ]);

    await untilNone(trial, () => unfinishedWork(db));
    const promises = await inTurn(FAMILIES, (index) => brokenPromises(db, families[index]));
    requireNone([await audit(db), await partnerFaults(db), ...promises].flat());
    await checkSocketsResume(trial, families[0].owner);
    return trial.tally;
  } finally {
    end.abort();
    await Promise.all([...servers.map((server) => server.close()), db.destroy()]);
    await database.drop();
  }
}

async function keepSpending(trial, family) {
  while (!trial.calm) await spendPayday(trial, family);
}

async function wreck(trial, kills, onKill) {
  const { db, servers, signal, tally } = trial;
  const pause = () => sleep(randomInt(100, 600), null, { signal });

  for (let count = 1; count <= kills; count += 1) {
    await inTurn(CUTS_PER_KILL, async () => {
      await pause();
      await cutConnections(db, oneOf([0.3, 1]));
      tally.count('cuts of database connections');
    });
    await pause();
    const victim = servers[count % servers.length];
    await victim.kill();
    tally.count('kills');
    onKill(count);
    signal.throwIfAborted();
    await victim.start();
  }
  trial.calm = true;
}
