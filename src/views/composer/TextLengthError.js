import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { MAX_BAR_FONT_SCALE } from '../../assets/theme';
import { getExcessLength, selectDraftOrEmpty } from '../../redux/drafts/draftsSlice';
import Text from '../components/Text';

const TextLengthError = ({ conversationId }) => {
  const { t } = useTranslation();
  const excessLength = useSelector(state =>
    getExcessLength(selectDraftOrEmpty(state, conversationId).text),
  );

  return (
    <View style={styles.row}>
      <Text
        role="alert"
        variant="caption"
        color="error"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.reason}>
        {t('errors.textTooLong')}
      </Text>
      <Text
        variant="caption"
        color="error"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}>
        {t('composer.excessLength', { value: excessLength })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 4, paddingTop: 6 },
  reason: { flex: 1 },
  count: { fontWeight: '700' },
});

export default TextLengthError;
