import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Button from '../components/Button';
import Icon from '../components/Icon';
import SearchField from '../components/SearchField';
import Text from '../components/Text';
import UserRow from '../components/UserRow';
import useSortedUserIds from '../hooks/useSortedUserIds';
import MemberCounter from './MemberCounter';
import SelectedMembers from './SelectedMembers';

const CandidateRow = ({ isChecked, ...props }) => (
  <UserRow
    role="checkbox"
    aria-checked={isChecked}
    accessory={
      isChecked ? (
        <Icon name="check-circle" color="primary" />
      ) : (
        <Icon name="circle-outline" color="outline" />
      )
    }
    {...props}
  />
);

/**
 * A filterable list of friends for `selection`, the result of `useMemberSelection`. `header`
 * is hidden while filtering, which leaves room for matches above the keyboard.
 */
const MemberPicker = ({ selection, header, submitLabel, onSubmit }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { candidateIds, selectedIds, memberCount, toggleUser } = selection;
  const [filterText, setFilterText] = useState('');
  const visibleIds = useSortedUserIds(candidateIds, filterText);
  const listRef = useRef(null);

  // The header comes into view, because it can hold a field's error.
  const submit = () => {
    setFilterText('');
    listRef.current.scrollToOffset({ offset: 0 });
    return onSubmit();
  };

  return (
    <>
      <FlatList
        ref={listRef}
        data={visibleIds}
        keyExtractor={userId => userId}
        renderItem={({ item: userId }) => (
          <CandidateRow
            userId={userId}
            isChecked={selectedIds.includes(userId)}
            onPress={() => toggleUser(userId)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {filterText === '' && header}
            <SearchField
              label={t('chats.searchFriends')}
              value={filterText}
              onChangeText={setFilterText}
            />
          </View>
        }
        ListEmptyComponent={
          <Text color="onSurfaceVariant" style={styles.emptyText}>
            {t('groups.picker.noMatches', { query: filterText.trim() })}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
        <SelectedMembers userIds={selectedIds} onRemove={toggleUser} />
        <MemberCounter memberCount={memberCount} />
        <Button
          disabled={selectedIds.length === 0}
          style={styles.submit}
          label={submitLabel}
          onPress={submit}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: 16, padding: 16 },
  emptyText: { padding: 24, textAlign: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  submit: { flexShrink: 1, minWidth: 96 },
});

export default MemberPicker;
