import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { FADE_DURATION_MS } from './useReveal';

const MAX_CONTENT_HEIGHT = 100000;

/**
 * Shows `cover` or `content`, and both while `isFading`. The height then moves from one's to the
 * other's, so that the neighboring rows do not jump.
 */
const CrossFade = ({ cover, content, isFading, progress, isAlignedToEnd }) => {
  const [coverSize, setCoverSize] = useState({ height: 0 });
  const [contentHeight, setContentHeight] = useState(null);
  const [resizeProgress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isFading) {
      return undefined;
    }
    // The native driver cannot animate a layout property.
    const resize = Animated.timing(resizeProgress, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      easing: Easing.inOut(Easing.quad),
      useNativeDriver: false,
    });
    resize.start();
    return () => resize.stop();
  }, [isFading, resizeProgress]);

  // The height shrinks late and grows early, so that the row above stays clear of both layers.
  const isShrinking = contentHeight < coverSize.height;

  const fadingStyles = isFading && {
    container: {
      height: resizeProgress.interpolate({
        inputRange: isShrinking ? [0.5, 1] : [0, 0.5],
        outputRange: [coverSize.height, contentHeight ?? coverSize.height],
        extrapolate: 'clamp',
      }),
    },
    content: [
      styles.fadingContent,
      {
        opacity: progress.interpolate({
          inputRange: [isShrinking ? 0 : 0.4, 1],
          outputRange: [0, 1],
          extrapolate: 'clamp',
        }),
      },
    ],
    cover: [
      styles.fadingCover,
      isAlignedToEnd ? styles.atEnd : styles.atStart,
      {
        width: coverSize.width,
        opacity: progress.interpolate({ inputRange: [0, 0.7, 1], outputRange: [1, 0, 0] }),
      },
    ],
  };

  return (
    <Animated.View style={[styles.container, isFading && fadingStyles.container]}>
      {content && (
        <Animated.View
          onLayout={
            cover ? ({ nativeEvent }) => setContentHeight(nativeEvent.layout.height) : undefined
          }
          style={isFading && fadingStyles.content}>
          {content}
        </Animated.View>
      )}
      {cover && (
        <Animated.View
          aria-hidden={isFading}
          onLayout={({ nativeEvent }) => setCoverSize(nativeEvent.layout)}
          style={isFading && fadingStyles.cover}>
          {cover}
        </Animated.View>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  // Yoga limits text to a parent's fixed height. This margin lifts the limit and moves nothing.
  fadingContent: { marginTop: -MAX_CONTENT_HEIGHT },
  fadingCover: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  atStart: { start: 0 },
  atEnd: { end: 0 },
});

export default CrossFade;
