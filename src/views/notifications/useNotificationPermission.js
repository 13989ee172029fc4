import { useDispatch, useSelector } from 'react-redux';

import { requestNotificationPermission } from '../../redux/notifications/notificationPermission';
import { selectPermissionStatus } from '../../redux/notifications/notificationsSlice';

/** `status` is null until it is known. `request` prompts, or opens the OS settings if blocked. */
const useNotificationPermission = () => {
  const dispatch = useDispatch();
  const status = useSelector(selectPermissionStatus);
  return { status, request: () => dispatch(requestNotificationPermission()) };
};

export default useNotificationPermission;
