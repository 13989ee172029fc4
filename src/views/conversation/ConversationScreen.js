import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAppContext } from '../../AppContext';
import { selectConversationById } from '../../redux/conversations/conversationsSlice';
import { SECOND_MS } from '../../time/durations';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import { useShowToast } from '../components/ToastProvider';
import Composer from '../composer/Composer';
import useHasTimePassed from '../hooks/useHasTimePassed';
import ConversationHeader from './ConversationHeader';
import MessageSkeleton from './list/MessageSkeleton';
import Timeline from './list/Timeline';
import ReadOnlyNotice from './ReadOnlyNotice';
import ConversationSheets from './sheets/ConversationSheets';

// A new conversation can reach the store after the navigation to it.
const ARRIVAL_TIMEOUT_MS = 10 * SECOND_MS;

const MissingConversation = ({ onLeave }) => {
  const { t } = useTranslation();
  const { serverClock } = useAppContext();
  const [deadline] = useState(() => serverClock.getNow() + ARRIVAL_TIMEOUT_MS);

  return (
    <Screen>
      <Header hasBackButton>{false}</Header>
      <OfflineNotice />
      {useHasTimePassed(deadline) ? (
        <EmptyState
          icon="message-off-outline"
          title={t('conversation.missing')}
          action={{ label: t('conversation.backToChats'), onPress: onLeave }}
        />
      ) : (
        <MessageSkeleton />
      )}
    </Screen>
  );
};

const useCloseOnRemoval = (isMember, navigation) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const wasMemberRef = useRef(isMember);

  useEffect(() => {
    if (isMember) {
      wasMemberRef.current = true;
    } else if (wasMemberRef.current && isFocused) {
      wasMemberRef.current = false;
      showToast(t('conversation.removed'));
      navigation.popToTop();
    }
  }, [isFocused, isMember, navigation, showToast, t]);
};

const ConversationScreen = ({ route: { params }, navigation }) => {
  const { conversationId } = params;
  const conversation = useSelector(state => selectConversationById(state, conversationId));
  // `id` outlives `name`, so that a sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ name: null, id: null });
  const openSheet = useCallback((name, id) => setSheet({ name, id }), []);
  const closeSheet = useCallback(() => setSheet(({ id }) => ({ name: null, id })), []);
  useCloseOnRemoval(Boolean(conversation), navigation);

  if (!conversation) {
    return <MissingConversation onLeave={() => navigation.popToTop()} />;
  }
  return (
    <Screen hasBottomInset={false}>
      <ConversationHeader conversation={conversation} openSheet={openSheet} />
      <OfflineNotice />
      <Timeline
        routeParams={params}
        isGroup={conversation.type === 'group'}
        isReadOnly={conversation.isReadOnly}
        openSheet={openSheet}
      />
      {conversation.isReadOnly ? (
        <ReadOnlyNotice conversation={conversation} openSheet={openSheet} />
      ) : (
        <Composer conversationId={conversationId} />
      )}
      <ConversationSheets
        conversation={conversation}
        sheet={sheet}
        openSheet={openSheet}
        onClose={closeSheet}
      />
    </Screen>
  );
};

export default ConversationScreen;
