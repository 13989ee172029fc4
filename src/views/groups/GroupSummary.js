import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { leaveGroup } from '../../redux/groups/groupThunks';
import { selectUserId } from '../../redux/session/sessionSlice';
import Card from '../components/Card';
import ConfirmDialog from '../components/ConfirmDialog';
import MenuRow from '../components/MenuRow';
import IdentityHeader from '../friends/IdentityHeader';
import useConversationIdentity from '../hooks/useConversationIdentity';
import useMuteAction from '../hooks/useMuteAction';
import RenameGroupDialog from './RenameGroupDialog';

const getLeavingRole = ({ memberIds }, isAdmin) => {
  if (memberIds.length === 1) {
    return 'lastMember';
  }
  return isAdmin ? 'admin' : 'member';
};

/** The group's avatar and name, and the actions on the group as a whole. */
const GroupSummary = ({ group }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { name, avatar } = useConversationIdentity(group);
  const isAdmin = useSelector(selectUserId) === group.adminId;
  const muteAction = useMuteAction(group.id);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  const leave = async () => {
    await dispatch(leaveGroup(group.id));
    if (navigation.isFocused()) {
      navigation.popToTop();
    }
  };

  return (
    <View style={styles.container}>
      <IdentityHeader
        avatar={avatar}
        name={name}
        subtitle={t('groups.memberCount', { count: group.memberIds.length })}
      />
      <Card style={styles.card}>
        {isAdmin && (
          <>
            <MenuRow
              icon="account-plus-outline"
              label={t('groups.add.title')}
              onPress={() => navigation.navigate('AddMembers', { conversationId: group.id })}
            />
            <MenuRow
              icon="pencil-outline"
              label={t('groups.rename')}
              onPress={() => setDialogName('rename')}
            />
          </>
        )}
        <MenuRow {...muteAction} />
        <MenuRow
          icon="logout"
          label={t('groups.leave.label')}
          isDestructive
          onPress={() => setDialogName('leave')}
        />
      </Card>
      <RenameGroupDialog group={group} isOpen={dialogName === 'rename'} onClose={closeDialog} />
      <ConfirmDialog
        isOpen={dialogName === 'leave'}
        title={t('groups.leave.title', { name })}
        description={t(`groups.leave.description.${getLeavingRole(group, isAdmin)}`)}
        confirmLabel={t('groups.leave.confirm')}
        onConfirm={leave}
        onClose={closeDialog}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 20, paddingTop: 24, paddingBottom: 4 },
  card: { marginHorizontal: 16, paddingVertical: 4 },
});

export default GroupSummary;
