import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { replyChosen } from '../../redux/drafts/draftsSlice';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Quote from '../conversation/Quote';

const ReplyBar = ({ conversationId, messageId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <View style={styles.bar}>
      <Icon name="reply" color="primary" />
      <Quote conversationId={conversationId} messageId={messageId} style={styles.quote} />
      <IconButton
        icon="close"
        label={t('composer.cancelReply')}
        onPress={() => dispatch(replyChosen({ conversationId, messageId: null }))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 8 },
  quote: { flex: 1 },
});

export default ReplyBar;
