import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsMessageOpened } from '../../../redux/messages/messageSelectors';
import useMemberName from '../useMemberName';
import CoveredBubble from './CoveredBubble';
import OpenedBubble from './OpenedBubble';
import useReveal from './useReveal';

/** Shows the cover of a message until its reveal has played, and its content afterwards. */
const MessageBubble = ({ message, frame, hasSenderName, isShown, onLongPress }) => {
  const { t } = useTranslation();
  const name = useMemberName(message.senderId);
  const title = t(`conversation.${frame.isOwn ? 'ownTitle' : 'title'}.${message.kind}`, { name });
  const isOpened = useSelector(state => selectIsMessageOpened(state, message));
  const { isFading, unlockProgress, fadeProgress } = useReveal(message, { title, isShown });
  const [coverWidth, setCoverWidth] = useState();

  // During the fade, the content sets the size and the cover lies over it at its own size.
  const fadingCoverStyle = isFading && [
    styles.fadingCover,
    frame.isOwn ? styles.atEnd : styles.atStart,
    {
      width: coverWidth,
      opacity: fadeProgress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 0, 0] }),
    },
  ];

  return (
    <View>
      {(isOpened || isFading) && (
        <Animated.View style={isFading && { opacity: fadeProgress }}>
          <OpenedBubble {...{ message, frame, hasSenderName, onLongPress }} />
        </Animated.View>
      )}
      {(!isOpened || isFading) && (
        <Animated.View
          aria-hidden={isFading}
          onLayout={({ nativeEvent }) => setCoverWidth(nativeEvent.layout.width)}
          style={fadingCoverStyle}>
          <CoveredBubble {...{ message, frame, title, isShown, unlockProgress, onLongPress }} />
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fadingCover: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  atStart: { start: 0 },
  atEnd: { end: 0 },
});

export default MessageBubble;
