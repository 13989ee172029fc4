import { waitForMail } from '../../support/fakes.js';

/** Presses the topmost button with that name: a dialog's button follows the screen's. */
export const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

export const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const chooseSetting = async (page, rowName, optionName) => {
  await pressButton(page, rowName);
  await page.getByRole('radio', { name: optionName }).click();
};

export const signOut = async page => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await page.getByRole('button', { name: 'Continue as guest' }).waitFor();
};

export const submitPassword = async (page, { email, password }) => {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await page.getByRole('textbox', { name: 'Password' }).press('Enter');
};

export const waitForSignInCode = async email => (await waitForMail(email)).text.match(/\d{6}/)[0];
