import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { MAX_IMAGE_EDGE_PX, MAX_UPLOAD_SIZE_BYTES } from '../../functions/shared/limits.js';
import { createDeviceError } from './errors';
import { permissions } from './permissions';

const JPEG_QUALITY = 85;
const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

const CONTENT_TYPES = { JPEG: 'image/jpeg', PNG: 'image/png' };
const REASON_BY_ERROR_CODE = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'cameraPermissionDenied',
};

const launchPicker = async source => {
  if (source === 'library') {
    return launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  }

  // launchCamera does not request the permission, and fails on Android without it.
  const status = await permissions.request('camera');
  if (status !== 'granted') {
    const reason = status === 'unavailable' ? 'cameraUnavailable' : 'cameraPermissionDenied';
    throw createDeviceError(reason, `The camera permission status is ${status}`);
  }
  return launchCamera({ mediaType: 'photo', saveToPhotos: false });
};

// A file that cannot be deleted now is in a temporary directory, which the OS clears later.
const discardFile = uri => FileSystem.unlink(uri).catch(() => {});

// An Android gallery app can return the path of the user's own file instead of a copy.
const isTemporaryCopy = uri => Platform.OS === 'ios' || uri.startsWith(`file://${Dirs.CacheDir}/`);

const encodeImage = async (sourceUri, format) => {
  const { uri, width, height, size } = await ImageResizer.createResizedImage(
    sourceUri,
    MAX_IMAGE_EDGE_PX,
    MAX_IMAGE_EDGE_PX,
    format,
    JPEG_QUALITY,
    ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, contentType: CONTENT_TYPES[format], width, height, sizeBytes: size };
};

/**
 * Re-encodes every image, even a small JPEG: that step applies the EXIF orientation, drops the
 * GPS tags and converts HEIC bytes, whatever the file's name claims.
 */
const prepareImage = async asset => {
  if (asset.type === CONTENT_TYPES.PNG) {
    const image = await encodeImage(asset.uri, 'PNG');
    if (image.sizeBytes <= MAX_UPLOAD_SIZE_BYTES) {
      return image;
    }
    await discardFile(image.uri);
  }
  return encodeImage(asset.uri, 'JPEG');
};

export const imagePicker = {
  pickImage: async source => {
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(source);
    if (didCancel) {
      return null;
    }

    const asset = assets?.[0];
    if (!asset?.uri) {
      throw createDeviceError(
        REASON_BY_ERROR_CODE[errorCode] ?? 'imageUnreadable',
        `The picker returned no image: errorCode ${errorCode}, errorMessage ${errorMessage}`,
      );
    }

    try {
      return await prepareImage(asset);
    } catch (error) {
      throw createDeviceError('imageUnreadable', `Image encoding failed: ${error.message}`);
    } finally {
      if (isTemporaryCopy(asset.uri)) {
        await discardFile(asset.uri);
      }
    }
  },
};
