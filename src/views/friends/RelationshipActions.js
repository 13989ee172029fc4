import { useTranslation } from 'react-i18next';

import Button from '../components/Button';
import Icon from '../components/Icon';
import Text from '../components/Text';
import useFriendActions from './useFriendActions';

/** The end of a user's row: the buttons that the relationship offers, or a mark for a friend. */
const RelationshipActions = ({ userId }) => {
  const { t } = useTranslation();
  const { relationship, actions } = useFriendActions(userId);

  if (relationship === 'friend') {
    return (
      <>
        <Icon name="check" size={18} />
        <Text variant="secondary" color="onSurfaceVariant">
          {t('friends.search.friendMark')}
        </Text>
      </>
    );
  }
  return actions.map(({ name, label, accessibleLabel, variant, onPress }) => (
    <Button
      key={name}
      isCompact
      label={name === 'cancelRequest' ? t('common.cancel') : label}
      aria-label={accessibleLabel}
      variant={variant}
      onPress={onPress}
    />
  ));
};

export default RelationshipActions;
