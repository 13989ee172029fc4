import { arrangeUnlockAt } from '../support/arrange.js';
import { listPushes, waitForPush } from '../support/fakes.js';
import { readCollection, readDocument } from '../support/readDocuments.js';
import { waitUntil } from '../support/waitUntil.js';
import { attachPhoto, chooseLockPreset, sendDraft, waitForPhoto } from './support/composer.js';
import { arrangeChat, MINUTE_MS, openChat } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { loadTranslator } from './support/loadTranslator.js';

const t = await loadTranslator('en');

const isUnlockPush = ({ data }) => data.type === 'unlock';

/** Opens the app once, so that its push token is saved, and closes it. */
const installAndClose = async (openPhone, user) => {
  const phone = await openPhone({ user });
  const pushToken = await phone.getPushToken();
  await expect.poll(() => readCollection(`users/${user.uid}/devices`)).toHaveLength(1);
  await phone.close();
  return { ...phone, pushToken };
};

const sendFiveMinutePhoto = async ({ page }, recipientName) => {
  await openChat(page, recipientName);
  await chooseLockPreset(page, t, '5 min');
  await attachPhoto(page, t);
  await sendDraft(page, t);
};

const expectRevealOfPhoto = async phone => {
  await expect(await waitForPhoto(phone.page, t)).toBeVisible();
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

test(
  'Check 6: a real 5-minute lock is pushed in time',
  { tag: '@realtime' },
  async ({ openPhone }) => {
    test.setTimeout(10 * MINUTE_MS);
    const { ana, mira } = await arrangeChat();
    const miraPhone = await installAndClose(openPhone, mira);
    const anaPhone = await openPhone({ user: ana });
    await sendFiveMinutePhoto(anaPhone, 'Mira');
    const { conversationId, messageId } = (await waitForPush(miraPhone.pushToken)).data;
    await anaPhone.close();

    const unlockPush = await waitUntil(
      async () => (await listPushes(miraPhone.pushToken)).find(isUnlockPush),
      { timeoutMs: 6 * MINUTE_MS },
    );
    await miraPhone.start();
    await openChat(miraPhone.page, 'Ana');

    const { createdAt, releasedAt } = await readDocument(
      `conversations/${conversationId}/messages/${messageId}`,
    );
    expect(releasedAt.toMillis() - createdAt.toMillis()).toBeGreaterThanOrEqual(5 * MINUTE_MS);
    expect(unlockPush.sentAt - createdAt.toMillis()).toBeLessThanOrEqual(5.5 * MINUTE_MS);
    await expectRevealOfPhoto(miraPhone);
  },
);
