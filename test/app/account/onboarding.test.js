import { screen } from '@testing-library/react-native';
import { signInAnonymously } from 'firebase/auth';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { reconnectFirestore } from '../../../src/firebase/subscriptions';
import OnboardingScreen from '../../../src/views/onboarding/OnboardingScreen';
import StartScreen from '../../../src/views/onboarding/StartScreen';
import { createTestContext } from '../support/createTestContext';
import { advanceTime, pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderInApp';

jest.mock('firebase/auth');
jest.mock('../../../src/firebase/subscriptions');

const renderOnboarding = () =>
  renderScreen(
    OnboardingScreen,
    createTestContext({ user: null, services: createFakeServices({ firebase: {} }) }),
  );

beforeEach(() => {
  signInAnonymously.mockReset().mockReturnValue(new Promise(() => {}));
});

test('Onboarding shows progress and ignores a second tap', async () => {
  renderOnboarding();

  await pressButton('Continue as guest');
  await pressButton('Continue as guest');

  expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeBusy();
  expect(signInAnonymously).toHaveBeenCalledTimes(1);
});

test('Onboarding offers a retry after 15 s without a response', async () => {
  renderOnboarding();
  await pressButton('Continue as guest');

  await advanceTime(15000);
  await pressButton('Try again');

  expect(signInAnonymously).toHaveBeenCalledTimes(2);
});

test('Onboarding shows the cause of a refusal', async () => {
  signInAnonymously.mockRejectedValue({ code: 'auth/too-many-requests' });
  renderOnboarding();

  await pressButton('Continue as guest');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

test('Start offers to reconnect when the profile has not loaded after 15 s', async () => {
  renderScreen(StartScreen, createTestContext({ profiles: [] }));

  await advanceTime(15000);
  await pressButton('Try again');

  expect(reconnectFirestore).toHaveBeenCalledTimes(1);
});
