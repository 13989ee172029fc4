import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { groupNameSchema } from '../../../functions/shared/schemas/fields.js';
import { selectFriendIds, selectFriendshipsCollection } from '../../redux/friends/friendshipsSlice';
import { createGroup } from '../../redux/groups/groupThunks';
import Avatar from '../components/Avatar';
import DiscardGuard from '../components/DiscardGuard';
import Header from '../components/Header';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import SyncedContent from '../components/SyncedContent';
import AddFriendPrompt from '../friends/AddFriendPrompt';
import useConversationIdentity from '../hooks/useConversationIdentity';
import useFormField from '../hooks/useFormField';
import useOpenConversation from '../hooks/useOpenConversation';
import GroupNameField from './GroupNameField';
import MemberPicker from './MemberPicker';
import useMemberSelection from './useMemberSelection';

const CREATOR_COUNT = 1;

const NewGroupForm = ({ friendIds }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openConversation = useOpenConversation();
  const selection = useMemberSelection(friendIds, CREATOR_COUNT);
  // The same id on each attempt keeps a retry after a lost response from creating a second group.
  const [requestId] = useState(() => createUuid());
  const nameField = useFormField(groupNameSchema);
  const { avatar } = useConversationIdentity({ type: 'group', name: nameField.text.trim() });

  const submit = async () => {
    if (nameField.validate()) {
      const group = { name: nameField.value, memberIds: selection.selectedIds, requestId };
      openConversation(await dispatch(createGroup(group)));
    }
  };

  return (
    <>
      <MemberPicker
        selection={selection}
        header={
          <View style={styles.nameRow}>
            <Avatar size={58} {...avatar} />
            <View style={styles.nameField}>
              <GroupNameField {...nameField.inputProps} />
            </View>
          </View>
        }
        submitLabel={t('groups.create.submit')}
        onSubmit={submit}
      />
      <DiscardGuard hasChanges={nameField.text !== '' || selection.selectedIds.length > 0} />
    </>
  );
};

const NewGroupScreen = () => {
  const { t } = useTranslation();
  const collection = useSelector(selectFriendshipsCollection);
  const friendIds = useSelector(selectFriendIds);

  return (
    <Screen>
      <Header title={t('groups.create.title')} hasBackButton />
      <OfflineNotice />
      <SyncedContent collection={collection}>
        {friendIds.length > 0 ? (
          <NewGroupForm friendIds={friendIds} />
        ) : (
          <AddFriendPrompt
            icon="account-group-outline"
            title={t('groups.create.emptyTitle')}
            description={t('groups.create.emptyDescription')}
          />
        )}
      </SyncedContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: 12 },
  nameField: { flex: 1 },
});

export default NewGroupScreen;
