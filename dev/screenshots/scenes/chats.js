import {
  arrangeAccount,
  arrangeFriendship,
  arrangeGroup,
  arrangeMessage,
  arrangeProfile,
  arrangeSampleData,
} from '../../../test/support/arrange.js';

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

  newChat: async ({ openPhone, t }) => {
    const phone = await openSampleChats(openPhone);
    await openNewChat(phone, t);
    await phone.page.getByText('@yusuf').waitFor();
  },

  newChatWithoutFriends: async ({ openPhone, t }) => {
    const phone = await openPhone({ user: await arrangeAccount() });
    await openNewChat(phone, t);
    await phone.page.getByText(t('chats.noFriends')).waitFor();
  },
};
