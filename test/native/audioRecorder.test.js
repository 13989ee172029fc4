import { FileSystem } from 'react-native-file-access';
import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';

import { createAudioRecorder } from '../../src/native/audioRecorder';
import { screenState } from './support/keepAwakeMock';
import { createSoundMock } from './support/nitroSoundMock';
import { mockAppStateEvents } from './support/platform';

jest.mock('@sayem314/react-native-keep-awake', () => require('./support/keepAwakeMock'));
jest.mock('react-native-file-access', () => require('./support/fileAccessMock'));
jest.mock('react-native-nitro-sound', () => require('./support/nitroSoundMock'));

let sound;
let recorder;
let listeners;
let emitAppState;

beforeEach(() => {
  screenState.isKeptAwake = false;
  sound = createSoundMock();
  createSound.mockReset().mockImplementation(createSoundMock).mockReturnValueOnce(sound);
  FileSystem.stat.mockResolvedValue({ size: 160000 });
  emitAppState = mockAppStateEvents();
  listeners = { onProgress: jest.fn(), onInterrupt: jest.fn() };
  recorder = createAudioRecorder();
});

test('it records mono AAC in an MPEG-4 file, with metering', async () => {
  await recorder.start(listeners);

  expect(sound.startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/app\/cache\/.+\.m4a$/),
    expect.objectContaining({
      AVFormatIDKeyIOS: 'aac',
      AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
      OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
      AudioChannels: 1,
    }),
    true,
  );
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
  [undefined, 0],
])('metering of %s dB is level %s', async (currentMetering, level) => {
  await recorder.start(listeners);

  sound.emit('RecordBack', { currentPosition: 100.4, currentMetering });

  expect(listeners.onProgress).toHaveBeenCalledWith({ elapsedMs: 100, level });
});

test('stop resolves to the recording', async () => {
  await recorder.start(listeners);
  sound.emit('RecordBack', { currentPosition: 4200 });

  expect(await recorder.stop()).toEqual({
    uri: expect.stringMatching(/^file:.+\.m4a$/),
    contentType: 'audio/mp4',
    durationMs: 4200,
    sizeBytes: 160000,
  });
});

test('a second stop resolves to the same recording', async () => {
  await recorder.start(listeners);

  const [first, second] = await Promise.all([recorder.stop(), recorder.stop()]);

  expect(second).toBe(first);
});

test('a stop during start-up waits for the recorder', async () => {
  recorder.start(listeners);

  await expect(recorder.stop()).resolves.toMatchObject({ durationMs: 0 });
});

test('a call that ends the progress events at 20 s interrupts and keeps the recording', async () => {
  await recorder.start(listeners);
  sound.emit('RecordBack', { currentPosition: 20000 });
  sound.pauseRecorder.mockRejectedValue(new Error('Recorder is not recording'));

  await jest.advanceTimersByTimeAsync(2000);

  expect(listeners.onInterrupt).toHaveBeenCalledTimes(1);
  expect(await recorder.stop()).toMatchObject({ durationMs: 20000 });
});

test('a recording continues while scrolling suspends the progress events', async () => {
  await recorder.start(listeners);

  await jest.advanceTimersByTimeAsync(2000);

  expect(sound.resumeRecorder).toHaveBeenCalledTimes(1);
  expect(listeners.onInterrupt).not.toHaveBeenCalled();
});

test('a recorder that is stopped during the interruption check is not resumed', async () => {
  await recorder.start(listeners);
  sound.pauseRecorder.mockImplementation(() => recorder.stop());

  await jest.advanceTimersByTimeAsync(2000);

  expect(sound.resumeRecorder).not.toHaveBeenCalled();
});

test('moving to the background interrupts once', async () => {
  await recorder.start(listeners);

  emitAppState('background');
  sound.emit('RecordBack', { currentPosition: 100 });
  jest.advanceTimersByTime(5000);

  expect(listeners.onInterrupt).toHaveBeenCalledTimes(1);
});

test('a recording that reports progress is not interrupted', async () => {
  await recorder.start(listeners);

  jest.advanceTimersByTime(1500);
  sound.emit('RecordBack', { currentPosition: 1500 });
  jest.advanceTimersByTime(1500);

  expect(listeners.onInterrupt).not.toHaveBeenCalled();
});

test('a stopped recording is not interrupted', async () => {
  await recorder.start(listeners);
  await recorder.stop();

  emitAppState('background');
  jest.advanceTimersByTime(5000);

  expect(listeners.onInterrupt).not.toHaveBeenCalled();
});

test('start rejects during a recording', async () => {
  await recorder.start(listeners);

  await expect(recorder.start(listeners)).rejects.toThrow('during a recording');
});

test('stop rejects after a failed start', async () => {
  sound.startRecorder.mockRejectedValue(new Error('Audio session setup failed'));

  await expect(recorder.start(listeners)).rejects.toThrow('Audio session setup failed');
  await expect(recorder.stop()).rejects.toThrow('without a recording');
});

test('a new recording starts after a failed stop', async () => {
  sound.stopRecorder.mockReset().mockRejectedValue(new Error('stop failed.'));
  await recorder.start(listeners);
  await expect(recorder.stop()).rejects.toThrow('stop failed.');

  await expect(recorder.start(listeners)).resolves.toBeUndefined();
});

test('the screen stays awake during a recording', async () => {
  await recorder.start(listeners);

  expect(screenState.isKeptAwake).toBe(true);
});

test('the screen can sleep after a recording', async () => {
  await recorder.start(listeners);

  await recorder.stop();

  expect(screenState.isKeptAwake).toBe(false);
});
