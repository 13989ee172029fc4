import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '../../assets/theme';
import { resampleLevels } from '../../media/waveform';
import { SECOND_MS } from '../../time/durations';
import { getAdjustableProps } from '../components/getAdjustableProps';
import Waveform from './Waveform';

const BAR_PITCH = 6;
const DRAG_THRESHOLD = 6;
const ADJUSTMENT_STEP_MS = 5 * SECOND_MS;

const clamp = (value, maxValue) => Math.min(Math.max(value, 0), maxValue);

/** A waveform that seeks on a tap, at the end of a horizontal drag, or from a screen reader. */
const SeekBar = ({ waveform, color, positionMs, durationMs, valueText, onSeek, onLongPress }) => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [dragPositionMs, setDragPositionMs] = useState(null);
  const touchStartRef = useRef(null);

  const getPositionMs = pageX => {
    const touchStart = touchStartRef.current;
    const x = touchStart.locationX + pageX - touchStart.pageX;
    return Math.round((clamp(x, width) / width) * durationMs);
  };

  const responderProps = {
    onStartShouldSetResponderCapture: ({ nativeEvent: { locationX, pageX, pageY } }) => {
      touchStartRef.current = { locationX, pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
      const touchStart = touchStartRef.current;
      const minDistance = Math.max(Math.abs(pageY - touchStart?.pageY), DRAG_THRESHOLD);
      return Math.abs(pageX - touchStart?.pageX) > minDistance;
    },
    onResponderMove: ({ nativeEvent }) => setDragPositionMs(getPositionMs(nativeEvent.pageX)),
    onResponderRelease: ({ nativeEvent }) => {
      onSeek(getPositionMs(nativeEvent.pageX));
      touchStartRef.current = null;
      setDragPositionMs(null);
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => setDragPositionMs(null),
  };

  const handlePress = () => {
    if (touchStartRef.current) {
      onSeek(getPositionMs(touchStartRef.current.pageX));
      touchStartRef.current = null;
    }
  };

  const adjustableProps = getAdjustableProps({
    label: t('media.seek'),
    value: Math.floor(positionMs / SECOND_MS),
    maxValue: durationMs / SECOND_MS,
    valueText,
    onAdjust: step => onSeek(clamp(positionMs + step * ADJUSTMENT_STEP_MS, durationMs)),
  });

  return (
    <View
      {...adjustableProps}
      {...responderProps}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.bar}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={handlePress}
        onLongPress={onLongPress}
        style={styles.target}>
        <Waveform
          samples={resampleLevels(waveform, Math.floor(width / BAR_PITCH))}
          progress={(dragPositionMs ?? positionMs) / durationMs}
          color={color}
        />
      </Pressable>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flex: 1 },
  target: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
});

export default SeekBar;
