import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectUpcomingUnlocks } from '../../redux/chatList/chatListSelectors';
import SectionHeader from '../components/SectionHeader';
import UnlockCard from './UnlockCard';

const UnlockingNext = ({ latestUnlockTime }) => {
  const { t } = useTranslation();
  const receipts = useSelector(state => selectUpcomingUnlocks(state, latestUnlockTime));

  if (receipts.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('chats.unlockingNext')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}>
        {receipts.map(receipt => (
          <UnlockCard key={receipt.id} receipt={receipt} />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
});

export default UnlockingNext;
