import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { createMediaKey } from '../../functions/media/mediaKeys.js';
import { drawLandscape, LANDSCAPE_SIZE } from '../media/drawLandscape.js';
import { VOICE_NOTE } from '../media/voiceNote.js';

// A fixed row filter encodes many times faster than the adaptive default.
const PNG_OPTIONS = { filterType: 1, deflateLevel: 3 };

export const createPngBytes = (sceneIndex = 0) =>
  PNG.sync.write(
    { ...LANDSCAPE_SIZE, data: Buffer.from(drawLandscape(sceneIndex).buffer) },
    PNG_OPTIONS,
  );

// Relative to the repository root, where every npm script runs: Jest has no import.meta.
export const readVoiceNoteBytes = () => readFileSync('dev/media/voiceNote.m4a');

/** Stores a sample image or voice note, and returns the content fields of its message. */
export const arrangeMediaContent = async (objectStore, { senderId, kind, sceneIndex }) => {
  const mediaKey = createMediaKey(senderId);
  if (kind === 'image') {
    await objectStore.put(mediaKey, createPngBytes(sceneIndex), 'image/png');
    return { mediaKey, ...LANDSCAPE_SIZE };
  }
  await objectStore.put(mediaKey, readVoiceNoteBytes(), 'audio/mp4');
  return { mediaKey, ...VOICE_NOTE };
};
