import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { removeMember } from '../../redux/groups/groupThunks';
import { selectUserId } from '../../redux/session/sessionSlice';
import ConfirmDialog from '../components/ConfirmDialog';
import SectionHeader from '../components/SectionHeader';
import ProfileSheet from '../friends/ProfileSheet';
import useProfile from '../hooks/useProfile';
import useRetainedValue from '../hooks/useRetainedValue';
import useSortedUserIds from '../hooks/useSortedUserIds';
import MemberCounter from './MemberCounter';
import MemberRow from './MemberRow';

/** Lists the signed-in user, then the admin, then the other members by name, below `header`. */
const MemberList = ({ group, header }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ownUserId = useSelector(selectUserId);
  const sortedIds = useSortedUserIds(group.memberIds);
  const [profileUserId, setProfileUserId] = useState(null);
  const [removalUserId, setRemovalUserId] = useState(null);
  const removalProfile = useProfile(useRetainedValue(removalUserId));

  const renderMember = ({ item: userId }) => (
    <MemberRow
      userId={userId}
      isSelf={userId === ownUserId}
      isAdmin={userId === group.adminId}
      isRemovable={ownUserId === group.adminId && userId !== ownUserId}
      onPress={() => setProfileUserId(userId)}
      onRemove={() => setRemovalUserId(userId)}
    />
  );

  return (
    <>
      <FlatList
        data={[...new Set([ownUserId, group.adminId, ...sortedIds])]}
        keyExtractor={userId => userId}
        renderItem={renderMember}
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.heading}>
              <SectionHeader title={t('groups.info.members')} />
              <MemberCounter memberCount={group.memberIds.length} style={styles.counter} />
            </View>
          </>
        }
        contentContainerStyle={styles.content}
      />
      <ProfileSheet userId={profileUserId} onClose={() => setProfileUserId(null)} />
      <ConfirmDialog
        isOpen={removalUserId !== null}
        title={t('groups.remove.title', { name: removalProfile?.displayName })}
        description={t('groups.remove.description')}
        confirmLabel={t('groups.remove.confirm')}
        onConfirm={() => dispatch(removeMember(group.id, removalUserId))}
        onClose={() => setRemovalUserId(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: 16 },
  heading: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  counter: { paddingHorizontal: 16, paddingBottom: 8 },
});

export default MemberList;
