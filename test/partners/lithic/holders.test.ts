import { expect, test, vi } from 'vitest';
import { applicant } from '../card-holders';
import { patiently } from '../time-limit';
import { startLithic } from './lithic-test';

const { lithic, issuer } = await startLithic();

const register = (who, signal = patiently()) => issuer.registerCardHolder(who, signal);
const holdersFor = ({ userId }) => lithic.holders.filter((each) => each.external_id === userId);

async function applicationOf(changes) {
  await register(applicant(changes));
  return lithic.requests.at(-1).body;
}

test('someone in the U.S. is checked by Lithic, with their address in its format', async () => {
  const address = {
    line1: '1 Elm St',
    city: 'Albany',
    region: 'new york',
    postalCode: '12207 1234',
  };
  expect(await applicationOf({ address })).toMatchObject({
    workflow: 'KYC_BASIC',
    tos_timestamp: '2027-03-10T12:00:00.000Z',
    individual: {
      first_name: 'Maria',
      last_name: 'Santos Reyes',
      government_id: '123456789',
      address: { state: 'NY', postal_code: '12207-1234', country: 'USA' },
    },
  });
});

test.each([
  ['PH', 'Batangas', { country: 'PHL' }],
  ['MX', 'Nuevo Leon', { country: 'MEX', state: 'NLE' }],
  ['CA', 'b.c.', { country: 'CAN', state: 'BC' }],
])('someone in %s is exempt, and their tax ID stays unsent', async (country, region, codes) => {
  const address = { line1: '8 Sample Street', city: 'Sample', region, postalCode: '4217' };
  const application = await applicationOf({ country, address, taxId: 'TAX0042' });
  expect(application.workflow).toBe('KYC_EXEMPT');
  expect(application.address).toEqual({
    address1: '8 Sample Street',
    city: 'Sample',
    postal_code: '4217',
    ...codes,
  });
  expect(JSON.stringify(application)).not.toContain('TAX0042');
});

test('one name serves as both', async () => {
  const { individual } = await applicationOf({ givenName: 'Sari', familyName: undefined });
  expect(individual).toMatchObject({ first_name: 'Sari', last_name: 'Sari' });
});

test('a holder whose reply never came is found, and not made again', async () => {
  const maria = applicant();
  const timeLimit = new AbortController();
  lithic.behave({ api: 'hang_after' });
  const first = register(maria, timeLimit.signal);
  await vi.waitUntil(() => holdersFor(maria).length > 0, 30_000);
  timeLimit.abort();
  await expect(first).rejects.toThrow('Lithic did not answer in time');

  lithic.behaveNormally();
  const id = await register(maria);
  expect(holdersFor(maria)).toMatchObject([{ account_token: id }]);
});

test('a holder is found on a later page, among other people', async () => {
  const maria = applicant();
  await Promise.all(Array.from({ length: 5 }, () => register(applicant())));
  const id = await register(maria);

  lithic.behave({ looseSearch: true });
  expect(await register(maria)).toBe(id);
  expect(lithic.requests.at(-1).query).toHaveProperty('starting_after');
});

test('someone whom Lithic rejected can apply again', async () => {
  const maria = applicant();
  lithic.behave({ holders: 'REJECTED' });
  await expect(register(maria)).rejects.toThrow('Lithic did not accept holder');

  lithic.behaveNormally();
  const id = await register(maria);
  expect(holdersFor(maria)).toMatchObject([{ status: 'REJECTED' }, { account_token: id }]);
});
