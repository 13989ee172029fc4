import { act } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices.js';
import { selectDraftOrEmpty } from '../../../../src/redux/drafts/draftsSlice';
import { selectOutboxItems } from '../../../../src/redux/outbox/outboxSlice';
import Composer from '../../../../src/views/composer/Composer';
import { createTestContext } from '../../support/createTestContext';
import { createDirectConversation } from '../../support/exampleData';
import { renderInApp } from '../../support/renderInApp';

const conversation = createDirectConversation();

export const CONVERSATION_ID = conversation.id;

/** Renders the composer of Mira's chat with Ana. `microphone` is the permission's status. */
export const renderComposer = async ({ microphone = 'granted', ...serviceOverrides } = {}) => {
  const services = createFakeServices(serviceOverrides);
  services.permissions.setStatus('microphone', microphone);
  const context = createTestContext({ services, conversations: [conversation] });
  renderInApp(<Composer conversationId={CONVERSATION_ID} />, context);
  await act(async () => {});

  return {
    ...services,
    dispatch: action => act(async () => context.store.dispatch(action)),
    getDraft: () => selectDraftOrEmpty(context.store.getState(), CONVERSATION_ID),
    getOutboxItems: () => selectOutboxItems(context.store.getState(), CONVERSATION_ID),
  };
};
