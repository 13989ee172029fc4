import { useMemo, useState } from 'react';
import {
  Animated,
  PanResponder,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '../../assets/theme';
import useReducedMotion from '../hooks/useReducedMotion';
import Overlay from './Overlay';
import Text from './Text';

const CLOSE_DISTANCE = 80;

const useDragToClose = onClose => {
  const [dragOffset] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(() => {
    const resetOffset = () =>
      Animated.spring(dragOffset, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy }) => (dy > CLOSE_DISTANCE ? onClose() : resetOffset()),
      onPanResponderTerminate: resetOffset,
    });
  }, [dragOffset, onClose]);

  return { dragOffset, panHandlers };
};

const SheetPanel = ({ progress, title, isScrollable, onClose, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { dragOffset, panHandlers } = useDragToClose(onClose);
  const slideOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : height, 0],
  });

  return (
    <Animated.View
      style={[
        styles.panel,
        isMotionReduced && { opacity: progress },
        {
          backgroundColor: colors.surface,
          marginTop: insets.top + 16,
          paddingBottom: insets.bottom + 12,
          transform: [{ translateY: slideOffset }, { translateY: dragOffset }],
        },
      ]}>
      <View {...panHandlers}>
        <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
        {title && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            isUserText
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}>
            {title}
          </Text>
        )}
      </View>
      {isScrollable ? (
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Animated.View>
  );
};

/**
 * A bottom sheet. `label` names a sheet that has no `title`. `isScrollable` is false when the
 * content has a list of its own. `children` are mounted only while the sheet is visible.
 */
const Sheet = ({ isOpen, title, label = title, isScrollable = true, onClose, children }) => (
  <Overlay
    isOpen={isOpen}
    label={label}
    onClose={onClose}
    contentStyle={styles.container}
    renderContent={progress => (
      <SheetPanel progress={progress} title={title} isScrollable={isScrollable} onClose={onClose}>
        {children}
      </SheetPanel>
    )}
  />
);

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopStartRadius: 24, borderTopEndRadius: 24 },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginVertical: 12 },
  title: { paddingHorizontal: 16, paddingBottom: 12 },
});

export default Sheet;
