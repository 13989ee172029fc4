/** A silent player. Playback time passes through `advance(ms)`, and ends with `finish()`. */
export const createFakeAudioPlayer = () => {
  const playedUris = [];
  let playback = null;

  const updatePlayback = async changes => {
    playback = playback && { ...playback, ...changes };
  };

  return {
    play: async (uri, { startMs = 0, onProgress, onEnd }) => {
      playedUris.push(uri);
      playback = { positionMs: startMs, isPlaying: true, onProgress, onEnd };
    },
    pause: () => updatePlayback({ isPlaying: false }),
    resume: () => updatePlayback({ isPlaying: true }),
    seek: positionMs => updatePlayback({ positionMs }),
    stop: async () => {
      playback = null;
    },
    playedUris,
    isPlaying: () => playback?.isPlaying ?? false,
    getPositionMs: () => playback?.positionMs ?? 0,
    advance: durationMs => {
      playback.positionMs += durationMs;
      playback.onProgress({ positionMs: playback.positionMs });
    },
    finish: () => {
      const { onEnd } = playback;
      playback = null;
      onEnd();
    },
  };
};
