import { expect, test as base } from '@playwright/test';
import { serveBuild } from '../../dev/serveBuild';

export { expect };

/** Drives a page as a user does, by the names on its controls, and counts the taps. */
export function userOf(page) {
  const user = {
    page,
    taps: 0,
    control: (name, role = 'button') => page.getByRole(role, { name, exact: true }),
    field: (label) =>
      page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible')),
    text: (text) => page.getByText(text).filter({ visible: true }),
    byId: (testId) => page.getByTestId(testId).filter({ visible: true }),
    async tap(name, role = 'button') {
      user.taps += 1;
      await user.control(name, role).click();
    },
    tab: (name) => user.tap(name, 'tab'),
    choose: (name) => user.tap(name, 'radio'),
    type: (label, text) => user.field(label).fill(text),
    async typeGiven(fields) {
      for (const [label, text] of Object.entries(fields)) {
        if (text !== undefined) await user.type(label, String(text));
      }
    },
    sees: (text) => expect(user.text(text).first()).toBeVisible(),
    isOn: (title) =>
      expect(page.getByRole('heading', { level: 1, name: title, exact: true })).toBeVisible(),
  };
  return user;
}

export const test = base.extend({
  keeperUrl: [
    async ({}, provide) => {
      const served = await serveBuild('dist/test/keeper');
      await provide(served.url);
      served.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ keeperUrl }, provide) => provide(keeperUrl),
  user: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(userOf(page));
    expect(crashes).toEqual([]);
  },
});
