import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { selectPendingReceipts } from '../../../src/redux/receipts/pendingReceiptsSlice';
import { receiptMarkQueue } from '../../../src/redux/receipts/receiptMarkQueue';
import { markMessageRevealed, markMessageSeen } from '../../../src/redux/receipts/receiptThunks';
import { createTestContext } from '../support/createTestContext';
import { createReceipt } from '../support/exampleData';
import { createUnlockedMessage } from './support/exampleMessages';
import { installFakeFirestore } from './support/fakeFirestore';

const message = createUnlockedMessage('Hi');

let services;

const startApp = async ({ isOnline }) => {
  const firestore = installFakeFirestore({}, { isOnline });
  const { store } = createTestContext({ services, pendingReceipts: [createReceipt(message)] });
  store.dispatch(receiptMarkQueue.persistWrites());
  await jest.runAllTimersAsync();
  return { store, firestore };
};

const revealAndQuit = async options => {
  const { store } = await startApp(options);
  store.dispatch(markMessageRevealed(message.id));
  await jest.runAllTimersAsync();
};

beforeEach(() => {
  services = createFakeServices();
});

test('writes a timestamp once', async () => {
  const { store, firestore } = await startApp({ isOnline: true });

  store.dispatch(markMessageSeen(message.id));
  store.dispatch(markMessageSeen(message.id));

  expect(firestore.getWrittenReceiptFields()).toEqual(['seenAt']);
});

test('a message revealed offline stays opened after a restart', async () => {
  await revealAndQuit({ isOnline: false });

  const { store } = await startApp({ isOnline: false });

  expect(selectPendingReceipts(store.getState())).toEqual([]);
});

test('an offline write is repeated after a restart', async () => {
  await revealAndQuit({ isOnline: false });

  const { firestore } = await startApp({ isOnline: true });

  expect(firestore.getWrittenReceiptFields()).toEqual(['revealedAt']);
});

test('an answered write is not repeated after a restart', async () => {
  await revealAndQuit({ isOnline: true });

  const { firestore } = await startApp({ isOnline: true });

  expect(firestore.getWrittenReceiptFields()).toEqual([]);
});
