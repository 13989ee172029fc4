import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

import { clipboard } from '../../src/native/clipboard';
import { haptics } from '../../src/native/haptics';
import { sharing } from '../../src/native/sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('setText copies the text', () => {
  clipboard.setText('@mira_2');

  expect(Clipboard.setString).toHaveBeenCalledWith('@mira_2');
});

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
])('the haptic %s triggers %s', (name, expectedType) => {
  haptics.trigger(name);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType);
});

test('a dismissed share sheet is not an error', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expect(sharing.shareText('Add me')).resolves.toBeUndefined();
  expect(share).toHaveBeenCalledWith({ message: 'Add me' });
});
