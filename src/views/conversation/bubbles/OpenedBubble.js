import { StyleSheet, View } from 'react-native';

import useMessageSummary from '../../hooks/useMessageSummary';
import PhotoContent from '../../media/PhotoContent';
import VoiceContent from '../../media/VoiceContent';
import Bubble from './Bubble';
import { getBubbleColors } from './getBubbleColors';
import MessageFooter from './MessageFooter';
import MessageQuote from './MessageQuote';
import SenderName from './SenderName';
import TextContent from './TextContent';
import useMessageAccessibility from './useMessageAccessibility';

/** Media has buttons of its own, so the footer is the element that names the sender. */
const MediaContent = ({ message, isOwn, footer, onLongPress }) => {
  const accessibilityProps = useMessageAccessibility(message, useMessageSummary(message));
  const { accessibilityActions, onAccessibilityAction } = accessibilityProps;
  const props = { message, isOwn, onLongPress, accessibilityActions, onAccessibilityAction };

  if (message.kind === 'voice') {
    return <VoiceContent {...props} footer={<View {...accessibilityProps}>{footer}</View>} />;
  }
  return (
    <>
      <PhotoContent {...props} />
      <View {...accessibilityProps} style={styles.photoFooter}>
        {footer}
      </View>
    </>
  );
};

const OpenedBubble = ({ message, frame, hasSenderName, onLongPress }) => {
  const bubbleColors = getBubbleColors(frame);
  const isPhoto = message.kind === 'image';
  const contentProps = {
    message,
    onLongPress,
    footer: <MessageFooter message={message} color={bubbleColors.secondaryText} />,
  };

  return (
    <Bubble {...frame} style={isPhoto && styles.photoBubble}>
      {(hasSenderName || message.replyToId) && (
        <View style={[styles.header, isPhoto && styles.photoHeader]}>
          {hasSenderName && <SenderName userId={message.senderId} />}
          {message.replyToId && (
            <MessageQuote message={message} isOwn={frame.isOwn} onLongPress={onLongPress} />
          )}
        </View>
      )}
      {message.kind === 'text' ? (
        <TextContent bubbleColors={bubbleColors} {...contentProps} />
      ) : (
        <MediaContent isOwn={frame.isOwn} {...contentProps} />
      )}
    </Bubble>
  );
};

const styles = StyleSheet.create({
  header: { gap: 4, paddingTop: 2 },
  photoBubble: { maxWidth: 248, paddingHorizontal: 4, paddingTop: 4 },
  photoHeader: { paddingHorizontal: 8, paddingTop: 4 },
  photoFooter: { paddingHorizontal: 8 },
});

export default OpenedBubble;
