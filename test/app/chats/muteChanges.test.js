import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import * as settingsApi from '../../../src/firebase/conversationSettings';
import { setConversationMuted } from '../../../src/redux/conversations/conversationSettingsThunks';
import { muteChangeQueue } from '../../../src/redux/conversations/muteChangeQueue';
import { createTestContext } from '../support/createTestContext';
import { MIRA } from '../support/exampleData';

const startApp = async services => {
  const { store } = createTestContext({ services });
  store.dispatch(muteChangeQueue.persistWrites());
  await jest.runAllTimersAsync();
  return store;
};

test('a mute that the server has not answered is written again after a restart', async () => {
  const services = createFakeServices();
  const saveIsMuted = jest.spyOn(settingsApi, 'saveIsMuted').mockReturnValue(new Promise(() => {}));
  (await startApp(services)).dispatch(setConversationMuted('group', true));
  saveIsMuted.mockClear();

  await startApp(services);

  expect(saveIsMuted.mock.calls).toEqual([[services.firebase, MIRA.id, 'group', true]]);
});
