import {
  jarMoveRefusal,
  refuse,
  type JarDirection,
  type JarMove,
  type PlannedSaving,
} from '@family/core';
import { randomUUID } from 'node:crypto';
import type { Locked, LockedAccount } from '../../ledger/locks';
import { isPosted } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { newRowId, postTransactions, type PostingWithRows } from '../activity/post-transactions';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import { notify, type Change } from '../notifications/notify';
import { jarById, jarRows, showJar, withOwnJar, type JarRow } from './jar-rows';

/** Moves cents into a jar, or with negative cents, out of it. Activity shows it as a change to the balance. */
function jarPosting(
  jar: Locked<JarRow>,
  { key, userId, cents }: { key: string; userId: string; cents: number },
): PostingWithRows {
  const { account, accountId } = jar;
  const id = newRowId();
  return {
    kind: 'jar',
    key,
    account,
    jarId: jar.id,
    rows: [
      {
        id,
        refId: id,
        accountId,
        userId,
        type: 'jar',
        rail: 'jar',
        counterparty: jar.name,
        amountCents: -cents,
        state: 'posted',
      },
    ],
    entries: { jar: cents },
  };
}

const moveMoney =
  (direction: JarDirection) =>
  (services: Services, actor: Actor, { id, moveId, amountCents }: JarMove) =>
    withOwnJar(services, actor, id, async (tx, jar) => {
      const now = services.clock.now();
      const key = `jar:${jar.accountId}:${moveId}`;
      if (await isPosted(tx, key)) return showJar(jar, now);

      if (direction === 'in') await refuseIfDeletionRequested(tx, actor.userId);
      const account = await tx
        .selectFrom('accounts')
        .select(['status', 'balanceCents'])
        .where('id', '=', jar.accountId)
        .executeTakeFirstOrThrow();
      const refusal = jarMoveRefusal(
        { direction, amountCents },
        { ...account, jarCents: jar.balanceCents },
      );
      if (refusal) refuse(refusal);

      const cents = direction === 'in' ? amountCents : -amountCents;
      await postTransactions(tx, now, [jarPosting(jar, { key, userId: actor.userId, cents })]);
      return showJar(await jarById(tx, id), now);
    });

export const moveIntoJar = moveMoney('in');
export const moveOutOfJar = moveMoney('out');

/** Puts a plan's savings into their jars. The caller has checked that the balance covers them. */
export async function fillJars(
  tx: Tx,
  account: LockedAccount,
  savings: PlannedSaving[],
  { userId, occurrenceId, now }: { userId: string; occurrenceId: string; now: Date },
): Promise<void> {
  const postings = [];
  for (const { jarId, amountCents: cents } of savings) {
    const key = `jar:${account.id}:${occurrenceId}:${jarId}`;
    postings.push(jarPosting({ ...(await jarById(tx, jarId)), account }, { key, userId, cents }));
  }
  await postAndAnnounce(tx, postings, { userId, now });
}

/** Moves all of an account's savings back to its balance, as it closes. */
export async function emptyJars(
  tx: Tx,
  account: LockedAccount,
  { userId, now }: { userId: string; now: Date },
): Promise<void> {
  const all = await jarRows(tx).where('accountId', '=', account.id).execute();
  const postings = all
    .filter(({ balanceCents }) => balanceCents > 0)
    .map((jar) =>
      jarPosting(
        { ...jar, account },
        { key: `jar:${account.id}:${randomUUID()}`, userId, cents: -jar.balanceCents },
      ),
    );
  await postAndAnnounce(tx, postings, { userId, now });
}

async function postAndAnnounce(
  tx: Tx,
  postings: PostingWithRows[],
  { userId, now }: { userId: string; now: Date },
) {
  await postTransactions(tx, now, postings);
  await notify(
    tx,
    ...postings.flatMap(({ jarId: id, account }): Change[] =>
      id ? [{ about: 'jar', id, accountId: account.id, userId }] : [],
    ),
  );
}
