import { AppState } from 'react-native';

const PROGRESS_TIMEOUT_MS = 2000;

/**
 * nitro-sound has no interruption event. On iOS a call ends the progress events; on Android it
 * moves the app to the background, where the microphone records silence.
 */
export const watchForInterruption = (sound, onInterrupt) => {
  let timer;
  let isWatching = true;

  const stopWatching = () => {
    isWatching = false;
    clearTimeout(timer);
    subscription.remove();
  };
  const reportInterruption = () => {
    stopWatching();
    onInterrupt();
  };
  // On iOS, scrolling also suspends the progress events. pauseRecorder rejects only if the
  // recorder has stopped; resuming a stopped one could overwrite its file.
  const checkRecorder = async () => {
    try {
      await sound.pauseRecorder();
      if (isWatching) {
        await sound.resumeRecorder();
        resetTimeout();
      }
    } catch {
      if (isWatching) {
        reportInterruption();
      }
    }
  };
  const resetTimeout = () => {
    clearTimeout(timer);
    if (isWatching) {
      timer = setTimeout(checkRecorder, PROGRESS_TIMEOUT_MS);
    }
  };
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      reportInterruption();
    }
  });

  resetTimeout();
  return { resetTimeout, stopWatching };
};
