import type { contract, LiveSubject } from '@family/core';
import type { QueryKey } from '@tanstack/react-query';

type Contract = typeof contract;
/** A group of routes, such as `accounts`, or one route, such as `accounts.get`. */
type Read = {
  [Group in keyof Contract]: Group | `${Group}.${keyof Contract[Group] & string}`;
}[keyof Contract];

/** Any change can come with a notification, and `me` says whether one is unread. */
const inbox: Read[] = ['identity.me', 'notifications.list'];
const money: Read[] = [
  'accounts',
  'family.list',
  'limitRequests',
  'transfers.maximum',
  'documents',
  'leaving',
];

/** The other subjects can change who may see what, so they affect every read. */
const readsBySubject: Partial<Record<string, Read[]>> = {
  purchase: [...money, 'cards', 'cases'],
  deposit: [...money, 'banks', 'receiving', 'plans', 'cases', 'transfers.get'],
  transfer: [...money, 'transfers', 'recipients', 'plans', 'cases'],
  jar: [...money, 'jars', 'plans'],
  reward: [...money, 'rewards'],
  balance: money,
  card: [...money, 'cards'],
  recipient: ['recipients', 'accounts', 'family.list', 'transfers', 'plans', 'banks', 'documents'],
  bank: ['banks', 'accounts', 'recipients'],
  receiving_detail: ['receiving'],
  plan: ['plans', 'recipients', 'jars'],
  rate: ['rates', 'jars', 'plans', 'accounts.get', 'family.list'],
  case: ['cases', 'accounts', 'leaving'],
} satisfies Partial<Record<LiveSubject, Read[]>>;

/** Whether a live message about this subject can have changed a query's data. */
export function isAffected([route]: QueryKey, about: string): boolean {
  const reads = readsBySubject[about];
  if (!reads) return true;
  return (
    Array.isArray(route) &&
    [...inbox, ...reads].some((read) => read === route[0] || read === route.join('.'))
  );
}
