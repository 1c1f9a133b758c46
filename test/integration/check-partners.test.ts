import { expect, test } from 'vitest';
import { inSpain } from '../partners/grid/samples';
import { operatorOf } from '../support/operator';
import { inTurn } from '../support/outcomes';
import { startSystem } from './system';

const system = await startSystem();
const { grid, lithic, person, personWith, advance } = system;
const { look } = operatorOf(system);

const pointsThatAre = (outcome, report) =>
  [...report.matchAll(new RegExp(`^  ${outcome} +(.+?):`, 'gm'))].map(([, point]) => point);

test('on a new platform it confirms the settings, leaves the rest open, and changes nothing', async () => {
  const before = [grid.requests.length, lithic.requests.length];
  const report = await look('check-partners');

  expect(pointsThatAre('problem', report)).toEqual([]);
  expect(pointsThatAre('unsettled', report)).toEqual([
    'Currencies',
    'SPEI',
    'Settlement',
    'Cardholders',
  ]);
  const made = [...grid.requests.slice(before[0]), ...lithic.requests.slice(before[1])];
  expect(new Set(made.map(({ method }) => method))).toEqual(new Set(['GET']));
});

test("once there are customers, the partners' records settle more", async () => {
  grid.conditions.needOwnCustomer = [];
  await person(inSpain);
  await (await personWith(200_00)).send({ sourceCents: 100_00 });
  await inTurn(2, () => advance(86_400));
  expect(pointsThatAre('(?:unsettled|problem)', await look('check-partners'))).toEqual([]);
});

test('it names each setting that is wrong, and fails', async () => {
  Object.assign(grid.conditions, { webhookEndpoint: 'https://old.example.com', banks: ['GCash'] });
  lithic.behave({ subscribedTo: ['card_transaction.updated'] });
  const report = await look('check-partners');
  expect(pointsThatAre('problem', report)).toEqual(['Webhooks', 'GCash and Maya', 'Webhooks']);
  expect(report).toMatch(/our names: maya.*funding_event\.created.*Failed/s);
});

test("refused credentials are reported, and that partner's other checks are skipped", async () => {
  lithic.behave({ api: 401 });
  expect(await look('check-partners')).toMatch(
    /The card issuer\n {2}problem +Credentials: .*401.*\n\n/,
  );
});
