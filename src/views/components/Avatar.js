import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const sumCharacterCodes = text =>
  [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);

/** `colorSeed` is the user's or the group's id, so that each keeps its background color. */
const Avatar = ({ emoji, colorSeed, size = 52, style }) => {
  const { avatarColors, colors } = useTheme();
  const backgroundColor = avatarColors[sumCharacterCodes(colorSeed ?? '') % avatarColors.length];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
        style,
      ]}>
      <Text allowFontScaling={false} style={{ fontSize: size * 0.52, color: colors.onSurface }}>
        {emoji}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});

export default Avatar;
