import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../../assets/theme';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import Text from '../components/Text';
import UserRow from '../components/UserRow';
import useProfile from '../hooks/useProfile';

const MemberRow = ({ userId, isSelf, isAdmin, isRemovable, onPress, onRemove }) => {
  const { t } = useTranslation();
  const profile = useProfile(userId);

  const adminMark = (
    <Card color="primaryContainer" style={styles.adminMark}>
      <Text variant="label" color="onPrimaryContainer" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('groups.info.admin')}
      </Text>
    </Card>
  );
  const removeButton = (
    <IconButton
      icon="account-minus-outline"
      label={t('groups.remove.label', { name: profile?.displayName })}
      onPress={onRemove}
    />
  );

  return (
    <UserRow
      userId={userId}
      accessory={isAdmin && adminMark}
      actions={isRemovable && removeButton}
      onPress={onPress}
      {...(isSelf && { title: t('common.you') })}
    />
  );
};

const styles = StyleSheet.create({
  adminMark: { paddingHorizontal: 12, paddingVertical: 4 },
});

export default MemberRow;
