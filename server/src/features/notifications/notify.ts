import { topicOfNotice, type LiveSubject, type NoticeKind, type NoticeValues } from '@family/core';
import { sql, type RawBuilder } from 'kysely';
import { publishStatement } from '../../platform/channel';
import type { Tx } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import type { Services } from '../../services';

export interface Notice extends NoticeValues {
  kind: NoticeKind;
  at: Date;
  /** The user to notify. It defaults to the change's `userId`. */
  to?: string;
  /** The user named in the text, so it is erased with them. By default, the change's `userId`. */
  names?: string;
  /** The account to open on a tap, for a change that has no `accountId` because it is private. */
  opens?: string;
}

export interface Change {
  about: LiveSubject;
  id: string;
  userId: string;
  /** If set, the change also reaches the account's members who may see that user's activity. */
  accountId?: string;
  notices?: Notice[];
}

/**
 * Publishes changes to open apps, and stores their notifications for the inbox, push and email.
 * Everything takes effect only if `tx` commits, and no outside service is called before then.
 */
export async function notify(tx: Tx, ...changes: Change[]): Promise<void> {
  await notifyStatement(changes).execute(tx);
}

/** The SQL for `notify`. With `pooled`, notifications wait briefly to share one delivery job. */
export function notifyStatement(changes: Change[], { pooled = false } = {}) {
  const notices = changes.flatMap(({ id, userId, accountId, notices: own = [] }) =>
    own.map(({ kind, at, to = userId, names = userId, opens = accountId, ...values }) => ({
      to,
      kind,
      topic: topicOfNotice(kind),
      values,
      id,
      accountId: opens,
      names: names === to ? null : names,
      at,
    })),
  );
  const published = publishStatement(
    changes.map(({ about, id, userId, accountId }) => ({ about, id, userId, accountId })),
  );
  if (notices.length === 0) return published;

  const handedOn = pooled
    ? sql`insert into pooled_notices select json_agg(written) from written having count(*) > 0 returning 1`
    : sql`select ${deliveryJob(sql`json_agg(written)`)} from written having count(*) > 0`;
  return sql`
    with written as (
      insert into notifications (user_id, kind, "values", about_id, account_id, names_user_id, created_at, muted)
      select "to", kind, "values", given.id, "accountId", names, at, topic = any(muted_topics)
      from json_to_recordset(${JSON.stringify(notices)}) as given (
        "to" uuid, kind text, topic text, "values" jsonb, id uuid, "accountId" uuid, names uuid, at timestamptz
      )
      join users on users.id = "to"
      -- A notification about an account goes only to its current members.
      where not erased and ("accountId" is null or (
        select true from memberships where user_id = "to" and account_id = "accountId" and state = 'active'
      ))
      returning user_id as "userId", id
    ), handed_on as (${handedOn})
    select (${published}), (select count(*) from handed_on) ${prepared}`;
}

const deliveryJob = (notices: RawBuilder<unknown>) =>
  sql`graphile_worker.add_job('deliverNotices', json_build_object('notices', ${notices}))`;

/** The most messages that the push service accepts in one call. */
const NOTICES_PER_JOB = 100;

export async function enqueuePooledNotices({ db }: Services): Promise<void> {
  await sql`
    with taken as (delete from pooled_notices returning notices)
    select (${deliveryJob(sql`json_agg(notice)`)}).id from (
      select notice, (row_number() over () - 1) / ${NOTICES_PER_JOB} as job
      from taken, json_array_elements(notices) as notice
    ) as numbered group by job order by job`.execute(db);
}
