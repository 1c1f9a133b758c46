import { normalizeForSearch, type Category } from '@family/core';
import type { Transactions } from '../../platform/tables';

/** The text and tags by which a search finds a row, besides its counterparty. */
export interface SearchTerms {
  alsoKnownAs?: (string | null | undefined)[];
  /** Text that finds the row only in its own user's searches, such as a recipient's nickname. */
  privatelyKnownAs?: (string | null)[];
  /** Extra tags. Tags for the row's user, type, rail and state are added automatically. */
  tags?: string[];
}

const folded = (texts: (string | null | undefined)[]) =>
  texts.map((text) => normalizeForSearch(text ?? '')).join(' ');

export function searchLabelOf(
  row: SearchTerms &
    Pick<Transactions, 'userId' | 'type' | 'rail' | 'state' | 'counterparty'> & {
      category?: Category | null;
    },
) {
  const { userId, type, rail, state, counterparty, alsoKnownAs = [], privatelyKnownAs = [] } = row;
  const tags = [`user:${userId}`, `type:${type}`, `rail:${rail}`, ...(row.tags ?? [])];
  if (state === 'declined' || state === 'held') tags.push(`state:${state}`);
  if (row.category && row.category !== 'other') tags.push(`category:${row.category}`);
  // A reward's counterparty is its month, as `YYYY-MM`, which Activity shows by name.
  if (rail === 'rewards') tags.push(`month:${counterparty.slice(5)}`);
  return {
    words: rail === 'rewards' ? '' : folded([counterparty, ...alsoKnownAs]),
    privateWords: folded(privatelyKnownAs),
    tags,
  };
}

/** A recipient's search tag. It includes the name, so old transfers do not match a new name. */
export const recipientTagOf = ({ id, name }: { id: string; name: string }) =>
  `recipient:${id}:${normalizeForSearch(name)}`;
