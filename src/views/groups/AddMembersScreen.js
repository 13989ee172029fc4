import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_GROUP_MEMBER_COUNT } from '../../../functions/shared/limits.js';
import { selectFriendIds, selectFriendshipsCollection } from '../../redux/friends/friendshipsSlice';
import { addMembers } from '../../redux/groups/groupThunks';
import Header from '../components/Header';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import SyncedContent from '../components/SyncedContent';
import Text from '../components/Text';
import AddFriendPrompt from '../friends/AddFriendPrompt';
import GroupContent from './GroupContent';
import MemberPicker from './MemberPicker';
import useMemberSelection from './useMemberSelection';

const AddMembersForm = ({ group: { id: conversationId, memberIds } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const friendIds = useSelector(selectFriendIds);
  const candidateIds = useMemo(
    () => friendIds.filter(friendId => !memberIds.includes(friendId)),
    [friendIds, memberIds],
  );
  const selection = useMemberSelection(candidateIds, memberIds.length);
  const isFull = memberIds.length >= MAX_GROUP_MEMBER_COUNT;

  const submit = async () => {
    await dispatch(addMembers(conversationId, selection.selectedIds));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  if (candidateIds.length === 0) {
    return (
      <AddFriendPrompt
        icon="account-check-outline"
        title={t('groups.add.emptyTitle')}
        description={t('groups.add.emptyDescription')}
      />
    );
  }
  return (
    <MemberPicker
      selection={selection}
      header={
        <Text variant="secondary" color="onSurfaceVariant">
          {t(isFull ? 'groups.add.fullHint' : 'groups.add.hint')}
        </Text>
      }
      submitLabel={t('groups.add.submit')}
      onSubmit={submit}
    />
  );
};

const AddMembersScreen = ({ route }) => {
  const { t } = useTranslation();
  const friendships = useSelector(selectFriendshipsCollection);

  return (
    <Screen>
      <Header title={t('groups.add.title')} hasBackButton />
      <OfflineNotice />
      <SyncedContent collection={friendships}>
        <GroupContent conversationId={route.params.conversationId}>
          {group => <AddMembersForm group={group} />}
        </GroupContent>
      </SyncedContent>
    </Screen>
  );
};

export default AddMembersScreen;
