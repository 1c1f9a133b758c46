import { MAX_JARS, refuse, type JarFields } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import { refuseIfStale } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import { notify } from '../notifications/notify';
import { jarById, jarRows, showJar, versionOfJar, withOwnJar, type JarRow } from './jar-rows';

const detailsOf = ({ name, goal, goalOn }: JarFields) => ({
  name,
  goal,
  goalOn: (goal && goalOn) ?? null,
});

function requireFreeName(others: JarRow[], name: string): void {
  if (others.some((other) => other.name.toLowerCase() === name.toLowerCase()))
    refuse({ code: 'invalid_input', fields: { name: 'jar_name_taken' } });
}

/** Makes a jar. If an identical one exists, as after a retry, returns that one. */
export function createJar(
  { db, clock }: Services,
  actor: Actor,
  { accountId, ...fields }: JarFields & { accountId: string },
) {
  const details = detailsOf(fields);
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    await requireAccess(tx, actor, accountId, 'manage');
    const known = await jarRows(tx).where('accountId', '=', accountId).execute();
    const same = known.find((jar) => versionOfJar(jar) === versionOfJar(details));
    if (same) return showJar(same, clock.now());

    await refuseIfDeletionRequested(tx, actor.userId);
    requireFreeName(known, details.name);
    if (known.length >= MAX_JARS) refuse({ code: 'too_many_jars', most: MAX_JARS });
    const { id } = await tx
      .insertInto('jars')
      .values({ accountId, ...details })
      .returning('id')
      .executeTakeFirstOrThrow();
    await notify(tx, { about: 'jar', id, accountId, userId: actor.userId });
    return showJar(await jarById(tx, id), clock.now());
  });
}

export function editJar(
  services: Services,
  actor: Actor,
  { id, version, ...fields }: JarFields & { id: string; version?: string },
) {
  const details = detailsOf(fields);
  return withOwnJar(services, actor, id, async (tx, jar) => {
    refuseIfStale({ seen: version, stored: versionOfJar(jar), wanted: versionOfJar(details) });
    requireFreeName(
      await jarRows(tx).where('accountId', '=', jar.accountId).where('id', '<>', id).execute(),
      details.name,
    );
    await tx.updateTable('jars').set(details).where('id', '=', id).execute();
    return showJar({ ...jar, ...details }, services.clock.now());
  });
}

export const deleteJar = (services: Services, actor: Actor, { id }: { id: string }) =>
  withOwnJar(services, actor, id, async (tx, jar) => {
    if (jar.balanceCents > 0) refuse('jar_not_empty');
    await tx.deleteFrom('jars').where('id', '=', id).execute();
  });
