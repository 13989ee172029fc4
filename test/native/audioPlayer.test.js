import { createSound } from 'react-native-nitro-sound';

import { createAudioPlayer } from '../../src/native/audioPlayer';
import { screenState } from './support/keepAwakeMock';
import { createSoundMock } from './support/nitroSoundMock';

jest.mock('@sayem314/react-native-keep-awake', () => require('./support/keepAwakeMock'));
jest.mock('react-native-nitro-sound', () => require('./support/nitroSoundMock'));

const URI = 'file:///app/voice.m4a';
const END_EVENT = { duration: 9000, currentPosition: 9000 };

let sound;
let player;
let listeners;

beforeEach(() => {
  screenState.isKeptAwake = false;
  sound = createSoundMock();
  createSound.mockReset().mockImplementation(createSoundMock).mockReturnValueOnce(sound);
  listeners = { onProgress: jest.fn(), onEnd: jest.fn() };
  player = createAudioPlayer();
});

test('playback reports its position', async () => {
  await player.play(URI, listeners);

  sound.emit('PlayBack', { duration: 9000, currentPosition: 1200.2 });

  expect(listeners.onProgress).toHaveBeenCalledWith({ positionMs: 1200 });
});

test('playback reports its end', async () => {
  await player.play(URI, listeners);

  sound.emit('PlaybackEnd', END_EVENT);

  expect(listeners.onEnd).toHaveBeenCalledTimes(1);
});

test('play seeks to startMs', async () => {
  await player.play(URI, { ...listeners, startMs: 3000 });

  expect(sound.seekToPlayer).toHaveBeenCalledWith(3000);
});

test('seek moves the loaded playback', async () => {
  await player.play(URI, listeners);

  await player.seek(5000);

  expect(sound.seekToPlayer).toHaveBeenCalledWith(5000);
});

test('the end events that iOS emits on pause are ignored', async () => {
  await player.play(URI, listeners);
  await player.pause();

  sound.emit('PlayBack', END_EVENT);
  sound.emit('PlaybackEnd', END_EVENT);

  expect(listeners.onProgress).not.toHaveBeenCalled();
  expect(listeners.onEnd).not.toHaveBeenCalled();
});

test('resumed playback reports its end', async () => {
  await player.play(URI, listeners);
  await player.pause();
  await player.resume();

  sound.emit('PlaybackEnd', END_EVENT);

  expect(listeners.onEnd).toHaveBeenCalledTimes(1);
});

test('play stops the previous playback, even one that is still loading', async () => {
  player.play(URI, listeners);

  await player.play('file:///app/other.m4a', { onProgress: jest.fn(), onEnd: jest.fn() });
  sound.emit('PlaybackEnd', END_EVENT);

  expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
  expect(listeners.onEnd).not.toHaveBeenCalled();
});

test.each(['pause', 'resume', 'seek', 'stop'])(
  '%s resolves while nothing is loaded',
  async name => {
    await expect(player[name]()).resolves.toBeUndefined();
  },
);

test('a missing file rejects and does not prevent the next playback', async () => {
  sound.startPlayer.mockRejectedValue(new Error('Audio file does not exist'));

  await expect(player.play(URI, listeners)).rejects.toThrow('does not exist');
  await expect(player.play(URI, listeners)).resolves.toBeUndefined();
});

test('the screen stays awake during playback', async () => {
  await player.play(URI, listeners);

  expect(screenState.isKeptAwake).toBe(true);
});

test.each(['pause', 'stop'])('the screen can sleep after %s', async commandName => {
  await player.play(URI, listeners);

  await player[commandName]();

  expect(screenState.isKeptAwake).toBe(false);
});
