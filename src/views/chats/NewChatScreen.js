import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getPairId } from '../../../functions/shared/ids.js';
import { selectFriendIds, selectFriendshipsCollection } from '../../redux/friends/friendshipsSlice';
import { selectUserId } from '../../redux/session/sessionSlice';
import Card from '../components/Card';
import Header from '../components/Header';
import MenuRow from '../components/MenuRow';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import SectionHeader from '../components/SectionHeader';
import SyncedContent from '../components/SyncedContent';
import UserRow from '../components/UserRow';
import AddFriendPrompt from '../friends/AddFriendPrompt';
import useOpenConversation from '../hooks/useOpenConversation';
import useSortedUserIds from '../hooks/useSortedUserIds';

const Shortcuts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Card style={styles.shortcuts}>
        <MenuRow
          icon="account-multiple-plus-outline"
          label={t('chats.newGroup')}
          onPress={() => navigation.navigate('NewGroup')}
        />
        <MenuRow
          icon="account-plus-outline"
          label={t('chats.addFriend')}
          onPress={() => navigation.navigate('AddFriend')}
        />
      </Card>
      <SectionHeader title={t('common.tabs.friends')} />
    </>
  );
};

const FriendList = () => {
  const { t } = useTranslation();
  const openConversation = useOpenConversation();
  const userId = useSelector(selectUserId);
  const friendIds = useSelector(selectFriendIds);
  const [filterText, setFilterText] = useState('');
  const matchingIds = useSortedUserIds(friendIds, filterText);

  if (friendIds.length === 0) {
    return <AddFriendPrompt icon="account-multiple-outline" title={t('chats.noFriends')} />;
  }
  return (
    <>
      <SearchField
        label={t('chats.searchFriends')}
        value={filterText}
        onChangeText={setFilterText}
        style={styles.search}
      />
      {matchingIds.length === 0 ? (
        <AddFriendPrompt icon="account-search-outline" title={t('chats.noMatches')} />
      ) : (
        <FlatList
          data={matchingIds}
          keyExtractor={friendId => friendId}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={filterText ? null : Shortcuts}
          renderItem={({ item: friendId }) => (
            <UserRow
              userId={friendId}
              onPress={() => openConversation(getPairId(userId, friendId))}
            />
          )}
        />
      )}
    </>
  );
};

const NewChatScreen = () => {
  const { t } = useTranslation();
  const friendships = useSelector(selectFriendshipsCollection);

  return (
    <Screen>
      <Header title={t('chats.newChat')} hasBackButton />
      <OfflineNotice />
      <SyncedContent collection={friendships}>
        <FriendList />
      </SyncedContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: 16, marginVertical: 12 },
  shortcuts: { marginHorizontal: 16 },
});

export default NewChatScreen;
