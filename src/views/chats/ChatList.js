import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { selectChatRows } from '../../redux/chatList/chatListSelectors';
import EmptyState from '../components/EmptyState';
import ChatMenu from './ChatMenu';
import ChatRow from './ChatRow';
import UnlockingNext from './UnlockingNext';
import useLatestUnlockTime from './useLatestUnlockTime';

// Rows fetch their profile and preview, so only about one screen on each side stays mounted.
const WINDOW_SCREEN_COUNT = 3;

const ChatList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestUnlockTime = useLatestUnlockTime();
  const rows = useSelector(state => selectChatRows(state, latestUnlockTime));
  const [menu, setMenu] = useState({ conversationId: null, isOpen: false });
  const openMenu = useCallback(conversationId => setMenu({ conversationId, isOpen: true }), []);
  const menuRow = rows.find(({ conversationId }) => conversationId === menu.conversationId);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="email-lock-outline"
        title={t('chats.empty.title')}
        description={t('chats.empty.description')}
        action={{
          label: t('chats.addFriend'),
          icon: 'account-plus-outline',
          onPress: () => navigation.navigate('AddFriend'),
        }}
      />
    );
  }
  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={({ conversationId }) => conversationId}
        renderItem={({ item }) => <ChatRow {...item} onOpenMenu={openMenu} />}
        ListHeaderComponent={<UnlockingNext latestUnlockTime={latestUnlockTime} />}
        windowSize={WINDOW_SCREEN_COUNT}
      />
      {menuRow && (
        <ChatMenu
          {...menuRow}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
};

export default ChatList;
