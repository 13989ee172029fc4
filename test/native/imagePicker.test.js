import ImageResizer from '@bam.tech/react-native-image-resizer';
import { FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from '../../src/native/imagePicker';
import { permissions } from '../../src/native/permissions';
import { setPlatform } from './support/platform';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-file-access', () => require('./support/fileAccessMock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('../../src/native/permissions', () => ({ permissions: { request: jest.fn() } }));

const PHOTO = { uri: 'file:///app/cache/in.jpg', type: 'image/jpeg', width: 4032, height: 3024 };
const RESIZED = { uri: 'file:///app/cache/out.jpg', width: 1536, height: 2048, size: 500000 };

const pickFromLibrary = overrides => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...PHOTO, ...overrides }] });
  return imagePicker.pickImage('library');
};

const getResizeOptions = () => {
  const [, width, height, format, , rotation, , keepMeta, options] =
    ImageResizer.createResizedImage.mock.lastCall;
  return { width, height, format, rotation, keepMeta, ...options };
};

beforeEach(() => {
  jest.resetAllMocks();
  ImageResizer.createResizedImage.mockResolvedValue(RESIZED);
  FileSystem.unlink.mockResolvedValue();
  permissions.request.mockResolvedValue('granted');
});
afterEach(() => jest.restoreAllMocks());

test('the result describes the encoded file, not the original', async () => {
  expect(await pickFromLibrary()).toEqual({
    uri: RESIZED.uri,
    contentType: 'image/jpeg',
    width: 1536,
    height: 2048,
    sizeBytes: 500000,
  });
});

test('a photo is fitted within 2,048 px, with no rotation beyond its EXIF orientation', async () => {
  await pickFromLibrary();

  expect(getResizeOptions()).toMatchObject({
    width: 2048,
    height: 2048,
    mode: 'contain',
    rotation: 0,
  });
});

test('a small JPEG is re-encoded without metadata and is not enlarged', async () => {
  await pickFromLibrary({ width: 800, height: 600 });

  expect(getResizeOptions()).toMatchObject({ keepMeta: false, onlyScaleDown: true });
});

test.each(['image/jpg', 'image/heic', undefined])(
  'HEIC bytes reported as %s are encoded as JPEG',
  async type => {
    const image = await pickFromLibrary({ type });

    expect(getResizeOptions().format).toBe('JPEG');
    expect(image).toMatchObject({ uri: RESIZED.uri, contentType: 'image/jpeg' });
  },
);

test('a PNG stays a PNG', async () => {
  const image = await pickFromLibrary({ type: 'image/png' });

  expect(getResizeOptions().format).toBe('PNG');
  expect(image.contentType).toBe('image/png');
});

test('a PNG that exceeds 10 MB after resizing becomes a JPEG', async () => {
  ImageResizer.createResizedImage.mockResolvedValueOnce({ ...RESIZED, size: 11 * 1024 * 1024 });

  const image = await pickFromLibrary({ type: 'image/png' });

  expect(image).toMatchObject({ contentType: 'image/jpeg', sizeBytes: RESIZED.size });
});

test("the picker's temporary copy is deleted", async () => {
  await pickFromLibrary();

  expect(FileSystem.unlink.mock.calls).toEqual([[PHOTO.uri]]);
});

test("a file outside the app's cache is never deleted on Android", async () => {
  setPlatform('android');

  await pickFromLibrary({ uri: 'file:///storage/emulated/0/DCIM/photo.jpg' });

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test('cancelling resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage('library')).toBeNull();
});

test('a file that cannot be decoded is imageUnreadable', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

  await expect(pickFromLibrary()).rejects.toMatchObject({ reason: 'imageUnreadable' });
});

test('a camera photo is not saved to the library', async () => {
  launchCamera.mockResolvedValue({ assets: [PHOTO] });

  await imagePicker.pickImage('camera');

  expect(launchCamera).toHaveBeenCalledWith({ mediaType: 'photo', saveToPhotos: false });
});

test.each([
  ['denied', 'cameraPermissionDenied'],
  ['blocked', 'cameraPermissionDenied'],
  ['unavailable', 'cameraUnavailable'],
])('the camera permission %s rejects with %s before launch', async (status, reason) => {
  permissions.request.mockResolvedValue(status);

  await expect(imagePicker.pickImage('camera')).rejects.toMatchObject({ reason });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['camera_unavailable', 'cameraUnavailable'],
  ['permission', 'cameraPermissionDenied'],
  ['others', 'imageUnreadable'],
])('the errorCode %s rejects with %s', async (errorCode, reason) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(imagePicker.pickImage('camera')).rejects.toMatchObject({ reason });
});
