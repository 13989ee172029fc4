import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET } from '../../assets/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TONE_COLORS = {
  accent: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', content: 'onSurface' },
};

/** A full-width strip with a sentence and an optional `action`, `{ label, onPress }`. */
const Notice = ({ icon, text, action, tone = 'accent', style }) => {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={22} color={content} />
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        variant="secondary"
        color={content}
        style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="label" color={content}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16 },
  text: { flex: 1, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_TARGET, maxWidth: '35%', justifyContent: 'center' },
});

export default Notice;
