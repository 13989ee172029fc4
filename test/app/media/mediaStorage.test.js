import { waitFor } from '@testing-library/react-native';

import { createFakeFiles } from '../../../dev/fakes/createFakeFiles.js';
import { createMediaCache } from '../../../src/media/createMediaCache';
import { createMediaStore } from '../../../src/media/createMediaStore';
import { eraseDeletedMedia } from '../../../src/redux/media/eraseDeletedMedia';
import { prefetchMedia } from '../../../src/redux/media/mediaThunks';
import { messagesReceived } from '../../../src/redux/messages/messagesSlice';
import { authUserChanged } from '../../../src/redux/session/sessionSlice';
import { MINUTE_MS } from '../../../src/time/durations';
import { createTestContext } from '../support/createTestContext';
import { createMessage } from '../support/exampleData';

const FILE = { path: 'mira/outbox/photo.jpg', contentType: 'image/jpeg', sizeBytes: 100 };

const createPhotoMessage = overrides =>
  createMessage({ kind: 'image', state: 'unlocked', ...overrides });

let files;
let callFunction;
let mediaStore;
let nowMs;

beforeEach(() => {
  nowMs = 0;
  files = createFakeFiles();
  callFunction = jest.fn(async () => {
    const linkName = `link${callFunction.mock.calls.length}`;
    return { mediaKey: linkName, url: linkName, fields: {}, expiresAt: nowMs + 15 * MINUTE_MS };
  });
  mediaStore = createMediaStore({ files, callFunction, serverClock: { getNow: () => nowMs } });
});

describe('the media store', () => {
  beforeEach(() => files.importFile('file:///photo.jpg', FILE.path));

  test('a rejected upload link is renewed', async () => {
    files.failNextTransfer(403);

    await expect(mediaStore.upload(FILE)).resolves.toBe('link2');
  });

  test('a retry after an outage reuses the upload link', async () => {
    files.failNextTransfer(503);
    await expect(mediaStore.upload(FILE)).rejects.toMatchObject({ status: 503 });

    await expect(mediaStore.upload(FILE)).resolves.toBe('link1');
  });

  test('a retry after the upload link has expired takes a new one', async () => {
    files.failNextTransfer(503);
    await expect(mediaStore.upload(FILE)).rejects.toMatchObject({ status: 503 });
    nowMs = 20 * MINUTE_MS;

    await expect(mediaStore.upload(FILE)).resolves.toBe('link2');
  });

  test('an expired download link is renewed', async () => {
    files.failNextTransfer(403);

    await mediaStore.download(createPhotoMessage(), 'photo.jpg');

    expect(files.downloads).toEqual([{ url: 'link2', path: 'photo.jpg' }]);
  });
});

describe('the media cache', () => {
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
    const { store, services } = createTestContext({ callFunction });
    store.dispatch(eraseDeletedMedia());
    await store.dispatch(prefetchMedia(createPhotoMessage()));
    const message = createPhotoMessage({ state: 'deleted' });

    store.dispatch(
      messagesReceived({ conversationId: message.conversationId, messages: [message] }),
    );

    expect(services.files.downloads).toHaveLength(1);
    await waitFor(() => expect(services.files.getPaths()).toEqual([]));
  });

  test('a download that finishes after sign-out is erased', async () => {
    const { store, services } = createTestContext({ callFunction });
    const prefetch = store.dispatch(prefetchMedia(createPhotoMessage()));

    store.dispatch(authUserChanged(null));
    await prefetch;

    expect(services.files.getPaths()).toEqual([]);
  });
});
