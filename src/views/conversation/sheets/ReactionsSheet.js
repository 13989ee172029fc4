import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectReactionGroups } from '../../../redux/reactions/reactionSelectors';
import { selectUserId } from '../../../redux/session/sessionSlice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import UserRow from '../../components/UserRow';

/** Lists who reacted. With `onRemove(emoji)`, a tap on an own reaction removes it. */
const ReactionsSheet = ({ message, onRemove, ...sheetProps }) => {
  const { t } = useTranslation();
  const ownUserId = useSelector(selectUserId);
  const groups = useSelector(state => selectReactionGroups(state, message));

  const getOwnRowProps = emoji => ({
    title: t('common.you'),
    ...(onRemove && {
      subtitle: t('conversation.reactions.remove'),
      onPress: () => onRemove(emoji),
    }),
  });

  return (
    <Sheet title={t('conversation.reactions.title')} {...sheetProps}>
      {groups.flatMap(({ emoji, userIds }) =>
        userIds.map(userId => (
          <UserRow
            key={`${userId}/${emoji}`}
            userId={userId}
            accessory={<Text style={styles.emoji}>{emoji}</Text>}
            {...(userId === ownUserId && getOwnRowProps(emoji))}
          />
        )),
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  emoji: { fontSize: 26, lineHeight: 34 },
});

export default ReactionsSheet;
