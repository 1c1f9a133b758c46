import { fold } from '@family/core';
import type { Insertable } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import type { Tx } from '../platform/database';
import type { Book, Transactions } from '../platform/tables';
import { referenceOf } from './reference';
import { writeLedger } from './write-ledger';

/** A Transaction row. Given the `id` of one that is not yet posted, it takes that row's place. */
export type Row = Omit<
  Insertable<Transactions>,
  'id' | 'seq' | 'label' | 'reference' | 'postingId' | 'occurredAt'
> & {
  id?: string;
  /** What the row that it replaces has already moved, as a hold has. */
  alreadyCents?: number;
  /** What a search finds it by, besides its counterparty. */
  alsoKnownAs?: (string | null | undefined)[];
  /** What only its own user's search finds it by. */
  privatelyKnownAs?: (string | null)[];
  /** Facts that Activity puts into words, besides the row's own person, type, rail and state. */
  tags?: string[];
};

/** In order of time, so that new rows share the last pages of an index however large it is. */
export const newRowId = () => timeOrderedId();

export interface Posting {
  /** Names the cause. PostgreSQL refuses a second posting with the same key. */
  key: string;
  /** The customers' side: each row moves its account's balance by its amount. */
  rows: Row[];
  /** Our side. With the rows, it must sum to zero. */
  books: Partial<Record<Exclude<Book, 'customer'>, number>>;
  /** What it takes from a member's month. An approval records the limit that it was given under. */
  spend?: {
    membershipId: string;
    month: string;
    spentCents: number;
    roundingMicros?: number;
    limitCents?: number | null;
  };
  /** From when it counts toward rewards, if that is earlier than it is posted. */
  earnsFrom?: Date;
}

/**
 * The only code that changes a balance. It writes any number of postings in one statement, with
 * any `unposted` rows: those that are declined, held or unconfirmed, and move no money.
 * The caller holds each account's lock, and read `at` from the clock after taking it.
 */
export async function post(tx: Tx, ...given: Parameters<typeof postStatement>): Promise<void> {
  await postStatement(...given).execute(tx);
}

export function postStatement(at: Date, postings: Posting[], unposted: Row[] = []) {
  const heads = postings.map(({ key, spend }) => ({ key, ...spend }));
  const entries: object[] = [];
  // By id, because a hold can grow within one batch, and then its last row is the one to show.
  const shown = new Map<string, object>();

  function show({ id = newRowId(), ...row }: Row, key?: string): string {
    shown.set(id, { id, key, ...row, reference: referenceOf(row.refId), ...searchLabelOf(row) });
    return id;
  }

  for (const { key, rows, books, earnsFrom } of postings) {
    for (const [place, row] of rows.entries()) {
      const { accountId, amountCents, alreadyCents = 0 } = row;
      entries.push({
        key,
        book: 'customer',
        id: show(row, key),
        accountId,
        earnsFrom,
        cents: amountCents - alreadyCents,
        fee: place === 0 ? (books.fees ?? 0) : 0,
      });
    }
    for (const [book, cents] of Object.entries(books))
      if (cents) entries.push({ key, book, cents });
  }
  for (const row of unposted) show(row);

  return writeLedger(at, { heads, entries, rows: [...shown.values()] });
}

const folded = (texts: (string | null | undefined)[]) =>
  texts.map((text) => fold(text ?? '')).join(' ');

function searchLabelOf(row: Row) {
  const { userId, type, rail, state, counterparty, alsoKnownAs = [], privatelyKnownAs = [] } = row;
  const tags = [`user:${userId}`, `type:${type}`, `rail:${rail}`, ...(row.tags ?? [])];
  if (state === 'declined' || state === 'held') tags.push(`state:${state}`);
  // A reward's counterparty is its month, as `YYYY-MM`, which Activity shows by name.
  if (rail === 'rewards') tags.push(`month:${counterparty.slice(5)}`);
  return {
    words: rail === 'rewards' ? '' : folded([counterparty, ...alsoKnownAs]),
    privateWords: folded(privatelyKnownAs),
    tags,
  };
}

/** With the name, so that a saved recipient who is edited into someone else leaves their history behind. */
export const recipientTagOf = ({ id, name }: { id: string; name: string }) =>
  `recipient:${id}:${fold(name)}`;
