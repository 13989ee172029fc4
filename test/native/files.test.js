import { FileSystem } from 'react-native-file-access';

import { files } from '../../src/native/files';

jest.mock('react-native-file-access', () => require('./support/fileAccessMock'));

const ROOT = '/app/My Documents/private';
const DOWNLOAD_URL = 'https://media.example/object';

const getTemporaryPath = () => FileSystem.fetchManaged.mock.lastCall[1].path;

beforeEach(() => jest.resetAllMocks());

test('getUri percent-encodes the absolute path', () => {
  expect(files.getUri('mira/a.jpg')).toBe('file:///app/My%20Documents/private/mira/a.jpg');
});

test('importFile creates the directory and moves the file', async () => {
  await files.importFile('file:///app/cache/a.jpg', 'mira/outbox/a.jpg');

  expect(FileSystem.mkdir).toHaveBeenCalledWith(`${ROOT}/mira/outbox`);
  expect(FileSystem.mv).toHaveBeenCalledWith(
    'file:///app/cache/a.jpg',
    `${ROOT}/mira/outbox/a.jpg`,
  );
});

test("importFile accepts Android's EEXIST for an existing directory", async () => {
  FileSystem.mkdir.mockRejectedValue(new Error('EEXIST'));
  FileSystem.isDir.mockResolvedValue(true);

  await files.importFile('file:///app/cache/a.jpg', 'mira/a.jpg');

  expect(FileSystem.mv).toHaveBeenCalled();
});

test('importFile rejects when the directory cannot be created', async () => {
  FileSystem.mkdir.mockRejectedValue(new Error('EPERM'));
  FileSystem.isDir.mockResolvedValue(false);

  await expect(files.importFile('file:///app/cache/a.jpg', 'mira/a.jpg')).rejects.toThrow('EPERM');
});

test('remove accepts a missing file', async () => {
  FileSystem.unlink.mockRejectedValue(new Error('Failed to unlink'));
  FileSystem.exists.mockResolvedValue(false);

  await expect(files.remove('mira/a.jpg')).resolves.toBeUndefined();
});

test('remove rejects when the file remains', async () => {
  FileSystem.unlink.mockRejectedValue(new Error('Failed to unlink'));
  FileSystem.exists.mockResolvedValue(true);

  await expect(files.remove('mira/a.jpg')).rejects.toThrow('Failed to unlink');
});

test('list returns files with relative paths', async () => {
  FileSystem.exists.mockResolvedValue(true);
  FileSystem.statDir.mockResolvedValue([
    { filename: 'a.jpg', path: `${ROOT}/mira/a.jpg`, size: 7, lastModified: 1000, type: 'file' },
    {
      filename: 'outbox',
      path: `${ROOT}/mira/outbox`,
      size: 0,
      lastModified: 1,
      type: 'directory',
    },
  ]);

  expect(await files.list('mira')).toEqual([
    { path: 'mira/a.jpg', sizeBytes: 7, modifiedAt: 1000 },
  ]);
});

test('list returns nothing for a missing directory', async () => {
  FileSystem.exists.mockResolvedValue(false);

  expect(await files.list('mira')).toEqual([]);
});

test('download moves a complete response to its path', async () => {
  FileSystem.fetchManaged.mockReturnValue({
    cancel: jest.fn(),
    result: Promise.resolve({ ok: true, status: 200 }),
  });

  await files.download(DOWNLOAD_URL, 'mira/a.jpg');

  expect(FileSystem.mv).toHaveBeenCalledWith(getTemporaryPath(), `${ROOT}/mira/a.jpg`);
});

test('download rejects with the HTTP status and discards the error body', async () => {
  FileSystem.fetchManaged.mockReturnValue({
    cancel: jest.fn(),
    result: Promise.resolve({ ok: false, status: 403 }),
  });

  await expect(files.download(DOWNLOAD_URL, 'mira/a.jpg')).rejects.toMatchObject({ status: 403 });
  expect(FileSystem.mv).not.toHaveBeenCalled();
  expect(FileSystem.unlink).toHaveBeenCalledWith(getTemporaryPath());
});

test('a stalled download is cancelled', async () => {
  const request = {};
  request.result = new Promise((_resolve, reject) => {
    request.cancel = () => reject(new Error('Canceled'));
  });
  FileSystem.fetchManaged.mockReturnValue(request);

  const download = files.download(DOWNLOAD_URL, 'mira/a.jpg');
  jest.runOnlyPendingTimers();

  await expect(download).rejects.toThrow('Canceled');
});
