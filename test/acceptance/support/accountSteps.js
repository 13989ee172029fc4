import { waitForMail } from '../../support/fakes.js';

/** Presses the topmost button with that name: a dialog's button follows the screen's. */
export const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

export const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const chooseSetting = async (page, rowName, optionName) => {
  await pressButton(page, rowName);
  await page.getByRole('radio', { name: optionName }).click();
};

export const submitPassword = async (page, { email, password }) => {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await page.getByRole('textbox', { name: 'Password' }).press('Enter');
};

/** Requests a sign-in code on the sign-in screen, and resolves to the mailed code. */
export const requestCode = async (page, email) => {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  const { text } = await waitForMail(email);
  return text.match(/\d{6}/)[0];
};
