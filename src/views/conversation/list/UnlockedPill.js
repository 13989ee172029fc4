import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { compareMessages } from '../../../redux/messages/compareMessages';
import { selectPendingReceipts } from '../../../redux/receipts/pendingReceiptsSlice';
import Button from '../../components/Button';
import useServerTime from '../../hooks/useServerTime';
import { useConversationContext } from '../ConversationContext';
import { TYPING_ROW_HEIGHT } from '../TypingRow';

/** Leads to the nearest unopened message that is off screen. `visibleMessages` are newest first. */
const UnlockedPill = ({ conversationId, visibleMessages }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { scrollToMessage } = useConversationContext();
  const unopened = useSelector(selectPendingReceipts)
    .filter(receipt => visibleMessages.length > 0 && receipt.conversationId === conversationId)
    .map(({ messageId, messageCreatedAt, unlockAt }) => ({
      id: messageId,
      createdAt: messageCreatedAt,
      unlockAt,
    }))
    .sort(compareMessages);
  const above = unopened.filter(message => compareMessages(message, visibleMessages.at(-1)) < 0);
  const below = unopened.filter(message => compareMessages(message, visibleMessages[0]) > 0);
  const aboveId = useServerTime(nowMs => above.findLast(({ unlockAt }) => unlockAt <= nowMs)?.id);
  const belowId = useServerTime(nowMs => below.find(({ unlockAt }) => unlockAt <= nowMs)?.id);

  if (!aboveId && !belowId) {
    return null;
  }
  return (
    <View style={[styles.container, aboveId ? styles.above : styles.below]}>
      <Button
        isCompact
        icon={aboveId ? 'arrow-up' : 'arrow-down'}
        label={t(aboveId ? 'conversation.unlockedAbove' : 'conversation.unlockedBelow')}
        onPress={() => scrollToMessage(aboveId ?? belowId)}
        style={[styles.pill, { borderColor: colors.background }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: 64,
    end: 64,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  above: { top: 8 },
  below: { bottom: TYPING_ROW_HEIGHT },
  pill: { borderRadius: 24, borderWidth: 2, paddingHorizontal: 16 },
});

export default UnlockedPill;
