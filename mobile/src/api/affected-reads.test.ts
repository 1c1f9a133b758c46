import { expect, test } from 'vitest';
import { isAffected } from './affected-reads';

const onHome = [
  'identity.me',
  'identity.terms',
  'accounts.get',
  'accounts.transactions',
  'jars.list',
  'plans.list',
  'rewards.get',
  'recipients.list',
];
const refetched = (about: string) =>
  onHome.filter((read) => isAffected([read.split('.'), {}], about));

test('a live message refetches only the reads that it can have changed', () => {
  expect(refetched('purchase')).toEqual(['identity.me', 'accounts.get', 'accounts.transactions']);
  expect(refetched('receiving_detail')).toEqual(['identity.me']);
});

test.each(['member', 'a subject from a newer server'])('%s refetches everything', (about) => {
  expect(refetched(about)).toEqual(onHome);
});
