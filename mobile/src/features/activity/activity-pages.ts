import type { Transaction } from '@family/core';

// A refresh would refetch every page that was scrolled through, one after another. Old rows seldom
// change, so a later page is reused from the cache while the first page's `historyVersion` stays
// the same.

export interface Page {
  items: Transaction[];
  nextCursor: string | null;
  historyVersion: string | null;
}

export type NextPage = ReturnType<typeof pageAfter>;

export const pageAfter = ({ items, nextCursor, historyVersion }: Page) =>
  nextCursor ? { cursor: nextCursor, afterId: items.at(-1)?.id, historyVersion } : null;

/** Rebuilds a page from the cached pages. Undefined if any of its rows may have changed. */
export function cachedPage(held: Page[], { afterId, historyVersion }: NonNullable<NextPage>) {
  const place = held.findIndex(({ items }) => items.some(({ id }) => id === afterId));
  const [above, page] = [held[place], held[place + 1]];
  if (!above || page?.historyVersion !== historyVersion) return undefined;
  const pushedDown = above.items.slice(above.items.findIndex(({ id }) => id === afterId) + 1);
  const items = [...pushedDown, ...page.items];
  return items.some(isUnfinished) ? undefined : { ...page, items };
}

const isUnfinished = ({ state, transfer, depositState }: Transaction) =>
  ['pending', 'processing', 'held'].includes(transfer?.state ?? depositState ?? state);
