import { adminFirestore } from '../../../test/support/admin.js';
import {
  arrangeAccount,
  arrangeBlock,
  arrangeGroup,
  arrangeMessage,
  arrangeReaction,
  arrangeUnlockAt,
} from '../../../test/support/arrange.js';
import {
  arrangeChat,
  arrangeNotes,
  arrangePastMessage,
  longPress,
  MINUTE_MS,
  openChat,
} from '../../../test/acceptance/support/conversation.js';
import { signInAs } from '../../../test/support/clients.js';
import { abortRequest, ignoreRequest } from '../sceneSteps.js';

const getConversationRef = conversationId => adminFirestore.doc(`conversations/${conversationId}`);

/** The timestamp is in the future, so the indicator outlasts the capture. */
const arrangeTyping = (conversationId, user) =>
  getConversationRef(conversationId)
    .collection('typingIndicators')
    .doc(user.uid)
    .set({ updatedAt: new Date(Date.now() + 10 * MINUTE_MS) });

const showChat = async (openPhone, user, name = 'Ana') => {
  const phone = await openPhone({ user });
  await openChat(phone.page, name);
  return phone;
};

const showDirectChat = async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat({ username: 'ana_m' });
  const text = 'Guess where I’m taking you on Saturday';
  const firstId = await arrangePastMessage({ conversationId, sender: mira, text, ageMin: 300 });
  await arrangePastMessage({ conversationId, sender: ana, kind: 'voice', ageMin: 200 });
  const lockedId = await arrangeMessage({
    conversationId,
    sender: mira,
    createdAt: Date.now() - 180 * MINUTE_MS,
    unlockAt: Date.now() + 718 * MINUTE_MS,
  });
  await arrangePastMessage({
    conversationId,
    sender: ana,
    text: 'This wait is cruel',
    replyToId: lockedId,
    ageMin: 90,
  });
  const photoId = await arrangeMessage({
    conversationId,
    sender: ana,
    kind: 'image',
    isOpened: true,
    createdAt: Date.now() - 55 * MINUTE_MS,
    unlockAt: Date.now() + 5 * MINUTE_MS,
  });
  await arrangeReaction({ conversationId, messageId: firstId, user: ana, emoji: '😍' });
  await arrangeReaction({ conversationId, messageId: photoId, user: mira, emoji: '👀' });
  await arrangeTyping(conversationId, ana);

  const phone = await showChat(openPhone, mira);
  await phone.page.getByText('👀 1').waitFor();
  return phone;
};

const showGroupChat = async ({ openPhone, t }) => {
  const [mira, yusuf, lea, max] = await Promise.all([
    arrangeAccount({ displayName: 'Mira', emoji: '🦉' }),
    arrangeAccount({ displayName: 'يوسف', emoji: '🌵' }),
    arrangeAccount({ displayName: 'Léa Marie-Antoinette de la Rochefoucauld', emoji: '🐙' }),
    arrangeAccount({ displayName: 'Max', emoji: '🐻' }),
  ]);
  const members = [yusuf, lea, max];
  const conversationId = await arrangeGroup({ name: '⚽ Cup final', admin: mira, members });
  const arrange = (sender, ageMin, text) =>
    arrangePastMessage({ conversationId, sender, ageMin, text });

  await arrange(yusuf, 60, 'توقعاتكم قبل صافرة البداية! الخاسر يشتري البيتزا للجميع.');
  await arrange(lea, 50, '2–1, and you know it!');
  await arrange(lea, 49, 'Tickets are at example.com/final, if anyone still needs one');
  await arrange(max, 40, 'Nobody asked');
  const deletedId = await arrange(yusuf, 35, 'Never mind');
  await getConversationRef(conversationId)
    .collection('messages')
    .doc(deletedId)
    .update({ state: 'deleted' });
  const messageId = await arrange(mira, 30, 'Locked in');
  await arrangeMessage({ conversationId, sender: lea, kind: 'voice' });
  await Promise.all([
    arrangeBlock(mira, max),
    arrangeReaction({ conversationId, messageId, user: lea, emoji: '👍' }),
    arrangeReaction({ conversationId, messageId, user: mira, emoji: '👍' }),
    arrangeReaction({ conversationId, messageId, user: yusuf, emoji: '🍕' }),
    arrangeTyping(conversationId, yusuf),
    arrangeTyping(conversationId, lea),
  ]);

  const phone = await showChat(openPhone, mira, 'Cup final');
  await phone.page.getByText('👍 2').waitFor();
  await phone.page.getByText(`· ${t('conversation.status.opened')}`).waitFor();
  return phone;
};

const chooseOwnMessageAction = async (fixtures, actionKey) => {
  const { page } = await showGroupChat(fixtures);
  await longPress(page.getByText('Locked in'));
  await page.getByRole('button', { name: fixtures.t(actionKey), exact: true }).click();
  return page;
};

/** Shows a locked message, cuts the connection with `disconnect`, and restarts after the unlock. */
const restartAfterUnlock = async (openPhone, disconnect) => {
  const { ana, mira, conversationId } = await arrangeChat();
  await arrangeMessage({ conversationId, sender: ana });
  const phone = await showChat(openPhone, mira);
  await phone.page.getByRole('timer').waitFor();
  await disconnect(phone);
  await phone.setForeground(false);
  await phone.shiftClock(120 * MINUTE_MS);
  await phone.restart();
  await openChat(phone.page, 'Ana');
  return phone.page;
};

export const scenes = {
  direct: showDirectChat,

  group: showGroupChat,

  photo: async ({ openPhone }) => {
    const { ana, mira, conversationId } = await arrangeChat();
    const replyToId = await arrangePastMessage({
      conversationId,
      sender: mira,
      kind: 'voice',
      ageMin: 3000,
    });
    const photoId = await arrangePastMessage({
      conversationId,
      sender: ana,
      kind: 'image',
      replyToId,
      ageMin: 30,
    });
    await arrangePastMessage({
      conversationId,
      sender: mira,
      text: 'What a view',
      replyToId: photoId,
    });
    await arrangeMessage({ conversationId, sender: ana, replyToId: photoId, isOpened: true });
    const { page } = await showChat(openPhone, mira);
    await page.getByText('What a view').waitFor();
  },

  empty: async ({ openPhone, t }) => {
    const { page } = await showChat(openPhone, (await arrangeChat()).mira);
    await page.getByText(t('conversation.empty.description')).waitFor();
  },

  loading: async ({ openPhone, t }) => {
    const { page } = await openPhone({ user: (await arrangeChat()).mira });
    await page.getByText('Ana').waitFor();
    await page.route('**/Listen/**', ignoreRequest);
    await openChat(page, 'Ana');
    await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  },

  offlineWithoutCache: async ({ openPhone, t }) => {
    const phone = await openPhone({ user: (await arrangeChat()).mira });
    await phone.page.getByText('Ana').waitFor();
    await phone.setOnline(false);
    await openChat(phone.page, 'Ana');
    await phone.page.getByText(t('common.loadFailed')).waitFor();
  },

  unlockedOffline: async ({ openPhone, t }) => {
    const page = await restartAfterUnlock(openPhone, phone => phone.setOnline(false));
    await page.getByText(t('conversation.cover.offline')).waitFor();
  },

  unlockFailed: async ({ openPhone, t }) => {
    const page = await restartAfterUnlock(openPhone, phone =>
      phone.page.route(/serverTime|getContent/, abortRequest),
    );
    await page.getByText(t('conversation.cover.failed')).waitFor();
  },

  unlockedAbove: async ({ openPhone, t }) => {
    const { ana, mira, conversationId } = await arrangeChat();
    const createdAt = Date.now() - 200 * MINUTE_MS;
    const messageId = await arrangeMessage({
      conversationId,
      sender: ana,
      createdAt,
      isOpened: true,
    });
    await arrangeNotes({ conversationId, sender: ana, count: 25 });
    const { page } = await showChat(openPhone, mira);
    await page.getByText('Note 24').hover();
    await page.mouse.wheel(0, -200);
    await arrangeUnlockAt({ conversationId, messageId, unlockAt: Date.now() });
    await page.getByText(t('conversation.unlockedAbove')).waitFor();
  },

  readOnly: async ({ openPhone, t }) => {
    const { ana, mira, conversationId } = await arrangeChat();
    await arrangePastMessage({ conversationId, sender: ana, text: 'See you around' });
    await getConversationRef(conversationId).update({ isReadOnly: true });
    const { page } = await showChat(openPhone, mira);
    await page.getByText(t('conversation.menu.viewProfile')).waitFor();
  },

  readOnlyBlocked: async ({ openPhone, t }) => {
    const { ana, mira, conversationId } = await arrangeChat();
    await arrangePastMessage({ conversationId, sender: ana, text: 'See you around' });
    const { callFunction } = await signInAs(mira.uid);
    await callFunction('blockUser', { userId: ana.uid });
    const { page } = await showChat(openPhone, mira);
    await page.getByText(t('friends.actions.unblock')).waitFor();
  },

  deletedUser: async ({ openPhone, t }) => {
    const { ana, mira, conversationId } = await arrangeChat();
    await arrangePastMessage({ conversationId, sender: ana, text: 'See you around' });
    const { callFunction } = await signInAs(ana.uid);
    await callFunction('deleteMyData', { username: ana.username });
    const { page } = await showChat(openPhone, mira, t('common.deletedUser'));
    await page.getByText(t('conversation.readOnly.deleted')).waitFor();
  },

  missing: async ({ openPhone, t }) => {
    const { mira } = await arrangeChat();
    const phone = await openPhone({ user: mira });
    await phone.page.getByText('Ana').waitFor();
    await phone.tapNotification({ recipientId: mira.uid, conversationId: 'missing' });
    await phone.page.getByText(t('conversation.missing')).waitFor();
  },

  reportMessage: async fixtures => {
    const { page } = await showDirectChat(fixtures);
    await longPress(page.getByText('This wait is cruel'));
    await page.getByRole('button', { name: fixtures.t('conversation.actions.report') }).click();
    await page.getByRole('radiogroup').waitFor();
  },

  menu: async fixtures => {
    const { page } = await showDirectChat(fixtures);
    await page.getByRole('button', { name: fixtures.t('conversation.menu.label') }).click();
    await page.getByRole('dialog').waitFor();
  },

  actions: async fixtures => {
    const { page } = await showDirectChat(fixtures);
    await longPress(page.getByText(fixtures.t('conversation.ownTitle.text')));
    await page.getByRole('dialog').waitFor();
  },

  emojiPicker: async fixtures => {
    const page = await chooseOwnMessageAction(fixtures, 'conversation.reactions.more');
    await page.getByRole('tab', { name: fixtures.t('conversation.emoji.people') }).click();
  },

  reactions: async fixtures => {
    const { page } = await showGroupChat(fixtures);
    await page.getByText('👍 2').click();
    await page.getByRole('dialog').waitFor();
  },

  info: async fixtures => {
    const page = await chooseOwnMessageAction(fixtures, 'conversation.actions.info');
    await page.getByText('Max').waitFor();
  },

  deleteDialog: async fixtures => {
    const page = await chooseOwnMessageAction(fixtures, 'conversation.actions.delete');
    await page.getByText(fixtures.t('conversation.delete.title')).waitFor();
  },
};
