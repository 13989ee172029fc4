import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createSound } from 'react-native-nitro-sound';

import { createSerialQueue } from './createSerialQueue';

const PROGRESS_INTERVAL_SEC = 0.1;

// Auto-lock would move the app to the background, which stops playback.
const setIsPlaying = (playback, isPlaying) => {
  playback.isPlaying = isPlaying;
  if (isPlaying) {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
};

const startPlayback = async (uri, { startMs = 0, onProgress, onEnd }) => {
  const sound = createSound();
  const playback = { sound, isPlaying: false };

  // On iOS, pausing can emit a final position and an end event, so both depend on isPlaying.
  sound.addPlayBackListener(({ currentPosition }) => {
    if (playback.isPlaying) {
      onProgress({ positionMs: Math.round(currentPosition) });
    }
  });
  sound.addPlaybackEndListener(() => {
    if (playback.isPlaying) {
      setIsPlaying(playback, false);
      onEnd();
    }
  });
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);

  await sound.startPlayer(uri);
  if (startMs > 0) {
    await sound.seekToPlayer(startMs);
  }
  setIsPlaying(playback, true);
  return playback;
};

export const createAudioPlayer = () => {
  const enqueue = createSerialQueue();
  let playback = null;

  // The native player rejects commands on iOS while nothing is loaded.
  const enqueueIfLoaded = command => enqueue(() => (playback ? command() : undefined));

  const stopPlayback = async () => {
    if (!playback) {
      return;
    }
    const { sound } = playback;
    setIsPlaying(playback, false);
    playback = null;
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  };

  return {
    play: (uri, options) =>
      enqueue(async () => {
        await stopPlayback();
        playback = await startPlayback(uri, options);
      }),

    pause: () =>
      enqueueIfLoaded(async () => {
        setIsPlaying(playback, false);
        await playback.sound.pausePlayer();
      }),

    resume: () =>
      enqueueIfLoaded(async () => {
        await playback.sound.resumePlayer();
        setIsPlaying(playback, true);
      }),

    seek: positionMs =>
      enqueueIfLoaded(async () => {
        await playback.sound.seekToPlayer(positionMs);
      }),

    stop: () => enqueue(stopPlayback),
  };
};
