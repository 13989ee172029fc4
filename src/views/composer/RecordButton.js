import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { roundButtonStyle } from '../../assets/theme';
import Icon from '../components/Icon';
import { useShowToast } from '../components/ToastProvider';
import useLayoutDirection from '../hooks/useLayoutDirection';
import usePermission from '../hooks/usePermission';
import PermissionDialog from './PermissionDialog';

export const CANCEL_DISTANCE = 110;

const HOLD_DELAY_MS = 250;
// The press must last while the finger slides anywhere on the screen.
const PRESS_RETENTION_OFFSET = 2000;
const REFUSED_STATUSES = ['denied', 'blocked', 'unavailable'];

const APPEARANCES = {
  ready: { icon: 'microphone', labelKey: 'record', color: 'onPrimary', background: 'primary' },
  handsFree: { icon: 'stop', labelKey: 'stop', color: 'onPrimary', background: 'primary' },
  refused: {
    icon: 'microphone-off',
    labelKey: 'unavailable',
    color: 'onSurfaceVariant',
    background: 'surfaceVariant',
  },
};

/** Records while held, cancels on a slide, and starts or stops a hands-free recording on a tap. */
const RecordButton = ({ recorder }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useShowToast();
  const slideSign = useLayoutDirection() === 'rtl' ? 1 : -1;
  const permission = usePermission('microphone');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const holdStartXRef = useRef(null);
  const isRefused = REFUSED_STATUSES.includes(permission.status);

  const explainRefusal = status =>
    status === 'unavailable' ? showToast(t('errors.microphoneUnavailable')) : setIsDialogOpen(true);

  /** Resolves to whether the microphone may be used. */
  const requestPermission = async () => {
    const status = isRefused ? permission.status : await permission.request();
    if (status !== 'granted') {
      explainRefusal(status);
    }
    return status === 'granted';
  };

  const handlePress = async () => {
    if (recorder.mode !== 'idle') {
      recorder.finish();
    } else if (permission.status === 'granted' || (await requestPermission())) {
      recorder.start('handsFree');
    }
  };

  const handleLongPress = ({ nativeEvent }) => {
    if (recorder.mode !== 'idle') {
      recorder.finish();
    } else if (permission.status === 'granted') {
      holdStartXRef.current = nativeEvent.pageX;
      recorder.start('holding');
    } else {
      // The system prompt ends the hold, so no recording follows it.
      requestPermission();
    }
  };

  const handlePressMove = ({ nativeEvent }) => {
    if (holdStartXRef.current === null) {
      return;
    }
    const distance = Math.max((nativeEvent.pageX - holdStartXRef.current) * slideSign, 0);
    recorder.slideOffset.setValue(distance * slideSign);
    if (distance >= CANCEL_DISTANCE) {
      holdStartXRef.current = null;
      recorder.cancel();
    }
  };

  const handlePressOut = () => {
    if (holdStartXRef.current !== null) {
      holdStartXRef.current = null;
      recorder.finish();
    }
  };

  const idleAppearance = isRefused ? APPEARANCES.refused : APPEARANCES.ready;
  const { icon, labelKey, color, background } =
    recorder.mode === 'handsFree' ? APPEARANCES.handsFree : idleAppearance;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(`composer.voice.${labelKey}`)}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPress={handlePress}
        onLongPress={handleLongPress}
        onPressMove={handlePressMove}
        onPressOut={handlePressOut}>
        {({ pressed }) => (
          <View
            style={[
              styles.button,
              { backgroundColor: colors[background] },
              recorder.mode === 'holding' ? styles.holding : pressed && styles.pressed,
            ]}>
            <Icon name={icon} color={color} />
          </View>
        )}
      </Pressable>
      <PermissionDialog
        name="microphone"
        isOpen={isDialogOpen}
        onRequest={permission.status === 'denied' ? permission.request : undefined}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: roundButtonStyle,
  pressed: { opacity: 0.65 },
  holding: { transform: [{ scale: 1.2 }] },
});

export default RecordButton;
