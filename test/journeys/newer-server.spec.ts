import { contract } from '@family/core';
import { sampleEmails, savedOnDevice } from '@family/dev';
import { person } from '../support/callers';
import { orderPlastic } from '../support/cards';
import { expect, test } from './support/journey';

// An installed app meets a server that is newer than it.

const CRASHED = "This screen couldn't be shown";
const UNKNOWN = 'ZZZ';

/** The name and values of each enum in a reply's schema. */
const enumsIn = ({ fields = {}, innerType, oneOf = [] }, name) => [
  ...(oneOf.length > 0 ? [{ name, values: oneOf }] : []),
  ...(innerType ? enumsIn(innerType, name) : []),
  ...Object.entries(fields).flatMap(([key, field]) => enumsIn(field, key)),
];
const enums = Object.values(contract)
  .flatMap((feature) => Object.values(feature))
  .flatMap((route) => enumsIn(route['~orpc'].outputSchema.shape.describe(), ''));

/** Runs in the page, and replaces the values of these enums in every reply. */
function replaceInReplies([replaced, unknown]) {
  const known = new Set(
    replaced.flatMap(({ name, values }) => values.map((value) => `${name} ${value}`)),
  );
  // The app asks for this rail by name, so the answer would never name another.
  known.delete('rail ach_wire');
  const swap = (name, value) => (known.has(`${name} ${value}`) ? unknown : value);
  const { parse } = JSON;
  JSON.parse = (text, reviver) =>
    parse(
      text,
      reviver ??
        ((name, value) =>
          Array.isArray(value) ? value.map((each) => swap(name, each)) : swap(name, value)),
    );
}

// An unknown value in one enum can hide the part of a screen that reads another, so they change in groups.
const access = ['kycState', 'role', 'visibility', 'status'];
const kinds = ['type', 'rail', 'kind'];
const currencies = ['currency', 'targetCurrency', 'payoutType'];
const groups = { access, kinds, currencies, states: ['state'] };
const grouped = Object.values(groups).flat();
const others = enums.map(({ name }) => name).filter((name) => !grouped.includes(name));

async function screensOf(maria) {
  const account = `/v1/accounts/${maria.accountId}`;
  const ids = async (path) => (await maria.get(path)).items.map(({ id }) => id);
  const rows = await maria.activity('?limit=100');
  const oneOfEach = [...new Map(rows.map((row) => [row.type + row.state, row])).values()];
  const purchase = rows.find(({ type, state }) => type === 'card' && state === 'posted');
  const dispute = await maria.post('/v1/cases', {
    accountId: maria.accountId,
    transactionId: purchase.id,
    kind: 'not_mine',
  });
  await orderPlastic(maria);
  const [[recipient], [jar], [plan], [, member]] = await Promise.all(
    ['/v1/recipients', `${account}/jars`, `${account}/plans`, `${account}/members`].map(ids),
  );
  const [{ occurrenceId }] = (await maria.get(`${account}/plans`)).items;
  return [
    ...'/ /activity /send /card /plastic /family /receive /notifications /overview /rates /bank /plans /help /settings /settings/profile /settings/agreements /settings/deletion'.split(
      ' ',
    ),
    ...oneOfEach.map(({ id, type }) => `/${type === 'send' ? 'transfers' : 'transactions'}/${id}`),
    `/recipients/${recipient}`,
    `/send/${recipient}`,
    `/jars/${jar}`,
    `/plans/${plan}`,
    `/plans/${plan}/review?occurrenceId=${occurrenceId}`,
    `/members/${member}`,
    `/members/${member}/settings`,
    `/help/${dispute.id}`,
  ];
}

test.describe('with the sample family', () => {
  test.use({ withSampleFamily: true });

  for (const [group, names] of Object.entries({ ...groups, 'all other enums': others }))
    test(`unknown ${group} crash no screen, and show no raw key`, async ({
      page,
      phone,
      world,
    }) => {
      const maria = await person(world.url, { email: sampleEmails.maria });
      await page.addInitScript(replaceInReplies, [
        enums.filter(({ name }) => names.includes(name)),
        UNKNOWN,
      ]);
      const errors = [];
      page.on(
        'console',
        (line) =>
          line.type() === 'error' &&
          /Error\b/.test(line.text()) &&
          errors.push(`${page.url()} ${line.text()}`),
      );
      let reads = 0;
      page
        .on('request', () => reads++)
        .on('requestfinished', () => reads--)
        .on('requestfailed', () => reads--);

      await phone.openAs(maria);
      await expect.poll(() => savedOnDevice(page)).toContain(UNKNOWN);
      for (const path of await screensOf(maria)) {
        await page.goto(path);
        await page.getByRole('heading').first().waitFor({ state: 'attached' });
        await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
        await expect.poll(() => reads, { intervals: [20] }).toBe(0);
        expect
          .soft(await page.locator('body').innerText(), path)
          .not.toMatch(/\w\.ZZZ|undefined|NaN|couldn't be shown/);
      }
      expect(errors).toEqual([]);
    });
});

test('a saved cache that cannot be drawn is dropped', async ({ page, phone, signedIn }) => {
  const maria = await signedIn({ balanceCents: 75_00 });
  await expect.poll(() => savedOnDevice(page)).toContain('nextCursor');
  const saved = await savedOnDevice(page);
  const cache = saved
    .slice(saved.indexOf('{"buster"'))
    .replaceAll(/"counterparty":".*?"/g, '"counterparty":null');
  const crashed = page.waitForEvent('console', (line) => line.text().includes('TypeError'));

  await phone.openWith({ token: maria.token, user: maria.userId, cache });
  await crashed;
  await phone.sees('Sample Payer');
});

test('a screen that crashes leaves the others usable', async ({ page, phone, signedIn }) => {
  await page.addInitScript(() => {
    const { parse } = JSON;
    JSON.parse = (text) => parse(text, (name, value) => (name === 'counterparty' ? null : value));
  });
  await signedIn({ balanceCents: 75_00 });
  await phone.sees(CRASHED);
  await phone.tab('Card');
  await phone.sees('Freeze card');
});

test('an unknown refusal is definite, and an app below the minimum asks to be updated', async ({
  page,
  phone,
  signedIn,
}) => {
  await signedIn();
  await phone.tab('Card');
  const refuseWith = async (status) => {
    await page.route('**/freeze', (call) =>
      call.fulfill({
        status,
        json: { defined: false, status, code: UNKNOWN, message: '', data: { code: UNKNOWN } },
      }),
    );
    const [request] = await Promise.all([
      page.waitForRequest('**/freeze'),
      phone.control('switch', 'Freeze card').click(),
    ]);
    expect(request.headers()['x-app-version']).toMatch(/^\d+\.\d+\.\d+$/);
  };

  await refuseWith(409);
  await phone.sees("That wasn't possible, and nothing was changed.");
  await page.route('**/v1/batch*', (call) => call.fulfill({ status: 426, json: {} }));
  await page.reload();
  await expect(phone.button('Update the app')).toBeVisible();
});
