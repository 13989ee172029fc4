import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUserId } from '../../redux/session/sessionSlice';
import useProfile from '../hooks/useProfile';

/** Returns "You" for the signed-in user, and otherwise the display name of `userId`. */
const useMemberName = userId => {
  const { t } = useTranslation();
  const isOwn = useSelector(selectUserId) === userId;
  const profile = useProfile(userId);
  return isOwn ? t('common.you') : (profile?.displayName ?? '…');
};

export default useMemberName;
