import {
  arrangeFriendRequest,
  arrangeFriendship,
  arrangeGroup,
  arrangeMessage,
} from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { readDocument } from '../../support/readDocuments.js';
import { sendText } from '../support/messages.js';
import { ERASURE_TEST_TIMEOUT_MS, waitForErasure } from '../support/waitForErasure.js';

let blocker;
let blocked;

const createUsers = async () => {
  [blocker, blocked] = await Promise.all([createUser(), createUser()]);
};

const blockUser = () => blocker.callFunction('blockUser', { userId: blocked.uid });

describe('after a friend is blocked', () => {
  let directId, groupId, blockedMessageId, ownMessageId;

  const readBlockerReceipt = messageId =>
    readDocument(`conversations/${groupId}/receipts/${messageId}_${blocker.uid}`);

  beforeAll(async () => {
    await createUsers();
    directId = await arrangeFriendship(blocker, blocked);
    groupId = await arrangeGroup({ admin: blocker, members: [blocked] });
    blockedMessageId = await arrangeMessage({ conversationId: groupId, sender: blocked });
    ownMessageId = await arrangeMessage({ conversationId: groupId, sender: blocker });
    await blockUser();
    await waitForErasure(blocked.uid);
  }, ERASURE_TEST_TIMEOUT_MS);

  test('the friendship is gone', async () => {
    expect(await readDocument(`friendships/${directId}`)).toBeUndefined();
  });

  test('the blocked user cannot find the blocker', async () => {
    expect(
      await blocked.callFunction('searchUsers', { usernamePrefix: blocker.username }),
    ).toMatchObject({ users: [] });
  });

  test("the blocked user's direct message gets the refusal of any non-friend", () =>
    expectRefusal(sendText(blocked, directId), 'notFriends'));

  test("the blocker's direct message is refused", () =>
    expectRefusal(sendText(blocker, directId), 'notFriends'));

  test("the blocked user's request is refused without disclosing the block", () =>
    expectRefusal(
      blocked.callFunction('sendFriendRequest', { userId: blocker.uid }),
      'userNotFound',
    ));

  test("the blocker's request is refused", () =>
    expectRefusal(
      blocker.callFunction('sendFriendRequest', { userId: blocked.uid }),
      'userBlocked',
    ));

  test("the blocker's pending receipt for the blocked user's message is gone", async () => {
    expect(await readBlockerReceipt(blockedMessageId)).toBeUndefined();
  });

  test("the blocker's other receipts remain", async () => {
    expect(await readBlockerReceipt(ownMessageId)).toBeDefined();
  });

  test('both stay members of a shared group', async () => {
    expect(await readDocument(`conversations/${groupId}`)).toMatchObject({
      memberIds: [blocker.uid, blocked.uid],
      isReadOnly: false,
    });
  });
});

describe('blockUser', () => {
  beforeEach(createUsers);

  test('removes a pending request', async () => {
    await arrangeFriendRequest(blocked, blocker);

    await blockUser();

    await expectRefusal(
      blocker.callFunction('acceptFriendRequest', { userId: blocked.uid }),
      'friendRequestNotFound',
    );
  });

  test('blocks a user who was never a friend', async () => {
    await blockUser();

    expect(await readDocument(`users/${blocker.uid}/blocks/${blocked.uid}`)).toMatchObject({
      blockerId: blocker.uid,
      blockedId: blocked.uid,
    });
  });

  test('refuses the caller', () =>
    expectRefusal(blocker.callFunction('blockUser', { userId: blocker.uid }), 'cannotTargetSelf'));

  test('refuses an unknown user', () =>
    expectRefusal(blocker.callFunction('blockUser', { userId: 'unknown' }), 'userNotFound'));
});

describe('unblockUser', () => {
  let directId;

  beforeEach(async () => {
    await createUsers();
    directId = await arrangeFriendship(blocker, blocked);
    await blockUser();
    await blocker.callFunction('unblockUser', { userId: blocked.uid });
  });

  test('does not restore the friendship', () =>
    expectRefusal(sendText(blocked, directId), 'notFriends'));

  test('allows a new request', async () => {
    expect(await blocked.callFunction('sendFriendRequest', { userId: blocker.uid })).toMatchObject({
      state: 'pending',
    });
  });
});
