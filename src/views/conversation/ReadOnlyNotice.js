import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsUserBlocked } from '../../redux/friends/blocksSlice';
import { unblockUser } from '../../redux/friends/friendThunks';
import Button from '../components/Button';
import Text from '../components/Text';
import useConversationIdentity from '../hooks/useConversationIdentity';

/** Replaces the composer of a direct chat between users who are no longer friends. */
const ReadOnlyNotice = ({ conversation, openSheet }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { name, otherUserId, otherProfile } = useConversationIdentity(conversation);
  const isBlocked = useSelector(state => selectIsUserBlocked(state, otherUserId));

  const getContent = () => {
    if (otherProfile?.isDeleted) {
      return { text: t('conversation.readOnly.deleted') };
    }
    if (isBlocked) {
      return {
        text: t('conversation.readOnly.blocked', { name }),
        action: {
          label: t('friends.actions.unblock'),
          onPress: () => dispatch(unblockUser(otherUserId)),
        },
      };
    }
    return {
      text: t('conversation.readOnly.notFriends', { name }),
      action: {
        label: t('conversation.menu.viewProfile'),
        onPress: () => openSheet('profile', otherUserId),
      },
    };
  };
  const { text, action } = getContent();

  return (
    <View
      style={[
        styles.notice,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom + 16,
        },
      ]}>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="tonal" isCompact {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: 12, padding: 16, borderTopWidth: 1 },
  text: { textAlign: 'center' },
});

export default ReadOnlyNotice;
