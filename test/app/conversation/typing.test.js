import { screen } from '@testing-library/react-native';

import { networkChanged } from '../../../src/redux/connection/connectionSlice';
import { clearTyping, reportTyping } from '../../../src/redux/typing/typingThunks';
import { createTestContext } from '../support/createTestContext';
import { ANA, createGroupConversation, MIRA, YUSUF } from '../support/exampleData';
import { installFakeFirestore } from './support/fakeFirestore';
import { advanceTime, renderConversation } from './support/renderConversation';

const renderTyping = users =>
  renderConversation({
    conversation: createGroupConversation(),
    typingIndicators: users.map(({ id }) => ({ id, updatedAt: Date.now() })),
  });

test('the row names the other members who are typing', async () => {
  await renderTyping([ANA, MIRA, YUSUF]);

  expect(screen.getByText('Ana and Yusuf are typing…')).toBeOnTheScreen();
});

test('an indicator expires after 5 s', async () => {
  const expiresAt = Date.now() + 5000;
  await renderTyping([ANA]);

  await advanceTime(expiresAt - Date.now() - 100);
  expect(screen.getByText('Ana is typing…')).toBeOnTheScreen();

  await advanceTime(200);
  expect(screen.queryByText('Ana is typing…')).toBeNull();
});

test('7 s of keystrokes make three writes', () => {
  const firestore = installFakeFirestore();
  const { store } = createTestContext();

  for (let keystrokeIndex = 0; keystrokeIndex < 70; keystrokeIndex++) {
    store.dispatch(reportTyping('group'));
    jest.advanceTimersByTime(100);
  }

  expect(firestore.saveTypingIndicator).toHaveBeenCalledTimes(3);
});

test('nothing is written offline', () => {
  const firestore = installFakeFirestore();
  const { store } = createTestContext();
  store.dispatch(networkChanged(false));

  store.dispatch(reportTyping('group'));
  store.dispatch(clearTyping('group'));

  expect(firestore.saveTypingIndicator).not.toHaveBeenCalled();
  expect(firestore.deleteTypingIndicator).not.toHaveBeenCalled();
});
