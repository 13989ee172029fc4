import { AppRegistry, AppState } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices.js';
import { createAppState } from '../../src/native/appState';
import { networkChanged } from '../../src/redux/connection/connectionSlice';
import { finishSendsInBackground } from '../../src/redux/connection/finishSendsInBackground';
import { outboxItemRemoved, outboxItemsAdded } from '../../src/redux/outbox/outboxSlice';
import { SECOND_MS } from '../../src/time/durations';
import { createTestContext } from '../app/support/createTestContext';
import { mockAppStateEvents } from './support/platform';

const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation(() => {});

test('it reports the current state, then each change until unsubscribed', () => {
  const emitAppState = mockAppStateEvents();
  const listener = jest.fn();
  AppState.currentState = 'active';

  const unsubscribe = createAppState().subscribe(listener);
  emitAppState('background');
  unsubscribe();
  emitAppState('active');

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

describe('the headless task of a paused Android activity', () => {
  const startTaskWithSend = status => {
    const services = createFakeServices({ appState: createAppState() });
    const { dispatch } = createTestContext({ services }).store;
    dispatch(outboxItemsAdded([{ id: 'send', status }]));
    dispatch(finishSendsInBackground());

    const [, getTask] = registerHeadlessTask.mock.lastCall;
    const onFinish = jest.fn();
    getTask()().then(onFinish);
    return { dispatch, onFinish };
  };

  test('keeps running while a send is queued', async () => {
    const { onFinish } = startTaskWithSend('queued');

    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect(onFinish).not.toHaveBeenCalled();
  });

  test.each([
    ['the send is accepted', outboxItemRemoved('send')],
    ['the device is offline', networkChanged(false)],
  ])('finishes once %s', async (_description, action) => {
    const { dispatch, onFinish } = startTaskWithSend('queued');

    dispatch(action);
    await jest.advanceTimersByTimeAsync(0);

    expect(onFinish).toHaveBeenCalled();
  });

  test('does not wait for a refused send', async () => {
    const { onFinish } = startTaskWithSend('failed');

    await jest.advanceTimersByTimeAsync(0);

    expect(onFinish).toHaveBeenCalled();
  });
});
