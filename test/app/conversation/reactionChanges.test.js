import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { reactionChangeQueue } from '../../../src/redux/reactions/reactionChanges';
import { selectReactions } from '../../../src/redux/reactions/reactionSelectors';
import { toggleReaction } from '../../../src/redux/reactions/reactionThunks';
import { authUserChanged } from '../../../src/redux/session/sessionSlice';
import { createTestContext } from '../support/createTestContext';
import { ANA, MIRA } from '../support/exampleData';
import { createReaction, createUnlockedMessage } from './support/exampleMessages';
import { installFakeFirestore } from './support/fakeFirestore';

const message = createUnlockedMessage('Hi');
const reaction = createReaction(message, MIRA, '👍');

let services;

const startApp = async ({ isOnline }) => {
  const firestore = installFakeFirestore({}, { isOnline });
  const { store } = createTestContext({ services });
  store.dispatch(reactionChangeQueue.persistWrites());
  await jest.runAllTimersAsync();
  return {
    store,
    firestore,
    toggleThumbsUp: () => store.dispatch(toggleReaction(message, '👍')),
    getReactions: () => selectReactions(store.getState(), message),
  };
};

beforeEach(() => {
  services = createFakeServices();
});

test('a reaction made offline still shows after a restart', async () => {
  (await startApp({ isOnline: false })).toggleThumbsUp();

  const { getReactions } = await startApp({ isOnline: false });

  expect(getReactions()).toEqual([reaction]);
});

test('a reaction made offline is written after a restart', async () => {
  (await startApp({ isOnline: false })).toggleThumbsUp();

  const { firestore } = await startApp({ isOnline: true });

  expect(firestore.saveReaction.mock.calls).toEqual([
    [services.firebase, message.conversationId, reaction],
  ]);
});

test('a reaction that was added and removed offline stays removed after a restart', async () => {
  const { toggleThumbsUp } = await startApp({ isOnline: false });
  toggleThumbsUp();
  toggleThumbsUp();

  const { getReactions } = await startApp({ isOnline: true });

  expect(getReactions()).toEqual([]);
});

test('an accepted reaction shows without a listener', async () => {
  const { toggleThumbsUp, getReactions } = await startApp({ isOnline: true });

  await toggleThumbsUp();

  expect(getReactions()).toEqual([reaction]);
});

test('an accepted reaction is not written again after a restart', async () => {
  await (await startApp({ isOnline: true })).toggleThumbsUp();

  const { firestore } = await startApp({ isOnline: true });

  expect(firestore.saveReaction).not.toHaveBeenCalled();
});

test('a refused reaction is undone', async () => {
  const { firestore, toggleThumbsUp, getReactions } = await startApp({ isOnline: true });
  firestore.saveReaction.mockRejectedValue({ reason: 'permissionDenied' });

  await expect(toggleThumbsUp()).rejects.toEqual({ reason: 'permissionDenied' });

  expect(getReactions()).toEqual([]);
});

test('a reaction that is accepted after a change of user does not reach the next user', async () => {
  const { store, toggleThumbsUp, getReactions } = await startApp({ isOnline: true });
  const write = toggleThumbsUp();

  store.dispatch(authUserChanged({ id: ANA.id }));
  await write;

  expect(getReactions()).toEqual([]);
});
