import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../src/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('the third-party reachability probe is disabled', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
