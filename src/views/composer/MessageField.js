import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { MIN_TOUCH_TARGET, typography } from '../../assets/theme';
import { draftChanged, selectDraftOrEmpty } from '../../redux/drafts/draftsSlice';
import { clearTyping, reportTyping } from '../../redux/typing/typingThunks';
import { getTextDirection } from '../../text/bidi';
import TextInput from '../components/TextInput';
import useLayoutDirection from '../hooks/useLayoutDirection';
import PhotoButton from './PhotoButton';

// Far above the message limit, so that a long paste is kept, and far below a storage key's limit.
const MAX_DRAFT_LENGTH = 100000;
const MAX_LINE_COUNT = 5;
// Scrolled text runs over an input's padding, so most of the spacing is a margin.
const MARGIN = 8;
const PADDING = (MIN_TOUCH_TARGET - typography.body.lineHeight) / 2 - MARGIN;

/** `isCovered` is true under the recording bar. The field stays mounted to keep the keyboard. */
const MessageField = ({ conversationId, isCovered }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { text, replyToId, attachment } = useSelector(state =>
    selectDraftOrEmpty(state, conversationId),
  );
  const direction = getTextDirection(text, useLayoutDirection());
  const inputRef = useRef(null);
  const previousReplyToIdRef = useRef(replyToId);

  useEffect(() => {
    if (replyToId && replyToId !== previousReplyToIdRef.current) {
      inputRef.current.focus();
    }
    previousReplyToIdRef.current = replyToId;
  }, [replyToId]);

  const handleChangeText = nextText => {
    dispatch(draftChanged({ conversationId, text: nextText }));
    dispatch(nextText === '' ? clearTyping(conversationId) : reportTyping(conversationId));
  };

  return (
    <View aria-hidden={isCovered} style={[styles.field, { backgroundColor: colors.background }]}>
      <TextInput
        ref={inputRef}
        multiline
        aria-label={t('composer.message')}
        placeholder={t('composer.message')}
        hitSlop={MARGIN}
        maxLength={MAX_DRAFT_LENGTH}
        tabIndex={isCovered ? -1 : 0}
        value={text}
        onChangeText={handleChangeText}
        style={[
          styles.input,
          attachment && styles.inputWithoutButton,
          direction === 'rtl' ? styles.rightToLeft : styles.leftToRight,
        ]}
      />
      {!attachment && !isCovered && <PhotoButton conversationId={conversationId} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingEnd: 6,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET - 2 * MARGIN,
    maxHeight: MAX_LINE_COUNT * typography.body.lineHeight + 2 * PADDING,
    marginVertical: MARGIN,
    marginStart: 16,
    paddingTop: PADDING,
    paddingBottom: PADDING,
    lineHeight: typography.body.lineHeight,
  },
  inputWithoutButton: { marginEnd: 10 },
  leftToRight: { textAlign: 'left' },
  rightToLeft: { textAlign: 'right' },
});

export default MessageField;
