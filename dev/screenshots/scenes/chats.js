import { sendDraft } from '../../../test/acceptance/support/composer.js';
import {
  arrangeAccount,
  arrangeFriendship,
  arrangeGroup,
  arrangeMessage,
  arrangeProfile,
  arrangeSampleData,
} from '../../../test/support/arrange.js';
import { signInAs } from '../../../test/support/clients.js';
import { abortRequest, ignoreRequest, restartWithoutCache } from '../sceneSteps.js';

const openSampleChats = async openPhone => {
  const accounts = await arrangeSampleData();
  const phone = await openPhone({ user: accounts.mira });
  await phone.page.getByText(/I knew it was you/).waitFor();
  return { ...phone, accounts };
};

const openNewChat = ({ page }, t) => page.getByRole('button', { name: t('chats.newChat') }).click();

export const scenes = {
  list: ({ openPhone }) => openSampleChats(openPhone),

  emptyWithNotificationsDenied: async ({ openPhone, t }) => {
    const user = await arrangeAccount();
    const { page } = await openPhone({ user, permissions: { notifications: 'blocked' } });
    await page.getByText(t('chats.empty.title')).waitFor();
  },

  offlineWithLongNames: async ({ openPhone, t }) => {
    const user = await arrangeAccount();
    const sender = await arrangeProfile({
      displayName: 'وقار (Waqar) Maximilian Featherstonehaugh',
    });
    const conversationId = await arrangeFriendship(user, sender);
    await arrangeMessage({ conversationId, sender, text: 'Hi' });
    await arrangeGroup({
      admin: user,
      members: [sender],
      name: '🎂 The very secret surprise party committee',
    });
    const phone = await openPhone({ user, permissions: { exactAlarms: 'blocked' } });
    await phone.page.getByText(/Waqar/).first().waitFor();
    await phone.setOnline(false);
    await phone.page.getByText(t('common.offline')).waitFor();
  },

  menu: async ({ openPhone, t }) => {
    const { page } = await openSampleChats(openPhone);
    await page.getByText('Léa').click({ delay: 700 });
    await page.getByText(t('chats.markAsRead')).waitFor();
  },

  banner: async ({ openPhone }) => {
    const [user, sender] = await Promise.all([
      arrangeAccount(),
      arrangeProfile({ displayName: 'Ana' }),
    ]);
    const conversationId = await arrangeFriendship(user, sender);
    const { page } = await openPhone({ user });
    await page.getByText('Ana').waitFor();
    await arrangeMessage({ conversationId, sender, text: 'Hi' });
    // The banner hides after 4 s unless it is held.
    await page.getByRole('button', { name: /Ana.*Ana.*—/ }).hover();
    await page.mouse.down();
    await page.mouse.move(195, 140, { steps: 4 });
  },

  unsentAfterRemoval: async ({ openPhone, t }) => {
    const [admin, user] = await Promise.all([arrangeAccount(), arrangeAccount()]);
    const conversationId = await arrangeGroup({ admin, members: [user] });
    const { page, setOnline } = await openPhone({ user });
    await page.getByText('Book club').click();
    await setOnline(false);
    await sendDraft(page, t, 'The butler did it.');
    const { callFunction } = await signInAs(admin.uid);
    await callFunction('removeMember', { conversationId, userId: user.uid });
    await setOnline(true);
    await page.getByRole('button', { name: t('chats.unsent.review') }).click();
    await page.getByRole('dialog').getByText('The butler did it.').waitFor();
  },

  loading: async ({ openPhone, t }) => {
    const phone = await openPhone({ user: await arrangeAccount() });
    await phone.page.getByText(t('chats.empty.title')).waitFor();
    await restartWithoutCache(phone, 'conversations', ignoreRequest);
    await phone.page.getByRole('tab').first().waitFor();
  },

  loadFailed: async ({ openPhone, t }) => {
    const phone = await openPhone({ user: await arrangeAccount() });
    await phone.page.getByText(t('chats.empty.title')).waitFor();
    await restartWithoutCache(phone, 'conversations', abortRequest);
    await phone.page.getByText(t('common.loadFailed')).waitFor();
  },

  newChat: async ({ openPhone, t }) => {
    const phone = await openSampleChats(openPhone);
    await openNewChat(phone, t);
    await phone.page.getByText('@yusuf').waitFor();
  },

  newChatNoMatches: async ({ openPhone, t }) => {
    const phone = await openSampleChats(openPhone);
    await openNewChat(phone, t);
    await phone.page.getByRole('searchbox').fill('Zoë');
    await phone.page.getByText(t('chats.noMatches')).waitFor();
  },

  newChatLoading: async ({ openPhone, t }) => {
    const phone = await openSampleChats(openPhone);
    await restartWithoutCache(phone, 'friendships', ignoreRequest);
    await openNewChat(phone, t);
  },

  newChatWithoutFriends: async ({ openPhone, t }) => {
    const phone = await openPhone({ user: await arrangeAccount() });
    await openNewChat(phone, t);
    await phone.page.getByText(t('chats.noFriends')).waitFor();
  },
};
