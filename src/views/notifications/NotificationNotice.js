import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useServices } from '../../AppContext';
import { selectExactAlarmStatus } from '../../redux/notifications/notificationsSlice';
import { selectAreNotificationsEnabled } from '../../redux/preferences/preferencesSlice';
import Notice from '../components/Notice';
import useNotificationPermission from './useNotificationPermission';

/** Warns when the OS will drop or delay unlock alerts that the user has not turned off. */
const NotificationNotice = () => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, request } = useNotificationPermission();
  const exactAlarmStatus = useSelector(selectExactAlarmStatus);
  const areNotificationsEnabled = useSelector(selectAreNotificationsEnabled);

  if (!areNotificationsEnabled) {
    return null;
  }
  if (status === 'denied' || status === 'blocked') {
    return (
      <Notice
        icon="bell-off-outline"
        text={t('notifications.permissionDenied')}
        action={{ label: t('notifications.turnOn'), onPress: request }}
      />
    );
  }
  if (status === 'granted' && exactAlarmStatus === 'blocked') {
    return (
      <Notice
        icon="alarm"
        text={t('notifications.exactAlarmsDenied')}
        action={{
          label: t('notifications.allow'),
          onPress: () => permissions.openSettings('exactAlarms'),
        }}
      />
    );
  }
  return null;
};

export default NotificationNotice;
