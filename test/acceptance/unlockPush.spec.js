import { adminFirestore } from '../support/admin.js';
import { arrangeUnlockAt } from '../support/arrange.js';
import { listPushes, waitForPush } from '../support/fakes.js';
import { waitUntil } from '../support/waitUntil.js';
import { arrangeChat, MINUTE_MS, openChat } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const isUnlockPush = ({ data }) => data.type === 'unlock';

/** Opens the app once, so that its push token is saved, and closes it. */
const installAndClose = async (openPhone, user) => {
  const phone = await openPhone({ user });
  const pushToken = await phone.getPushToken();
  await waitUntil(
    async () => !(await adminFirestore.collection(`users/${user.uid}/devices`).get()).empty,
  );
  await phone.close();
  return { ...phone, pushToken };
};

const sendFiveMinutePhoto = async ({ page }, recipientName) => {
  await openChat(page, recipientName);
  await page.getByRole('button', { name: /^Locks for/ }).click();
  await page.getByRole('dialog').getByText('5 min', { exact: true }).first().click();
  await page.getByRole('button', { name: 'Set lock time' }).click();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
};

const expectRevealOfPhoto = async phone => {
  await expect(phone.page.getByRole('button', { name: 'Open photo' })).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Open photo' }).locator('img')).toHaveCount(
    1,
  );
  expect(await phone.evaluate(({ haptics }) => haptics.triggeredTypes)).toContain('success');
};

test('Check 6: an unlock push reaches a closed app, and its tap reveals the photo', async ({
  openPhone,
}) => {
  const { ana, mira } = await arrangeChat();
  const miraPhone = await installAndClose(openPhone, mira);
  await sendFiveMinutePhoto(await openPhone({ user: ana }), 'Mira');
  const { conversationId, messageId } = (await waitForPush(miraPhone.pushToken)).data;

  await arrangeUnlockAt({ conversationId, messageId, unlockAt: Date.now() });
  const unlockPush = await waitForPush(miraPhone.pushToken, isUnlockPush);
  await miraPhone.start({ launchData: unlockPush.data });

  await expectRevealOfPhoto(miraPhone);
});

test('Check 6: the same with a true 5-minute lock', { tag: '@realtime' }, async ({ openPhone }) => {
  test.setTimeout(10 * MINUTE_MS);
  const { ana, mira } = await arrangeChat();
  const miraPhone = await installAndClose(openPhone, mira);
  const anaPhone = await openPhone({ user: ana });
  await sendFiveMinutePhoto(anaPhone, 'Mira');
  const { conversationId, messageId } = (await waitForPush(miraPhone.pushToken)).data;
  await anaPhone.close();

  await expect
    .poll(async () => (await listPushes(miraPhone.pushToken)).some(isUnlockPush), {
      timeout: 5.5 * MINUTE_MS,
    })
    .toBe(true);
  const message = await adminFirestore
    .doc(`conversations/${conversationId}/messages/${messageId}`)
    .get();
  await miraPhone.start();
  await openChat(miraPhone.page, 'Ana');

  expect(
    message.get('releasedAt').toMillis() - message.get('createdAt').toMillis(),
  ).toBeGreaterThanOrEqual(5 * MINUTE_MS);
  await expectRevealOfPhoto(miraPhone);
});
