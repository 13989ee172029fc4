import { randomUUID } from 'node:crypto';

import { arrangeBlock } from '../../../dev/data/accounts.js';
import { loadSendState, MAX_BLOCKER_COUNT } from '../../../functions/messages/loadSendState.js';
import { arrangeChat } from '../support/jobs.js';

test('a send reads a bounded number of the blocks against its sender', async () => {
  const { sender, conversationId } = await arrangeChat();
  await Promise.all(
    Array.from({ length: MAX_BLOCKER_COUNT + 1 }, () =>
      arrangeBlock({ uid: randomUUID() }, sender),
    ),
  );

  const { blockerIds } = await loadSendState({
    userId: sender.uid,
    input: { conversationId, messageId: randomUUID() },
  });

  expect(blockerIds).toHaveLength(MAX_BLOCKER_COUNT);
});
