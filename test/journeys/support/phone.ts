import { expect } from '@playwright/test';
import { axeViolations } from './axe';

/** A page, in the words of someone holding a phone. Screens further down the stack are ignored. */
export function phoneOf(page) {
  const control = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  const button = (name) => control('button', name);
  const field = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible'));
  const text = (words) => page.getByText(words).filter({ visible: true });

  /** Starts the app on a device that has saved this, and nothing else. */
  async function openWith(saved, path = '/') {
    await page.goto('/health');
    await page.evaluate((items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    }, saved);
    await page.goto(path);
  }

  return {
    page,
    control,
    button,
    field,
    text,
    issuersPage: page.frameLocator('iframe:visible'),
    tap: (name) => button(name).last().click(),
    tab: (name) => control('tab', name).click(),
    // An amount drops its separators on focus, so `fill` must select its text after that.
    type: (label, value) =>
      field(label)
        .focus()
        .then(() => field(label).fill(value)),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    doesNotSee: (words) => expect(text(words)).toHaveCount(0),

    async pick(label, option) {
      await button(new RegExp(`^${label.replace('?', '\\?')}: `)).click();
      const sheet = page.getByRole('dialog');
      await sheet.waitFor();
      // A long list draws only its first rows.
      for (const search of await sheet.locator('input').all()) await search.fill(option);
      await sheet.getByText(option, { exact: true }).click();
    },

    openWith,
    openAs: ({ token, userId }, path?) => openWith({ token, user: userId }, path),

    /** The app follows the browser's font size, with the caps and the layouts that it has on phones. */
    setTextSize: (fontSize) =>
      page.evaluate((size) => {
        document.documentElement.style.fontSize = size;
        visualViewport.dispatchEvent(new Event('resize'));
      }, fontSize),

    isAccessible: async () => expect(await axeViolations(page)).toEqual([]),
  };
}
