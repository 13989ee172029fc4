import { files } from '../../src/native/files';

jest.mock('react-native-file-access', () => require('./support/fileAccessMock'));

let request;

const startUpload = overrides =>
  files.upload({
    path: 'mira/a.jpg',
    contentType: 'image/jpeg',
    url: 'https://media.example/bucket',
    fields: { key: 'uploads/a', policy: 'signed' },
    ...overrides,
  });

const respond = status => {
  request.status = status;
  request.onload();
};

beforeEach(() => {
  request = { upload: {}, open: jest.fn(), send: jest.fn(), abort: () => request.onabort() };
  global.XMLHttpRequest = jest.fn(() => request);
  global.FormData = jest.fn(() => ({ append: jest.fn() }));
});

test('it posts the fields before the file', async () => {
  const upload = startUpload();
  respond(204);
  await upload;

  const [form] = request.send.mock.lastCall;
  expect(request.open).toHaveBeenCalledWith('POST', 'https://media.example/bucket');
  expect(form.append.mock.calls).toEqual([
    ['key', 'uploads/a'],
    ['policy', 'signed'],
    ['file', { uri: files.getUri('mira/a.jpg'), type: 'image/jpeg', name: 'a.jpg' }],
  ]);
});

test('it reports progress as a fraction', () => {
  const onProgress = jest.fn();
  startUpload({ onProgress });

  request.upload.onprogress({ loaded: 25, total: 100 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('an HTTP error rejects with its status', async () => {
  const upload = startUpload();

  respond(403);

  await expect(upload).rejects.toMatchObject({ status: 403 });
});

test.each([
  ['onerror', 'network error'],
  ['ontimeout', 'timed out'],
])('%s rejects with "%s"', async (handlerName, expectedMessage) => {
  const upload = startUpload();

  request[handlerName]();

  await expect(upload).rejects.toThrow(expectedMessage);
});

test('the signal aborts the request', async () => {
  const controller = new AbortController();
  const upload = startUpload({ signal: controller.signal });

  controller.abort();

  await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
});

test('an aborted signal sends nothing', async () => {
  await expect(startUpload({ signal: AbortSignal.abort() })).rejects.toThrow('aborted');
  expect(request.send).not.toHaveBeenCalled();
});
