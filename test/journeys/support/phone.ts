import { expect } from '@playwright/test';
import { axeViolations } from './axe';

/** A page, in the words of someone holding a phone. Screens further down the stack are ignored. */
export function phoneOf(page) {
  const control = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  const button = (name) => control('button', name);
  const field = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input:visible'));
  const text = (words) => page.getByText(words).filter({ visible: true });

  return {
    page,
    control,
    button,
    field,
    text,
    tap: (name) => button(name).last().click(),
    tab: (name) => control('tab', name).click(),
    type: (label, value) => field(label).fill(value),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    doesNotSee: (words) => expect(text(words)).toHaveCount(0),

    async pick(label, option) {
      await button(new RegExp(`^${label}: `)).click();
      await page.getByRole('dialog').getByText(option, { exact: true }).click();
    },

    async openAs({ token, userId }) {
      await page.goto('/health');
      await page.evaluate((saved) => Object.assign(localStorage, saved) && null, {
        token,
        user: userId,
      });
      await page.goto('/');
    },

    isAccessible: async () => expect(await axeViolations(page)).toEqual([]),
  };
}
