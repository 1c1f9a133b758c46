import {
  declineNotices,
  describeNotice,
  isSentBy,
  screenOfNotice,
  topicOfNotice,
} from '@family/core';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../platform/database';
import { enqueue } from '../../platform/jobs';
import { wordsFor, type Words } from '../../platform/words';
import type { Services } from '../../services';

type NoticeKey = { userId: string; id: number };

declare global {
  namespace GraphileWorker {
    interface Tasks {
      deliverNotices: { notices: NoticeKey[] };
      forgetGoneDevices: { sessionByTicket: Record<string, string> };
    }
  }
}

/** How long the push service can take to report whether a message was delivered. */
const RECEIPT_DELAY_MINUTES = 15;

/** Whether the member had a decline of this kind in the last hour. If so, we send no email. */
const continuesRunOfDeclines = sql<boolean>`notifications.kind = any(${declineNotices}) and exists (
  select from (
    select * from notifications as earlier
    where earlier.user_id = notifications.user_id and earlier.id < notifications.id
    order by earlier.id desc limit 20
  ) as earlier
  where earlier.kind = notifications.kind
    and earlier.names_user_id is not distinct from notifications.names_user_id
    and earlier.created_at > notifications.created_at - interval '1 hour'
)`;

const among = (keys: NoticeKey[]) =>
  sql<boolean>`(notifications.user_id, notifications.id) in (
    select * from unnest(${keys.map(({ userId }) => userId)}::uuid[], ${keys.map(({ id }) => id)}::bigint[])
  )`;

const read = (db: Database, keys: NoticeKey[]) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .selectAll('notifications')
    .select(['email', 'noticeChoices', 'language', 'locale', continuesRunOfDeclines.as('isRepeat')])
    .select(
      sql<{ sessionId: string; token: string }[] | null>`(
      select json_agg(json_build_object('sessionId', id, 'token', push_token))
      from sessions where user_id = users.id and push_token is not null
    )`.as('phones'),
    )
    .where(among(keys))
    .orderBy('notifications.id');

type StoredNotice = InferResult<ReturnType<typeof read>>[number];

/** Sends notifications by push and email. Each is tracked apart, so one can fail on its own. */
export async function deliverNotices(
  services: Services,
  { notices }: { notices: NoticeKey[] },
): Promise<void> {
  const stored = await read(services.db, notices).execute();
  for (const outcome of await Promise.allSettled([
    pushAll(services, stored),
    mailAll(services, stored),
  ])) {
    if (outcome.status === 'rejected') throw outcome.reason;
  }
}

export type NoticeToMail = Pick<StoredNotice, 'kind' | 'values' | 'aboutId' | 'accountId'>;

export function noticeAsMail(notice: NoticeToMail, { t }: Words, appUrl: string) {
  const { subject, text } = describeNotice(t, notice);
  // The link names the account, for people who are on several.
  const query = notice.accountId ? `?account=${notice.accountId}` : '';
  return {
    subject,
    text: `${text}\n\n${appUrl}${screenOfNotice(notice.kind, notice.aboutId)}${query}`,
  };
}

async function mailAll({ db, mail, settings }: Services, notices: StoredNotice[]) {
  const failures = [];
  for (const notice of notices) {
    if (notice.mailed || notice.isRepeat || !isSentBy('email', notice.kind, notice.noticeChoices))
      continue;
    const message = noticeAsMail(notice, wordsFor(notice), settings.appUrl);
    try {
      for (const to of [notice.values.formerEmail ?? [], notice.email].flat())
        await mail.send({ to, ...message });
      await db
        .updateTable('notifications')
        .set({ mailed: true })
        .where(among([notice]))
        .execute();
    } catch (error) {
      // Keep going, so that one bad address does not block other people's email.
      failures.push(error);
    }
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some notices were not mailed');
}

async function pushAll({ db, push }: Services, notices: StoredNotice[]) {
  const wanted = notices
    .filter(({ pushed, kind, noticeChoices }) => !pushed && isSentBy('push', kind, noticeChoices))
    .flatMap((notice) => notice.phones?.map((phone) => ({ ...notice, ...phone })) ?? []);
  if (wanted.length === 0) return;

  const outcomes = await push.send(
    wanted.map((notice) => {
      const { subject, text } = describeNotice(wordsFor(notice).t, notice);
      const data = {
        path: screenOfNotice(notice.kind, notice.aboutId),
        accountId: notice.accountId,
      };
      return {
        token: notice.token,
        title: subject,
        body: text,
        channelId: topicOfNotice(notice.kind),
        data,
      };
    }),
  );

  const sessionByTicket: Record<string, string> = {};
  const gone: string[] = [];
  for (const [index, { sessionId }] of wanted.entries()) {
    const outcome = outcomes[index];
    if (outcome === 'gone') gone.push(sessionId);
    if (typeof outcome === 'object') sessionByTicket[outcome.ticket] = sessionId;
  }
  await db.transaction().execute(async (tx) => {
    await forgetTokens(tx, gone);
    await tx.updateTable('notifications').set({ pushed: true }).where(among(wanted)).execute();
    await enqueue(tx, 'forgetGoneDevices', { sessionByTicket }, RECEIPT_DELAY_MINUTES);
  });
}

export async function forgetGoneDevices(
  { db, push }: Services,
  { sessionByTicket }: GraphileWorker.Tasks['forgetGoneDevices'],
) {
  const gone = await push.findGone(Object.keys(sessionByTicket));
  await forgetTokens(
    db,
    gone.flatMap((ticket) => sessionByTicket[ticket] ?? []),
  );
}

async function forgetTokens(db: Database, sessionIds: string[]) {
  if (sessionIds.length > 0)
    await db
      .updateTable('sessions')
      .set({ pushToken: null })
      .where('id', 'in', sessionIds)
      .execute();
}
