import type { Transaction } from '@family/core';

// A refresh reads a list's pages again one after another, however many were scrolled through.
// Old rows seldom change, so only the first page and those that may have changed go to the server.

export interface Page {
  items: Transaction[];
  nextCursor: string | null;
}

export type NextPage = ReturnType<typeof pageAfter>;

export function pageAfter({ items, nextCursor }: Page, above: Page[]) {
  if (!nextCursor) return null;
  const reversals = above.flatMap((page) => page.items.filter(({ type }) => type === 'reversal'));
  return {
    cursor: nextCursor,
    afterId: items.at(-1)?.id,
    reversed: reversals.map(({ refId }) => refId),
  };
}

/** That page, from those already held, unless one of its rows may have changed since. */
export function heldPage(held: Page[], { afterId, reversed }: NonNullable<NextPage>) {
  const place = held.findIndex(({ items }) => items.some(({ id }) => id === afterId));
  const [above, page] = [held[place], held[place + 1]];
  if (!above || !page) return undefined;

  const pushedDown = above.items.slice(above.items.findIndex(({ id }) => id === afterId) + 1);
  const items = [...pushedDown, ...page.items];
  return items.some((row) => mayHaveChanged(row, reversed)) ? undefined : { ...page, items };
}

function mayHaveChanged({ state, transfer, refId }: Transaction, reversed: string[]): boolean {
  if (transfer?.state === 'completed') return reversed.includes(refId);
  return ['pending', 'processing', 'held'].includes(transfer?.state ?? state);
}
