import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { confirmation } from '../partners/grid/people';
import { outcome } from '../support/outcomes';
import { startSystem } from './system';

const { grid, applicant, approve, person, personWith, signIn, advance } = await startSystem();

test("each of Grid's agreements for a person is listed with its own link, beside ours, and none is accepted at first", async () => {
  const newcomer = await signIn('newcomer@example.com');
  const { items } = await newcomer.get('/v1/agreements');
  expect(items.map(({ party, kind, acceptedAt }) => [party, kind, acceptedAt])).toEqual([
    ['Test Provider', 'terms', null],
    ['Test Provider', 'privacy', null],
    ['Test Bank', 'card', null],
    ['Lightspark', 'terms', null],
    ['Lightspark', 'electronic_records', null],
    ['Lightspark', 'privacy', null],
    ['Lead Bank', 'electronic_records', null],
    ['Lead Bank', 'account', null],
    ['Lead Bank', 'privacy', null],
  ]);
  expect(new Set(items.map(({ url }) => url)).size).toBe(9);
});

test('Grid gets one consent for each, with the time and address of the acceptance', async () => {
  const maria = await applicant();
  const [{ acceptedAt }] = (await maria.get('/v1/agreements')).items;
  await advance(600);
  await maria.acceptAgreements();
  await approve(maria);

  const consents = grid.customerOf(maria.userId).agreementConsents;
  expect(consents).toHaveLength(6);
  for (const consent of consents)
    expect(consent).toMatchObject({ termsVersion: 'v7', acceptedAt, ipAddress: '127.0.0.1' });
});

test('no consent is made up for someone who has given none', async () => {
  const newcomer = await signIn('hasty@example.com');
  expect(outcome(await newcomer.try('POST', '/v1/identity', sampleIdentity))).toBe(
    'agreements_needed',
  );
});

test('a card cannot be ordered until its agreement is accepted', async () => {
  const who = await signIn('cardless@example.com');
  const { items } = await who.get('/v1/agreements');
  await who.post('/v1/consents', { items: items.filter(({ kind }) => kind !== 'card') });
  const { accounts, hasNewAgreements } = await who.post('/v1/identity', sampleIdentity);
  await grid.approveIdentity(who.userId);
  const order = async () =>
    outcome(await who.try('POST', `/v1/accounts/${accounts[0].id}/cards`, { confirmation }));

  expect([hasNewAgreements, await order()]).toEqual([false, 'agreements_needed']);
  await who.post('/v1/consents', { items });
  expect(await order()).toBe('ok');
});

test('the agreements stay reachable while Grid is down', async () => {
  const maria = await person();
  grid.failNext('GET /customers/agreements', 503);
  expect((await maria.get('/v1/agreements')).items).toHaveLength(9);
});

test('when Grid changes its terms, a send is refunded with that reason, and goes once they are accepted', async () => {
  const maria = await personWith(100_00);
  const seen = await maria.get('/v1/agreements');
  grid.conditions.agreementVersion = 'v8';
  const refunded = await maria.send({ sourceCents: 20_00 });
  await advance(86_400);

  expect(await maria.transfer(refunded)).toMatchObject({
    state: 'failed',
    failureReason: 'agreements_needed',
  });
  expect(await maria.me()).toMatchObject({ hasNewAgreements: true });
  expect(outcome(await maria.try('POST', '/v1/consents', seen))).toBe('agreements_changed');

  await maria.acceptAgreements();
  await advance();
  const sent = await maria.send({ sourceCents: 20_00 });
  await advance(11);
  expect(await maria.transfer(sent)).toMatchObject({ state: 'processing' });
  expect(await maria.me()).toMatchObject({ hasNewAgreements: false });
});
