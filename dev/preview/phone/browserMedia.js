import { drawLandscape, LANDSCAPE_SIZE } from '../../media/drawLandscape.js';
import voiceNoteUri from '../../media/voiceNote.m4a?inline';

const getSizeBytes = dataUri => atob(dataUri.split(',')[1]).length;

export const VOICE_NOTE_FILE = { uri: voiceNoteUri, sizeBytes: getSizeBytes(voiceNoteUri) };

export const createLandscapeImage = sceneIndex => {
  const canvas = Object.assign(document.createElement('canvas'), LANDSCAPE_SIZE);
  const pixels = new ImageData(drawLandscape(sceneIndex), LANDSCAPE_SIZE.width);
  canvas.getContext('2d').putImageData(pixels, 0, 0);
  const uri = canvas.toDataURL('image/jpeg', 0.9);
  return { uri, contentType: 'image/jpeg', ...LANDSCAPE_SIZE, sizeBytes: getSizeBytes(uri) };
};

const fetchSuccessfully = async (url, options) => {
  const response = await fetch(url, options);
  const { ok, status } = response;
  if (!ok) {
    throw Object.assign(new Error(`The transfer returned status ${status}`), { status });
  }
  return response;
};

const readAsDataUri = blob =>
  new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });

/** The transport of the fake `files`. In the preview, a file's URI is a data URI. */
export const httpTransport = {
  download: async url => {
    const blob = await (await fetchSuccessfully(url)).blob();
    return { uri: await readAsDataUri(blob), sizeBytes: blob.size };
  },
  upload: async ({ uri, url, fields, signal }) => {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await (await fetch(uri)).blob());
    await fetchSuccessfully(url, { method: 'POST', body: form, signal });
  },
};

export const createBrowserAudioPlayer = () => {
  const audio = new Audio();

  const getPositionMs = () => Math.round(audio.currentTime * 1000);

  const seek = async positionMs => {
    audio.currentTime = positionMs / 1000;
  };

  return {
    play: async (uri, { startMs = 0, onProgress, onEnd }) => {
      audio.src = uri;
      audio.ontimeupdate = () => !audio.paused && onProgress({ positionMs: getPositionMs() });
      audio.onended = () => onEnd();
      seek(startMs);
      await audio.play();
    },
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    seek,
    stop: async () => audio.pause(),
    getPositionMs,
  };
};
