import { createMediaCache } from '../../../src/media/createMediaCache';
import { eraseDeletedMedia } from '../../../src/redux/media/eraseDeletedMedia';
import { prefetchMedia } from '../../../src/redux/media/mediaThunks';
import { messagesReceived } from '../../../src/redux/messages/messagesSlice';
import { authUserChanged } from '../../../src/redux/session/sessionSlice';
import { createTestContext } from '../support/createTestContext';
import { createMessage } from '../support/exampleData';

const createPhotoMessage = overrides =>
  createMessage({ kind: 'image', state: 'unlocked', ...overrides });

let store;
let files;
let mediaStore;

beforeEach(() => {
  const context = createTestContext({ callFunction: async () => ({ url: 'link' }) });
  store = context.store;
  files = context.services.files;
  mediaStore = context.mediaStore;
});

test('concurrent and later loads share one download', async () => {
  const cache = createMediaCache({ files, mediaStore });
  const loadPhoto = () => cache.load('mira', createPhotoMessage());

  await Promise.all([loadPhoto(), loadPhoto()]);
  await loadPhoto();

  expect(files.downloads).toHaveLength(1);
});

test('the oldest file is evicted past the size bound', async () => {
  const cache = createMediaCache({ files, mediaStore, maxSizeBytes: 2 });

  for (const id of ['first', 'second', 'third']) {
    await cache.load('mira', createPhotoMessage({ id }));
  }

  expect(files.getPaths()).toEqual([
    'mira/media/ana_mira_second.jpg',
    'mira/media/ana_mira_third.jpg',
  ]);
});

test('the file of a deleted message is erased', async () => {
  store.dispatch(eraseDeletedMedia());
  await store.dispatch(prefetchMedia(createPhotoMessage()));
  const message = createPhotoMessage({ state: 'deleted' });

  store.dispatch(messagesReceived({ conversationId: message.conversationId, messages: [message] }));
  await jest.runAllTimersAsync();

  expect(files.downloads).toHaveLength(1);
  expect(files.getPaths()).toEqual([]);
});

test('a download that finishes after sign-out is erased', async () => {
  const prefetch = store.dispatch(prefetchMedia(createPhotoMessage()));

  store.dispatch(authUserChanged(null));
  await prefetch;

  expect(files.getPaths()).toEqual([]);
});
