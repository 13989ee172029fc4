import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Dirs, FileSystem } from 'react-native-file-access';
import {
  AudioEncoderAndroidType,
  OutputFormatAndroidType,
  createSound,
} from 'react-native-nitro-sound';
import { v4 as createUuid } from 'uuid';

import { createSerialQueue } from './createSerialQueue';
import { watchForInterruption } from './watchForInterruption';

const PROGRESS_INTERVAL_SEC = 0.1;
const SILENCE_DB = -60;
const IS_METERING_ENABLED = true;

const AUDIO_SETTINGS = {
  AVFormatIDKeyIOS: 'aac',
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioChannels: 1,
  AudioSamplingRate: 44100,
  AudioEncodingBitRate: 64000,
};

const convertToLevel = (meteringDb = SILENCE_DB) =>
  Math.min(1, Math.max(0, 1 - meteringDb / SILENCE_DB));

/** Resolves to a function that finishes the recording. */
const startRecording = async ({ onProgress, onInterrupt }) => {
  const sound = createSound();
  const path = `${Dirs.CacheDir}/${createUuid()}.m4a`;
  let durationMs = 0;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
  const uri = await sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);
  const watcher = watchForInterruption(sound, onInterrupt);
  // Auto-lock would move the app to the background, which ends the recording.
  activateKeepAwake();

  sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
    durationMs = Math.round(currentPosition);
    watcher.resetTimeout();
    onProgress({ elapsedMs: durationMs, level: convertToLevel(currentMetering) });
  });

  return async () => {
    watcher.stopWatching();
    deactivateKeepAwake();
    sound.removeRecordBackListener();
    await sound.stopRecorder();
    const { size } = await FileSystem.stat(path);
    return { uri, contentType: 'audio/mp4', durationMs, sizeBytes: size };
  };
};

export const createAudioRecorder = () => {
  const enqueue = createSerialQueue();
  let session = null;

  // stopRecorder() rejects when called twice, so later calls share the first call's result.
  const finishSession = () => {
    session.result ??= session.finishRecording();
    return session.result;
  };

  return {
    start: listeners =>
      enqueue(async () => {
        if (session && !session.result) {
          throw new Error('start() was called during a recording');
        }
        session = null;
        session = { finishRecording: await startRecording(listeners), result: null };
      }),

    stop: () =>
      enqueue(() => {
        if (!session) {
          throw new Error('stop() was called without a recording');
        }
        return finishSession();
      }),
  };
};
