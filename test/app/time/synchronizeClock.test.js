import { createAppError } from '../../../src/firebase/errors';
import { appStateChanged, networkChanged } from '../../../src/redux/connection/connectionSlice';
import { synchronizeClock } from '../../../src/redux/connection/synchronizeClock';
import { loadDeviceState } from '../../../src/redux/storage/deviceState';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/time/durations';
import { createTestContext } from '../support/createTestContext';

const START_MS = Date.parse('2027-01-10T12:00:00Z');

beforeEach(() => jest.setSystemTime(START_MS));

/** Moves the wall clock but not the monotonic clock, as device sleep and a clock change both do. */
const moveWallClockInBackground = async ({ store }, durationMs) => {
  store.dispatch(appStateChanged(false));
  jest.setSystemTime(Date.now() + durationMs);
  store.dispatch(appStateChanged(true));
  await jest.advanceTimersByTimeAsync(0);
};

test('20 minutes of a 1 h lock remain after the device sleeps 40 minutes and wakes offline', async () => {
  const context = createTestContext();
  context.store.dispatch(synchronizeClock());
  context.store.dispatch(networkChanged(false));

  await moveWallClockInBackground(context, 40 * MINUTE_MS);

  expect(START_MS + HOUR_MS - context.serverClock.getNow()).toBe(20 * MINUTE_MS);
});

test('falls back on the wall clock after sleep when the server does not answer', async () => {
  const context = createTestContext({
    callFunction: () => Promise.reject(createAppError('unreachable', 'No connection')),
  });
  context.store.dispatch(synchronizeClock());

  await moveWallClockInBackground(context, 40 * MINUTE_MS);

  expect(context.serverClock.getNow()).toBe(START_MS + 40 * MINUTE_MS);
});

test('ignores a clock change made in the background when the server answers', async () => {
  const context = createTestContext({
    callFunction: async () => context.serverClock.addSample(START_MS, 0),
  });
  context.store.dispatch(synchronizeClock());

  await moveWallClockInBackground(context, DAY_MS);

  expect(context.serverClock.getNow()).toBe(START_MS);
});

test('device sleep does not change the offset that alerts are scheduled with', () => {
  const { store, serverClock } = createTestContext();
  store.dispatch(synchronizeClock());

  store.dispatch(appStateChanged(false));
  jest.setSystemTime(START_MS + HOUR_MS);

  expect(serverClock.getOffsetMs()).toBe(0);
});

test('a restart continues from the stored offset', async () => {
  const { store, serverClock, services } = createTestContext();
  store.dispatch(synchronizeClock());
  serverClock.addSample(START_MS + HOUR_MS, 0);

  const restartedContext = createTestContext({ services });
  await restartedContext.store.dispatch(loadDeviceState());

  expect(restartedContext.serverClock.getNow()).toBe(START_MS + HOUR_MS);
});
