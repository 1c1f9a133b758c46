import { gcash } from '../support/callers';
import { pagesOf, rowsOf } from '../support/documents';
import { bbva } from '../support/recipients';
import { downloadBy, openTransfer, test } from './support/after-a-send';
import { expect } from './support/journey';

/** Its result reads how many taps the page has had since. */
async function countTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => (seen.taps += 1), true);
    return seen;
  });
  return () => counter.evaluate(({ taps }) => taps);
}

for (const [place, reach, button] of [
  ['Home', (phone) => phone.sees('Send again'), 'Send again: ₱10,000.00 to Nanay'],
  ['a transfer', openTransfer, 'Send again'],
] as const) {
  test(`sending again from ${place} takes two taps and the PIN, with the full Review`, async ({
    page,
    phone,
    maria,
  }) => {
    await reach(phone);
    const taps = await countTaps(page);
    await phone.tap(button);
    for (const words of [
      'Nanay gets',
      '0917 555 4567',
      '$177.30',
      '$1.99',
      '$179.29',
      '56.4000',
      'within 30 minutes',
    ])
      await phone.sees(words);
    await phone.tap('Confirm and send');
    await expect(phone.field('PIN')).toBeFocused();
    await page.keyboard.type(maria.pin);

    await phone.sees('Pending, for Nanay');
    expect(await taps()).toBe(2);
    expect(await maria.balance()).toBe(641_42);
  });
}

test('a deposit brings up a payday plan for two, which one confirmation sends', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn();
  for (const recipient of [gcash, bbva]) await maria.post('/v1/recipients', recipient);
  await phone.tab('Send');
  await phone.tap(/^Plans/);
  await phone.tap('New plan');
  await phone.tap('Add someone');
  await phone.tap(/^Nanay/);
  await phone.type('Amount for Nanay (PHP)', '10,000');
  await phone.tap('Add someone');
  await phone.tap(/^Guadalupe/);
  await phone.text('In dollars').last().click();
  await phone.type('Amount for Guadalupe Reyes (USD)', '50');
  await phone.pick('When', 'Whenever pay arrives');
  await phone.type('Pay is a deposit above (USD)', '500');
  await phone.isAccessible();
  await phone.tap('Save plan');
  await phone.type('PIN', maria.pin);
  await phone.sees('Plan saved');
  await phone.sees('$50.00 to Guadalupe Reyes');
  await phone.isAccessible();
  await phone.tap('Back');
  await phone.tab('Home');

  await maria.receive({ rail: 'ach', amountMinor: 200_00, sender: 'Tax refund' });
  await phone.sees('Tax refund');
  await phone.doesNotSee('Your pay arrived');
  await maria.receive({ rail: 'ach', amountMinor: 1_800_00, sender: 'Payroll' });
  await phone.sees('Your pay arrived. Send your plan?');
  await phone.isAccessible();
  await phone.tap('Review and send');
  for (const words of ['₱10,000.00', 'MX$862.50', '$231.28']) await phone.sees(words);
  await phone.isAccessible();
  expect(await maria.balance()).toBe(2_000_00);
  await phone.tap('Confirm and send all');
  await phone.type('PIN', maria.pin);

  await phone.sees('$1,768.72');
  await phone.doesNotSee('Your pay arrived');
  expect(await maria.activity('?type=send')).toMatchObject([
    { originalMinor: 862_50 },
    { originalMinor: 10_000_00 },
  ]);
});

test('a receipt and statements are downloaded', async ({ phone, maria }) => {
  await openTransfer(phone);
  const receipt = await downloadBy(phone, 'Receipt');
  expect(receipt.name).toBe(`receipt-${maria.transfer.reference}.pdf`);
  expect((await pagesOf(receipt)).flat()).toContain('Total to Recipient ₱10,000.00');
  await phone.tap('Back');

  await phone.tab('Activity');
  await phone.tap('Statements');
  const month = await downloadBy(phone, /So far/);
  expect(month.name).toMatch(/^statement-\d{4}-\d\d\.pdf$/);
  expect((await pagesOf(month)).flat()).toContain('Closing balance $820.71');
  await phone.isAccessible();

  await phone.text('CSV, for spreadsheets').click();
  expect(rowsOf(await downloadBy(phone, /^All of/)).slice(-2)).toMatchObject([
    { Type: 'Closing balance', Balance: '820.71' },
    { 'From or to': 'Luzviminda Santos', 'By transfer': '177.30' },
  ]);
});

test('Activity is searched by name, note and amount, and shows the fee totals', async ({
  phone,
  maria,
}) => {
  await maria.buy(12_50, { merchant: 'Panadería Muñoz' });
  await phone.tab('Activity');
  await phone.sees('$1.99 this year');
  await phone.tap('Search');
  const search = (words) => phone.type('Search by name, note or amount', words);
  const rows = phone.button(/\$[\d,]+\.\d\d/);

  await search('munoz');
  await expect(rows).toHaveText([/Panadería Muñoz/]);
  await phone.isAccessible();
  await search('matricula');
  await expect(rows).toHaveText([/Nanay/, /Transfer fee/]);
  await search('177,30');
  await expect(rows).toHaveText([/Nanay/]);
  await search('dentist');
  await phone.tap('Clear filters');
  await expect(rows).toHaveCount(4);
});

test('a problem is reported, and its answer and credit arrive while the case is open', async ({
  page,
  phone,
  outside,
  maria,
}) => {
  await openTransfer(phone);
  await phone.tap('Report a problem');
  await phone.pick('What went wrong?', "It wasn't received");
  await page.getByLabel('Tell us more (optional)').fill('Nanay has nothing yet');
  await phone.isAccessible();
  await phone.tap('Send to support');
  await phone.sees(/We'll answer by \w+ \d+, \d{4} at the latest/);
  await phone.isAccessible();

  const { items } = await maria.get('/v1/cases');
  expect(items).toMatchObject([{ kind: 'not_received', message: 'Nanay has nothing yet' }]);
  await outside.post('/dev/cases/answer', {
    caseId: items[0].id,
    answer: 'GCash has now released it.',
    creditCents: 1_99,
  });
  await phone.sees('GCash has now released it.');
  await phone.sees('$1.99 was added to the balance.');
  await phone.isAccessible();
  await phone.tap('Back');
  await expect(phone.button(/It wasn't received/)).toContainText('Answered');
  await phone.tap('Back');
  await phone.sees('Credit from support');
  await phone.sees('$822.70');
});
