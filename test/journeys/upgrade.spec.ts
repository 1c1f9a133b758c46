import { actingAs } from '../support/callers';
import { expect, test } from './support/journey';
import { confirmWithPin, startSend } from './support/steps';
import { recordingOf } from '../upgrade/released-database';

// Today's app starts on a device where the first release saved its session, its cache, a draft and
// the id of a send whose reply was lost.

const { device, people, stoppedAt } = recordingOf('format-1');

test.use({ releasedFormat: 'format-1', stoppedAt: new Date(stoppedAt) });

test('what it saved is shown before the server answers', async ({ page, phone }) => {
  await page.route('**/v1/**', () => {});
  await phone.openWith(device);

  await phone.sees('$6,714.46');
  for (const [tab, words] of [
    ['Activity', 'Town Pharmacy'],
    ['Family', '3 of 5 members'],
    ['Card', 'Freeze card'],
    ['Send', 'Guadalupe Reyes'],
  ]) {
    await phone.tab(tab);
    await phone.sees(words);
  }
  await phone.tap('Add recipient');
  await expect(phone.field('Full name on the account')).toHaveValue('Teofilo Macaraeg');
});

test('its unsettled send is settled at start-up, and a new send goes', async ({ phone, world }) => {
  const maria = actingAs(world.url, people.maria);
  const before = await maria.balance();
  await phone.openWith(device);
  await phone.sees('Your transfer did go through.');

  await startSend(phone, '40');
  await phone.tap('Review');
  await confirmWithPin(phone, maria.pin);
  await phone.sees('Pending, for Nanay');
  expect(await maria.balance()).toBe(before - 41_99);
});
