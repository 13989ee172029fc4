import { randomUUID } from 'node:crypto';

import { arrangeProfile } from '../../../dev/data/accounts.js';
import { arrangeGroup } from '../../../dev/data/conversations.js';
import '../../support/isolatedProject.js';
import { readCollection } from '../../support/readDocuments.js';
import { callHandler } from '../support/callHandler.js';

// The Functions emulator would run only four of the calls at a time.
test('50 members send at once, and every message is stored', async () => {
  const [admin, ...members] = await Promise.all(Array.from({ length: 50 }, () => arrangeProfile()));
  const conversationId = await arrangeGroup({ admin, members });

  await Promise.all(
    [admin, ...members].map(member =>
      callHandler(member, 'sendMessage', {
        conversationId,
        messageId: randomUUID(),
        kind: 'text',
        text: 'Hello',
        lockDurationSec: 300,
      }),
    ),
  );

  expect(await readCollection(`conversations/${conversationId}/messages`)).toHaveLength(50);
});
