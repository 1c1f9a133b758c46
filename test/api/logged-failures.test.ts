import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { pesos, setTerms } from '../support/invitations';

const { world, family, goTo } = await startApi('2027-03-31T12:00:00Z');

test('a failure that the server works around is logged, with its cause', async () => {
  const { maria, nanay } = await family();
  await setTerms(maria, nanay, { monthlyLimit: pesos(10_000_00) });
  await world.behave({ rates: 'fail', cards: 'fail' });

  await maria.confirm(`/v1/cards/${maria.cardId}/page`, { purpose: 'details' });
  await goTo('2027-04-01T12:00:00Z');

  const logged = world.warnings
    .filter((line) => line.includes('The stand-in was told to fail'))
    .map((line) => JSON.parse(line).msg);
  expect(new Set(logged)).toEqual(
    new Set([
      'Refused with issuer_unavailable',
      'No answer about a card',
      'Could not convert a limit',
      'Could not refresh a rate',
      'A daily task failed, and will be retried',
    ]),
  );
});
