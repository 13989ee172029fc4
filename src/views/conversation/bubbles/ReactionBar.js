import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { selectReactionGroups } from '../../../redux/reactions/reactionSelectors';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useReducedMotion from '../../hooks/useReducedMotion';
import { useConversationContext } from '../ConversationContext';

const MAX_CHIP_COUNT = 4;

const Chip = ({ text, isOwn, isNew }) => {
  const { colors } = useTheme();
  const isAnimated = !useReducedMotion() && isNew;
  const [scale] = useState(() => new Animated.Value(isAnimated ? 0.3 : 1));

  useEffect(() => {
    Animated.spring(scale, { toValue: 1, bounciness: 14, useNativeDriver: true }).start();
  }, [scale]);

  return (
    <Animated.View
      style={[
        styles.chip,
        {
          backgroundColor: isOwn ? colors.primaryContainer : colors.surface,
          borderColor: colors.background,
          transform: [{ scale }],
        },
      ]}>
      <Text variant="secondary" color={isOwn ? 'onPrimaryContainer' : 'onSurface'}>
        {text}
      </Text>
    </Animated.View>
  );
};

const formatGroup = ({ emoji, userIds }) => `${emoji} ${userIds.length}`;

/** The reactions below a bubble, as one button that opens the list of who reacted. */
const ReactionBar = ({ message }) => {
  const { t } = useTranslation();
  const { openSheet } = useConversationContext();
  const groups = useSelector(state => selectReactionGroups(state, message));
  const initialGroupsRef = useRef(groups);
  const isNew = groups !== initialGroupsRef.current;

  if (groups.length === 0) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('conversation.reactions.label', { list: groups.map(formatGroup).join(' ') })}
      hitSlop={8}
      onPress={() => openSheet('reactions', message.id)}
      style={styles.bar}>
      {groups.slice(0, MAX_CHIP_COUNT).map(group => (
        <Chip key={group.emoji} text={formatGroup(group)} isOwn={group.isOwn} isNew={isNew} />
      ))}
      {groups.length > MAX_CHIP_COUNT && <Chip text={`+${groups.length - MAX_CHIP_COUNT}`} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -5,
    marginHorizontal: 8,
  },
  chip: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 20, borderWidth: 2 },
});

export default ReactionBar;
