import { person } from '../support/callers';
import { expect, test } from './support/journey';

test('Activity pages to the oldest row, and filters by type', async ({ page, phone, world }) => {
  const maria = await person(world.url);
  for (let n = 1; n <= 70; n++)
    await maria.receive({ rail: 'ach', amountMinor: 10_00, sender: `Payer ${n}.` });
  await maria.send({ sourceCents: 40_00 });
  await phone.openAs(maria);
  await expect(phone.button(/[+−]\$\d+\.\d\d/)).toHaveCount(10);

  await phone.tab('Activity');
  await phone.text('Payer 70.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(phone.text('Payer 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await phone.control('checkbox', 'Fee').click();
  await expect(phone.button(/\$\d+\.\d\d/)).toHaveText([/Transfer fee/]);
  await phone.control('checkbox', 'Card').click();
  await phone.tap('Clear filters');
  await phone.sees('Payer 70.');
});

test.describe('at 11:30 at night in Los Angeles, when it is already December in UTC', () => {
  test.use({ stoppedAt: new Date('2026-12-01T07:30:00Z') });

  test("the last evening of a month counts in that month, in the device's time zone", async ({
    phone,
    world,
  }) => {
    const maria = await person(world.url);
    await maria.receive({ rail: 'ach', amountMinor: 11_00, sender: 'Before midnight' });
    await world.advance(3_600);
    await maria.receive({ rail: 'ach', amountMinor: 12_00, sender: 'After midnight' });

    await phone.openAs(maria);
    await phone.tab('Activity');
    await phone.tap('Month');
    await phone.tap('November 2026');
    await expect(phone.button(/midnight/)).toHaveText([/Before midnight/]);
    await phone.sees('Nov 30, 2026');
  });
});
