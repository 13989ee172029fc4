import BackgroundFetch from 'react-native-background-fetch';

import {
  registerHeadlessRefresh,
  startBackgroundRefresh,
} from '../../src/native/push/backgroundRefresh';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const task = jest.fn();

const configureRefresh = async () => {
  await startBackgroundRefresh(task);
  const [options, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { options, onEvent, onTimeout };
};

const runHeadlessTask = event => {
  registerHeadlessRefresh(task);
  return BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);
};

beforeEach(() => {
  jest.resetAllMocks();
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

test('the refresh continues after termination and reboot', async () => {
  const { options } = await configureRefresh();

  expect(options).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('an event finishes after its task has run', async () => {
  const { onEvent } = await configureRefresh();

  const completion = onEvent('task-1');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await completion;

  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('an event finishes when its task fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  task.mockRejectedValue(new Error('Network request failed'));
  const { onEvent } = await configureRefresh();

  await onEvent('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('a timeout finishes the event', async () => {
  const { onTimeout } = await configureRefresh();

  onTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('nothing is configured while the user disallows background refresh', async () => {
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  await startBackgroundRefresh(task);

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0],
])('a headless event with timeout %s runs the task %i times', async (timeout, expectedRunCount) => {
  await runHeadlessTask({ taskId: 'task-1', timeout });

  expect(task).toHaveBeenCalledTimes(expectedRunCount);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
