import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { patiently } from './live-socket';
import { inbox } from './signing-in';

const untilNone = ({ services }, query) =>
  vi.waitFor(async () => expect((await query.execute(services.db)).rows).toEqual([]), patiently);

/** Waits until every job that is due has been done, or has failed. */
export const jobsTried = (world) =>
  untilNone(
    world,
    sql`select id from graphile_worker.jobs where run_at <= now() and last_error is null`,
  );

/** Has the failed jobs done now. The queue backs off on the database's clock, which a test cannot move. */
export const jobsRetried = (world) =>
  untilNone(
    world,
    sql`select id, (select count(*) from graphile_worker.reschedule_jobs(array[id], run_at => now()))
      from graphile_worker.jobs where last_error is not null`,
  );

/** Gives someone's device a push token. Its result reads what they have been told since, by each channel. */
export async function watchNotices({ world, url }, who) {
  const pushToken = `ExponentPushToken[${randomUUID()}]`;
  const read = async () => {
    await jobsTried(world);
    const { email } = await who.get('/v1/me');
    return {
      email,
      inApp: (await who.get('/v1/notifications')).items.toReversed(),
      mails: (await inbox(url, email)).filter(({ subject }) => !/ code is /.test(subject)),
    };
  };
  const before = await read();
  await who.put('/v1/sessions/current/push-token', { pushToken });

  return async () => {
    const { email, inApp, mails } = await read();
    return {
      inApp: inApp.slice(before.inApp.length),
      mails: mails.toReversed().slice(email === before.email ? before.mails.length : 0),
      pushes: await pushesTo(world, pushToken),
    };
  };
}

export const pushesTo = (world, token) =>
  world.outside.store
    .selectFrom('outside.pushes')
    .select(['title', 'body', 'data'])
    .where('token', '=', token)
    .orderBy('id')
    .execute();
