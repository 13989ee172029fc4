export const AudioEncoderAndroidType = { AAC: 3 };
export const OutputFormatAndroidType = { MPEG_4: 2 };
export const createSound = jest.fn();

/** A Sound object with nitro-sound's results. `emit` calls the listener of that name, if any. */
export const createSoundMock = () => {
  const listeners = {};
  const createListenerMethods = name => ({
    [`add${name}Listener`]: listener => {
      listeners[name] = listener;
    },
    [`remove${name}Listener`]: () => delete listeners[name],
  });

  return {
    ...createListenerMethods('RecordBack'),
    ...createListenerMethods('PlayBack'),
    ...createListenerMethods('PlaybackEnd'),
    emit: (name, event) => listeners[name]?.(event),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(async path => `file://${path}`),
    pauseRecorder: jest.fn(async () => 'Recorder paused'),
    resumeRecorder: jest.fn(async () => 'Recorder resumed'),
    stopRecorder: jest
      .fn()
      .mockResolvedValueOnce('file:///app/cache/recording.m4a')
      .mockRejectedValue(new Error('No recorder instance')),
    startPlayer: jest.fn(async uri => uri),
    pausePlayer: jest.fn(async () => 'Player paused'),
    resumePlayer: jest.fn(async () => 'Player resumed'),
    seekToPlayer: jest.fn(async time => `Seeked to ${time}ms`),
    stopPlayer: jest.fn(async () => 'Player stopped'),
  };
};
