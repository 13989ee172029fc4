import { conversationsSlice } from '../../../src/redux/conversations/conversationsSlice';
import { getUserStorage } from '../../../src/redux/storage/scopedStorage';
import { loadUserCache, persistUserCache } from '../../../src/redux/sync/userCache';
import { createTestContext } from '../support/createTestContext';
import { ANA, createFriendship, createGroupConversation, MIRA } from '../support/exampleData';

test('caches only the 200 most recent conversations', async () => {
  const { store, services } = createTestContext();
  const conversations = Array.from({ length: 250 }, (_, index) =>
    createGroupConversation({ id: `group${index}`, lastMessageAt: index }),
  );
  store.dispatch(persistUserCache());

  store.dispatch(conversationsSlice.actions.documentsReceived(conversations));
  jest.runOnlyPendingTimers();

  const cachedConversations = await getUserStorage(services, MIRA.id).read('cache/conversations');
  expect(cachedConversations).toEqual(conversations.slice(50).reverse());
});

test('a corrupt key discards only itself', async () => {
  const { store, services } = createTestContext();
  const friendships = [createFriendship(MIRA, ANA)];
  await getUserStorage(services, MIRA.id).write('cache/friendships', friendships);
  await services.storage.setItem(`users/${MIRA.id}/cache/conversations`, '[{"id":');

  await store.dispatch(loadUserCache());

  expect(store.getState().friendships.list).toEqual(friendships);
  expect(store.getState().conversations.list).toEqual([]);
});
