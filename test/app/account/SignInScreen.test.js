import { act, screen } from '@testing-library/react-native';
import {
  linkWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updateCurrentUser,
} from 'firebase/auth';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import SignInScreen from '../../../src/views/signIn/SignInScreen';
import { createTestContext } from '../support/createTestContext';
import { advanceTime, pressButton, typeInto } from '../support/interactions';
import { renderScreen } from '../support/renderInApp';

jest.mock('firebase/auth');

const EMAIL = 'mira@example.com';
const EXISTING_ACCOUNT = { user: { uid: 'ana' } };

const renderAsGuest = () => {
  const firebase = { auth: { authStateReady: async () => {} }, verificationAuth: {} };
  const callFunction = jest.fn().mockResolvedValue({ customToken: 'token' });
  const services = createFakeServices({ firebase });
  return renderScreen(SignInScreen, createTestContext({ services, callFunction }));
};

const submitCredentials = async (buttonName, email = EMAIL, password = 'correct horse') => {
  typeInto('Email', email);
  typeInto('Password', password);
  await pressButton(buttonName);
};

const requestCode = async () => {
  typeInto('Email', EMAIL);
  await pressButton('Email me a code');
};

const expectGuestUnchanged = ({ callFunction }) => {
  expect(callFunction.mock.calls.map(([name]) => name)).not.toContain('deleteMyData');
  expect(updateCurrentUser).not.toHaveBeenCalled();
};

beforeEach(() => {
  [
    linkWithCredential,
    sendPasswordResetEmail,
    signInWithCustomToken,
    signInWithEmailAndPassword,
    updateCurrentUser,
  ].forEach(authFunction => authFunction.mockReset());
});

test('refuses a malformed address without a request', async () => {
  renderAsGuest();

  await submitCredentials('Sign in', 'mira@');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(signInWithEmailAndPassword).not.toHaveBeenCalled();
});

test.each([
  ['auth/invalid-credential', /email and password don’t match/],
  ['auth/user-not-found', /email and password don’t match/],
  ['auth/user-disabled', /account is suspended/],
  ['auth/too-many-requests', /Too many attempts/],
  ['auth/operation-not-allowed', /isn’t available/],
  ['auth/network-request-failed', /Can’t reach Tillthen/],
])('explains %s and leaves the guest unchanged', async (code, expectedText) => {
  signInWithEmailAndPassword.mockRejectedValue({ code });
  const context = renderAsGuest();

  await submitCredentials('Sign in');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expectGuestUnchanged(context);
});

test('does not replace the guest with a response that arrives after the timeout', async () => {
  signInWithEmailAndPassword.mockReturnValue(
    new Promise(resolve => setTimeout(resolve, 20000, EXISTING_ACCOUNT)),
  );
  const context = renderAsGuest();
  await submitCredentials('Sign in');

  await advanceTime(20000);

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expectGuestUnchanged(context);
});

test('asks before a code for an existing account replaces the guest', async () => {
  signInWithCustomToken.mockResolvedValue(EXISTING_ACCOUNT);
  const context = renderAsGuest();
  await requestCode();

  typeInto('6-digit code', '123456');

  expect(await screen.findByText('This address already has an account')).toBeOnTheScreen();
  expectGuestUnchanged(context);
});

test('does not switch accounts when the guest cannot be deleted', async () => {
  signInWithEmailAndPassword.mockResolvedValue(EXISTING_ACCOUNT);
  renderAsGuest().callFunction.mockRejectedValue({ reason: 'unreachable' });
  await submitCredentials('Sign in');

  await pressButton('Delete guest and switch');

  expect(await screen.findByText(/Can’t reach Tillthen/)).toBeOnTheScreen();
  expect(updateCurrentUser).not.toHaveBeenCalled();
});

test.each(['123 456', '١٢٣٤٥٦'])('submits the code %s as 123456', async text => {
  signInWithCustomToken.mockResolvedValue(EXISTING_ACCOUNT);
  const { callFunction } = renderAsGuest();
  await requestCode();

  await act(async () => typeInto('6-digit code', text));

  expect(callFunction).toHaveBeenCalledWith('verifySignInCode', { email: EMAIL, code: '123456' });
});

test.each([
  ['signInCodeIncorrect', /code isn’t right/],
  ['signInCodeExpired', /code has expired/],
])('explains %s and leaves the guest unchanged', async (reason, expectedText) => {
  const context = renderAsGuest();
  await requestCode();
  context.callFunction.mockRejectedValue({ reason });

  typeInto('6-digit code', '123456');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expectGuestUnchanged(context);
});

test('keeps the address when the mail server is down', async () => {
  renderAsGuest().callFunction.mockRejectedValue({ reason: 'mailUnavailable' });

  await requestCode();

  expect(await screen.findByText(/couldn’t send the email/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('refuses a short password at sign-up without a request', async () => {
  renderAsGuest();
  await pressButton('Create an account');

  await submitCredentials('Create account', EMAIL, 'short');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(linkWithCredential).not.toHaveBeenCalled();
});

test('tells a guest who signs up with a used address that their chats will not move', async () => {
  linkWithCredential.mockRejectedValue({ code: 'auth/email-already-in-use' });
  renderAsGuest();
  await pressButton('Create an account');

  await submitCredentials('Create account');

  expect(await screen.findByText(/guest chats won’t move/)).toBeOnTheScreen();
});

test('does not disclose that an address has no password to reset', async () => {
  sendPasswordResetEmail.mockRejectedValue({ code: 'auth/user-not-found' });
  renderAsGuest();
  typeInto('Email', EMAIL);
  await pressButton('Forgot password?');

  await pressButton('Send link');

  expect(await screen.findByText(/a link is on its way/)).toBeOnTheScreen();
});
