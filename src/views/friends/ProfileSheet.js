import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { blockUser, removeFriend } from '../../redux/friends/friendThunks';
import ConfirmDialog from '../components/ConfirmDialog';
import Sheet from '../components/Sheet';
import useProfile from '../hooks/useProfile';
import useRetainedValue from '../hooks/useRetainedValue';
import ProfileDetails from './ProfileDetails';
import ProfileLoadingState from './ProfileLoadingState';
import ReportSheet from './ReportSheet';

const THUNK_BY_CONFIRMATION = { unfriend: removeFriend, block: blockUser };

/** A confirmation or the report form replaces the sheet, which returns when that overlay closes. */
const ProfileOverlays = ({ userId, isOpen, isFromLink, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const screenNavigation = useContext(NavigationContext);
  const profile = useProfile(userId);
  const [overlayName, setOverlayName] = useState('profile');
  const openOverlayName = isOpen ? overlayName : null;

  const returnToProfile = () => {
    setOverlayName('profile');
    // An overlay also closes when its screen loses focus, and the sheet must not cover the next one.
    if (screenNavigation && !screenNavigation.isFocused()) {
      onClose();
    }
  };

  return (
    <>
      <Sheet
        isOpen={openOverlayName === 'profile'}
        label={t('friends.profile.title')}
        onClose={onClose}>
        {profile ? (
          <ProfileDetails
            profile={profile}
            isFromLink={isFromLink}
            onOpenOverlay={setOverlayName}
            onClose={onClose}
          />
        ) : (
          <ProfileLoadingState />
        )}
      </Sheet>
      {Object.entries(THUNK_BY_CONFIRMATION).map(([name, thunk]) => (
        <ConfirmDialog
          key={name}
          isOpen={openOverlayName === name}
          title={t(`friends.confirm.${name}.title`, { name: profile?.displayName })}
          description={t(`friends.confirm.${name}.description`)}
          confirmLabel={t(`friends.actions.${name}`)}
          onConfirm={() => dispatch(thunk(userId))}
          onClose={returnToProfile}
        />
      ))}
      <ReportSheet
        target={openOverlayName === 'report' ? { userId } : null}
        onClose={returnToProfile}
      />
    </>
  );
};

/** Open while `userId` is set. `isFromLink` words the status for a scanned code or a link. */
const ProfileSheet = ({ userId, ...props }) => {
  const shownUserId = useRetainedValue(userId);
  return shownUserId ? (
    <ProfileOverlays key={shownUserId} userId={shownUserId} isOpen={Boolean(userId)} {...props} />
  ) : null;
};

export default ProfileSheet;
