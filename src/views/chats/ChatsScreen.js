import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectConversationsCollection } from '../../redux/conversations/conversationsSlice';
import Header from '../components/Header';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import SyncedContent from '../components/SyncedContent';
import NotificationNotice from '../notifications/NotificationNotice';
import ChatList from './ChatList';
import UnsentMessagesNotice from './UnsentMessagesNotice';

const ChatsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversations = useSelector(selectConversationsCollection);

  return (
    <Screen hasBottomInset={false}>
      <Header
        title={t('common.tabs.chats')}
        action={{
          icon: 'square-edit-outline',
          label: t('chats.newChat'),
          onPress: () => navigation.navigate('NewChat'),
        }}
      />
      <OfflineNotice />
      <NotificationNotice />
      <UnsentMessagesNotice />
      <SyncedContent collection={conversations}>
        <ChatList />
      </SyncedContent>
    </Screen>
  );
};

export default ChatsScreen;
