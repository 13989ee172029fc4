import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { roundButtonStyle } from '../../../assets/theme';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';

/** Calls `onPress` with its `emoji`. With a boolean `isSelected`, it is a toggle. */
const EmojiButton = ({ emoji, isSelected, onPress }) => {
  const { colors } = useTheme();

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(emoji)}
      style={[styles.button, isSelected && { backgroundColor: colors.primaryContainer }]}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: roundButtonStyle,
  emoji: { fontSize: 26, lineHeight: 34 },
});

export default memo(EmojiButton);
