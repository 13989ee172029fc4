import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Header from '../components/Header';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import IconCard from './IconCard';
import SearchStatus from './SearchStatus';
import UserSections from './UserSections';
import useUserSearch from './useUserSearch';

// On a shorter screen, the cards and the keyboard would leave no room for results.
const MIN_HEIGHT_FOR_CARDS_WITH_RESULTS = 740;

const AddFriendScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const search = useUserSearch(text);
  const areCardsVisible = search.status === 'idle' || height >= MIN_HEIGHT_FOR_CARDS_WITH_RESULTS;

  const cards = (
    <View style={styles.cards}>
      <IconCard
        icon="qrcode-scan"
        label={t('friends.scan.title')}
        onPress={() => navigation.navigate('ScanQr')}
      />
      <IconCard
        icon="qrcode"
        label={t('friends.myQr.title')}
        onPress={() => navigation.navigate('MyQr')}
      />
    </View>
  );

  return (
    <Screen>
      <Header title={t('friends.addFriend')} hasBackButton />
      <OfflineNotice />
      <SearchField
        label={t('friends.search.label')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <UserSections
        sections={[{ key: 'results', title: t('friends.search.results'), data: search.userIds }]}
        ListHeaderComponent={areCardsVisible ? cards : null}
        ListEmptyComponent={<SearchStatus search={search} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: 16, marginTop: 16, marginBottom: 4 },
  cards: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingTop: 12 },
});

export default AddFriendScreen;
