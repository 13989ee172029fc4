import { useState } from 'react';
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
 * scrolls with the list; the counter and the `submitAction` button stay below it.
 */
const MemberPicker = ({ selection, header, submitAction, listRef }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { candidateIds, selectedIds, memberCount, toggleUser } = selection;
  const [filterText, setFilterText] = useState('');
  const visibleIds = useSortedUserIds(candidateIds, filterText);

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
            {header}
            <SearchField
              label={t('groups.picker.filter')}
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
        <Button disabled={selectedIds.length === 0} style={styles.submit} {...submitAction} />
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
