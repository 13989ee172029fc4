const BOX_HEADER_SIZE_BYTES = 8;
const LARGE_BOX_HEADER_SIZE_BYTES = 16;
const MAX_TOP_LEVEL_BOX_COUNT = 16;

// The sample tables of a 120 s recording take under 50 KB.
const MAX_MOVIE_BOX_SIZE_BYTES = 512 * 1024;

// Between the start of an "stsd" payload and its entries: version, flags and entry count.
const SAMPLE_ENTRIES_OFFSET = 8;

/** Parses the MP4 box header (ISO/IEC 14496-12) that starts `bytes`; null if it is malformed. */
const parseBoxHeader = (bytes, remainingBytes) => {
  if (bytes.length < BOX_HEADER_SIZE_BYTES) {
    return null;
  }
  const shortSize = bytes.readUInt32BE(0);
  const isLarge = shortSize === 1 && bytes.length >= LARGE_BOX_HEADER_SIZE_BYTES;
  const headerSize = isLarge ? LARGE_BOX_HEADER_SIZE_BYTES : BOX_HEADER_SIZE_BYTES;
  const size = isLarge ? Number(bytes.readBigUInt64BE(8)) : shortSize || remainingBytes;
  const type = bytes.toString('latin1', 4, 8);
  return size >= headerSize && size <= remainingBytes ? { type, size, headerSize } : null;
};

const parseBoxes = bytes => {
  const boxes = [];
  let rest = bytes;
  let header = parseBoxHeader(rest, rest.length);
  while (header) {
    boxes.push({ type: header.type, payload: rest.subarray(header.headerSize, header.size) });
    rest = rest.subarray(header.size);
    header = parseBoxHeader(rest, rest.length);
  }
  return boxes;
};

/** Returns the payload of every box at `path`, a list of nested box types. */
const findPayloads = (bytes, path) =>
  path.reduce(
    (payloads, type) =>
      payloads
        .flatMap(parseBoxes)
        .filter(box => box.type === type)
        .map(box => box.payload),
    [bytes],
  );

/** Reads only box headers until it reaches "moov", which recorders put before or after the audio. */
const readMovieBox = async (readRange, sizeBytes) => {
  let offset = 0;
  for (let index = 0; index < MAX_TOP_LEVEL_BOX_COUNT && offset < sizeBytes; index += 1) {
    const bytes = await readRange(offset, LARGE_BOX_HEADER_SIZE_BYTES);
    const header = parseBoxHeader(bytes, sizeBytes - offset);
    if (!header || (index === 0 && header.type !== 'ftyp')) {
      return null;
    }
    if (header.type === 'moov') {
      return header.size <= MAX_MOVIE_BOX_SIZE_BYTES ? readRange(offset, header.size) : null;
    }
    offset += header.size;
  }
  return null;
};

const parseDurationSec = mediaHeader => {
  const hasWideFields = mediaHeader[0] === 1;
  if (mediaHeader.length < (hasWideFields ? 32 : 20)) {
    return null;
  }
  const timescale = mediaHeader.readUInt32BE(hasWideFields ? 20 : 12);
  const duration = hasWideFields
    ? Number(mediaHeader.readBigUInt64BE(24))
    : mediaHeader.readUInt32BE(16);
  return timescale > 0 && duration > 0 ? duration / timescale : null;
};

/**
 * Returns the duration in seconds of an MP4 file whose only track is AAC audio, and null for any
 * other file. `readRange(start, length)` resolves to a Buffer.
 */
export const readAacDuration = async (readRange, sizeBytes) => {
  const movieBox = await readMovieBox(readRange, sizeBytes);
  const tracks = movieBox ? findPayloads(movieBox, ['moov', 'trak', 'mdia']) : [];
  if (tracks.length !== 1) {
    return null;
  }
  const [mediaHeader] = findPayloads(tracks[0], ['mdhd']);
  const [descriptions] = findPayloads(tracks[0], ['minf', 'stbl', 'stsd']);
  const isAac =
    descriptions && parseBoxes(descriptions.subarray(SAMPLE_ENTRIES_OFFSET))[0]?.type === 'mp4a';
  return isAac && mediaHeader ? parseDurationSec(mediaHeader) : null;
};
