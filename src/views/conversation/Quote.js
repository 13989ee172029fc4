import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { MIN_TOUCH_TARGET } from '../../assets/theme';
import { selectIsUserBlocked } from '../../redux/friends/blocksSlice';
import { selectIsMessageUnavailable } from '../../redux/messages/messageSelectors';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useMessage from '../hooks/useMessage';
import useMessageSummary from '../hooks/useMessageSummary';
import { getBubbleColors } from './bubbles/getBubbleColors';
import useMemberName from './useMemberName';

/**
 * The sender and one line of the message that a reply refers to. Inside a bubble, `isOwn` and
 * `isLocked` are that bubble's, and set the colors.
 */
const Quote = ({ conversationId, messageId, isOwn, isLocked, style, ...pressProps }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message = useMessage(conversationId, messageId);
  const summary = useMessageSummary(message);
  const senderName = useMemberName(message?.senderId);
  const isBlocked = useSelector(state => selectIsUserBlocked(state, message?.senderId));
  const isUnavailable = useSelector(state =>
    selectIsMessageUnavailable(state, conversationId, messageId),
  );
  const { quote, secondaryText } = getBubbleColors({ isOwn, isLocked });
  const Container = pressProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.quote, style]} {...pressProps}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors[quote.tint], opacity: quote.tintOpacity },
        ]}
      />
      <View style={[styles.bar, { backgroundColor: colors[quote.accent] }]} />
      <View style={styles.lines}>
        {message && !isBlocked && (
          <Text
            variant="caption"
            color={quote.accent}
            numberOfLines={1}
            isUserText
            style={styles.name}>
            {senderName}
          </Text>
        )}
        <Text variant="secondary" color={secondaryText} numberOfLines={1} isUserText>
          {summary ?? t(`conversation.summary.${isUnavailable ? 'unavailable' : 'notLoaded'}`)}
        </Text>
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  quote: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    borderRadius: 10,
    overflow: 'hidden',
  },
  bar: { width: 3 },
  lines: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: 10, paddingVertical: 4 },
  name: { fontWeight: '600' },
});

export default Quote;
