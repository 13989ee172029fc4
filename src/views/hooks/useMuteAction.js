import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsConversationMuted } from '../../redux/conversations/conversationSettingsSlice';
import { setConversationMuted } from '../../redux/conversations/conversationSettingsThunks';
import { useShowError } from '../components/ToastProvider';

/** Returns the props of the `MenuRow` that mutes or unmutes a conversation. */
const useMuteAction = conversationId => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showError = useShowError();
  const isMuted = useSelector(state => selectIsConversationMuted(state, conversationId));

  return {
    icon: isMuted ? 'bell-outline' : 'bell-off-outline',
    label: t(isMuted ? 'common.unmute' : 'common.mute'),
    // The write stays pending while offline, so the row does not wait for it.
    onPress: () => {
      dispatch(setConversationMuted(conversationId, !isMuted)).catch(showError);
    },
  };
};

export default useMuteAction;
