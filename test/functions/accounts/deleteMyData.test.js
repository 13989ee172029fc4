import { adminAuth } from '../../support/admin.js';
import { createGuest, createUser } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { readDocument } from '../../support/readDocuments.js';
import { ERASURE_TEST_TIMEOUT_MS, waitForErasure } from '../support/waitForErasure.js';

describe('the confirmation', () => {
  test.each(['someone_else', undefined])('refuses the username %s', async username => {
    const user = await createUser();

    await expectRefusal(user.callFunction('deleteMyData', { username }), 'usernameMismatch');
  });

  test('accepts the username as people type it', async () => {
    const user = await createUser();

    await user.callFunction('deleteMyData', { username: ` @${user.username.toUpperCase()} ` });

    expect(await readDocument(`users/${user.uid}`)).toMatchObject({ username: null });
  });

  test('is not needed for a guest without a profile', async () => {
    const guest = await createGuest();

    await guest.callFunction('deleteMyData', {});

    expect(await readDocument(`users/${guest.uid}`)).toHaveProperty('deletedAt.seconds');
  });
});

describe('after the call', () => {
  let user;

  const deleteMyData = () => user.callFunction('deleteMyData', { username: user.username });

  beforeAll(async () => {
    user = await createUser();
    await deleteMyData();
  });

  test('the username is available', async () => {
    const guest = await createGuest();

    expect(await guest.callFunction('checkUsername', { username: user.username })).toMatchObject({
      isAvailable: true,
    });
  });

  test('a remaining session cannot recreate the profile', () => {
    const { username, displayName, emoji } = user;

    return expectRefusal(
      user.callFunction('saveProfile', { username, displayName, emoji }),
      'accountDeleted',
    );
  });

  test('a retry succeeds', () => expect(deleteMyData()).resolves.toBeDefined());

  test(
    'the triggered job deletes the Auth account',
    async () => {
      await waitForErasure(user.uid);

      await expect(adminAuth.getUser(user.uid)).rejects.toMatchObject({
        code: 'auth/user-not-found',
      });
    },
    ERASURE_TEST_TIMEOUT_MS,
  );
});
