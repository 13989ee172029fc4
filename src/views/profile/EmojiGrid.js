import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useServices } from '../../AppContext';
import Card from '../components/Card';
import Text from '../components/Text';
import Touchable from '../components/Touchable';

// prettier-ignore
export const AVATAR_EMOJIS = [
  '🦊', '🐙', '🦉', '🐝', '🐼', '🦋',
  '🐳', '🦁', '🐸', '🐧', '🌵', '🌻',
  '🍄', '🍋', '🍉', '🌙', '🔥', '🌈',
  '🎈', '🎧', '🚀', '🎲', '🎨', '🧁',
  '🐢', '🦄', '🐨', '🍩', '🌊', '🎸',
];

const EmojiGrid = ({ selectedEmoji, onSelect }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  const selectEmoji = emoji => {
    haptics.trigger('selection');
    onSelect(emoji);
  };

  return (
    <Card role="radiogroup" aria-label={t('profile.avatar')} style={styles.grid}>
      {AVATAR_EMOJIS.map(emoji => (
        <Touchable
          key={emoji}
          role="radio"
          aria-label={emoji}
          aria-checked={emoji === selectedEmoji}
          onPress={() => selectEmoji(emoji)}
          style={styles.cell}>
          <View
            style={[
              styles.frame,
              emoji === selectedEmoji ? selectedStyle : { borderColor: colors.transparent },
            ]}>
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </View>
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: 8 },
  cell: { width: '16.6%', paddingVertical: 2 },
  frame: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
  },
  emoji: { fontSize: 28, lineHeight: 36 },
});

export default EmojiGrid;
