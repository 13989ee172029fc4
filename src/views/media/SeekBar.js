import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_TARGET } from '../../assets/theme';
import { resampleLevels } from '../../media/waveform';
import { SECOND_MS } from '../../time/durations';
import { getAdjustableProps } from '../components/getAdjustableProps';
import Waveform from './Waveform';

const BAR_PITCH = 6;
const DRAG_THRESHOLD = 6;
// Shorter than the long press that opens a message's actions.
const MAX_TAP_DURATION_MS = 250;
const ADJUSTMENT_STEP_MS = 5 * SECOND_MS;

const clamp = (value, maxValue) => Math.min(Math.max(value, 0), maxValue);

/** A waveform that seeks on a tap, at the end of a horizontal drag, or from a screen reader. */
const SeekBar = ({ waveform, color, positionMs, durationMs, valueText, onSeek }) => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [dragPositionMs, setDragPositionMs] = useState(null);

  const getPositionMs = x => Math.round((clamp(x, width) / width) * durationMs);

  // A native pan that activates before the row's swipe to reply does, and so cancels it.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragPositionMs(getPositionMs(x)))
    .onEnd(({ x }, isSuccessful) => isSuccessful && onSeek(getPositionMs(x)))
    .onFinalize(() => setDragPositionMs(null));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x }) => onSeek(getPositionMs(x)));

  const adjustableProps = getAdjustableProps({
    label: t('media.seek'),
    value: Math.floor(positionMs / SECOND_MS),
    maxValue: durationMs / SECOND_MS,
    valueText,
    onAdjust: step => onSeek(clamp(positionMs + step * ADJUSTMENT_STEP_MS, durationMs)),
  });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...adjustableProps}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bar}>
        <Waveform
          samples={resampleLevels(waveform, Math.floor(width / BAR_PITCH))}
          progress={(dragPositionMs ?? positionMs) / durationMs}
          color={color}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  bar: { flex: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
});

export default SeekBar;
