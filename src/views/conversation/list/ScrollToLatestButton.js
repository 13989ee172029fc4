import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { selectUnseenReceipts } from '../../../redux/receipts/unreadSelectors';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import { TYPING_ROW_HEIGHT } from '../TypingRow';

const ScrollToLatestButton = ({ conversationId, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unseenCount = useSelector(state => selectUnseenReceipts(state, conversationId).length);

  return (
    <View style={styles.container}>
      <IconButton
        icon="chevron-down"
        label={t('conversation.scrollToLatest')}
        color="onSurface"
        backgroundColor="surface"
        onPress={onPress}
        style={[styles.button, { borderColor: colors.outline }]}
      />
      <Badge count={unseenCount} style={styles.badge} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: TYPING_ROW_HEIGHT, end: 12, alignItems: 'center' },
  button: { borderWidth: StyleSheet.hairlineWidth },
  badge: { position: 'absolute', top: -14, pointerEvents: 'none' },
});

export default ScrollToLatestButton;
