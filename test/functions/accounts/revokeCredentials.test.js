import { arrangeAccount, arrangeDevice } from '../../../dev/data/accounts.js';
import { revokeCredentials } from '../../../functions/accounts/revokeCredentials.js';
import { loadPushTargets } from '../../../functions/notifications/loadPushTargets.js';
import '../../support/isolatedProject.js';
import { createInstantClock } from '../support/fakeServices.js';

test("a revoked user's devices get no push, without waiting for a trigger", async () => {
  const user = await arrangeAccount();
  await arrangeDevice(user);

  await revokeCredentials(createInstantClock(Date.now()), user.uid);

  expect(await loadPushTargets([user.uid])).toEqual([]);
});
