import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

import { layoutDirection } from '../../src/native/layoutDirection';

jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

test.each([
  ['rtl', true],
  ['ltr', false],
])('%s sets allowRTL and forceRTL to %s', (direction, expectedFlag) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.restartWithDirection(direction);

  expect(allowRTL).toHaveBeenCalledWith(expectedFlag);
  expect(forceRTL).toHaveBeenCalledWith(expectedFlag);
});

test('the restart leaves time for the direction to be stored', () => {
  layoutDirection.restartWithDirection('rtl');
  expect(RNRestart.restart).not.toHaveBeenCalled();

  jest.runOnlyPendingTimers();

  expect(RNRestart.restart).toHaveBeenCalledTimes(1);
});
