import {
  categories,
  depositRails,
  institutionNames,
  languages,
  normalizeForSearch,
  payoutRails,
  reversedTransferStates,
  searchWords,
} from '@family/core';
import type { Database } from '../../platform/database';
import { wordsFor, type Words } from '../../platform/words';
import { payerNamesOf } from './notes';
import { recipientTagOf } from './search-label';

// Activity shows words that no row stores, such as "Rewards", "GCash" or a member's name. Rows have
// tags for these facts instead, and each search word is translated into the tags that it matches.

/** The tags that a search word matches, and the senders that the reader has given that name. */
export type MeaningFinder = (word: string) => { tags: string[]; senders: string[] };

/** Shorter search words must match exactly, or "Car" for Carlos would find card purchases. */
const SHORTEST_PREFIX = 4;

function phrasesByTag({ t, day }: Words): [tag: string, ...phrases: string[]][] {
  const months = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
  return [
    ['rail:card', t('card.title')],
    ['rail:rewards', t('rewards.title'), t('statement.types.reward')],
    ['rail:support', t('help.credit')],
    ['rail:correction', t('activity.correction')],
    ['rail:remainder', t('leaving.setAside')],
    ['type:jar', t('jars.title'), t('jars.moved.in'), t('jars.moved.out')],
    ['type:card', t('statement.types.card')],
    ['type:send', t('activity.types.send'), t('statement.types.send'), t('transfer.title')],
    ['type:receive', t('activity.types.receive'), t('statement.types.receive')],
    ['type:fee', t('activity.fee')],
    [
      'type:reversal',
      t('statement.types.reversal'),
      t('activity.moneyBack'),
      t('activity.undone.refunded'),
      t('activity.depositStates.reversed'),
      ...reversedTransferStates.map((state) => t(`transfer.states.${state}`)),
    ],
    ['state:declined', t('activity.declined')],
    ['state:held', t('activity.depositStates.held')],
    ['state:cancelled', t('transfer.states.cancelled')],
    ...[...depositRails, ...payoutRails].map((rail): [string, string] => [
      `rail:${rail}`,
      t(`rails.${rail}`),
    ]),
    ...categories.map((category): [string, string] => [
      `category:${category}`,
      t(`categories.${category}`),
    ]),
    ...months.map((month): [string, string] => [
      `month:${month}`,
      day(`2000-${month}-01`, { month: 'long' }),
    ]),
    ...Array.from(institutionNames, ([code, name]): [string, string] => [
      `institution:${code}`,
      name,
    ]),
  ];
}

const vocabulary = languages
  .flatMap((language) => phrasesByTag(wordsFor({ language, locale: language })))
  .map(([tag, ...phrases]) => ({ tag, words: phrases.flatMap(searchWords) }));

/** The tags of the transfers to a member, if the owner has linked a recipient to her. */
export async function tagsOfLinkedRecipient(
  db: Database,
  member: { accountId: string; userId: string },
) {
  const link = await db
    .selectFrom('memberships')
    .select(['linkedRecipientId', 'linkedNames'])
    .where((eb) => eb.and(member))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  const id = link?.linkedRecipientId;
  return id ? link.linkedNames.map((name) => recipientTagOf({ id, name })) : undefined;
}

/** Builds a function that finds a word's meanings, using the current names of recipients, members and payers. */
export async function readMeanings(
  db: Database,
  { accountId, userId }: { accountId: string; userId: string },
): Promise<MeaningFinder> {
  const [payers, others, recipients] = await Promise.all([
    payerNamesOf(db, userId),
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'nickname', 'legalName'])
      .where('accountId', '=', accountId)
      .where('userId', '<>', userId)
      .execute(),
    db
      .selectFrom('recipients')
      .select(['id', 'name', 'nickname'])
      .where('ownerId', '=', userId)
      .where('nickname', 'is not', null)
      .execute(),
  ]);
  const names = [
    ...others.map((other) => ({
      tag: `user:${other.userId}`,
      texts: [other.nickname, other.legalName],
    })),
    ...recipients.map((recipient) => ({
      tag: recipientTagOf(recipient),
      texts: [recipient.nickname],
    })),
  ];

  return (word) => {
    const isNamedBy = (known: string) =>
      word.length < SHORTEST_PREFIX ? known === word : known.startsWith(word);
    const found = [
      ...vocabulary.filter(({ words }) => words.some(isNamedBy)),
      ...names.filter(({ texts }) =>
        texts.some((text) => normalizeForSearch(text ?? '').includes(word)),
      ),
    ];
    return {
      tags: [...new Set(found.map(({ tag }) => tag))],
      senders: payers
        .filter(({ name }) => normalizeForSearch(name).includes(word))
        .map(({ sender }) => normalizeForSearch(sender)),
    };
  };
}
