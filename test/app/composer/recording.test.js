import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeLayoutDirection } from '../../../dev/fakes/systemFakes.js';
import { appStateChanged } from '../../../src/redux/connection/connectionSlice';
import { SECOND_MS } from '../../../src/time/durations';
import { pressButton } from '../support/interactions';
import { renderComposer } from './support/renderComposer';

const RECORD = 'Record a voice message';
const REFUSED = 'Voice messages need the microphone';

const fireOnRecordButton = (eventName, pageX = 200) =>
  act(async () =>
    fireEvent(screen.getByRole('button', { name: RECORD }), eventName, { nativeEvent: { pageX } }),
  );

const advanceRecording = (audioRecorder, durationSec) =>
  act(async () => audioRecorder.advance(durationSec * SECOND_MS));

describe('holding', () => {
  test('releasing keeps the recording for preview', async () => {
    const { audioRecorder } = await renderComposer();
    await fireOnRecordButton('longPress');
    await advanceRecording(audioRecorder, 4);

    await fireOnRecordButton('pressOut');

    expect(screen.getByRole('button', { name: 'Play voice message, 0:04' })).toBeOnTheScreen();
  });

  test.each([
    ['ltr', 50],
    ['rtl', 350],
  ])('in %s, sliding to x = %d discards the recording', async (direction, pageX) => {
    const layoutDirection = createFakeLayoutDirection({ direction });
    const { audioRecorder, files, getDraft } = await renderComposer({ layoutDirection });
    await fireOnRecordButton('longPress');
    await advanceRecording(audioRecorder, 4);

    await fireOnRecordButton('pressMove', pageX);

    expect(audioRecorder.isRecording()).toBe(false);
    expect(getDraft().attachment).toBeNull();
    expect(files.getPaths()).toEqual([]);
  });

  test('an immediate release explains the gesture and keeps nothing', async () => {
    const { getDraft } = await renderComposer();
    await fireOnRecordButton('longPress');

    await fireOnRecordButton('pressOut');

    expect(screen.getByText(/Hold to record/)).toBeOnTheScreen();
    expect(getDraft().attachment).toBeNull();
  });
});

describe('without holding', () => {
  const startRecording = async durationSec => {
    const composer = await renderComposer();
    await pressButton(RECORD);
    await advanceRecording(composer.audioRecorder, durationSec);
    return composer;
  };

  test('the timer shows the elapsed time', async () => {
    await startRecording(42);

    expect(screen.getByRole('timer')).toHaveTextContent('0:42');
  });

  test('taps record, stop and send', async () => {
    const { getOutboxItems } = await startRecording(4);

    await pressButton('Stop recording');
    await pressButton('Send');

    expect(getOutboxItems()).toMatchObject([
      { kind: 'voice', attachment: { metadata: { durationSec: 4, waveform: [100] } } },
    ]);
  });

  test('a tap discards the recording', async () => {
    const { audioRecorder, getDraft } = await startRecording(4);

    await pressButton('Discard recording');

    expect(audioRecorder.isRecording()).toBe(false);
    expect(getDraft().attachment).toBeNull();
  });

  test('a call at 20 s keeps the recording as a draft', async () => {
    const { audioRecorder, getDraft } = await startRecording(20);

    await act(async () => audioRecorder.interrupt());

    expect(getDraft().attachment.metadata.durationSec).toBe(20);
  });

  test('reaching 120 s stops the recording and keeps it as a draft', async () => {
    const { audioRecorder, getDraft } = await startRecording(120.6);

    expect(audioRecorder.isRecording()).toBe(false);
    expect(getDraft().attachment.metadata.durationSec).toBe(120);
  });

  test('leaving the conversation keeps the recording as a draft', async () => {
    const { getDraft } = await startRecording(8);

    await act(async () => screen.unmount());

    expect(getDraft().attachment.metadata.durationSec).toBe(8);
  });

  test('a recorder that cannot start is reported', async () => {
    const { audioRecorder } = await renderComposer();
    audioRecorder.start = () => Promise.reject(new Error('The audio session is busy'));

    await pressButton(RECORD);

    expect(screen.getByText(/Couldn’t record/)).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });
});

describe('the microphone permission', () => {
  test('the first tap asks for it, and records once it is granted', async () => {
    const { audioRecorder, permissions } = await renderComposer({ microphone: 'notAsked' });

    await pressButton(RECORD);

    expect(permissions.requestedNames).toEqual(['microphone']);
    expect(audioRecorder.isRecording()).toBe(true);
  });

  test('a denial is explained and nothing is recorded', async () => {
    const { audioRecorder, permissions } = await renderComposer({ microphone: 'notAsked' });
    permissions.setRequestResult('microphone', 'denied');

    await pressButton(RECORD);

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    expect(audioRecorder.isRecording()).toBe(false);
  });

  test('after a denial it can be asked for again', async () => {
    await renderComposer({ microphone: 'denied' });
    await pressButton(REFUSED);

    await pressButton('Allow');

    expect(screen.getByRole('button', { name: RECORD })).toBeOnTheScreen();
  });

  test('when blocked, the explanation links to Settings', async () => {
    const { permissions } = await renderComposer({ microphone: 'blocked' });
    await pressButton(REFUSED);

    await pressButton('Open Settings');

    expect(permissions.openSettingsCount).toBe(1);
  });

  test('granting it in Settings enables the button on return', async () => {
    const { permissions, dispatch } = await renderComposer({ microphone: 'blocked' });
    await dispatch(appStateChanged(false));
    permissions.setStatus('microphone', 'granted');

    await dispatch(appStateChanged(true));

    expect(screen.getByRole('button', { name: RECORD })).toBeOnTheScreen();
  });
});
