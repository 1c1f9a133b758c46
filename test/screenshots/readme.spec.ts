import { fileURLToPath } from 'node:url';
import { sampleEmails } from '@family/dev';
import { expect, test } from '../journeys/support/journey';

test.use({ withSampleFamily: true, deviceScaleFactor: 1.5 });

test("the README's pictures", async ({ page, phone, signedIn }) => {
  const shoot = (name) =>
    page.screenshot({
      path: fileURLToPath(new URL(`../../docs/screenshots/${name}.png`, import.meta.url)),
    });

  await signedIn({ email: sampleEmails.maria });
  await phone.sees('Recent activity');
  await shoot('home');

  await phone.tap('Receive');
  await phone.tab('MXN');
  await phone.sees('Banco de Muestra');
  await shoot('receive');
  await phone.tap('Back');

  await phone.tab('Send');
  await phone.tap(/^Nanay/);
  await phone.type('They get (PHP)', '10,000');
  await expect(phone.button('Review')).toBeEnabled();
  await phone.field('They get (PHP)').blur();
  await shoot('send');
  await phone.tap('Back');

  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.tab('Activity');
  await phone.sees('Transfer fee');
  await phone.isAccessible();
  await shoot('activity');
});
