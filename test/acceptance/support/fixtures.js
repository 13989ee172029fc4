import { test as baseTest, expect } from '@playwright/test';
import { arrangeProfile } from '../../support/arrange.js';
import { createPhone } from './createPhone.js';

export { expect };

export const test = baseTest.extend({
  /**
   * `openPhone({ user, language, platform, permissions, ...contextOptions })` installs the app in
   * a browser context of its own, signed in as `user` if one is given. An uncaught exception in
   * any phone fails the test.
   */
  openPhone: async ({ browser }, provide) => {
    const phones = [];
    const pageErrors = [];

    await provide(async ({ user, language, platform, permissions, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack || error.message));
      const phone = createPhone(page, { login: user?.uid, language, platform, permissions });
      phones.push(phone);
      await phone.start();
      return phone;
    });

    await Promise.all(phones.map(phone => phone.close()));
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },

  /** Like `openPhone`, with a real anonymous session and a profile, which is `phone.user`. */
  openGuestPhone: async ({ openPhone }, provide) => {
    await provide(async ({ profile, ...options } = {}) => {
      const phone = await openPhone({ ...options, user: { uid: 'guest' } });
      const uid = await phone.getUid();
      await phone.close();
      const user = await arrangeProfile({ ...profile, uid });
      await phone.start();
      return { ...phone, user };
    });
  },
});
