import { arrangeAccount, arrangeFriendship, arrangeMessage } from '../support/arrange.js';
import { chooseSetting, openTab, pressButton } from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';

const arrangeFriends = async () => {
  const [ana, mira] = await Promise.all([arrangeAccount({ displayName: 'Ana' }), arrangeAccount()]);
  return { ana, mira, conversationId: await arrangeFriendship(ana, mira) };
};

const getTabX = async (page, name) => (await page.getByRole('tab', { name }).boundingBox()).x;

test('Check 12: Arabic mirrors the layout and translates the countdown', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeFriends();
  await arrangeMessage({ conversationId, sender: ana, text: 'Surprise' });
  const { page } = await openPhone({ user: mira });
  await openTab(page, 'Settings');

  await chooseSetting(page, 'Language', 'العربية');
  await page.getByRole('dialog').getByRole('button', { name: 'Restart' }).click();

  expect(await getTabX(page, 'الدردشات')).toBeGreaterThan(await getTabX(page, 'الإعدادات'));
  await pressButton(page, 'Ana');
  await expect(page.getByRole('timer').last()).toHaveText(/\d+\sد\s\d+\sث/);
});

test('choosing English on an Arabic device restarts left-to-right with the draft', async ({
  openPhone,
}) => {
  const { mira } = await arrangeFriends();
  const { page } = await openPhone({ user: mira, language: 'ar-MA' });
  await pressButton(page, 'Ana');
  await page.getByRole('textbox').fill('See you at eight');
  await pressButton(page, 'رجوع');
  await openTab(page, 'الإعدادات');

  await chooseSetting(page, 'اللغة', 'English');
  await page.getByRole('dialog').getByRole('button', { name: 'إعادة التشغيل' }).click();

  expect(await getTabX(page, 'Chats')).toBeLessThan(await getTabX(page, 'Settings'));
  await pressButton(page, 'Ana');
  await expect(page.getByRole('textbox')).toHaveValue('See you at eight');
});
