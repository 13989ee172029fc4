import { adminFirestore } from '../../support/admin.js';
import {
  arrangeFriendship,
  arrangeGroup,
  arrangeMessage,
  arrangeProfile,
} from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { expectRefusal, getOutcomes } from '../../support/expectRefusal.js';
import { objectStore } from '../../support/fakes.js';
import { readDocument } from '../../support/readDocuments.js';
import { ERASURE_TEST_TIMEOUT_MS, waitForErasure } from '../support/waitForErasure.js';

let admin;
let member;
let friend;
let conversationId;

beforeAll(async () => {
  [admin, member, friend] = await Promise.all([createUser(), createUser(), createUser()]);
  await arrangeFriendship(admin, friend);
});

beforeEach(async () => {
  conversationId = await arrangeGroup({ admin, members: [member] });
});

const readGroup = () => readDocument(`conversations/${conversationId}`);

const addMember = (caller, user) =>
  caller.callFunction('addMember', { conversationId, userId: user.uid });

const removeMember = (caller, user) =>
  caller.callFunction('removeMember', { conversationId, userId: user.uid });

const leaveGroup = caller => caller.callFunction('leaveGroup', { conversationId });

const arrangeUnlockedMessage = () =>
  arrangeMessage({ conversationId, sender: admin, unlockAt: Date.now() - 1000 });

describe('addMember', () => {
  const arrangeGroupOfSize = async memberCount => {
    const members = Array.from({ length: memberCount - 1 }, (_value, index) => ({
      uid: `member${index}`,
    }));
    conversationId = await arrangeGroup({ admin, members });
  };

  test("adds the admin's friend", async () => {
    await addMember(admin, friend);

    expect((await readGroup()).memberIds).toEqual([admin.uid, member.uid, friend.uid]);
  });

  test('gives the new member no access to earlier messages', async () => {
    const messageId = await arrangeUnlockedMessage();

    await addMember(admin, friend);

    await expectRefusal(
      friend.callFunction('getContent', { conversationId, messageId }),
      'messageNotFound',
    );
  });

  test('refuses a 51st member', async () => {
    await arrangeGroupOfSize(50);

    await expectRefusal(addMember(admin, friend), 'groupFull');

    expect((await readGroup()).memberIds).toHaveLength(50);
  });

  test('admits exactly one of two concurrent 50th members', async () => {
    const otherFriend = await arrangeProfile();
    await Promise.all([arrangeFriendship(admin, otherFriend), arrangeGroupOfSize(49)]);

    const outcomes = await getOutcomes([addMember(admin, friend), addMember(admin, otherFriend)]);

    expect(outcomes).toEqual(['groupFull', 'ok']);
    expect((await readGroup()).memberIds).toHaveLength(50);
  });

  test('refuses an existing member', () =>
    expectRefusal(addMember(admin, member), 'alreadyMember'));

  test('refuses a non-friend', async () => {
    await expectRefusal(addMember(admin, await arrangeProfile()), 'notFriends');
  });

  test('refuses a caller who is not the admin', () =>
    expectRefusal(addMember(member, friend), 'notAdmin'));
});

describe('removeMember', () => {
  test("ends the member's access to content", async () => {
    const messageId = await arrangeUnlockedMessage();

    await removeMember(admin, member);

    await expectRefusal(
      member.callFunction('getContent', { conversationId, messageId }),
      'notMember',
    );
  });

  test(
    "removes the member's pending receipts",
    async () => {
      const messageId = await arrangeMessage({ conversationId, sender: admin });

      await removeMember(admin, member);

      await waitForErasure(conversationId);
      expect(
        await readDocument(`conversations/${conversationId}/receipts/${messageId}_${member.uid}`),
      ).toBeUndefined();
    },
    ERASURE_TEST_TIMEOUT_MS,
  );

  test('succeeds again after a lost response', async () => {
    await removeMember(admin, member);

    await removeMember(admin, member);

    expect((await readGroup()).memberIds).toEqual([admin.uid]);
  });

  test('refuses a caller who is not the admin', () =>
    expectRefusal(removeMember(member, admin), 'notAdmin'));

  test('refuses the admin as its target', () =>
    expectRefusal(removeMember(admin, admin), 'cannotTargetSelf'));
});

describe('leaveGroup', () => {
  test('keeps the admin when another member leaves', async () => {
    await leaveGroup(member);

    expect(await readGroup()).toMatchObject({ adminId: admin.uid, memberIds: [admin.uid] });
  });

  test('passes the admin role to the longest-standing member', async () => {
    await addMember(admin, friend);
    await adminFirestore
      .doc(`conversations/${conversationId}`)
      .update({ [`joinedAtByUserId.${friend.uid}`]: 0 });

    await leaveGroup(admin);

    expect(await readGroup()).toMatchObject({ adminId: friend.uid });
  });

  test('changes nothing for a non-member', async () => {
    const expectedGroup = await readGroup();

    await leaveGroup(friend);

    expect(await readGroup()).toEqual(expectedGroup);
  });

  test('refuses a direct conversation', async () => {
    conversationId = await arrangeFriendship(admin, friend);

    await expectRefusal(leaveGroup(admin), 'notGroup');
  });

  test(
    'deletes an empty group with its messages and media',
    async () => {
      const groupPath = `conversations/${conversationId}`;
      await arrangeMessage({ conversationId, sender: member });
      const imageId = await arrangeMessage({ conversationId, sender: admin, kind: 'image' });
      const { mediaKey } = await readDocument(`${groupPath}/messages/${imageId}/content/body`);
      await leaveGroup(admin);

      await leaveGroup(member);

      await waitForErasure(conversationId);
      expect(await readGroup()).toBeUndefined();
      expect(await adminFirestore.doc(groupPath).listCollections()).toEqual([]);
      expect(await objectStore.getMetadata(mediaKey)).toBeNull();
    },
    ERASURE_TEST_TIMEOUT_MS,
  );
});
