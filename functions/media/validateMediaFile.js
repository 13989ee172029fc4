import { createRefusal } from '../callables/createRefusal.js';
import { parseInput } from '../callables/parseInput.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { MAX_VOICE_DURATION_SEC } from '../shared/limits.js';
import { fileSizeSchema } from '../shared/schemas/media.js';
import { readAacDuration } from './readAacDuration.js';

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

// A recorder that is stopped at the limit still writes its buffered frames.
const VOICE_DURATION_TOLERANCE_SEC = 1;

const createFileTypeRefusal = expectedType =>
  createRefusal(
    'invalid-argument',
    ERROR_REASONS.fileTypeUnsupported,
    `the upload is not ${expectedType}`,
  );

const validateImage = async readRange => {
  const bytes = await readRange(0, PNG_SIGNATURE.length);
  const hasSignature = signature => signature.equals(bytes.subarray(0, signature.length));
  if (![JPEG_SIGNATURE, PNG_SIGNATURE].some(hasSignature)) {
    throw createFileTypeRefusal('a JPEG or PNG image');
  }
};

const validateVoice = async (readRange, sizeBytes) => {
  const durationSec = await readAacDuration(readRange, sizeBytes);
  if (durationSec === null) {
    throw createFileTypeRefusal('AAC audio in an MP4 container');
  }
  if (durationSec > MAX_VOICE_DURATION_SEC + VOICE_DURATION_TOLERANCE_SEC) {
    throw createRefusal(
      'invalid-argument',
      ERROR_REASONS.voiceTooLong,
      `the recording must last at most ${MAX_VOICE_DURATION_SEC} s, received ${Math.round(durationSec)} s`,
    );
  }
};

/** Refuses the object at `key` unless its bytes suit `kind`. It reads only the file's headers. */
export const validateMediaFile = async (objectStore, key, kind) => {
  const { sizeBytes } = await objectStore.getMetadata(key);
  parseInput(fileSizeSchema.label('the size of the upload in bytes'), sizeBytes);
  const readRange = (start, length) =>
    objectStore.readRange(key, start, Math.min(length, sizeBytes - start));
  await (kind === 'image' ? validateImage(readRange) : validateVoice(readRange, sizeBytes));
};
