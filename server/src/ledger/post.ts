import { fold } from '@family/core';
import type { Insertable } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import type { Tx } from '../platform/database';
import type { Book, Transactions } from '../platform/tables';
import { referenceOf } from './reference';
import { writeLedger } from './write-ledger';

/** A row for Activity. If `id` is that of a row that is not yet posted, it replaces that row. */
export type Row = Omit<
  Insertable<Transactions>,
  'id' | 'seq' | 'label' | 'reference' | 'postingId' | 'occurredAt'
> & {
  id?: string;
  /** The amount by which the replaced row has already changed the balance, as a card hold has. */
  alreadyCents?: number;
  /** Other text that finds this row in a search, besides its counterparty. */
  alsoKnownAs?: (string | null | undefined)[];
  /** Text that finds this row only in its own user's searches, such as a private note. */
  privatelyKnownAs?: (string | null)[];
  /** Extra search tags. Tags for the row's user, type, rail and state are added automatically. */
  tags?: string[];
};

/** Row ids are ordered by time, so that inserts touch only the end of the index. */
export const newRowId = () => timeOrderedId();

export interface Posting {
  /**
   * An idempotency key, such as `send:<transfer id>`. PostgreSQL refuses a second posting with the
   * same key.
   */
  key: string;
  /** The customers' side: each row moves its account's balance by its amount. */
  rows: Row[];
  /** The amounts for our own internal accounts. Together with the rows they must sum to zero. */
  books: Partial<Record<Exclude<Book, 'customer'>, number>>;
  /**
   * The change to a member's monthly spending. An approval also records the limit that applied, for
   * the audit.
   */
  spend?: {
    membershipId: string;
    month: string;
    spentCents: number;
    roundingMicros?: number;
    limitCents?: number | null;
  };
  /** When the money starts to earn rewards, if that is earlier than the posting. */
  earnsFrom?: Date;
}

/**
 * The only code that changes a balance. It writes any number of postings in one statement.
 * `unposted` rows are declined, held or unconfirmed, and move no money. The caller must hold each
 * account's lock, and read `at` from the clock after taking it.
 */
export async function post(tx: Tx, ...given: Parameters<typeof postStatement>): Promise<void> {
  await postStatement(...given).execute(tx);
}

export function postStatement(at: Date, postings: Posting[], unposted: Row[] = []) {
  const heads = postings.map(({ key, spend }) => ({ key, ...spend }));
  const entries: object[] = [];
  // Keyed by id, because a hold can grow within one batch and only its last version is written.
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

/**
 * The search tag for a recipient. It includes the name, so that a recipient who is renamed to
 * someone else no longer matches old transfers.
 */
export const recipientTagOf = ({ id, name }: { id: string; name: string }) =>
  `recipient:${id}:${fold(name)}`;
