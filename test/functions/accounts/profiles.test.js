import { EmailAuthProvider, linkWithCredential } from 'firebase/auth';
import { arrangeProfile, createUsername } from '../../support/arrange.js';
import { createClient, createGuest, createUser } from '../../support/clients.js';
import { expectRefusal, getOutcomes } from '../../support/expectRefusal.js';
import { readDocument } from '../../support/readDocuments.js';

const saveProfile = (user, fields) =>
  user.callFunction('saveProfile', {
    username: createUsername(),
    displayName: 'Mira',
    emoji: '🦊',
    ...fields,
  });

describe('saveProfile', () => {
  test("creates a guest's profile from normalized input", async () => {
    const guest = await createGuest();
    const username = createUsername();

    await saveProfile(guest, { username: ` @${username.toUpperCase()} `, displayName: ' Zoë ' });

    expect(await readDocument(`users/${guest.uid}`)).toEqual({
      authSubject: guest.uid,
      username,
      displayName: 'Zoë',
      emoji: '🦊',
      isGuest: true,
      createdAt: expect.anything(),
      deletedAt: null,
    });
  });

  test('refuses a taken username, ignoring case', async () => {
    const [owner, guest] = await Promise.all([arrangeProfile(), createGuest()]);

    await expectRefusal(
      saveProfile(guest, { username: owner.username.toUpperCase() }),
      'usernameTaken',
    );
  });

  test('gives a username to exactly one of two concurrent callers', async () => {
    const guests = await Promise.all([createGuest(), createGuest()]);
    const username = createUsername();

    const outcomes = await getOutcomes(guests.map(guest => saveProfile(guest, { username })));

    expect(outcomes).toEqual(['ok', 'usernameTaken']);
  });

  test('frees the previous username on a rename', async () => {
    const [user, guest] = await Promise.all([createUser(), createGuest()]);
    await saveProfile(user, { username: createUsername() });

    await saveProfile(guest, { username: user.username });

    expect(await readDocument(`usernames/${user.username}`)).toEqual({ userId: guest.uid });
  });

  test('keeps the username and createdAt when the display name changes', async () => {
    const user = await createUser();
    const profile = await readDocument(`users/${user.uid}`);

    await saveProfile(user, { username: user.username, displayName: 'وقار (Waqar)' });

    expect(await readDocument(`users/${user.uid}`)).toEqual({
      ...profile,
      displayName: 'وقار (Waqar)',
    });
  });

  test.each([
    ['usernameTooShort', { username: 'ab' }],
    ['usernameTooLong', { username: 'a'.repeat(21) }],
    ['usernameInvalidCharacters', { username: 'mi ra' }],
    ['usernameReserved', { username: 'Admin' }],
    ['displayNameEmpty', { displayName: ' \u200B ' }],
    ['displayNameTooLong', { displayName: '😀'.repeat(41) }],
    ['emojiInvalid', { emoji: '😀😀' }],
    ['unknownField', { isGuest: false }],
  ])('refuses bad input with %s', async (reason, fields) => {
    await expectRefusal(saveProfile(await createGuest(), fields), reason);
  });

  test('refuses a signed-out caller', () =>
    expectRefusal(saveProfile(createClient()), 'signInRequired'));
});

describe('checkUsername', () => {
  const checkUsername = (user, username) => user.callFunction('checkUsername', { username });

  test('reports an unused username as available', async () => {
    const guest = await createGuest();

    expect(await checkUsername(guest, createUsername())).toMatchObject({ isAvailable: true });
  });

  test("reports another user's username as unavailable", async () => {
    const [owner, guest] = await Promise.all([arrangeProfile(), createGuest()]);

    expect(await checkUsername(guest, owner.username)).toMatchObject({ isAvailable: false });
  });

  test("reports the caller's own username as available", async () => {
    const user = await createUser();

    expect(await checkUsername(user, user.username)).toMatchObject({ isAvailable: true });
  });

  test('refuses a reserved username', async () => {
    await expectRefusal(checkUsername(await createGuest(), 'support'), 'usernameReserved');
  });
});

describe('syncAccountStatus', () => {
  test('clears isGuest after a password is linked', async () => {
    const user = await createUser();
    const credential = EmailAuthProvider.credential(
      `${user.username}@example.com`,
      'long password',
    );
    await linkWithCredential(user.auth.currentUser, credential);

    await user.callFunction('syncAccountStatus');

    expect(await readDocument(`users/${user.uid}`)).toMatchObject({ isGuest: false });
  });

  test('leaves an anonymous user a guest', async () => {
    const user = await createUser();

    await user.callFunction('syncAccountStatus');

    expect(await readDocument(`users/${user.uid}`)).toMatchObject({ isGuest: true });
  });

  test('creates no profile', async () => {
    const guest = await createGuest();

    await guest.callFunction('syncAccountStatus');

    expect(await readDocument(`users/${guest.uid}`)).toBeUndefined();
  });
});
