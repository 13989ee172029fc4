import { createFakeFiles } from '../../../dev/fakes/createFakeFiles.js';
import { createMediaStore } from '../../../src/media/createMediaStore';
import { MINUTE_MS } from '../../../src/time/durations';
import { createMessage } from '../support/exampleData';

const FILE = { path: 'mira/outbox/photo.jpg', contentType: 'image/jpeg', sizeBytes: 100 };

let files;
let mediaStore;

beforeEach(async () => {
  files = createFakeFiles();
  await files.importFile('file:///photo.jpg', FILE.path);
  const callFunction = jest.fn(async () => {
    const linkName = `link${callFunction.mock.calls.length}`;
    return {
      mediaKey: linkName,
      url: linkName,
      fields: {},
      expiresAt: Date.now() + 15 * MINUTE_MS,
    };
  });
  mediaStore = createMediaStore({ files, callFunction, serverClock: { getNow: Date.now } });
});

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
  jest.advanceTimersByTime(20 * MINUTE_MS);

  await expect(mediaStore.upload(FILE)).resolves.toBe('link2');
});

test('an expired download link is renewed', async () => {
  files.failNextTransfer(403);

  await mediaStore.download(createMessage({ kind: 'image' }), 'photo.jpg');

  expect(files.downloads).toEqual([{ url: 'link2', path: 'photo.jpg' }]);
});
