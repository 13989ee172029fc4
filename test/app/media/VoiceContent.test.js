import { act, fireEvent, screen } from '@testing-library/react-native';

import { appStateChanged } from '../../../src/redux/connection/connectionSlice';
import VoiceContent from '../../../src/views/media/VoiceContent';
import { createTestContext } from '../support/createTestContext';
import { createMessage } from '../support/exampleData';
import { pressButton } from '../support/interactions';
import { renderInApp } from '../support/renderInApp';

const PLAY = 'Play voice message, 0:42';

const createVoiceMessage = (id, durationSec) =>
  createMessage({ id, kind: 'voice', state: 'unlocked', content: { durationSec, waveform: [9] } });

const renderRecordings = async (
  callFunction = async (_, { messageId }) => ({ url: messageId }),
) => {
  const { services, store } = renderInApp(
    <>
      <VoiceContent message={createVoiceMessage('long', 42)} />
      <VoiceContent message={createVoiceMessage('short', 7)} />
    </>,
    createTestContext({ callFunction }),
  );
  await act(async () => {});
  return { audioPlayer: services.audioPlayer, store };
};

const getSeekBar = () => screen.getAllByRole('adjustable')[0];

test('playback shows the elapsed time', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY);

  act(() => audioPlayer.advance(18000));

  expect(screen.getByText('0:18 / 0:42')).toBeOnTheScreen();
});

test('playback resumes where it was paused', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY);
  act(() => audioPlayer.advance(18000));

  await pressButton('Pause voice message');
  await pressButton(PLAY);

  expect(audioPlayer.isPlaying()).toBe(true);
  expect(audioPlayer.getPositionMs()).toBe(18000);
});

test('the end of a recording returns it to its start', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY);
  act(() => audioPlayer.advance(42000));

  await act(async () => audioPlayer.finish());

  expect(screen.getByText('0:42')).toBeOnTheScreen();
});

test('starting one recording stops the other', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY);

  await pressButton('Play voice message, 0:07');

  expect(screen.getByRole('button', { name: PLAY })).toBeOnTheScreen();
  expect(audioPlayer.playedUris).toEqual(['long', 'short']);
  expect(audioPlayer.isPlaying()).toBe(true);
});

test('leaving the conversation stops playback', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY);

  await act(async () => screen.unmount());

  expect(audioPlayer.isPlaying()).toBe(false);
});

test('going to the background stops playback', async () => {
  const { audioPlayer, store } = await renderRecordings();
  await pressButton(PLAY);

  await act(async () => store.dispatch(appStateChanged(false)));

  expect(audioPlayer.isPlaying()).toBe(false);
});

test('a screen reader seeks in steps of 5 seconds', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY);

  fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(audioPlayer.getPositionMs()).toBe(5000);
});

test('a recording that cannot be downloaded says why', async () => {
  await renderRecordings(() => Promise.reject(new Error('Network request failed')));

  await pressButton(PLAY);

  expect(screen.getByText(/Can’t reach Tillthen/)).toBeOnTheScreen();
});
