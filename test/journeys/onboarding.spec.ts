import { savedOnDevice } from '@family/dev';
import { expect, test } from './support/journey';
import {
  choosePin,
  fillDetails,
  onboard,
  reachDocumentStep,
  signInByCode,
  takePhotos,
} from './support/steps';

test.beforeEach(async ({ page, phone, outside }) => {
  await page.goto('/');
  await signInByCode({ phone, outside }, 'new@example.com');
});

test('each wrong detail gets its error beside its field', async ({ phone }) => {
  await fillDetails(phone);
  await phone.type('Day', '32');
  await phone.type('SSN or ITIN', '000-12-3456');
  await phone.tap('Continue');
  await phone.sees('Check the day, the month and the year');
  await phone.sees('Enter a valid 9-digit SSN or ITIN.');

  await phone.type('Day', '1');
  await phone.type('SSN or ITIN', '912 70 1234');
  await phone.type('Year', String(new Date().getFullYear() - 16));
  await phone.tap('Continue');
  await expect(phone.text('You must be 18 or older')).toBeVisible();
});

test('a missing month is in view together with its error', async ({ page, phone }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.type('First and middle names', 'Niño');
  await phone.type('Day', '1');
  await phone.type('Year', '1990');
  await phone.type('Street and number', '12 Sample Avenue');
  await phone.tap('Continue');
  await expect(phone.text('Enter the whole date')).toBeInViewport();
  await expect(phone.button(/^Month/)).toBeInViewport({ ratio: 1 });
});

test('a correction to the details or the ID leads straight back to the summary', async ({
  phone,
}) => {
  await reachDocumentStep(phone);
  await takePhotos(phone);
  await phone.tap('Continue');
  await choosePin(phone, '739154');

  await phone.tap('Change my details');
  await phone.type('Last names', 'Peña Ortiz');
  await phone.tap('Continue');
  await phone.tap('Change my ID or photos');
  await phone.type('ID number', 'P7654321');
  await phone.tap('Continue');

  const uploading = phone.page.waitForRequest('**/v1/identity');
  await phone.tap('Submit');
  expect((await uploading).postDataJSON()).toMatchObject({
    familyName: 'Peña Ortiz',
    documentNumber: 'P7654321',
  });
});

test.describe('on the summary after a restart', () => {
  test.beforeEach(async ({ page, phone }) => {
    await reachDocumentStep(phone);
    await expect.poll(() => savedOnDevice(page)).toContain('"lostDocument":true');
    await page.goto('/');
    await phone.type('ID number', 'P1234567');
    await phone.type('SSN or ITIN', '123-45-6789');
    await takePhotos(phone);
    await phone.tap('Continue');
    await choosePin(phone, '739154');
    await phone.tap('Change my details');
  });

  test('a corrected tax ID survives a visit to the ID step', async ({ phone }) => {
    await phone.type('SSN or ITIN', '123-45-4321');
    await phone.tap('Continue');
    await phone.tap('Change my ID or photos');
    await phone.type('ID number', 'P7654321');
    await phone.tap('Continue');
    await phone.sees('P7654321');
    await phone.sees('Ending in 4321');
  });

  test('a tax ID that is taken out is not asked for again', async ({ phone }) => {
    await phone.type('SSN or ITIN', '');
    await phone.pick('Country', 'Philippines');
    await phone.tap('Continue');
    await phone.tap('Go on without it');
    await phone.sees('Not given');
  });
});

test('after a reload, Back is offered only where it leads somewhere', async ({ page, phone }) => {
  await fillDetails(phone);
  await expect.poll(() => savedOnDevice(page)).toContain('"gaveTaxId":true');
  await page.reload();
  await expect(phone.field('Last names')).toHaveValue('Peña Cruz');
  await expect(phone.button('Back')).toHaveCount(0);

  await phone.type('SSN or ITIN', '123-45-6789');
  await phone.tap('Continue');
  await phone.sees('Monthly fee');
  await phone.tap('Back');
  await expect(phone.field('Last names')).toBeVisible();
});

test('a failed upload loses nothing', async ({ phone, world }) => {
  await world.behave({ identity: 'fail' });
  await onboard(phone, '739154');
  await phone.sees("We couldn't send your details for checking.");

  await world.behave({ identity: 'approve' });
  await phone.tap('Submit');
  await expect(phone.text("You're approved")).toBeVisible();
});

test('a skipped field above the visible area is brought into view', async ({ phone }) => {
  await fillDetails(phone);
  await phone.type('Year', '');
  await phone.type('SSN or ITIN', '123456789');
  await phone.tap('Continue');
  await expect(phone.text('Enter the whole date')).toBeInViewport();
  await expect(phone.field('Year')).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.field('Day')).not.toHaveAttribute('aria-invalid', 'true');
});

/** From the ID step to approval. Returns what was submitted. */
async function submitAgain(phone) {
  await phone.tap('Continue');
  await phone.sees('Ending in 6789');
  const uploading = phone.page.waitForRequest('**/v1/identity');
  await phone.tap('Submit');
  await phone.type('PIN', '739154');
  await phone.sees("You're approved");
  return (await uploading).postDataJSON();
}

test.describe('rejected for the selfie', () => {
  const sameAnswers = { givenName: 'Niño', familyName: 'Peña Cruz', taxId: '123456789' };

  test.beforeEach(async ({ page, phone, world, outside }) => {
    await world.behave({ identity: 'wait' });
    await onboard(phone, '739154');
    await phone.sees('Verification in progress');
    const userId = await page.evaluate(() => localStorage.user);
    await outside.post('/dev/identity', { userId, rejection: 'selfie_mismatch' });
    await phone.sees("Your selfie didn't match");
    await world.behave({ identity: 'approve' });
  });

  test('the person retakes only the selfie', async ({ phone }) => {
    await phone.tap('Try again');
    await expect(phone.button(/^Front of your ID.*retake/)).toBeVisible();
    await takePhotos(phone, { photos: ['Selfie'] });
    expect(await submitAgain(phone)).toMatchObject(sameAnswers);
  });

  test('after a restart, the person gives again only what we may not keep', async ({
    page,
    phone,
  }) => {
    await page.reload();
    await phone.tap('Try again');
    await phone.type('ID number', 'P1234567');
    await phone.type('SSN or ITIN', '123-45-6789');
    await takePhotos(phone);
    expect(await submitAgain(phone)).toMatchObject(sameAnswers);
  });
});

test('a restart returns to the same step with no secret saved, and signing out asks first', async ({
  page,
  phone,
}) => {
  const saved = () => savedOnDevice(page);
  await reachDocumentStep(phone);
  await expect.poll(saved).toContain('"lostDocument":true');
  expect(await saved()).not.toMatch(/123-?45-?6789|123-?4567/);

  await phone.doesNotSee('does not save your ID number');
  await page.goto('/');
  await expect(phone.button('Kind of ID: Passport')).toBeVisible();
  await phone.sees('does not save your ID number');
  await page.goto('/onboarding/details');
  await expect(phone.field('Last names')).toHaveValue('Peña Cruz');
  await phone.tap('Sign out');
  await phone.sees('Sign out and lose what you typed?');
});

/** A 4000 × 3000 JPEG whose metadata says to turn it a quarter, and names a place. */
async function sidewaysPhoto(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    canvas.getContext('2d').fillRect(0, 0, 2000, 3000);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  const orientation = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), orientation, Buffer.from('Quezon City')]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    jpeg.subarray(2),
  ]);
}

const withoutCamera = test.extend({
  launchOptions: ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      args: [...launchOptions.args, '--use-fake-ui-for-media-stream=deny'],
    }),
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  withoutCamera(
    'the library gives an upright, modest JPEG without its metadata',
    async ({ page, phone }) => {
      async function choose(name, buffer) {
        const choosing = page.waitForEvent('filechooser');
        await phone.tap('Choose from library');
        await (await choosing).setFiles({ name, mimeType: `image/${name.split('.')[1]}`, buffer });
      }
      const photo = await sidewaysPhoto(page);
      await reachDocumentStep(phone);
      await phone.tap(/^Front of your ID/);
      await phone.tap('Open settings');
      await phone.sees('open its site settings');
      await phone.tap('Close');

      await choose('broken.heic', Buffer.from('not a picture'));
      await phone.sees("couldn't open that picture");
      await choose('id.jpeg', photo);
      await phone.tap(/^Selfie/);
      await choose('me.jpeg', photo);
      await phone.tap('Continue');
      await choosePin(phone, '739154');

      const uploading = page.waitForRequest('**/v1/identity');
      await phone.tap('Submit');
      const { frontPhoto } = (await uploading).postDataJSON();
      expect(atob(frontPhoto)).not.toMatch(/Exif|Quezon City/);
      const size = await page.evaluate(async (jpeg) => {
        const { width, height } = await createImageBitmap(
          new Blob([Uint8Array.from(atob(jpeg), (byte) => byte.charCodeAt(0))]),
        );
        return [width, height];
      }, frontPhoto);
      expect(size).toEqual([1200, 1600]);
    },
  );
});

test('both boxes start unticked and are needed, and each agreement opens its own page', async ({
  page,
  phone,
}) => {
  await fillDetails(phone);
  await phone.tap('Continue');
  await phone.sees('Monthly fee');
  await phone.tap('Continue');
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(2);

  await page
    .context()
    .route('https://*.example/**', (call) => call.fulfill({ body: 'An agreement' }));
  const [opened] = await Promise.all([
    page.context().waitForEvent('page'),
    phone.tap(/^Accountholder Agreement/),
  ]);
  await expect(opened).toHaveURL('https://sample-partner.example/agreements/4');

  await phone.control('checkbox', /^I accept the fees/).click();
  await phone.tap('Continue');
  await expect(phone.text('Tick this box to go on.')).toBeInViewport();
});

test('a final refusal offers support, and no second try', async ({ page, phone, world }) => {
  await world.behave({ identity: 'refuse' });
  await onboard(phone, '739154');
  await phone.sees("trying again won't change that");
  await page.goto('/onboarding/details');
  await phone.tap('Contact support');
  await expect(page).toHaveURL(/help\/new/);
});
