import { readdir } from 'node:fs/promises';
import { axeViolations } from './support/axe';
import { expect, test } from './support/journey';
import { layoutFaults } from './support/layout-faults';
import { phoneOf } from './support/phone';
import { tours } from './tours';

const onlyRedirects = ['+not-found', 'invitations/[id]', 'onboarding/index'];

test.use({ viewport: { width: 320, height: 568 } });

test('every screen of the app is on a tour', async () => {
  const files = await readdir(new URL('../../mobile/src/app', import.meta.url), {
    recursive: true,
  });
  const screens = files
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace(/\(.*?\)\/|\.tsx$/g, ''));
  const toured = Object.values(tours).flatMap((tour) => tour.screens);
  expect([...toured, ...onlyRedirects].toSorted()).toEqual(screens.toSorted());
});

for (const [name, tour] of Object.entries(tours)) {
  const { screens, withSampleFamily = false } = tour;
  test.describe(name, () => {
    test.use({ withSampleFamily });

    test('passes axe in both themes, and fits a small phone in Spanish at up to 200% text', async ({
      page,
      phone,
      world,
      outside,
    }) => {
      test.slow();
      const paths = [];
      async function look(sight) {
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        paths.push(new URL(page.url()).pathname);
        await inspect(page, sight);
      }
      async function visit(path, words) {
        await page.goto(path);
        await phone.sees(words);
        await look(path);
      }

      await tour.walk({ phone, world, outside, look, visit });
      expect(screens.filter((screen) => !paths.some((path) => shows(screen, path)))).toEqual([]);
    });
  });
}

const shows = (screen, path) =>
  new RegExp(
    `^/${screen.replace(/^\+|\/?index$/, '').replace(/\[\w+\]/, '([\\w-]{36}|\\d{4})')}$`,
  ).test(path);

async function inspect(page, sight) {
  await setLanguage(page, 'es');
  expect.soft(await page.evaluate(layoutFaults), sight).toEqual([]);
  expect.soft(await axeViolations(page), `${sight}, light`).toEqual([]);

  // Only colours differ in the dark.
  await page.emulateMedia({ colorScheme: 'dark' });
  await painted(page);
  expect.soft(await axeViolations(page, ['color-contrast']), `${sight}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });

  await setFontSize(page, '200%');
  expect.soft(await page.evaluate(layoutFaults), `${sight}, at 200%`).toEqual([]);
  await setFontSize(page, '100%');
  await setLanguage(page, 'en');
}

const painted = (page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

/** As if in the device's settings, so that the screen stays as it is. */
async function setLanguage(page, language) {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, `${language}-US`);
  await expect(page.locator('html')).toHaveAttribute('lang', language);
  await painted(page);
}

async function setFontSize(page, fontSize) {
  await phoneOf(page).setTextSize(fontSize);
  await painted(page);
}
