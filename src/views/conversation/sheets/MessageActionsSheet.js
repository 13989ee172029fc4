import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../../AppContext';
import { replyChosen, unlockTimeChosen } from '../../../redux/drafts/draftsSlice';
import { selectIsMessageOpened } from '../../../redux/messages/messageSelectors';
import { selectReactionGroups } from '../../../redux/reactions/reactionSelectors';
import { selectUserId } from '../../../redux/session/sessionSlice';
import { getLockErrorReason } from '../../../time/lockRange';
import ActionSheet from '../../components/ActionSheet';
import IconButton from '../../components/IconButton';
import { useShowToast } from '../../components/ToastProvider';
import useServerTime from '../../hooks/useServerTime';
import Quote from '../Quote';
import EmojiButton from './EmojiButton';

const QUICK_REACTIONS = ['❤️', '😂', '😍', '😮', '👀', '👍'];

const QuickReactions = ({ message, onReact, onMore }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const groups = useSelector(state => selectReactionGroups(state, message));

  return (
    <View style={[styles.reactions, { borderColor: colors.outlineVariant }]}>
      {QUICK_REACTIONS.map(emoji => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          isSelected={groups.some(group => group.emoji === emoji && group.isOwn)}
          onPress={onReact}
        />
      ))}
      <IconButton
        icon="emoticon-plus-outline"
        label={t('conversation.reactions.more')}
        onPress={onMore}
      />
    </View>
  );
};

const MessageActionsSheet = ({ message, isReadOnly, onReact, openSheet, ...sheetProps }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { clipboard } = useServices();
  const { conversationId, id: messageId, unlockAt } = message;
  const isOwn = useSelector(selectUserId) === message.senderId;
  const isOpened = useSelector(state => selectIsMessageOpened(state, message));
  const canShareUnlockTime = useServerTime(nowMs => !getLockErrorReason({ unlockAt }, nowMs));

  const createAction = (name, icon, onPress, isDestructive = false) => ({
    label: t(`conversation.actions.${name}`),
    icon,
    onPress,
    isDestructive,
  });

  const copyText = () => {
    clipboard.setText(message.content.text);
    showToast(t('conversation.copied'));
  };

  const actions = [
    !isReadOnly &&
      createAction('reply', 'reply', () => dispatch(replyChosen({ conversationId, messageId }))),
    !isReadOnly &&
      canShareUnlockTime &&
      createAction('unlockWith', 'lock-clock', () =>
        dispatch(unlockTimeChosen({ conversationId, unlockAt })),
      ),
    isOpened && message.kind === 'text' && createAction('copy', 'content-copy', copyText),
    createAction('info', 'information-outline', () => openSheet('info')),
    isOwn
      ? createAction('delete', 'delete-outline', () => openSheet('delete'), true)
      : createAction('report', 'flag-outline', () => openSheet('reportMessage'), true),
  ];

  return (
    <ActionSheet label={t('conversation.actions.label')} actions={actions} {...sheetProps}>
      <Quote conversationId={conversationId} messageId={messageId} style={styles.quote} />
      {!isReadOnly && (
        <QuickReactions
          message={message}
          onReact={onReact}
          onMore={() => openSheet('emojiPicker')}
        />
      )}
    </ActionSheet>
  );
};

const styles = StyleSheet.create({
  quote: { marginHorizontal: 16, marginBottom: 12 },
  reactions: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginBottom: 4,
    paddingBottom: 12,
    borderBottomWidth: 1,
  },
});

export default MessageActionsSheet;
