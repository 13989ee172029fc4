import { createFakeServices } from '../../../../dev/fakes/createFakeServices.js';
import { networkChanged } from '../../../../src/redux/connection/connectionSlice';
import { attachPhoto } from '../../../../src/redux/drafts/attachmentThunks';
import { draftChanged, selectDraft } from '../../../../src/redux/drafts/draftsSlice';
import { persistDrafts } from '../../../../src/redux/drafts/persistDrafts';
import { selectOutboxItems } from '../../../../src/redux/outbox/outboxSlice';
import { sendDraft } from '../../../../src/redux/outbox/outboxThunks';
import { runOutbox } from '../../../../src/redux/outbox/runOutbox';
import { combineStopFunctions } from '../../../../src/redux/startTasks';
import { createTestContext } from '../../support/createTestContext';
import { createFakeMessageServer } from './createFakeMessageServer';

export const CONVERSATION_ID = 'ana_mira';

/** Mira's phone, running the draft and outbox tasks against a fake server. */
export const createSender = async () => {
  const services = createFakeServices();
  const server = createFakeMessageServer();
  let store = null;
  let stopTasks = null;
  let isOnline = true;

  const dispatch = async action => {
    const result = await store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
    return result;
  };

  const restart = async () => {
    stopTasks?.();
    ({ store } = createTestContext({ services, callFunction: server.callFunction }));
    stopTasks = combineStopFunctions([
      store.dispatch(persistDrafts()),
      store.dispatch(runOutbox()),
    ]);
    await dispatch(networkChanged(isOnline));
  };

  const typeText = (text, conversationId = CONVERSATION_ID) =>
    dispatch(draftChanged({ conversationId, text }));

  await restart();
  return {
    services,
    server,
    dispatch,
    restart,
    typeText,
    stop: () => stopTasks(),
    getState: () => store.getState(),
    getDraft: (conversationId = CONVERSATION_ID) => selectDraft(store.getState(), conversationId),
    getItems: (conversationId = CONVERSATION_ID) =>
      selectOutboxItems(store.getState(), conversationId),
    getStoredText: () => [...services.storage.entries.values()].join(),
    setOnline: nextIsOnline => {
      isOnline = nextIsOnline;
      return dispatch(networkChanged(isOnline));
    },
    sendText: async (text, conversationId = CONVERSATION_ID) => {
      await typeText(text, conversationId);
      await dispatch(sendDraft(conversationId));
    },
    sendPhoto: async (conversationId = CONVERSATION_ID) => {
      await dispatch(attachPhoto(conversationId, 'library'));
      await dispatch(sendDraft(conversationId));
    },
  };
};
