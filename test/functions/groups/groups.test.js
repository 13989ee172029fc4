import { arrangeFriendship, arrangeGroup, arrangeProfile } from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { readDocument } from '../../support/readDocuments.js';

let admin;
let friend;
let directId;

beforeAll(async () => {
  [admin, friend] = await Promise.all([createUser(), createUser()]);
  directId = await arrangeFriendship(admin, friend);
});

describe('createGroup', () => {
  const createGroup = input =>
    admin.callFunction('createGroup', { name: 'Book club', memberIds: [friend.uid], ...input });

  test('makes the creator the admin and first member', async () => {
    const { conversationId } = await createGroup({ name: ' <b>{{count}} ' });

    expect(await readDocument(`conversations/${conversationId}`)).toMatchObject({
      type: 'group',
      name: '<b>{{count}}',
      adminId: admin.uid,
      memberIds: [admin.uid, friend.uid],
      joinedAtByUserId: { [admin.uid]: expect.any(Number), [friend.uid]: expect.any(Number) },
    });
  });

  test('returns the first group to a retry', async () => {
    const first = await createGroup({ requestId: 'retried' });

    const retry = await createGroup({ requestId: 'retried' });

    expect(retry.conversationId).toBe(first.conversationId);
  });

  test('accepts 49 friends', async () => {
    const friends = await Promise.all(Array.from({ length: 49 }, () => arrangeProfile()));
    await Promise.all(friends.map(profile => arrangeFriendship(admin, profile)));

    const { conversationId } = await createGroup({ memberIds: friends.map(({ uid }) => uid) });

    expect((await readDocument(`conversations/${conversationId}`)).memberIds).toHaveLength(50);
  });

  test('refuses a non-friend', async () => {
    const stranger = await arrangeProfile();

    await expectRefusal(createGroup({ memberIds: [friend.uid, stranger.uid] }), 'notFriends');
  });

  test('refuses the creator in memberIds', () =>
    expectRefusal(createGroup({ memberIds: [admin.uid] }), 'duplicateMember'));

  test.each([
    ['groupNameEmpty', { name: '  ' }],
    ['groupNameTooLong', { name: 'a'.repeat(41) }],
    ['groupMembersRequired', { memberIds: [] }],
    ['duplicateMember', { memberIds: ['user1', 'user1'] }],
    ['groupFull', { memberIds: Array.from({ length: 50 }, (_value, index) => `user${index}`) }],
    ['unknownField', { adminId: 'user1' }],
  ])('refuses bad input with %s', (reason, input) => expectRefusal(createGroup(input), reason));
});

describe('renameGroup', () => {
  let groupId;

  beforeEach(async () => {
    groupId = await arrangeGroup({ admin, members: [friend] });
  });

  const renameGroup = (caller, conversationId) =>
    caller.callFunction('renameGroup', { conversationId, name: 'Film club' });

  test('renames the group for its admin', async () => {
    await renameGroup(admin, groupId);

    expect(await readDocument(`conversations/${groupId}`)).toMatchObject({ name: 'Film club' });
  });

  test('refuses another member', () => expectRefusal(renameGroup(friend, groupId), 'notAdmin'));

  test('refuses an outsider', async () => {
    await expectRefusal(renameGroup(await createUser(), groupId), 'notMember');
  });

  test('refuses an unknown group', () => expectRefusal(renameGroup(admin, 'unknown'), 'notMember'));

  test('refuses a direct conversation', () =>
    expectRefusal(renameGroup(admin, directId), 'notGroup'));
});
