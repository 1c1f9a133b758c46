import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { bbva } from '../support/recipients';

const { url, person, member } = await startApi();

const exportOf = async (who) => (await who.confirm('/v1/me/export')).body;
const rows = ({ transactions }) => transactions.map(({ type, amountCents }) => [type, amountCents]);

/** The balance ends at $7,631.78. */
async function busyFamily(visibility) {
  const maria = await person();
  await maria.receive({ rail: 'ach', amountMinor: 7_777_77, sender: 'Harbor Clinic' });
  const [nanay, kuya] = [
    await member(maria, { visibility }),
    await member(maria, { nickname: 'Kuya' }),
  ];
  await maria.send({ sourceCents: 100_00 }, bbva);
  await kuya.buy(32_00, { merchant: 'Game Shop' });
  await nanay.buy(12_00, { merchant: 'Lipa Pharmacy' });
  return { maria, nanay, kuya };
}

test('the export comes as a JSON file to save', async () => {
  const { token, pin } = await person();
  const response = await fetch(`${url}/v1/me/export`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ confirmation: { pin } }),
  });
  expect(response.headers.get('content-type')).toBe('application/json');
  expect(response.headers.get('content-disposition')).toBe('attachment; filename="my-data.json"');
  expect(await response.json()).toMatchObject({ recipients: [], transactions: [] });
});

test("an owner's export has their own details and doings, and no secret", async () => {
  const { maria } = await busyFamily('balance');
  const data = await exportOf(maria);

  expect(data).toMatchObject({
    profile: {
      email: maria.email,
      legalName: 'Maria Santos Reyes',
      dob: '1988-04-12',
      address: { line1: '12 Sample Avenue' },
    },
    memberships: [{ accountId: maria.accountId, role: 'owner' }],
    devices: [{ createdAt: '2027-03-10T12:00:00.000Z' }],
    cards: [{ state: 'active' }],
    recipients: [{ name: 'Guadalupe Reyes', clabe: '012180000000048213' }],
  });
  expect(rows(data)).toEqual([
    ['receive', 7_777_77],
    ['fee', -1_99],
    ['send', -100_00],
  ]);
  expect(JSON.stringify(data)).not.toMatch(/hash|token|secret/i);
});

test.each(['allowance', 'balance', 'everything'])(
  "at the level of %s, a member's export has neither the balance nor anyone else's doings",
  async (visibility) => {
    const { maria, nanay, kuya } = await busyFamily(visibility);
    const data = await exportOf(nanay);

    expect(rows(data)).toEqual([['card', -12_00]]);
    expect(data.notifications.map(({ kind }) => kind)).toEqual([
      'invited',
      'identity_approved',
      'purchase_made',
    ]);
    expect(await maria.balance()).toBe(7_631_78);
    const text = JSON.stringify(data);
    expect(text).not.toMatch(/\b(763178|777777)\b|Harbor Clinic|Guadalupe|Game Shop|Kuya/);
    for (const { email } of [maria, kuya]) expect(text).not.toContain(email);
  },
);

test('someone who left and joined again has each of their rows once', async () => {
  const { maria, nanay } = await busyFamily('balance');
  await nanay.post(`/v1/accounts/${maria.accountId}/leave`);
  await member(maria, { email: nanay.email });
  expect(rows(await exportOf(nanay))).toEqual([['card', -12_00]]);
});
