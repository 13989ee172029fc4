import { Timestamp } from 'firebase-admin/firestore';
import { getPairId } from '../../../functions/shared/ids.js';
import { adminFirestore } from '../../support/admin.js';
import {
  arrangeDevice,
  arrangeFriendRequest,
  arrangeFriendship,
  arrangeMessage,
  arrangePreferences,
} from '../../support/arrange.js';
import { createGuest, createUser } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { waitForPush } from '../../support/fakes.js';
import { readDocument } from '../../support/readDocuments.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let ana;
let ben;
let pairId;

beforeEach(async () => {
  [ana, ben] = await Promise.all([createUser({ displayName: 'Ana' }), createUser()]);
  pairId = getPairId(ana.uid, ben.uid);
});

const sendRequest = (requester, addressee) =>
  requester.callFunction('sendFriendRequest', { userId: addressee.uid });

const readFriendship = () => readDocument(`friendships/${pairId}`);

const readConversation = () => readDocument(`conversations/${pairId}`);

describe('sendFriendRequest', () => {
  test('stores a pending request', async () => {
    const response = await sendRequest(ana, ben);

    expect(response).toMatchObject({ state: 'pending', conversationId: null });
    expect(await readFriendship()).toMatchObject({
      requesterId: ana.uid,
      addresseeId: ben.uid,
      state: 'pending',
      respondedAt: null,
    });
  });

  test("sends a push in the addressee's language", async () => {
    const pushToken = await arrangeDevice(ben);
    await arrangePreferences(ben, { locale: 'es' });

    await sendRequest(ana, ben);

    expect(await waitForPush(pushToken)).toMatchObject({
      title: 'Solicitud de amistad',
      body: expect.stringContaining('Ana'),
      data: { type: 'friendRequest', userId: ana.uid },
    });
  });

  test('changes nothing when repeated', async () => {
    await sendRequest(ana, ben);
    const expectedFriendship = await readFriendship();

    await sendRequest(ana, ben);

    expect(await readFriendship()).toEqual(expectedFriendship);
  });

  test("accepts the other user's pending request", async () => {
    await arrangeFriendRequest(ben, ana);

    expect(await sendRequest(ana, ben)).toMatchObject({
      state: 'accepted',
      conversationId: pairId,
    });
  });

  test('makes friends of two users whose requests cross', async () => {
    const responses = await Promise.all([sendRequest(ana, ben), sendRequest(ben, ana)]);

    expect(responses.map(({ state }) => state).sort()).toEqual(['accepted', 'pending']);
    expect(await readFriendship()).toMatchObject({ state: 'accepted' });
  });

  test('refuses an existing friend', async () => {
    await arrangeFriendship(ana, ben);

    await expectRefusal(sendRequest(ana, ben), 'alreadyFriends');
  });

  test('refuses the caller', () => expectRefusal(sendRequest(ana, ana), 'cannotTargetSelf'));

  test('refuses an unknown user', () =>
    expectRefusal(sendRequest(ana, { uid: 'unknown' }), 'userNotFound'));

  test('refuses a deleted user', async () => {
    await ben.callFunction('deleteMyData', { username: ben.username });

    await expectRefusal(sendRequest(ana, ben), 'userNotFound');
  });

  test('refuses a caller without a profile', async () => {
    await expectRefusal(sendRequest(await createGuest(), ben), 'profileRequired');
  });
});

describe('a pending request', () => {
  beforeEach(() => arrangeFriendRequest(ana, ben));

  test('opens a direct conversation when accepted', async () => {
    const { conversationId } = await ben.callFunction('acceptFriendRequest', { userId: ana.uid });

    expect(conversationId).toBe(pairId);
    expect(await readConversation()).toMatchObject({
      type: 'direct',
      memberIds: [ana.uid, ben.uid].sort(),
      isReadOnly: false,
      lastMessage: null,
    });
  });

  test('can be accepted again after a lost response', async () => {
    await ben.callFunction('acceptFriendRequest', { userId: ana.uid });

    expect(await ben.callFunction('acceptFriendRequest', { userId: ana.uid })).toMatchObject({
      conversationId: pairId,
    });
  });

  test.each(['acceptFriendRequest', 'declineFriendRequest'])(
    'refuses %s from its requester',
    name => expectRefusal(ana.callFunction(name, { userId: ben.uid }), 'friendRequestNotFound'),
  );

  test('cannot be cancelled by its addressee', () =>
    expectRefusal(
      ben.callFunction('cancelFriendRequest', { userId: ana.uid }),
      'friendRequestNotFound',
    ));

  test('cannot be accepted once cancelled', async () => {
    await ana.callFunction('cancelFriendRequest', { userId: ben.uid });

    await expectRefusal(
      ben.callFunction('acceptFriendRequest', { userId: ana.uid }),
      'friendRequestNotFound',
    );
  });

  test('can be sent again at once after it is cancelled', async () => {
    await ana.callFunction('cancelFriendRequest', { userId: ben.uid });

    expect(await sendRequest(ana, ben)).toMatchObject({ state: 'pending' });
  });
});

describe('a declined request', () => {
  beforeEach(async () => {
    await arrangeFriendRequest(ana, ben);
    await ben.callFunction('declineFriendRequest', { userId: ana.uid });
  });

  const arrangeDeclineAge = ageMs =>
    adminFirestore
      .doc(`friendships/${pairId}`)
      .update({ respondedAt: Timestamp.fromMillis(Date.now() - ageMs) });

  test('cannot be repeated within 24 h', async () => {
    await arrangeDeclineAge(DAY_MS - 300_000);

    await expectRefusal(sendRequest(ana, ben), 'friendRequestCooldown');
  });

  test('can be repeated after 24 h', async () => {
    await arrangeDeclineAge(DAY_MS);

    expect(await sendRequest(ana, ben)).toMatchObject({ state: 'pending' });
  });

  test('does not delay a request from the user who declined', async () => {
    expect(await sendRequest(ben, ana)).toMatchObject({ state: 'pending' });
  });

  test('keeps its cooldown through a block and unblock', async () => {
    await ana.callFunction('blockUser', { userId: ben.uid });
    await ana.callFunction('unblockUser', { userId: ben.uid });

    await expectRefusal(sendRequest(ana, ben), 'friendRequestCooldown');
  });
});

describe('removeFriend', () => {
  const removeFriend = () => ana.callFunction('removeFriend', { userId: ben.uid });

  test('ends the friendship and makes the conversation read-only', async () => {
    await arrangeFriendship(ana, ben);

    await removeFriend();

    expect(await readFriendship()).toBeUndefined();
    expect(await readConversation()).toMatchObject({ isReadOnly: true });
  });

  test('is undone by a new friendship, which keeps the history', async () => {
    await arrangeFriendship(ana, ben);
    await arrangeMessage({ conversationId: pairId, sender: ana });
    const expectedConversation = await readConversation();
    await removeFriend();
    await sendRequest(ben, ana);

    await ana.callFunction('acceptFriendRequest', { userId: ben.uid });

    expect(await readConversation()).toEqual(expectedConversation);
  });

  test('refuses a non-friend', () => expectRefusal(removeFriend(), 'notFriends'));
});
