import { PNG } from 'pngjs';

import { readVoiceNoteBytes } from '../../../dev/data/media.js';
import { validateMediaFile } from '../../../functions/media/validateMediaFile.js';
import { expectRefusal } from '../../support/expectRefusal.js';

const MAX_SIZE_BYTES = 10 * 1024 * 1024;
const SAMPLE_RATE = 44100;

const encodeIntegers = (...values) =>
  Buffer.from(values.map(value => value.toString(16).padStart(8, '0')).join(''), 'hex');

const encodeBox = (type, ...children) => {
  const payload = Buffer.concat(children);
  return Buffer.concat([encodeIntegers(8 + payload.length), Buffer.from(type), payload]);
};

/** A box whose size field has 64 bits. */
const encodeLargeBox = (type, payload) =>
  Buffer.concat([
    encodeIntegers(1),
    Buffer.from(type),
    encodeIntegers(0, 16 + payload.length),
    payload,
  ]);

/** An MP4 file. `layout` lists the boxes after "ftyp". */
const buildMp4 = ({
  durationSec = 10,
  codecs = ['mp4a'],
  audioSizeBytes = 100,
  layout = ['mdat', 'moov'],
} = {}) => {
  const buildTrack = codec => {
    const mediaHeader = encodeBox(
      'mdhd',
      encodeIntegers(0, 0, 0, SAMPLE_RATE, durationSec * SAMPLE_RATE),
    );
    const descriptions = encodeBox('stsd', encodeIntegers(0, 1), encodeBox(codec));
    return encodeBox(
      'trak',
      encodeBox('mdia', mediaHeader, encodeBox('minf', encodeBox('stbl', descriptions))),
    );
  };
  const boxes = {
    free: encodeBox('free', Buffer.alloc(3000)),
    mdat: encodeBox('mdat', Buffer.alloc(audioSizeBytes)),
    largeMdat: encodeLargeBox('mdat', Buffer.alloc(audioSizeBytes)),
    moov: encodeBox('moov', ...codecs.map(buildTrack)),
  };
  return Buffer.concat([
    encodeBox('ftyp', Buffer.from('M4A ')),
    ...layout.map(name => boxes[name]),
  ]);
};

const buildJpeg = sizeBytes => Buffer.concat([Buffer.from('ffd8ffe0', 'hex')], sizeBytes);

/** Resolves to the number of bytes that validation read. */
const validateBytes = async (kind, bytes) => {
  let readByteCount = 0;
  const objectStore = {
    getMetadata: async () => ({ sizeBytes: bytes.length }),
    readRange: async (_key, start, length) => {
      readByteCount += length;
      return bytes.subarray(start, start + length);
    },
  };
  await validateMediaFile(objectStore, 'key', kind);
  return readByteCount;
};

test.each([
  ['a JPEG', 'image', buildJpeg(100)],
  ['a PNG', 'image', PNG.sync.write(new PNG({ width: 1, height: 1 }))],
  ['an encoded voice note', 'voice', readVoiceNoteBytes()],
  ['a recording with moov first', 'voice', buildMp4({ layout: ['moov', 'free', 'mdat'] })],
  [
    'a recording with moov after a 64-bit mdat',
    'voice',
    buildMp4({ layout: ['free', 'largeMdat', 'moov'] }),
  ],
  ['a recording stopped just after 120 s', 'voice', buildMp4({ durationSec: 120.5 })],
])('%s is accepted', async (_description, kind, bytes) => {
  await expect(validateBytes(kind, bytes)).resolves.toBeDefined();
});

test.each([
  ['an empty file', 'fileEmpty', 'image', Buffer.alloc(0)],
  ['a file over 10 MB', 'fileTooLarge', 'image', buildJpeg(MAX_SIZE_BYTES + 1)],
  ['a HEIC image', 'fileTypeUnsupported', 'image', encodeBox('ftyp', Buffer.from('heic'))],
  ['a recording of 122 s', 'voiceTooLong', 'voice', buildMp4({ durationSec: 122 })],
  ['a recording with no duration', 'fileTypeUnsupported', 'voice', buildMp4({ durationSec: 0 })],
  ['Apple Lossless audio', 'fileTypeUnsupported', 'voice', buildMp4({ codecs: ['alac'] })],
  ['a video', 'fileTypeUnsupported', 'voice', buildMp4({ codecs: ['mp4a', 'avc1'] })],
  ['a truncated recording', 'fileTypeUnsupported', 'voice', buildMp4().subarray(0, -10)],
])('%s is refused as %s', async (_description, reason, kind, bytes) => {
  await expectRefusal(validateBytes(kind, bytes), reason);
});

test.each([
  ['image', sizeBytes => buildJpeg(sizeBytes)],
  ['voice', sizeBytes => buildMp4({ audioSizeBytes: sizeBytes })],
])('the bytes read for kind %s do not grow with the file', async (kind, buildFile) => {
  expect(await validateBytes(kind, buildFile(MAX_SIZE_BYTES - 1000))).toBe(
    await validateBytes(kind, buildFile(100)),
  );
});
