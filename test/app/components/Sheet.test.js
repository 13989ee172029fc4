import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import Sheet from '../../../src/views/components/Sheet';
import Text from '../../../src/views/components/Text';
import { renderInApp } from '../support/renderInApp';

test('closes on the Android back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderInApp(<Sheet isOpen title="Theme" onClose={onClose} />);
  await screen.findByText('Theme');

  const handlers = addEventListener.mock.calls.map(([, handler]) => handler);
  const isHandled = handlers.reverse().some(handler => handler());

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('hides the screen behind it from screen readers', async () => {
  renderInApp(
    <>
      <Text>Settings</Text>
      <Sheet isOpen title="Theme" onClose={jest.fn()} />
    </>,
  );

  await screen.findByText('Theme');

  expect(screen.queryByText('Settings')).not.toBeOnTheScreen();
});
