import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { loadProfile } from '../../redux/profiles/profileThunks';
import { selectProfileById } from '../../redux/profiles/profilesSlice';

const DELETED_USER_EMOJI = '👤';

/** Returns the profile of `userId` and fetches it if needed; undefined until it is known. */
const useProfile = userId => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(state => selectProfileById(state, userId));

  useEffect(() => (userId ? dispatch(loadProfile(userId)) : undefined), [dispatch, userId]);

  return useMemo(
    () =>
      profile?.isDeleted
        ? { ...profile, displayName: t('common.deletedUser'), emoji: DELETED_USER_EMOJI }
        : profile,
    [profile, t],
  );
};

export default useProfile;
