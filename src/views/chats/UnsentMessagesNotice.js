import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { selectConversationsCollection } from '../../redux/conversations/conversationsSlice';
import { selectAllOutboxItems } from '../../redux/outbox/outboxSlice';
import Notice from '../components/Notice';
import Sheet from '../components/Sheet';
import OutboxBubble from '../composer/OutboxBubble';

const selectOrphanedItemIds = state => {
  const { byId, isLoaded } = selectConversationsCollection(state);
  return selectAllOutboxItems(state)
    .filter(
      ({ conversationId, status }) => isLoaded && status === 'failed' && !byId[conversationId],
    )
    .map(({ id }) => id);
};

const UnsentMessages = ({ messageIds }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Notice
        icon="alert-circle-outline"
        text={t('chats.unsent.notice')}
        action={{ label: t('chats.unsent.review'), onPress: () => setIsOpen(true) }}
      />
      <Sheet isOpen={isOpen} title={t('composer.outbox.notSent')} onClose={() => setIsOpen(false)}>
        <View style={styles.bubbles}>
          {messageIds.map(messageId => (
            <OutboxBubble key={messageId} messageId={messageId} />
          ))}
        </View>
      </Sheet>
    </>
  );
};

/** Keeps refused sends reachable after their conversation is gone, as after leaving a group. */
const UnsentMessagesNotice = () => {
  const messageIds = useSelector(selectOrphanedItemIds, shallowEqual);
  return messageIds.length > 0 ? <UnsentMessages messageIds={messageIds} /> : null;
};

const styles = StyleSheet.create({
  bubbles: { alignItems: 'flex-end', gap: 8, paddingHorizontal: 16 },
});

export default UnsentMessagesNotice;
