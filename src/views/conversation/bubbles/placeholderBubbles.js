import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useProfile from '../../hooks/useProfile';
import Bubble from './Bubble';
import SenderName from './SenderName';

const PlaceholderBubble = ({ frame, header, icon, text, action }) => {
  const { colors } = useTheme();

  return (
    <Bubble {...frame} style={[styles.bubble, { backgroundColor: colors.surfaceVariant }]}>
      {header}
      <View style={styles.line}>
        <Icon name={icon} size={16} />
        <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
          {text}
        </Text>
        {action}
      </View>
    </Bubble>
  );
};

export const DeletedBubble = ({ message, frame, hasSenderName }) => {
  const { t } = useTranslation();
  const isSenderDeleted = useProfile(message.senderId)?.isDeleted;

  return (
    <PlaceholderBubble
      frame={frame}
      header={
        (hasSenderName || (isSenderDeleted && !frame.isGrouped)) && (
          <SenderName userId={message.senderId} color="onSurfaceVariant" />
        )
      }
      icon="cancel"
      text={t('conversation.summary.deleted')}
    />
  );
};

export const BlockedBubble = ({ frame, onExpand }) => {
  const { t } = useTranslation();

  return (
    <PlaceholderBubble
      frame={frame}
      icon="eye-off-outline"
      text={t('conversation.summary.blocked')}
      action={
        <Touchable hitSlop={12} onPress={onExpand}>
          <Text variant="label">{t('conversation.show')}</Text>
        </Touchable>
      }
    />
  );
};

const styles = StyleSheet.create({
  bubble: { paddingTop: 12, paddingBottom: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
