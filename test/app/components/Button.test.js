import { screen } from '@testing-library/react-native';

import { createAppError } from '../../../src/firebase/errors';
import Button from '../../../src/views/components/Button';
import { pressButton } from '../support/interactions';
import { renderInApp } from '../support/renderInApp';

test('ignores a second tap while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderInApp(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('shows the translated reason when its action fails', async () => {
  const onPress = () => Promise.reject(createAppError('timeout', 'No response'));
  renderInApp(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');

  expect(await screen.findByText('This is taking too long. Try again.')).toBeOnTheScreen();
});
