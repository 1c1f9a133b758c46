import { sampleIdentity } from '@family/dev';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startApi } from '../support/api-test';
import { everythingStored } from '../support/database-rows';
import { outcome } from '../support/outcomes';
import { signIn } from '../support/signing-in';

const { world, url } = await startApi();

const submit = (who, changes?) =>
  who.try('POST', '/v1/identity', { ...sampleIdentity, ...changes });

test.each([
  [{ dob: 'under_age' }, { dob: '2009-03-11' }],
  [{ dob: 'date_invalid' }, { dob: '1990-02-30' }],
  [{ phone: 'phone_invalid' }, { phone: '555-0142' }],
  [{ taxId: 'required' }, { taxId: ' ' }],
  [{ taxId: 'ssn_invalid' }, { taxId: '666-12-3456' }],
  [{ country: 'country_unsupported' }, { country: 'ir' }],
  [
    { 'address.postalCode': 'zip_invalid' },
    { address: { ...sampleIdentity.address, postalCode: '9002' } },
  ],
  [{ backPhoto: 'photo_required' }, { documentType: 'drivers_license' }],
  [{ selfie: 'photo_required' }, { selfie: '' }],
  [{ selfie: 'photo_not_jpeg' }, { selfie: 'iVBORw0KGgo=' }],
  [{ selfie: 'photo_too_large' }, { selfie: '/9j/'.padEnd(2_000_004, 'A') }],
  [{ consent: 'consent_required' }, { consent: false }],
  [{ timeZone: 'invalid' }, { timeZone: 'Asia/Atlantis' }],
  [{ pin: 'required' }, { pin: undefined }],
  [{ pin: 'pin_guessable' }, { pin: '123456' }],
])('the problem %j is named beside its field', async (fields, changes) => {
  const { body } = await submit(await signIn(url), changes);
  expect(body.data).toEqual({ code: 'invalid_input', fields });
});

test('someone is 18 as soon as it is their birthday where they are', async () => {
  const reply = await submit(await signIn(url), {
    dob: '2009-03-11',
    timeZone: 'Pacific/Auckland',
  });
  expect(outcome(reply)).toBe('ok');
});

test('outside the U.S. no tax ID is needed', async () => {
  const address = { line1: '4 Mabini Street', city: 'Cebu', postalCode: '6000' };
  const { body } = await submit(await signIn(url), { country: 'PH', taxId: undefined, address });
  expect(body).toMatchObject({ kycState: 'pending', country: 'PH', address });
});

test.each([
  ['PH', ['address.postalCode']],
  ['MX', ['address.postalCode', 'address.region']],
  ['AE', []],
])('an address in %s needs %j as well', async (country, needed) => {
  const { body } = await submit(await signIn(url), {
    country,
    address: { line1: '4 Main Street', city: 'Sample' },
  });
  expect(Object.keys(body.data?.fields ?? {}).toSorted()).toEqual(needed);
});

test('someone with one name needs no other', async () => {
  const { body } = await submit(await signIn(url), { givenName: 'Sukarti', familyName: ' ' });
  expect(body.legalName).toBe('Sukarti');
});

test('three photos of the largest size are taken', async () => {
  const photo = '/9j/'.padEnd(2_000_000, 'A');
  const photos = {
    documentType: 'national_id',
    frontPhoto: photo,
    backPhoto: photo,
    selfie: photo,
  };
  expect(outcome(await submit(await signIn(url), photos))).toBe('ok');
});

test("an approved person's photos, tax ID, document number and PIN are stored nowhere", async () => {
  await submit(await signIn(url), {
    givenName: 'Perpetua',
    familyName: 'Lim',
    phone: '(213) 555-0177',
    taxId: '518-27-3946',
    documentNumber: 'QZ7731905',
  });
  await world.advance(3);
  const stored = await everythingStored(world);
  expect(stored).toContain('Perpetua Lim');
  expect(stored).not.toMatch(/518-?27-?3946|QZ7731905|4AAQSkZJRg|JFIF|[,("]482916\b/);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a birthday stays put on a server in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => vi.unstubAllEnvs());
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);

    const lola = await signIn(url);
    await world.behave({ identity: 'reject' });
    await submit(lola, { dob: '1994-12-31', timeZone: 'Asia/Manila' });
    await world.advance(3);
    expect((await lola.get('/v1/me')).dob).toBe('1994-12-31');
  },
);

test('after a rejection, the names come back as they were typed, with whether a tax ID was given', async () => {
  const names = { givenName: 'María José', familyName: 'García López' };
  const who = await signIn(url);
  await world.behave({ identity: 'reject' });
  await submit(who, names);
  await world.advance(3);
  expect((await who.get('/v1/me')).application).toMatchObject({ ...names, gaveTaxId: true });
});

test('a device that does not know its time zone can apply', async () => {
  expect(outcome(await submit(await signIn(url), { timeZone: 'Etc/Unknown' }))).toBe('ok');
});
