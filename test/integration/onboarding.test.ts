import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { BLURRED_PHOTO } from '../partners/grid/fake/verifications';
import { confirmation } from '../partners/grid/people';
import { outcome } from '../support/outcomes';
import { startSystem } from './system';

const { grid, lithic, applicant, person, advance, subjectsTo, orderCard } = await startSystem();

const photo = sampleIdentity.selfie;
const inManila = {
  country: 'PH',
  address: { line1: '8 Sample Street', city: 'Manila', postalCode: '1000' },
  phone: '+639175554567',
  taxId: undefined,
};
const add = (who, additions) =>
  who.try('POST', '/v1/identity/additions', { ...additions, confirmation });
const orderWith = (who, more?) =>
  who.try('POST', `/v1/accounts/${who.accountId}/cards`, { confirmation, ...more });

test.each([
  [
    'a state',
    { address: { ...sampleIdentity.address, region: 'NY' } },
    { code: 'invalid_input', fields: { 'address.region': 'state_unsupported' } },
  ],
  ['a country', { ...inManila, country: 'VE' }, { code: 'details_refused' }],
  [
    'a single name',
    { familyName: undefined },
    { code: 'invalid_input', fields: { familyName: 'two_names_needed' } },
  ],
])('%s that Grid does not take is refused as final', async (_what, changes, refusal) => {
  expect((await (await applicant()).submit(changes)).body.data).toMatchObject(refusal);
});

test('someone whom Grid rejects for good is not invited to try again', async () => {
  const maria = await applicant({ familyName: 'Reyes 002' });
  await maria.submit();
  await advance(5);
  expect(await maria.me()).toMatchObject({ kycState: 'rejected', kycRejection: 'refused' });
  expect(outcome(await maria.submit({ familyName: 'Reyes' }))).toBe('identity_refused');
});

test('a missing tax ID is asked for alone, and goes to Grid as a foreign one', async () => {
  const luz = await applicant(inManila);
  expect((await luz.submit()).body).toMatchObject({
    kycRejection: 'details_missing',
    kycNeeds: ['tax'],
  });
  expect(await subjectsTo(luz)).toContain('We need a little more to confirm your identity');
  expect((await add(luz, {})).body.data.fields).toEqual({ tax: 'required' });

  const added = await add(luz, {
    tax: { country: 'PH', taxId: '123-456-789-000' },
    dob: '1970-01-01',
  });
  expect(added.body).toMatchObject({ kycState: 'pending', kycNeeds: [] });
  expect(grid.customerOf(luz.userId)).toMatchObject({
    idType: 'NON_US_TAX_ID',
    identifier: '123456789000',
    countryOfIssuance: 'PH',
    birthDate: '1988-04-12',
  });
  await grid.approveIdentity(luz.userId);
  expect(await luz.me()).toMatchObject({ kycState: 'approved' });
});

test('someone abroad can give an SSN instead', async () => {
  const { userId } = await person({ ...inManila, taxId: '123 45 6789', hasUsTaxId: true });
  expect(grid.customerOf(userId)).toMatchObject({ idType: 'SSN', identifier: '123-45-6789' });
});

test('proof of address and every further question can be answered', async () => {
  const atGrid = {
    purposeOfAccount: 'OTHER',
    sourceOfFundsCategories: ['SALARY'],
    sourceOfWealthCategories: ['RETIREMENT'],
    expectedMonthlyTransactionCount: 'COUNT_10_TO_100',
    expectedMonthlyTransactionVolume: 'VOLUME_UNDER_10K',
    annualIncomeRange: 'RANGE_50K_100K',
    netWorthRange: 'UNDER_100K',
    pepStatus: 'NONE',
  };
  const answers = {
    accountPurpose: 'Helping my mother',
    sourceOfFunds: 'salary',
    sourceOfWealth: 'pension',
    paymentsPerMonth: 'to_100',
    dollarsPerMonth: 'under_10k',
    yearlyIncome: '50k_100k',
    netWorth: 'under_100k',
    publicOffice: 'no',
    proofOfAddress: { kind: 'lease', photo },
  };
  Object.assign(grid.conditions, { furtherFields: Object.keys(atGrid), wantsProofOfAddress: true });
  const maria = await applicant();

  expect((await maria.submit()).body.kycNeeds).toEqual(Object.keys(answers));
  const blurred = await add(maria, {
    ...answers,
    proofOfAddress: { kind: 'lease', photo: BLURRED_PHOTO },
  });
  expect(blurred.body.kycNeeds).toEqual(['proofOfAddress']);
  expect((await add(maria, answers)).body.kycState).toBe('pending');
  expect(grid.customerOf(maria.userId)).toMatchObject(atGrid);
});

test("a reviewer's comment is shown with what they ask for, and a corrected name is saved", async () => {
  const maria = await applicant();
  await maria.submit();
  await grid.askForMore(
    maria.userId,
    [{ type: 'INVALID_FIELD', field: 'fullName' }],
    'Add your middle name.',
  );
  expect(await maria.me()).toMatchObject({
    kycNeeds: ['name'],
    kycComment: 'Add your middle name.',
  });

  const { body } = await add(maria, { name: { givenName: 'Maria Luz', familyName: 'Reyes' } });
  expect([body.legalName, grid.customerOf(maria.userId).fullName]).toEqual([
    'Maria Luz Reyes',
    'Maria Luz Reyes',
  ]);
});

test('an approval whose webhook is lost is found by asking', async () => {
  const maria = await applicant();
  await maria.submit();
  grid.webhooks.postTo(undefined);
  await grid.approveIdentity(maria.userId);
  grid.webhooks.take();
  await advance(601);
  expect(await maria.me()).toMatchObject({ kycState: 'approved' });
});

test.each([
  [{ currencies: ['USD', 'USDC', 'BTC'] }, ['USD', 'USDC']],
  [{ needOwnCustomer: ['EUR'] }, ['USD', 'USDC']],
  [{ needOwnCustomer: [] }, ['USD', 'EUR', 'MXN', 'USDC']],
])('a customer gets the currencies that Grid allows (%#)', async (conditions, currencies) => {
  Object.assign(grid.conditions, conditions);
  expect(grid.customerOf((await person()).userId).currencies).toEqual(currencies);
});

test("Lithic's refusal blocks only the card, and the person can apply for it again", async () => {
  lithic.behave({ holders: 'REJECTED' });
  const maria = await person();
  await maria.receive({ amountMinor: 50_00 });
  expect([await maria.balance(), (await maria.me()).cardNeedsTaxId]).toEqual([50_00, true]);
  expect((await orderWith(maria)).body.data.fields).toEqual({ taxId: 'required' });
  expect(outcome(await orderWith(maria, { taxId: '123-45-6789' }))).toBe('card_refused');

  lithic.behaveNormally();
  expect(outcome(await orderWith(maria, { taxId: '123-45-6789' }))).toBe('ok');
  expect((await orderCard(maria)).atLithic.state).toBe('OPEN');
});

test('an outage at Lithic does not hold up the account', async () => {
  lithic.behave({ api: 503 });
  expect(await (await person()).me()).toMatchObject({ kycState: 'approved' });
});

test('a card that Lithic still refuses after three days is cancelled, and its holder is told', async () => {
  lithic.behave({ holders: 'PENDING_REVIEW' });
  const maria = await person();
  await orderWith(maria);
  await advance();
  await advance(3 * 86_400 + 1);
  expect((await maria.get(`/v1/accounts/${maria.accountId}`)).spending.card).toBeNull();
  expect(await subjectsTo(maria)).toContain("Your card couldn't be made");
});
