import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { TYPING_INDICATOR_LIFETIME_MS } from '../../../functions/shared/limits.js';
import { useAppContext } from '../../AppContext';
import { MAX_BAR_FONT_SCALE } from '../../assets/theme';
import { selectBlocksByUserId } from '../../redux/friends/blocksSlice';
import { selectUserId } from '../../redux/session/sessionSlice';
import { selectTypingIndicators } from '../../redux/typing/typingSlice';
import { watchTyping } from '../../redux/typing/typingThunks';
import Text from '../components/Text';
import useHasTimePassed from '../hooks/useHasTimePassed';
import useMemberName from './useMemberName';

export const TYPING_ROW_HEIGHT = 24;

const getExpiryTime = ({ updatedAt }) => updatedAt + TYPING_INDICATOR_LIFETIME_MS;

// A full name could push the verb out of the row.
const getFirstName = name => name.split(/\s/)[0];

const useTypingUserIds = conversationId => {
  const dispatch = useDispatch();
  const { serverClock } = useAppContext();
  const userId = useSelector(selectUserId);
  const blocksByUserId = useSelector(selectBlocksByUserId);
  const indicators = useSelector(state => selectTypingIndicators(state, conversationId))
    .filter(({ id }) => id !== userId && !(id in blocksByUserId))
    .filter(indicator => getExpiryTime(indicator) > serverClock.getNow());

  useEffect(() => dispatch(watchTyping(conversationId)), [conversationId, dispatch]);
  // Re-renders when the first indicator expires.
  useHasTimePassed(Math.min(...indicators.map(getExpiryTime)));

  return indicators.map(({ id }) => id);
};

/** Lies over the padding at the bottom of the list, so that the messages do not move. */
const TypingRow = ({ conversationId }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const userIds = useTypingUserIds(conversationId);
  const name = getFirstName(useMemberName(userIds[0]));
  const otherName = getFirstName(useMemberName(userIds[1]));

  const getText = () => {
    switch (userIds.length) {
      case 1:
        return t('conversation.typing.single', { name });
      case 2:
        return t('conversation.typing.pair', { name, otherName });
      default:
        return t('conversation.typing.several');
    }
  };

  if (userIds.length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, { backgroundColor: colors.background }]}>
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}>
        {getText()}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    end: 0,
    height: TYPING_ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
});

export default TypingRow;
