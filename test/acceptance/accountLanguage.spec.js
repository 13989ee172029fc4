import { arrangeMessage } from '../support/arrange.js';
import { chooseSetting, openTab, pressButton } from './support/accountSteps.js';
import { arrangeChat, openChat } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const getTabX = async (page, name) => (await page.getByRole('tab', { name }).boundingBox()).x;

test('Check 12: Arabic mirrors the layout and translates the countdown', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  await arrangeMessage({ conversationId, sender: ana, text: 'Surprise' });
  const { page } = await openPhone({ user: mira });
  await openTab(page, 'Settings');

  await chooseSetting(page, 'Language', 'العربية');
  await pressButton(page.getByRole('dialog'), 'Restart');

  expect(await getTabX(page, 'الدردشات')).toBeGreaterThan(await getTabX(page, 'الإعدادات'));
  await openChat(page, 'Ana');
  await expect(page.getByRole('timer')).toHaveText(/\d+\sد\s\d+\sث/);
});

test('choosing English on an Arabic device restarts left-to-right with the draft', async ({
  openPhone,
}) => {
  const { mira } = await arrangeChat();
  const { page } = await openPhone({ user: mira, language: 'ar-MA' });
  await openChat(page, 'Ana');
  await page.getByRole('textbox').fill('See you at eight');
  await pressButton(page, 'رجوع');
  await openTab(page, 'الإعدادات');

  await chooseSetting(page, 'اللغة', 'English');
  await pressButton(page.getByRole('dialog'), 'إعادة التشغيل');

  expect(await getTabX(page, 'Chats')).toBeLessThan(await getTabX(page, 'Settings'));
  await openChat(page, 'Ana');
  await expect(page.getByRole('textbox')).toHaveValue('See you at eight');
});
