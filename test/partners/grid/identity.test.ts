import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { inTurn, outcome } from '../../support/outcomes';
import { inSpain } from './samples';
import { startServerOnGrid } from './server-on-grid';

const { grid, applicant, post } = await startServerOnGrid();

test('what Grid finds missing is said at once, and a retry corrects the same customer', async () => {
  const address = { line1: '8 Sample Street', city: 'Lipa', postalCode: '4217' };
  const nanay = await applicant({ country: 'PH', address, taxId: undefined });
  expect((await nanay.submit()).body).toMatchObject({
    kycState: 'rejected',
    kycRejection: 'details_missing',
  });

  await nanay.submit({ taxId: '123-456-789-000' });
  await grid.approveIdentity(nanay.userId);
  expect(await nanay.me()).toMatchObject({ kycState: 'approved' });
  expect(grid.customerOf(nanay.userId)).toMatchObject({
    idType: 'NON_US_TAX_ID',
    countryOfIssuance: 'PH',
  });
});

test('a passport replaces both sides of a rejected licence', async () => {
  const maria = await applicant();
  await maria.submit({ documentType: 'drivers_license', backPhoto: sampleIdentity.frontPhoto });
  await grid.askForMore(maria.userId, [{ type: 'EXPIRED_DOCUMENT' }]);
  await maria.submit({ documentType: 'passport' });
  expect(
    grid
      .documentsOf(maria.userId)
      .map(({ documentType }) => documentType)
      .toSorted((a, b) => a.localeCompare(b)),
  ).toEqual(['PASSPORT', 'SELFIE']);
});

test('a late rejection of the first try does not decide the second', async () => {
  const maria = await applicant();
  await maria.submit();
  await grid.webhooks.deliver();
  grid.webhooks.postTo(undefined);
  await inTurn(2, () => grid.askForMore(maria.userId, [{ type: 'EXPIRED_DOCUMENT' }]));
  const [prompt, late] = grid.webhooks.take();
  await post(prompt);
  expect(await maria.me()).toMatchObject({ kycRejection: 'document_expired' });

  await maria.submit();
  expect(await post(late)).toBe(200);
  expect(await maria.me()).toMatchObject({ kycState: 'pending' });
});

test.each([
  ['001', 'pending', []],
  ['003', 'rejected', ['document']],
])("the sandbox's name ending in %s leaves the check %s", async (digits, kycState, kycNeeds) => {
  const maria = await applicant({ familyName: `Reyes ${digits}` });
  expect((await maria.submit()).body).toMatchObject({ kycState, kycNeeds });
});

test('in the EU a submission is taken only once both contacts are confirmed', async () => {
  const jose = await applicant(inSpain);
  expect(outcome(await jose.try('POST', '/v1/identity/contact-codes'))).toBe(
    'verification_required',
  );
  expect((await jose.submit()).body.data).toEqual({
    code: 'contact_unconfirmed',
    contact: 'email',
  });
  expect(
    outcome(await jose.try('POST', '/v1/identity/contacts', { contact: 'email', code: '000000' })),
  ).toBe('code_wrong');

  expect(await jose.confirmContact('email')).toEqual({ contact: 'phone' });
  expect(await jose.post('/v1/identity/contact-codes')).toEqual({ contact: 'phone' });
  expect(await jose.confirmContact('phone')).toEqual({ contact: null });
  expect((await jose.submit()).body).toMatchObject({ kycState: 'pending' });
});

test('one person can have ten codes sent in an hour', async () => {
  const jose = await applicant(inSpain);
  await jose.submit();
  for (let sent = 1; sent < 10; sent += 1) await jose.post('/v1/identity/contact-codes');
  expect(outcome(await jose.submit())).toBe('too_many_requests');
  expect(grid.codesSentTo(jose.email)).toHaveLength(10);
});
