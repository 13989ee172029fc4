/** Waits until the recording's timer shows at least two seconds. */
export const waitForRecording = page =>
  page
    .getByRole('timer')
    .filter({ hasText: /^0:(0[2-9]|[1-5]\d)$/ })
    .waitFor();

/** Records, hands-free, into the draft. */
export const recordVoiceNote = async (page, t) => {
  await page.getByRole('button', { name: t('composer.voice.record') }).click();
  await waitForRecording(page);
  await page.getByRole('button', { name: t('composer.voice.stop') }).click();
  await page.getByRole('button', { name: t('composer.send'), exact: true }).waitFor();
};

export const attachPhoto = async (page, t) => {
  await page.getByRole('button', { name: t('composer.photo.add') }).click();
  await page.getByRole('button', { name: t('composer.photo.library') }).click();
  await page.getByText(t('composer.photo.ready')).waitFor();
};

/** Sends the draft, with `text` if one is given. */
export const sendDraft = async (page, t, text = '') => {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: t('composer.send'), exact: true }).click();
};

/** The chip is the last button that shows the default duration. */
export const openLockTimePicker = async (page, t) => {
  const duration = t('time.short.hours', { value: 1 });
  await page.getByRole('button', { name: duration }).last().click();
  await page.getByText(t('composer.picker.title')).waitFor();
};

/** `preset` is the label of a quick choice, such as "5 min". */
export const chooseLockPreset = async (page, t, preset) => {
  await openLockTimePicker(page, t);
  await page.getByRole('radio', { name: preset }).click();
  await page.getByRole('button', { name: t('composer.picker.confirm') }).click();
};

/** Waits until a photo bubble shows its picture, and returns the bubble. */
export const waitForPhoto = async (page, t) => {
  const photo = page.getByRole('button', { name: t('media.openPhoto') });
  await photo.locator('img').waitFor({ state: 'attached' });
  return photo;
};
