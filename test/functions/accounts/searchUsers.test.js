import { arrangeBlock, arrangeProfile, createUsername } from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';

let searcher;

beforeAll(async () => {
  searcher = await createUser();
});

const searchUsers = async usernamePrefix =>
  (await searcher.callFunction('searchUsers', { usernamePrefix })).users;

test('returns only the public fields of a match', async () => {
  const { uid, username, displayName, emoji } = await arrangeProfile();

  expect(await searchUsers(` @${username.toUpperCase()} `)).toEqual([
    { id: uid, username, displayName, emoji },
  ]);
});

test('lists an exact match before longer usernames', async () => {
  const prefix = createUsername();
  const expectedUsernames = [prefix, `${prefix}_2`, `${prefix}z`];
  await Promise.all(expectedUsernames.map(username => arrangeProfile({ username })));

  const users = await searchUsers(prefix);

  expect(users.map(user => user.username)).toEqual(expectedUsernames);
});

test('returns at most 20 users', async () => {
  const prefix = createUsername();
  await Promise.all(
    Array.from({ length: 21 }, (_value, index) => arrangeProfile({ username: prefix + index })),
  );

  expect(await searchUsers(prefix)).toHaveLength(20);
});

test('omits the caller', async () => {
  expect(await searchUsers(searcher.username)).toEqual([]);
});

test('omits a user whom the caller blocks', async () => {
  const blocked = await arrangeProfile();
  await arrangeBlock(searcher, blocked);

  expect(await searchUsers(blocked.username)).toEqual([]);
});

test('omits a user who blocks the caller', async () => {
  const blocker = await arrangeProfile();
  await arrangeBlock(blocker, searcher);

  expect(await searchUsers(blocker.username)).toEqual([]);
});

test('refuses an empty prefix', () => expectRefusal(searchUsers('@'), 'usernameTooShort'));
