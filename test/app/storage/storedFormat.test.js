import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createFakeNetwork } from '../../../dev/fakes/systemFakes.js';
import { createAppContext } from '../../../src/createAppContext';
import { selectAppPhase } from '../../../src/navigation/selectAppPhase';
import { selectChatRows } from '../../../src/redux/chatList/chatListSelectors';
import { selectDraft } from '../../../src/redux/drafts/draftsSlice';
import { selectFriendIds } from '../../../src/redux/friends/friendshipsSlice';
import { selectTimeline } from '../../../src/redux/messages/messageSelectors';
import { selectOutboxItems } from '../../../src/redux/outbox/outboxSlice';
import { selectPreferences } from '../../../src/redux/preferences/preferencesSlice';
import { selectReactions } from '../../../src/redux/reactions/reactionSelectors';
import { startApp } from '../../../src/redux/startApp';
import storedData from './format1.json';

// The server never answers, so everything below comes from the device.
jest.mock('firebase/auth', () => ({ onIdTokenChanged: () => () => {} }));
jest.mock('firebase/firestore', () => ({
  ...jest.createMockFromModule('firebase/firestore'),
  onSnapshot: () => () => {},
}));

const CONVERSATION_ID = 'ana_mira';

let context;
let stopApp;

const getState = () => context.store.getState();

beforeEach(async () => {
  const services = createFakeServices({ firebase: {}, network: createFakeNetwork(false) });
  for (const [key, value] of Object.entries(storedData.storage)) {
    await services.storage.setItem(key, JSON.stringify(value));
  }
  for (const path of storedData.files) {
    await services.files.importFile(`file:///${path}`, path);
  }
  context = createAppContext(services, { callFunction: () => new Promise(() => {}) });
  stopApp = context.store.dispatch(startApp());
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopApp());

describe('a device that stored format 1', () => {
  test('starts signed in, with its preferences', () => {
    expect(selectAppPhase(getState())).toBe('ready');
    expect(selectPreferences(getState())).toMatchObject({ theme: 'dark', language: 'fr' });
  });

  test('lists its chats and friends', () => {
    expect(selectChatRows(getState(), 0)).toMatchObject([{ conversationId: CONVERSATION_ID }]);
    expect(selectFriendIds(getState())).toEqual(['ana']);
  });

  test('opens its messages and reactions', () => {
    const messages = selectTimeline(getState(), CONVERSATION_ID);

    expect(messages).toMatchObject([
      { content: { text: 'Guess where I’m taking you on Saturday' } },
      { content: { durationSec: expect.any(Number) } },
      { state: 'locked', content: null },
      { content: { text: 'This wait is cruel' } },
      { content: { width: 720, height: 540 } },
    ]);
    expect(selectReactions(getState(), messages[0])).toMatchObject([{ emoji: '😍' }]);
  });

  test('opens a cached photo without a download', async () => {
    const photo = selectTimeline(getState(), CONVERSATION_ID).at(-1);

    await context.mediaCache.load('mira', photo);

    expect(context.services.files.downloads).toEqual([]);
  });

  test('keeps its queued sends in order', () => {
    expect(selectOutboxItems(getState(), CONVERSATION_ID)).toMatchObject([
      { status: 'queued', attachment: { path: storedData.files[0] } },
      { status: 'queued', text: 'Queued offline' },
    ]);
  });

  test('keeps its draft and lock duration', () => {
    expect(selectDraft(getState(), CONVERSATION_ID)).toMatchObject({
      text: 'Unfinished draft',
      lockDurationSec: 300,
    });
  });
});
