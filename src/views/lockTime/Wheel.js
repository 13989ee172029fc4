import { memo } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../../assets/theme';
import Text from '../components/Text';
import { getAdjustableProps } from '../components/getAdjustableProps';
import useWheelScroll, { ROW_HEIGHT } from './useWheelScroll';
import { findNearestEnabledIndex } from './wheelColumns';

export const WHEEL_HEIGHT = 4 * ROW_HEIGHT;

const WheelRow = memo(({ label, valueMs, isCentered, isDisabled, onChange }) => (
  <Pressable
    tabIndex={-1}
    disabled={isDisabled}
    onPress={() => onChange(valueMs)}
    style={styles.row}>
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      color={isCentered ? 'onPrimaryContainer' : 'onSurfaceVariant'}
      style={[styles.label, isCentered && styles.centered, isDisabled && styles.disabled]}>
      {label}
    </Text>
  </Pressable>
));

/**
 * One column of a picker. `options` come from `wheelColumns`, and `onChange` receives the chosen
 * option's `valueMs`. A scroll that ends on a disabled option returns to the nearest enabled one.
 */
const Wheel = ({ label, options, formatOption, onChange, flex = 1 }) => {
  const selectedIndex = options.findIndex(option => option.isSelected);

  const chooseIndex = index => {
    const enabledIndex = findNearestEnabledIndex(options, index);
    onChange(options[enabledIndex].valueMs);
    return enabledIndex;
  };
  const { centeredIndex, scrollViewProps } = useWheelScroll(selectedIndex, chooseIndex);

  const adjustableProps = getAdjustableProps({
    label,
    value: selectedIndex,
    maxValue: options.length - 1,
    valueText: formatOption(options[selectedIndex].startMs),
    onAdjust: step => chooseIndex(selectedIndex + step),
  });

  return (
    <View {...adjustableProps} style={{ flex }}>
      <ScrollView
        aria-hidden
        importantForAccessibility="no-hide-descendants"
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        {...scrollViewProps}>
        {options.map(({ startMs, valueMs, isDisabled }, index) => (
          <WheelRow
            key={index}
            label={formatOption(startMs)}
            valueMs={valueMs}
            isCentered={index === centeredIndex}
            isDisabled={isDisabled}
            onChange={onChange}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  scrollView: { height: WHEEL_HEIGHT },
  content: { paddingVertical: (WHEEL_HEIGHT - ROW_HEIGHT) / 2 },
  row: { height: ROW_HEIGHT, justifyContent: 'center', paddingHorizontal: 4 },
  label: { fontSize: 17, textAlign: 'center', fontVariant: ['tabular-nums'] },
  centered: { fontWeight: '700' },
  disabled: { opacity: 0.4, textDecorationLine: 'line-through' },
});

export default Wheel;
