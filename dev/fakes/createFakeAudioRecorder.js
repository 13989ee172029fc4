const DEFAULT_FILE = { uri: 'file:///recorded/voice.m4a', sizeBytes: 14000 };

/**
 * Recording time passes through `advance(ms)`, and by itself if `progressIntervalMs` is set.
 * Every recording resolves to `file`.
 */
export const createFakeAudioRecorder = ({ file = DEFAULT_FILE, progressIntervalMs } = {}) => {
  let recording = null;

  const advance = durationMs => {
    recording.elapsedMs += durationMs;
    const { elapsedMs } = recording;
    const level = 0.15 + 0.75 * Math.abs(Math.sin(elapsedMs / 130) * Math.cos(elapsedMs / 470));
    recording.onProgress({ elapsedMs, level });
  };

  return {
    start: async ({ onProgress, onInterrupt }) => {
      if (recording) {
        throw new Error('start was called during a recording');
      }
      const timer =
        progressIntervalMs && setInterval(() => advance(progressIntervalMs), progressIntervalMs);
      recording = { onProgress, onInterrupt, timer, elapsedMs: 0 };
    },
    stop: async () => {
      if (!recording) {
        throw new Error('stop was called without a recording');
      }
      const { timer, elapsedMs } = recording;
      clearInterval(timer);
      recording = null;
      return { ...file, contentType: 'audio/mp4', durationMs: elapsedMs };
    },
    isRecording: () => recording !== null,
    advance,
    interrupt: () => {
      clearInterval(recording.timer);
      recording.onInterrupt();
    },
  };
};
