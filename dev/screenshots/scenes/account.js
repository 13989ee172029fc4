import { fillField, pressButton } from '../../../test/acceptance/support/accountSteps.js';
import { arrangeAccount, arrangeProfile, createUsername } from '../../../test/support/arrange.js';

const MIRA = { username: 'mira_2', displayName: 'Mira', emoji: '🦉' };

const openSettings = async ({ page }, t) => {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('switch').waitFor();
  return page;
};

const openSignIn = async ({ openPhone, t }) => {
  const { page } = await openPhone();
  await pressButton(page, t('signIn.title'));
  await page.getByRole('textbox', { name: t('signIn.email') }).waitFor();
  return page;
};

const openProfileSetup = async ({ openPhone, t }) => {
  const { page } = await openPhone();
  await pressButton(page, t('onboarding.continueAsGuest'));
  await page.getByRole('radiogroup').waitFor();
  return page;
};

const createSettingsDialogScene =
  labelKey =>
  async ({ openGuestPhone, t }) => {
    const page = await openSettings(await openGuestPhone({ profile: MIRA }), t);
    await pressButton(page, t(labelKey));
    await page.getByRole('dialog').waitFor();
  };

export const scenes = {
  startOffline: async ({ openPhone, t }) => {
    const phone = await openPhone({ user: await arrangeAccount() });
    await phone.setOnline(false);
    await phone.evaluate(async ({ storage }) =>
      storage.removeMany((await storage.getAllKeys()).filter(key => key.includes('/cache/'))),
    );
    await phone.restart();
    await phone.page.getByRole('button', { name: t('common.tryAgain') }).waitFor();
  },

  onboarding: async ({ openPhone, t }) => {
    const { page } = await openPhone();
    await page.getByRole('button', { name: t('onboarding.continueAsGuest') }).waitFor();
  },

  onboardingOffline: async ({ openPhone, t }) => {
    const phone = await openPhone();
    await phone.setOnline(false);
    await pressButton(phone.page, t('onboarding.continueAsGuest'));
    await phone.page.getByRole('alert').waitFor();
  },

  profileSetup: async context => {
    const { t } = context;
    const page = await openProfileSetup(context);
    await fillField(page, t('profile.displayName'), 'Mira');
    await fillField(page, t('profile.username'), 'mira_owl');
    await page.getByRole('radio', { name: '🦉' }).click();
    await page.getByText('@mira_owl').waitFor();
  },

  profileSetupErrors: async context => {
    const { t } = context;
    await arrangeProfile(MIRA);
    const page = await openProfileSetup(context);
    await fillField(page, t('profile.username'), 'Mira_2');
    await pressButton(page, t('common.save'));
    await page.getByText(t('errors.usernameTaken')).waitFor();
  },

  editProfile: async ({ openGuestPhone, t }) => {
    const page = await openSettings(await openGuestPhone({ profile: MIRA }), t);
    await pressButton(page, MIRA.username);
    await page.getByRole('radiogroup').waitFor();
  },

  editProfileDiscard: async ({ openGuestPhone, t }) => {
    const page = await openSettings(await openGuestPhone({ profile: MIRA }), t);
    await pressButton(page, MIRA.username);
    await page.getByRole('radio', { name: '🦊' }).click();
    await pressButton(page, t('common.back'));
    await page.getByRole('dialog').waitFor();
  },

  signIn: openSignIn,

  signInRefused: async context => {
    const { t } = context;
    const page = await openSignIn(context);
    await fillField(page, t('signIn.email'), 'nobody@example.com');
    await fillField(page, t('signIn.password'), 'incorrect');
    await pressButton(page, t('signIn.title'));
    await page.getByRole('alert').waitFor();
  },

  signUp: async context => {
    const { t } = context;
    const page = await openSignIn(context);
    await pressButton(page, t('signIn.signUp.open'));
    await page.getByText(t('signIn.signUp.passwordHint')).waitFor();
  },

  passwordReset: async context => {
    const { t } = context;
    const page = await openSignIn(context);
    await fillField(page, t('signIn.email'), 'nobody@example.com');
    await pressButton(page, t('signIn.forgotPassword'));
    await pressButton(page, t('signIn.reset.submit'));
    await page.getByRole('alert').waitFor();
  },

  signInCode: async context => {
    const { t } = context;
    const page = await openSignIn(context);
    await fillField(page, t('signIn.email'), `${createUsername()}@example.com`);
    await pressButton(page, t('signIn.code.request'));
    await fillField(page, t('signIn.code.label'), '4821');
  },

  accountConflict: async ({ openGuestPhone, t }) => {
    const { email, password } = await arrangeAccount();
    const page = await openSettings(await openGuestPhone({ profile: MIRA }), t);
    await pressButton(page, t('signIn.title'));
    await fillField(page, t('signIn.email'), email);
    await fillField(page, t('signIn.password'), password);
    await pressButton(page, t('signIn.title'));
    await page.getByRole('dialog').waitFor();
  },

  settings: async ({ openGuestPhone, t }) =>
    openSettings(await openGuestPhone({ profile: MIRA }), t),

  settingsLongNamesPermissionDenied: async ({ openPhone, t }) => {
    const user = await arrangeAccount({
      username: 'maximiliana_von_berg',
      displayName: 'Maximiliana Wolfeschlegelstein von Berg',
    });
    await openSettings(await openPhone({ user, permissions: { notifications: 'blocked' } }), t);
  },

  theme: createSettingsDialogScene('settings.theme.title'),
  language: createSettingsDialogScene('settings.language'),
  signOut: createSettingsDialogScene('settings.signOut.label'),
  signOutOffline: async ({ openGuestPhone, t }) => {
    const phone = await openGuestPhone({ profile: MIRA });
    await openSettings(phone, t);
    await phone.setOnline(false);
    await pressButton(phone.page, t('settings.signOut.label'));
  },
  deleteData: createSettingsDialogScene('settings.deleteData.label'),

  languageRestart: async ({ openGuestPhone, t }) => {
    const phone = await openGuestPhone({ profile: MIRA });
    const direction = await phone.evaluate(({ layoutDirection }) => layoutDirection.getDirection());
    const page = await openSettings(phone, t);
    await pressButton(page, t('settings.language'));
    await page.getByRole('radio', { name: direction === 'rtl' ? 'English' : 'العربية' }).click();
    await page.getByText(t('settings.restart.description')).waitFor();
  },

  privacy: async ({ openPhone, t }) => {
    const { page } = await openPhone();
    await page.getByRole('link', { name: t('settings.privacy.title') }).click();
    await page.getByText(t('settings.privacy.storedData.title')).waitFor();
  },
};
