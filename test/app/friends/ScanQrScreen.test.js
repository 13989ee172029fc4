import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { appStateChanged } from '../../../src/redux/connection/connectionSlice';
import { buildProfileLink } from '../../../src/text/profileLink';
import { ANA, createFriendship, MIRA, YUSUF } from '../support/exampleData';
import { pressButton } from '../support/interactions';
import { renderSocialScreen } from '../support/renderSocialScreen';

const renderScanner = async ({ status = 'granted', requestResult, ...options } = {}) => {
  const services = createFakeServices();
  services.permissions.setStatus('camera', status);
  services.permissions.setRequestResult('camera', requestResult);
  const { store } = await renderSocialScreen('ScanQr', { services, ...options });
  return {
    ...services,
    scanCode: text => act(async () => services.QrScanner.scan(text)),
    setForeground: isForeground => act(async () => store.dispatch(appStateChanged(isForeground))),
  };
};

describe('camera permission', () => {
  test('is requested on first use', async () => {
    const { permissions, QrScanner } = await renderScanner({ status: 'notAsked' });

    expect(permissions.requestedNames).toEqual(['camera']);
    expect(QrScanner.isActive()).toBe(true);
  });

  test('can be requested again after a denial', async () => {
    const { QrScanner } = await renderScanner({ status: 'denied' });

    await pressButton('Allow camera');

    expect(QrScanner.isActive()).toBe(true);
  });

  test.each(['denied', 'blocked'])('links to Settings once it is %s', async requestResult => {
    const { permissions } = await renderScanner({ status: 'notAsked', requestResult });

    await pressButton('Open Settings');

    expect(permissions.openSettingsCount).toBe(1);
  });

  test('is checked again on return from Settings', async () => {
    const { permissions, QrScanner, setForeground } = await renderScanner({ status: 'blocked' });
    await setForeground(false);
    permissions.setStatus('camera', 'granted');

    await setForeground(true);

    expect(QrScanner.isActive()).toBe(true);
  });
});

describe('camera', () => {
  test('is reported missing on a device without one', async () => {
    await renderScanner({ status: 'unavailable' });

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
  });

  test('restarts on a retry after a failure', async () => {
    const { QrScanner } = await renderScanner();
    act(() => QrScanner.fail('cameraUnavailable'));

    await pressButton('Try again');

    expect(QrScanner.isActive()).toBe(true);
  });

  test('stops in the background', async () => {
    const { QrScanner, setForeground } = await renderScanner();

    await setForeground(false);

    expect(QrScanner.isActive()).toBe(false);
  });

  test('stops while a profile is shown', async () => {
    const { QrScanner, scanCode } = await renderScanner();

    await scanCode(buildProfileLink(ANA));

    expect(QrScanner.isActive()).toBe(false);
  });
});

test.each([
  ['a foreign code', 'https://example.com', /isn’t a Tillthen code/],
  ['a malformed code', 'tillthen://user/', /code or link is damaged/],
  ['the user’s own code', buildProfileLink(MIRA), /your own code/],
  ['a friend’s code', buildProfileLink(ANA), /already friends/],
  ['a deleted user’s code', buildProfileLink(YUSUF), /no longer exists/],
])('explains %s', async (_description, text, expectedMessage) => {
  const { scanCode } = await renderScanner({
    profiles: [MIRA, ANA, { id: YUSUF.id, isDeleted: true }],
    friendships: [createFriendship(MIRA, ANA)],
  });

  await scanCode(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('does not reopen a closed profile while its code stays in view', async () => {
  const { scanCode } = await renderScanner();
  await scanCode(buildProfileLink(ANA));
  fireEvent(await screen.findByLabelText('Profile'), 'accessibilityEscape');

  await scanCode(buildProfileLink(ANA));

  expect(screen.queryByText('@ana_m')).not.toBeOnTheScreen();
});
