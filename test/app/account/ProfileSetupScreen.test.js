import { act, screen, waitFor } from '@testing-library/react-native';

import { signOutOfAuth } from '../../../src/firebase/auth';
import ProfileSetupScreen from '../../../src/views/profile/ProfileSetupScreen';
import { createTestContext } from '../support/createTestContext';
import { pressButton, pressByRole, typeInto } from '../support/interactions';
import { renderScreen } from '../support/renderInApp';

jest.mock('../../../src/firebase/auth');

const renderSetup = () =>
  renderScreen(
    ProfileSetupScreen,
    createTestContext({
      profiles: [],
      callFunction: jest.fn().mockResolvedValue({ isAvailable: true }),
    }),
  );

const saveProfile = async (username, displayName) => {
  typeInto('Username', username);
  typeInto('Display name', displayName);
  await pressButton('Save');
};

const runTimers = () => act(() => jest.runOnlyPendingTimersAsync());

beforeEach(() => {
  signOutOfAuth.mockClear();
});

test('checks only the username at which typing pauses', async () => {
  const { callFunction } = renderSetup();

  ['mir', 'mira', ' @Mira_2 '].forEach(text => typeInto('Username', text));

  expect(await screen.findByText('@mira_2 is available')).toBeOnTheScreen();
  expect(callFunction.mock.calls).toEqual([['checkUsername', { username: 'mira_2' }]]);
});

test('ignores a late answer for an earlier username', async () => {
  let answerFirstCheck;
  renderSetup().callFunction.mockReturnValueOnce(
    new Promise(resolve => (answerFirstCheck = resolve)),
  );
  typeInto('Username', 'mira');
  await runTimers();
  typeInto('Username', 'mira_2');
  await runTimers();

  await act(async () => answerFirstCheck({ isAvailable: false }));

  expect(screen.getByText('@mira_2 is available')).toBeOnTheScreen();
});

test.each([
  ['mi', 'Mira', 'Use at least 3 characters.'],
  ['mira!', 'Mira', 'Use only letters a–z, digits and underscores.'],
  ['admin', 'Mira', 'This username is reserved.'],
  ['mira', ' \u200B ', 'Enter the name your friends will see.'],
  ['mira', '🦉'.repeat(41), 'Use at most 40 characters.'],
])('refuses the username %j with the name %j', async (username, displayName, expectedText) => {
  const { callFunction } = renderSetup();

  await saveProfile(username, displayName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalledWith('saveProfile', expect.anything());
});

test('saves the normalized profile with the chosen emoji', async () => {
  const { callFunction } = renderSetup();
  await pressByRole('radio', '🦉');

  await saveProfile(' @Mira_2 ', ' وقار  (Waqar) ');

  expect(callFunction).toHaveBeenCalledWith('saveProfile', {
    username: 'mira_2',
    displayName: 'وقار (Waqar)',
    emoji: '🦉',
  });
});

test('keeps the input when the username is taken between the check and the save', async () => {
  const { callFunction } = renderSetup();
  typeInto('Username', 'mira_2');
  await screen.findByText('@mira_2 is available');
  callFunction.mockRejectedValue({ reason: 'usernameTaken' });

  await saveProfile('mira_2', 'Mira');

  expect(await screen.findByText('Username taken')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Mira');
});

test('asks before going back with unsaved input', async () => {
  renderSetup();
  typeInto('Display name', 'Mira');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(signOutOfAuth).not.toHaveBeenCalled();
});

test('goes back to Onboarding while the server is unreachable', async () => {
  renderSetup().callFunction.mockRejectedValue({ reason: 'unreachable' });

  await pressButton('Back');

  await waitFor(() => expect(signOutOfAuth).toHaveBeenCalled());
});
