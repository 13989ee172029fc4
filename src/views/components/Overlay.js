import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, BackHandler, Easing, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';

import KeyboardSafeView from './KeyboardSafeView';
import { useModalAccessibility } from './OverlayHost';

const OPEN_DURATION_MS = 260;
const CLOSE_DURATION_MS = 180;

/**
 * The modal layer under sheets and dialogs: backdrop, back button and transition.
 * `renderContent` receives the transition's animated progress, from 0 (closed) to 1 (open).
 * The content is in a portal, so it does not see contexts that a screen provides, and a text
 * input in it must keep its state in a component inside the content.
 */
const Overlay = ({ isOpen, label, onClose, contentStyle, renderContent }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isOpen);
  const screenNavigation = useContext(NavigationContext);
  const requestClose = useEffectEvent(() => {
    onClose();
    return true;
  });
  useModalAccessibility(isOpen);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    setIsMounted(true);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => requestClose());
    // A tapped notification can navigate away from the screen that opened this overlay.
    const removeBlurListener = screenNavigation?.addListener('blur', () => requestClose());
    return () => {
      subscription.remove();
      removeBlurListener?.();
    };
  }, [isOpen, screenNavigation]);

  useEffect(() => {
    if (isMounted) {
      Animated.timing(progress, {
        toValue: isOpen ? 1 : 0,
        duration: isOpen ? OPEN_DURATION_MS : CLOSE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(({ finished }) => finished && setIsMounted(isOpen));
    }
  }, [isMounted, isOpen, progress]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={isOpen}
        aria-hidden={!isOpen}
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop, opacity: progress },
          ]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <KeyboardSafeView contentStyle={contentStyle}>{renderContent(progress)}</KeyboardSafeView>
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});

export default Overlay;
